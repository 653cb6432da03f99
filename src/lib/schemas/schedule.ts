import * as z from 'zod';
import { DAY_MASKS, SCHEDULE_MODES, SCHEDULE_POSITIONS } from '@/types/setup';
import { toMessage } from './message-key';

const timeSchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, toMessage('schedules.errors.time'));

export const scheduleFieldsSchema = z.object({
  days: z.int(toMessage('schedules.errors.days')).min(1).max(DAY_MASKS.everyDay),
  armTime: timeSchema,
  disarmTime: timeSchema,
  mode: z.enum(SCHEDULE_MODES),
  enabled: z.boolean(),
}).refine(schedule => schedule.armTime !== schedule.disarmTime, { path: ['disarmTime'], error: toMessage('schedules.errors.equalTimes') });

export const scheduleSchema = scheduleFieldsSchema.safeExtend({
  position: z.literal(SCHEDULE_POSITIONS, toMessage('schedules.errors.limit')),
});

export type ScheduleFields = z.output<typeof scheduleFieldsSchema>;
export type ScheduleValues = z.output<typeof scheduleSchema>;
