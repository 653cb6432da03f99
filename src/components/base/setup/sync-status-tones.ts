import type { Tone } from '@/components/ui';
import type { SyncStatus } from '@/types/setup';

export const SYNC_STATUS_TONES: Record<SyncStatus, Tone> = { unsent: 'neutral', sent: 'warning', confirmed: 'positive' };
