import type { AttributeCodes } from '@/types/profile';
import * as z from 'zod';
import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';
import { hasLiteralPassword } from '@/lib/protocol/redaction';
import { COMMAND_ACTIONS, findTemplateError } from '@/lib/protocol/template-validation';
import { cleanText } from '@/lib/protocol/text-normalization';
import { MAX_MESSAGE_LENGTH } from '@/types/message';
import { PHRASE_MEANING_GROUPS } from '@/types/profile';
import { ZONE_ATTRIBUTES, ZONE_CODES } from '@/types/zone';
import { toMessage } from './message-key';

export const MAX_PROFILE_NAME_LENGTH = 60;

const templateSchema = z.string()
  .overwrite(cleanText)
  .max(500, { error: toMessage('profiles.errors.templateTooLong'), abort: true })
  // A panel reads each line as a command, so a second line could hide the disarm text.
  .refine(template => !template.includes('\n'), toMessage('profiles.errors.lineBreak'))
  .refine(template => !hasLiteralPassword(template, []), toMessage('profiles.errors.literalPassword'));

const templatesSchema = z.record(z.enum(COMMAND_ACTIONS), templateSchema).superRefine((templates, context) => {
  for (const action of COMMAND_ACTIONS) {
    const error = findTemplateError(templates, action);
    if (error !== null) {
      context.addIssue({ code: 'custom', path: [action], message: toMessage(`profiles.errors.${error}`) });
    }
  }
});

function omitEmptyCodes(attributeCodes: AttributeCodes): AttributeCodes {
  return Object.fromEntries(Object.entries(attributeCodes).filter(([, code]) => code !== ''));
}

const attributeCodeSchema = z.string().overwrite(cleanText).regex(/^.{0,16}$/, toMessage('profiles.errors.attributeCode'));

const taughtPhraseSchema = z.object({
  text: z.string()
    .overwrite(cleanText)
    .min(1, toMessage('profiles.errors.phraseText'))
    .max(MAX_MESSAGE_LENGTH, toMessage('profiles.errors.phraseText')),
  meaning: z.enum(Object.values(PHRASE_MEANING_GROUPS).flat(), toMessage('profiles.errors.phraseMeaning')),
  zoneCode: z.enum(ZONE_CODES, toMessage('profiles.errors.phraseZone')).nullable(),
});

/** The fields of the profile editor. */
export const profileDetailsSchema = z.object({
  name: z.string()
    .overwrite(cleanText)
    .min(1, toMessage('profiles.errors.nameRequired'))
    .max(MAX_PROFILE_NAME_LENGTH, toMessage('profiles.errors.nameTooLong')),
  templates: templatesSchema,
  attributeCodes: z.partialRecord(z.enum(ZONE_ATTRIBUTES), attributeCodeSchema).overwrite(omitEmptyCodes),
});

export const profileSchema = profileDetailsSchema.extend({
  baseProfileId: z.enum(BUILT_IN_PROFILES.map(profile => profile.id), toMessage('profiles.errors.baseProfile')),
  taughtPhrases: z.array(taughtPhraseSchema),
});

export type ProfileDetails = z.input<typeof profileDetailsSchema>;
