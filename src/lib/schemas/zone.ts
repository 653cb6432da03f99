import * as z from 'zod/v3';
import { SENSOR_TYPES, ZONE_ATTRIBUTES, ZONE_CODES } from '@/types/zone';
import { createChoiceSchema, createEnumSchema } from './primitives';
import { setupNameSchema } from './setup-name';

/** A zone that is set up. One that is not has an empty name, which this schema rejects. */
export const zoneSchema = z.object({
  code: createChoiceSchema(ZONE_CODES, 'zones.errors.code'),
  name: setupNameSchema,
  attribute: createEnumSchema(ZONE_ATTRIBUTES),
  sensorType: createEnumSchema(SENSOR_TYPES),
  bypass: z.boolean(),
  delayAlarm: z.boolean(),
  siren: z.boolean(),
});

export type ZoneValues = z.output<typeof zoneSchema>;
