import * as z from 'zod';
import { cleanText } from '@/lib/protocol/text-normalization';
import { toMessage } from './message-key';
import { phoneNumberSchema } from './phone-number';

const CYCLE_HOURS_MESSAGE = toMessage('contactId.errors.cycleHours');

export const contactIdSchema = z.object({
  enabled: z.boolean(),
  centreNumber: phoneNumberSchema,
  account: z.string().overwrite(cleanText).toUpperCase().regex(/^[0-9A-F]{4}$/, toMessage('contactId.errors.account')),
  cycleHours: z.int(CYCLE_HOURS_MESSAGE).min(1).max(999),
});

/** The form holds `cycleHours` as text. */
export const contactIdFormSchema = contactIdSchema.extend({
  cycleHours: z.string().overwrite(cleanText).regex(/^\d+$/, CYCLE_HOURS_MESSAGE).transform(Number).pipe(contactIdSchema.shape.cycleHours),
});

export type ContactIdValues = z.output<typeof contactIdSchema>;
export type ContactIdFormValues = z.input<typeof contactIdFormSchema>;
