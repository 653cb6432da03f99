export type SyncStatus = 'unsent' | 'sent' | 'confirmed';

export const SCHEDULE_MODES = ['away', 'home'] as const;
export type ScheduleMode = typeof SCHEDULE_MODES[number];

export const ALERT_NUMBER_KINDS = ['sms', 'call', 'speed'] as const;
export type AlertNumberKind = typeof ALERT_NUMBER_KINDS[number];
