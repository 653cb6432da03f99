import * as z from 'zod/v3';
import { DAY_MASKS, SCHEDULE_MODES, SCHEDULE_POSITIONS } from '@/types/setup';
import { toMessage } from './message-key';
import { createChoiceSchema, createEnumSchema, createIntegerSchema } from './primitives';

const timeSchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, toMessage('schedules.errors.time'));

export const scheduleFieldsSchema = z.object({
  days: createIntegerSchema({ min: 1, max: DAY_MASKS.everyDay }, 'schedules.errors.days'),
  armTime: timeSchema,
  disarmTime: timeSchema,
  mode: createEnumSchema(SCHEDULE_MODES),
  enabled: z.boolean(),
}).refine(schedule => schedule.armTime !== schedule.disarmTime, { path: ['disarmTime'], message: toMessage('schedules.errors.equalTimes') });

export const scheduleSchema = scheduleFieldsSchema.and(z.object({
  position: createChoiceSchema(SCHEDULE_POSITIONS, 'schedules.errors.limit'),
}));

export type ScheduleFields = z.output<typeof scheduleFieldsSchema>;
export type ScheduleValues = z.output<typeof scheduleSchema>;
