import * as z from 'zod/v3';
import { USER_SLOTS } from '@/types/panel';
import { toMessage } from './message-key';
import { optionalPhoneNumberSchema, simNumberSchema } from './phone-number';
import { createChoiceSchema, textSchema } from './primitives';

const PASSWORD_PATTERN = /^\d{4,6}$/;

export const passwordSchema = textSchema.pipe(z.string().regex(PASSWORD_PATTERN, toMessage('panels.errors.password')));

export const panelDetailsSchema = z.object({
  name: textSchema.pipe(z.string()
    .min(1, toMessage('panels.errors.nameRequired'))
    .max(40, toMessage('panels.errors.nameTooLong'))),
  simNumber: simNumberSchema,
  userSlot: createChoiceSchema<number>(USER_SLOTS, 'panels.errors.userSlot'),
  profileId: z.string(),
});

export const newPanelSchema = panelDetailsSchema.extend({ password: passwordSchema });

/** An empty password keeps the stored one. */
export const editedPanelSchema = panelDetailsSchema.extend({
  password: textSchema.refine(password => password === '' || PASSWORD_PATTERN.test(password), toMessage('panels.errors.password')),
});

/** Every field may be empty. */
export const emergencyDetailsSchema = z.object({
  address: textSchema.pipe(z.string().max(300, toMessage('panels.errors.addressTooLong'))),
  keyholderName: textSchema.pipe(z.string().max(40, toMessage('panels.errors.nameTooLong'))),
  keyholderNumber: optionalPhoneNumberSchema,
});

export type EmergencyDetails = z.input<typeof emergencyDetailsSchema>;
export type PanelInput = z.input<typeof newPanelSchema>;
