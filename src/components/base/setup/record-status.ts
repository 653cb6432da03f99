import type { TFunction } from 'i18next';
import type { Tone } from '@/components/ui';
import type { SyncStatus } from '@/types/setup';

export type RecordStatus = { label: string; tone: Tone };

const SYNC_STATUS_TONES: Record<SyncStatus, Tone> = { unsent: 'neutral', sent: 'warning', confirmed: 'positive' };

export function describeSyncStatus(syncStatus: SyncStatus, t: TFunction): RecordStatus {
  return { label: t(`sync.statuses.${syncStatus}`), tone: SYNC_STATUS_TONES[syncStatus] };
}
