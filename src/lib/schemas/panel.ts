import * as z from 'zod';
import { cleanText } from '@/lib/protocol/text-normalization';
import { USER_SLOTS } from '@/types/panel';
import { toMessage } from './message-key';
import { optionalPhoneNumberSchema, simNumberSchema } from './phone-number';

const PASSWORD_PATTERN = /^\d{4,6}$/;

export const passwordSchema = z.string().overwrite(cleanText).regex(PASSWORD_PATTERN, toMessage('panels.errors.password'));

export const panelDetailsSchema = z.object({
  name: z.string()
    .overwrite(cleanText)
    .min(1, toMessage('panels.errors.nameRequired'))
    .max(40, toMessage('panels.errors.nameTooLong')),
  simNumber: simNumberSchema,
  userSlot: z.number().pipe(z.literal(USER_SLOTS, toMessage('panels.errors.userSlot'))),
  profileId: z.string(),
});

export const newPanelSchema = panelDetailsSchema.extend({ password: passwordSchema });

/** An empty password keeps the stored one. */
export const editedPanelSchema = panelDetailsSchema.extend({
  password: z.string()
    .overwrite(cleanText)
    .refine(password => password === '' || PASSWORD_PATTERN.test(password), toMessage('panels.errors.password')),
});

/** Every field may be empty. */
export const emergencyDetailsSchema = z.object({
  address: z.string().overwrite(cleanText).max(300, toMessage('panels.errors.addressTooLong')),
  keyholderName: z.string().overwrite(cleanText).max(40, toMessage('panels.errors.nameTooLong')),
  keyholderNumber: optionalPhoneNumberSchema,
});

export type EmergencyDetails = z.input<typeof emergencyDetailsSchema>;
export type PanelInput = z.input<typeof newPanelSchema>;
