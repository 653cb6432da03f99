import type { ReactNode } from 'react';
import type { Schedule } from '@/lib/database/schema';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ARM_STATE_ICONS } from '@/components/base/arm-state-icons';
import { describeSyncStatus } from '@/components/base/setup/record-status';
import { SetupListScreen } from '@/components/base/setup/setup-list-screen';
import { StatusRow } from '@/components/base/setup/status-row';
import { StackHeader } from '@/components/layout/stack-header';
import { IconButton, ListGroup, ListRow, Section, showNotice } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { listSchedules } from '@/lib/services/setup/setup-query.service';
import { SCHEDULE_POSITIONS } from '@/types/setup';
import { ScheduleSheet } from './components/schedule-sheet';
import { WeekGrid } from './components/week-grid';

const MODE_TONES = { away: 'positive', home: 'info' } as const;

function ScheduleRow({ schedule, onPress }: { schedule: Schedule; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getScheduleTitle, getScheduleTimes } = useSetupLabels();
  const { enabled, mayBeOnPanel, mode, syncStatus } = schedule;
  const times = getScheduleTimes(schedule);

  return (
    <StatusRow
      icon={ARM_STATE_ICONS[mode]}
      tone={enabled ? MODE_TONES[mode] : 'neutral'}
      title={getScheduleTitle(schedule)}
      subtitle={enabled ? times : `${t('schedules.disabled')} · ${times}`}
      status={enabled || mayBeOnPanel ? describeSyncStatus(syncStatus, t) : undefined}
      onPress={onPress}
    />
  );
}

export function SchedulesScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const schedules = useDatabaseQuery(['schedules', panel.id], database => listSchedules(database, panel.id));
  const [editor, setEditor] = useState<{ schedule: Schedule | null } | null>(null);

  const scope: SyncScope = { panelId: panel.id, actions: ['schedSet'] };
  const subtitle = t('sync.slotUsage', { name: panel.name, usedCount: schedules.length, slotCount: SCHEDULE_POSITIONS.length });
  const mayRunOldTimes = schedules.some(schedule => schedule.mayBeOnPanel && schedule.syncStatus === 'unsent');

  function addSchedule(): void {
    if (schedules.length < SCHEDULE_POSITIONS.length) {
      setEditor({ schedule: null });
    }
    else {
      showNotice({ tone: 'warning', message: t('schedules.errors.limit') });
    }
  }

  const header = (
    <StackHeader title={t('schedules.title')} subtitle={subtitle}>
      <IconButton icon="plus" label={t('schedules.add')} onPress={addSchedule} />
    </StackHeader>
  );

  return (
    <SetupListScreen scope={scope} header={header}>
      <WeekGrid schedules={schedules} />
      <Section title={t('schedules.section')} footnote={mayRunOldTimes ? t('schedules.footnote') : undefined}>
        <ListGroup>
          {schedules.map(schedule => <ScheduleRow key={schedule.id} schedule={schedule} onPress={() => setEditor({ schedule })} />)}
          {schedules.length === 0 && (
            <ListRow icon="plus" tone="accent" title={t('schedules.empty.title')} subtitle={t('schedules.empty.description')} onPress={addSchedule} />
          )}
        </ListGroup>
      </Section>
      {editor && (
        <ScheduleSheet
          schedule={editor.schedule}
          otherSchedules={schedules.filter(({ id }) => id !== editor.schedule?.id)}
          onClose={() => setEditor(null)}
        />
      )}
    </SetupListScreen>
  );
}
