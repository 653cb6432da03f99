import type { DayOfWeek, ScheduleTimes } from '@/types/setup';
import { DAYS_OF_WEEK } from '@/types/setup';

export const MINUTES_PER_DAY = 24 * 60;

type WeeklyTimes = Omit<ScheduleTimes, 'mode'>;

/** A half-open interval within one day, in minutes from midnight. */
export type ArmedPeriod = { day: DayOfWeek; startMinute: number; endMinute: number };

export function getDayBit(day: DayOfWeek): number {
  return 1 << DAYS_OF_WEEK.indexOf(day);
}

export function listDays(dayMask: number): DayOfWeek[] {
  return DAYS_OF_WEEK.filter(day => (dayMask & getDayBit(day)) !== 0);
}

export function isOvernight({ armTime, disarmTime }: Omit<WeeklyTimes, 'days'>): boolean {
  return disarmTime < armTime;
}

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Rotates the 7-bit `dayMask` by one day, so that Sunday becomes Monday. */
function shiftToNextDay(dayMask: number): number {
  return (dayMask << 1) | (dayMask >> 6);
}

/** An overnight schedule has two periods for each arm day: one until midnight and one on the next day. */
export function listArmedPeriods(schedule: WeeklyTimes): ArmedPeriod[] {
  const startMinute = getMinuteOfDay(schedule.armTime);
  const endMinute = getMinuteOfDay(schedule.disarmTime);
  if (!isOvernight(schedule)) {
    return listDays(schedule.days).map(day => ({ day, startMinute, endMinute }));
  }
  return [
    ...listDays(schedule.days).map(day => ({ day, startMinute, endMinute: MINUTES_PER_DAY })),
    ...listDays(shiftToNextDay(schedule.days)).map(day => ({ day, startMinute: 0, endMinute })),
  ].filter(period => period.startMinute < period.endMinute);
}

function arePeriodsOverlapping(first: ArmedPeriod, second: ArmedPeriod): boolean {
  return first.day === second.day && first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

/** Returns the first of `otherSchedules` that is armed during any minute of `schedule`. */
export function findOverlappingSchedule<T extends WeeklyTimes>(schedule: WeeklyTimes, otherSchedules: T[]): T | null {
  const periods = listArmedPeriods(schedule);
  const overlapsSchedule = (otherPeriod: ArmedPeriod): boolean => periods.some(period => arePeriodsOverlapping(period, otherPeriod));
  return otherSchedules.find(other => listArmedPeriods(other).some(overlapsSchedule)) ?? null;
}
