import type { TranslationKey } from '@/lib/i18n/translation-key';
import * as z from 'zod/v3';
import { cleanText, normalizeText } from '@/lib/protocol/text-normalization';
import { toMessage } from './message-key';

/** Text as people type or paste it. Pipe it into the schema that checks the cleaned text. */
export const textSchema = z.string().transform(cleanText);

/** Replaces a text with the choice that it equals, ignoring case and spaces. Any other value passes unchanged. */
function createChoiceNormalizer<T>(choices: readonly T[]): z.ZodType<T> {
  const choicesByText = new Map(choices.map(choice => [normalizeText(String(choice)), choice]));
  return z.custom<T>().transform(value => typeof value === 'string' ? choicesByText.get(normalizeText(value)) ?? value : value);
}

/** Has no message of its own, so the import lists `choices` in its error. */
export function createEnumSchema<T extends string>(choices: readonly [T, ...T[]]): z.ZodType<T> {
  return createChoiceNormalizer(choices).pipe(z.enum(choices));
}

export function createChoiceSchema<T>(choices: readonly T[], messageKey: TranslationKey): z.ZodType<T> {
  return createChoiceNormalizer(choices).pipe(z.custom<T>(value => choices.includes(value), toMessage(messageKey)));
}

export function createIntegerSchema(range: { min: number; max: number }, messageKey: TranslationKey): z.ZodNumber {
  const message = toMessage(messageKey);
  return z.number().int(message).min(range.min, message).max(range.max, message);
}
