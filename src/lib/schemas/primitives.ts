import type { TranslationKey } from '@/lib/i18n/translation-key';
import * as z from 'zod/v3';
import { cleanText } from '@/lib/protocol/text-normalization';
import { toMessage } from './message-key';

/** Text as people type or paste it. Pipe it into the schema that checks the cleaned text. */
export const textSchema = z.string().transform(cleanText);

export function createChoiceSchema<T>(choices: readonly T[], messageKey: TranslationKey): z.ZodType<T> {
  return z.custom<T>(value => choices.includes(value), toMessage(messageKey));
}

export function createIntegerSchema(range: { min: number; max: number }, messageKey: TranslationKey): z.ZodNumber {
  const message = toMessage(messageKey);
  return z.number().int(message).min(range.min, message).max(range.max, message);
}
