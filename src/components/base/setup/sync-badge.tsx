import type { ReactNode } from 'react';
import type { SyncStatus } from '@/types/setup';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { SYNC_STATUS_TONES } from './sync-status-tones';

export function SyncBadge({ syncStatus }: { syncStatus: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`sync.statuses.${syncStatus}`)} tone={SYNC_STATUS_TONES[syncStatus]} />;
}
