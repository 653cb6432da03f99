import type { Dayjs } from 'dayjs';
import type { KnownArmState } from '@/types/panel';
import type { ScheduleTimes } from '@/types/setup';
import dayjs from 'dayjs';
import { isOvernight } from './schedule-periods';

/** An instant at which the panel's weekly timer changes the arm state. */
export type ScheduleBoundary = { at: number; armState: KnownArmState };

/** From yesterday, whose overnight period can end today, to the same weekday next week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Returns the instant of `time` ("HH:MM") on `day`, in the device's time zone. */
function getInstantOnDay(day: Dayjs, time: string): number {
  return day.hour(Number(time.slice(0, 2))).minute(Number(time.slice(3))).startOf('minute').valueOf();
}

/** Returns `time` ("HH:MM") as an instant to pick or format. No daylight-saving change skips a time on 15 January. */
export function getReferenceInstant(time: string): number {
  return getInstantOnDay(dayjs().startOf('year').date(15), time);
}

function listBoundariesOfArmDay(schedule: ScheduleTimes, day: Dayjs): ScheduleBoundary[] {
  const mondayBasedDayIndex = (day.day() + 6) % 7;
  if ((schedule.days & (1 << mondayBasedDayIndex)) === 0) {
    return [];
  }
  const disarmDay = isOvernight(schedule) ? day.add(1, 'day') : day;
  return [
    { at: getInstantOnDay(day, schedule.armTime), armState: schedule.mode },
    { at: getInstantOnDay(disarmDay, schedule.disarmTime), armState: 'disarmed' },
  ];
}

/** Where one period ends as the next begins, returns the boundary that arms. */
export function findEarliestBoundary<T extends ScheduleBoundary>(boundaries: T[]): T | null {
  const earliestAt = Math.min(...boundaries.map(boundary => boundary.at));
  const earliestBoundaries = boundaries.filter(boundary => boundary.at === earliestAt);
  return earliestBoundaries.find(boundary => boundary.armState !== 'disarmed') ?? earliestBoundaries[0] ?? null;
}

export function findNextScheduleBoundary(schedules: ScheduleTimes[], after: number): ScheduleBoundary | null {
  const days = DAY_OFFSETS.map(offset => dayjs(after).add(offset, 'day'));
  const boundaries = schedules
    .flatMap(schedule => days.flatMap(day => listBoundariesOfArmDay(schedule, day)))
    .filter(boundary => boundary.at > after);
  return findEarliestBoundary(boundaries);
}
