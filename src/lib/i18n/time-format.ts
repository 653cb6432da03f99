import type { TFunction } from 'i18next';
import dayjs from 'dayjs';

export type TimeFormat = {
  /** "08:14" or "8:14 AM". */
  formatTime: (instant: number) => string;
  /** "8 Jan 2027". */
  formatDate: (instant: number) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (instant: number) => string;
  /** The time alone for today, otherwise the day and the time. */
  formatInstant: (instant: number) => string;
};

type TimeFormatOptions = {
  t: TFunction;
  /** Any instant of the current day. */
  today: number;
  uses24HourClock: boolean;
};

export function createTimeFormat({ t, today, uses24HourClock }: TimeFormatOptions): TimeFormat {
  function formatTime(instant: number): string {
    return dayjs(instant).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
  }

  function formatDate(instant: number): string {
    return dayjs(instant).format(t('common.time.datePattern'));
  }

  function formatDay(instant: number): string {
    if (dayjs(today).isSame(instant, 'day')) {
      return t('common.time.today');
    }
    return dayjs(today).subtract(1, 'day').isSame(instant, 'day') ? t('common.time.yesterday') : formatDate(instant);
  }

  function formatInstant(instant: number): string {
    return dayjs(today).isSame(instant, 'day') ? formatTime(instant) : `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  return { formatTime, formatDate, formatDay, formatInstant };
}
