import type { SetupRecord } from '@/lib/protocol/setup-record';
import type { ScheduleFields } from '@/lib/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { getReferenceInstant } from '@/lib/protocol/schedule-boundary';
import { isOvernight, listDays } from '@/lib/protocol/schedule-periods';
import { DAY_MASKS, DAY_PRESETS } from '@/types/setup';
import { useTimeFormat } from './use-time-format';

type SetupLabels = {
  /** "Away · Weekdays". */
  getScheduleTitle: (schedule: ScheduleFields) => string;
  /** "22:30 to 06:00 next day". */
  getScheduleTimes: (schedule: ScheduleFields) => string;
  /** The title and the times. */
  describeSchedule: (schedule: ScheduleFields) => string;
  describeRecord: (record: SetupRecord) => string;
};

export function useSetupLabels(): SetupLabels {
  const { t } = useTranslation();
  const { formatTime } = useTimeFormat();

  function getScheduleTitle({ mode, days }: ScheduleFields): string {
    const preset = DAY_PRESETS.find(candidate => DAY_MASKS[candidate] === days);
    const dayNames = listDays(days).map(day => t(`schedules.shortDays.${day}`));
    return `${t(`schedules.modes.${mode}`)} · ${preset ? t(`schedules.presets.${preset}`) : dayNames.join(', ')}`;
  }

  function getScheduleTimes(schedule: ScheduleFields): string {
    return t(isOvernight(schedule) ? 'schedules.overnightTimes' : 'schedules.times', {
      armTime: formatTime(getReferenceInstant(schedule.armTime)),
      disarmTime: formatTime(getReferenceInstant(schedule.disarmTime)),
    });
  }

  function describeSchedule(schedule: ScheduleFields): string {
    return `${getScheduleTitle(schedule)}, ${getScheduleTimes(schedule)}`;
  }

  function describeRecord(record: SetupRecord): string {
    switch (record.action) {
      case 'zoneSet':
        return `${record.code} · ${record.name}`;
      case 'rfidSet':
        return `${t('rfidCards.card', { slot: record.slot })} · ${record.label}`;
      case 'schedSet':
        return describeSchedule(record);
      case 'numbersSet':
        return `${t(`alertNumbers.slots.${record.kind}`, { position: record.position })} · ${record.number}`;
      case 'cidSet':
        return t('contactId.title');
    }
  }

  return { getScheduleTitle, getScheduleTimes, describeSchedule, describeRecord };
}
