import * as z from 'zod';
import { RFID_SLOTS, RFID_ZONE_INDEXES } from '@/types/setup';
import { toMessage } from './message-key';
import { setupNameSchema } from './setup-name';

export const rfidCardSchema = z.object({
  slot: z.literal(RFID_SLOTS, toMessage('rfidCards.errors.slot')),
  label: setupNameSchema,
  zoneIndex: z.literal(RFID_ZONE_INDEXES, toMessage('rfidCards.errors.zoneIndex')),
  notify: z.boolean(),
});

export type RfidCardValues = z.output<typeof rfidCardSchema>;
