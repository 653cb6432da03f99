import type { CommandAction } from '@/types/command';
import type { AttributeCodes } from '@/types/profile';
import * as z from 'zod/v3';
import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';
import { hasLiteralPassword } from '@/lib/protocol/redaction';
import { findTemplateError } from '@/lib/protocol/template-validation';
import { COMMAND_ACTIONS } from '@/types/command';
import { MAX_MESSAGE_LENGTH } from '@/types/message';
import { PHRASE_MEANING_GROUPS } from '@/types/profile';
import { ZONE_ATTRIBUTES, ZONE_CODES } from '@/types/zone';
import { toMessage } from './message-key';
import { createChoiceSchema, textSchema } from './primitives';

const MAX_PROFILE_NAME_LENGTH = 60;
const MAX_TEMPLATE_LENGTH = 500;

/** Returns "`name` (`label`)", with `name` shortened to fit. */
export function formatCopyName(name: string, label: string | number): string {
  const suffix = ` (${label})`;
  return name.slice(0, MAX_PROFILE_NAME_LENGTH - suffix.length) + suffix;
}

const templateSchema = textSchema
  // Unlike `max`, a failing `custom` skips the later checks, which are slow for a huge text.
  .pipe(z.custom<string>(template => template.length <= MAX_TEMPLATE_LENGTH, toMessage('profiles.errors.templateTooLong')))
  // A panel reads each line as a command, so a second line could hide the disarm text.
  .refine(template => !template.includes('\n'), toMessage('profiles.errors.lineBreak'))
  .refine(template => !hasLiteralPassword(template, []), toMessage('profiles.errors.literalPassword'));

const templatesShape = Object.fromEntries(COMMAND_ACTIONS.map(action => [action, templateSchema])) as Record<CommandAction, typeof templateSchema>;

const templatesSchema = z.strictObject(templatesShape).superRefine((templates, context) => {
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

const attributeCodeSchema = textSchema.pipe(z.string().regex(/^.{0,16}$/, toMessage('profiles.errors.attributeCode')));

const taughtPhraseSchema = z.object({
  text: textSchema.pipe(z.string()
    .min(1, toMessage('profiles.errors.phraseText'))
    .max(MAX_MESSAGE_LENGTH, toMessage('profiles.errors.phraseText'))),
  meaning: createChoiceSchema(Object.values(PHRASE_MEANING_GROUPS).flat(), 'profiles.errors.phraseMeaning'),
  zoneCode: createChoiceSchema(ZONE_CODES, 'profiles.errors.phraseZone').nullable(),
});

/** The fields of the profile editor. */
export const profileDetailsSchema = z.object({
  name: textSchema.pipe(z.string()
    .min(1, toMessage('profiles.errors.nameRequired'))
    .max(MAX_PROFILE_NAME_LENGTH, toMessage('profiles.errors.nameTooLong'))),
  templates: templatesSchema,
  attributeCodes: z.record(z.enum(ZONE_ATTRIBUTES), attributeCodeSchema).transform(omitEmptyCodes),
});

export const profileSchema = profileDetailsSchema.extend({
  baseProfileId: createChoiceSchema(BUILT_IN_PROFILES.map(profile => profile.id), 'profiles.errors.baseProfile'),
  taughtPhrases: z.array(taughtPhraseSchema),
});

export type ProfileDetails = z.input<typeof profileDetailsSchema>;
