import type { CommandFailureReason } from './command';

export type SyncStatus = 'unsent' | 'sent' | 'confirmed';

/** The commands that carry a record's current values to the panel. An edit discards the attempt. */
export type SyncAttempt = {
  /** One command for each part drafted so far. */
  commandIds: string[];
  /** Above 1 only if the record does not fit in one SMS. */
  partCount: number;
  /** Setup commands that awaited a reply at the same time, and whose reply could be taken for this record's. */
  concurrentCommandIds: string[];
  /** True if the acknowledgement cited another record of the same SMS. */
  isOmittedFromReply: boolean;
  failureReason: CommandFailureReason | null;
};

export const RFID_SLOTS = [1, 2, 3, 4];
export const RFID_ZONE_INDEXES = [1, 2, 3, 4];

export const SCHEDULE_POSITIONS = [1, 2, 3, 4];

export const SCHEDULE_MODES = ['away', 'home'] as const;
export type ScheduleMode = typeof SCHEDULE_MODES[number];

export type ScheduleTimes = {
  /** Bitmask of the arm days: Monday is 1, Sunday is 64. */
  days: number;
  /** "HH:MM". */
  armTime: string;
  /** On the next day if it is earlier than `armTime`. */
  disarmTime: string;
  mode: ScheduleMode;
};

/** In the bit order of `Schedule.days`. */
export const DAYS_OF_WEEK = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;
export type DayOfWeek = typeof DAYS_OF_WEEK[number];

export const DAY_PRESETS = ['weekdays', 'weekend', 'everyDay'] as const;
export const DAY_MASKS = { weekdays: 0b0011111, weekend: 0b1100000, everyDay: 0b1111111 };

export const ALERT_NUMBER_KINDS = ['sms', 'call', 'speed'] as const;
export type AlertNumberKind = typeof ALERT_NUMBER_KINDS[number];

export const ALERT_NUMBER_POSITIONS: Record<AlertNumberKind, number[]> = {
  sms: [1, 2, 3, 4, 5, 6],
  call: [1, 2, 3, 4, 5, 6],
  speed: [1],
};
