import * as z from 'zod';
import { containsSeparator } from '@/lib/protocol/setup-text';
import { cleanText } from '@/lib/protocol/text-normalization';
import { toMessage } from './message-key';

const MAX_CHARACTER_COUNT = 16;

/** A zone name or card label. It is sent inside a command, where "#", "*" and a line break are separators. */
export const setupNameSchema = z.string()
  .overwrite(name => cleanText(name).replace(/ +/g, ' '))
  .min(1, toMessage('sync.errors.nameLength'))
  .regex(/^[^#*\p{Cc}\p{Co}\p{Cs}\p{Zl}\p{Zp}]*$/u, toMessage('sync.errors.nameCharacters'))
  .refine(name => [...name].length <= MAX_CHARACTER_COUNT, toMessage('sync.errors.nameLength'));

/** Also rejects the separators of a profile's own `template`. */
export function createSendableNameSchema(template: string): typeof setupNameSchema {
  return setupNameSchema.refine(name => !containsSeparator(name, template), toMessage('sync.errors.separatorInName'));
}
