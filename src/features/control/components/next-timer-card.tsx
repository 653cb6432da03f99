import type { ReactNode } from 'react';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Badge, NoticeCard } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useTimeFormat } from '@/hooks/use-time-format';
import { findNextTimerAction } from '@/lib/services/setup/setup-query.service';

export function NextTimerCard(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();
  const panel = useActivePanel();
  const timerAction = useDatabaseQuery(['next-timer-action', panel.id], database => findNextTimerAction(database, panel.id));

  if (!timerAction) {
    return null;
  }
  const { armState, at, syncStatus } = timerAction;

  return (
    <NoticeCard
      icon="calendar-clock"
      tone="info"
      title={t(`control.nextTimer.${armState}`)}
      subtitle={`${dayjs(at).format('dddd')}, ${formatTime(at)}`}
      badge={syncStatus !== 'confirmed' && !panel.controlOnly && <Badge label={t(`sync.statuses.${syncStatus}`)} />}
    />
  );
}
