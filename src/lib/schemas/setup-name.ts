import type * as z from 'zod/v3';
import { containsSeparator } from '@/lib/protocol/setup-text';
import { toMessage } from './message-key';
import { textSchema } from './primitives';

const MAX_CHARACTER_COUNT = 16;

/** A zone name or card label. It is sent inside a command, where "#", "*" and a line break are separators. */
export const setupNameSchema = textSchema
  .transform(name => name.replace(/ +/g, ' '))
  .refine(name => !/[#*\p{Cc}\p{Co}\p{Cs}\p{Zl}\p{Zp}]/u.test(name), toMessage('sync.errors.nameCharacters'))
  .refine(name => name !== '' && [...name].length <= MAX_CHARACTER_COUNT, toMessage('sync.errors.nameLength'));

/** Also rejects the separators of a profile's own `template`. */
export function createSendableNameSchema(template: string): z.ZodType<string> {
  return setupNameSchema.refine(name => !containsSeparator(name, template), toMessage('sync.errors.separatorInName'));
}
