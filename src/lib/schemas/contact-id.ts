import * as z from 'zod/v3';
import { toMessage } from './message-key';
import { phoneNumberSchema } from './phone-number';
import { createIntegerSchema, textSchema } from './primitives';

export const contactIdSchema = z.object({
  enabled: z.boolean(),
  centreNumber: phoneNumberSchema,
  account: textSchema.pipe(z.string().toUpperCase().regex(/^[0-9A-F]{4}$/, toMessage('contactId.errors.account'))),
  cycleHours: createIntegerSchema({ min: 1, max: 999 }, 'contactId.errors.cycleHours'),
});

/** The form holds `cycleHours` as text. */
export const contactIdFormSchema = contactIdSchema.extend({
  cycleHours: textSchema
    .pipe(z.string().regex(/^\d+$/, toMessage('contactId.errors.cycleHours')))
    .transform(Number)
    .pipe(contactIdSchema.shape.cycleHours),
});

export type ContactIdValues = z.output<typeof contactIdSchema>;
export type ContactIdFormValues = z.input<typeof contactIdFormSchema>;
