import * as z from 'zod/v3';
import { RFID_SLOTS, RFID_ZONE_INDEXES } from '@/types/setup';
import { createChoiceSchema } from './primitives';
import { setupNameSchema } from './setup-name';

export const rfidCardSchema = z.object({
  slot: createChoiceSchema(RFID_SLOTS, 'rfidCards.errors.slot'),
  label: setupNameSchema,
  zoneIndex: createChoiceSchema(RFID_ZONE_INDEXES, 'rfidCards.errors.zoneIndex'),
  notify: z.boolean(),
});

export type RfidCardValues = z.output<typeof rfidCardSchema>;
