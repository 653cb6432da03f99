import type { ReactNode } from 'react';
import type { Schedule } from '@/lib/database/schema';
import type { ArmedPeriod } from '@/lib/protocol/schedule-periods';
import type { DayOfWeek, ScheduleMode } from '@/types/setup';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ARM_STATE_ICONS } from '@/components/base/arm-state-icons';
import { Card, Icon, Text } from '@/components/ui';
import { listArmedPeriods, MINUTES_PER_DAY } from '@/lib/protocol/schedule-periods';
import { DAYS_OF_WEEK } from '@/types/setup';

type GridPeriod = ArmedPeriod & { mode: ScheduleMode };

const HOUR_LABELS = ['00', '06', '12', '18', '24'];
const MODE_CLASSES: Record<ScheduleMode, string> = { away: 'bg-accent', home: 'bg-secondary' };

/** A shorter period is too narrow for its icon. */
const MIN_ICON_PERIOD_MINUTES = 120;

function toDayPercentage(minutes: number): `${number}%` {
  return `${100 * minutes / MINUTES_PER_DAY}%`;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map(part => String(part).padStart(2, '0')).join(':');
}

function PeriodBar({ period: { mode, startMinute, endMinute } }: { period: GridPeriod }): ReactNode {
  const durationMinutes = endMinute - startMinute;

  return (
    <View
      className={`absolute inset-y-0 min-w-0.5 items-center justify-center ${MODE_CLASSES[mode]}`}
      style={{ left: toDayPercentage(startMinute), width: toDayPercentage(durationMinutes) }}
    >
      {durationMinutes >= MIN_ICON_PERIOD_MINUTES && <Icon name={ARM_STATE_ICONS[mode]} size={13} color="accent" />}
    </View>
  );
}

function DayRow({ day, periods }: { day: DayOfWeek; periods: GridPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const descriptions = periods.map(({ mode, startMinute, endMinute }) => {
    const times = t('schedules.times', { armTime: formatMinuteOfDay(startMinute), disarmTime: formatMinuteOfDay(endMinute) });
    return `${t(`schedules.modes.${mode}`)} ${times}`;
  });
  const label = `${t(`schedules.days.${day}`)}: ${descriptions.join(', ') || t('schedules.noTimer')}`;

  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center">
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="w-10">{t(`schedules.shortDays.${day}`)}</Text>
      <View className="h-6 flex-1 overflow-hidden rounded-lg bg-surface-muted">
        {periods.map(period => <PeriodBar key={period.startMinute} period={period} />)}
      </View>
    </View>
  );
}

/** Draws the armed periods of the enabled schedules. */
export function WeekGrid({ schedules }: { schedules: Schedule[] }): ReactNode {
  const periods = schedules
    .filter(schedule => schedule.enabled)
    .flatMap(schedule => listArmedPeriods(schedule).map(period => ({ ...period, mode: schedule.mode })))
    .sort((first, second) => first.startMinute - second.startMinute);

  return (
    <Card className="gap-2 p-4">
      <View aria-hidden className="ml-10 flex-row justify-between">
        {HOUR_LABELS.map(label => <Text key={label} variant="caption" color="muted" maxFontSizeMultiplier={1.3}>{label}</Text>)}
      </View>
      {DAYS_OF_WEEK.map(day => <DayRow key={day} day={day} periods={periods.filter(period => period.day === day)} />)}
    </Card>
  );
}
