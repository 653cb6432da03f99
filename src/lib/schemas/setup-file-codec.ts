import type * as z from 'zod/v3';
import type { SetupFile } from './setup-file';
import type { TranslationKey } from '@/lib/i18n/translation-key';
import type { PickedFile } from '@/types/capabilities';
import { t } from 'i18next';
import { UserFacingError } from '@/lib/errors';
import { redactLinkTokens } from '@/lib/protocol/alert-link';
import { createSetupFileSchema, SETUP_FILE_FORMAT, SETUP_FILE_VERSION } from './setup-file';
import { describeLocation, getProperty } from './setup-file-location';

const MAX_MEGABYTE_COUNT = 10;

/** The unvalidated lists of a setup file. */
export type SetupContent = Record<'panels' | 'cameras' | 'profiles', object[]>;

/** A null entry is a missing password. */
type StoredPasswords = (string | null)[];

function assertSizeIsAllowed(byteCount: number): void {
  if (byteCount > MAX_MEGABYTE_COUNT * 1024 * 1024) {
    throw new UserFacingError('backup.errors.oversized', `byteCount ${byteCount} exceeds ${MAX_MEGABYTE_COUNT} MB`, { limit: MAX_MEGABYTE_COUNT });
  }
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new UserFacingError('backup.errors.empty', 'Setup file is empty');
  }
  // UTF-16 and binary data decode to NUL characters, and bytes that are invalid in UTF-8 to U+FFFD.
  if (json.includes('\0') || json.includes('\uFFFD')) {
    throw new UserFacingError('backup.errors.encoding', 'Setup file is not UTF-8 text');
  }
  try {
    return JSON.parse(json);
  }
  catch {
    const mayBeSetupFile = json.startsWith('{') || json.includes(SETUP_FILE_FORMAT);
    throw new UserFacingError(mayBeSetupFile ? 'backup.errors.truncated' : 'backup.errors.foreign', 'Setup file is not valid JSON');
  }
}

function assertFormatIsSupported(data: unknown): void {
  if (getProperty(data, 'format') !== SETUP_FILE_FORMAT) {
    throw new UserFacingError('backup.errors.foreign', `format must be ${SETUP_FILE_FORMAT}`);
  }
  const formatVersion = getProperty(data, 'formatVersion');
  if (typeof formatVersion === 'number' && formatVersion > SETUP_FILE_VERSION) {
    throw new UserFacingError('backup.errors.newerVersion', `formatVersion must be at most ${SETUP_FILE_VERSION}, received ${formatVersion}`);
  }
}

/** Applies where a schema has no message, because its form cannot produce the value. */
function getDefaultMessage(issue: z.ZodIssueOptionalMessage, value: unknown): TranslationKey {
  if (value === undefined) {
    return 'backup.errors.missingValue';
  }
  switch (issue.code) {
    case 'invalid_enum_value':
      return 'backup.errors.invalidOption';
    case 'invalid_type':
      return 'backup.errors.invalidType';
    default:
      return 'backup.errors.invalidValue';
  }
}

function describeIssue(issue: z.ZodIssue): string {
  const options = issue.code === 'invalid_enum_value' ? issue.options.map(value => JSON.stringify(value)).join(', ') : '';
  return t(issue.message as TranslationKey, { options });
}

/** Returns the normalised setup. Throws a UserFacingError that names the first invalid record and field. */
function validateSetup(data: unknown, storedPasswords: StoredPasswords): SetupFile {
  const result = createSetupFileSchema(storedPasswords).safeParse(data, {
    errorMap: (issue, context) => ({ message: getDefaultMessage(issue, context.data) }),
  });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues as [z.ZodIssue];
  throw new UserFacingError('backup.errors.invalidRecord', `Setup is invalid at ${issue.path.join('.')}: ${issue.message}`, {
    location: describeLocation(data, issue.path),
    reason: describeIssue(issue),
  });
}

/** Reads and validates `file`. Throws a UserFacingError that names the cause. */
export async function readSetupFile(file: PickedFile, storedPasswords: StoredPasswords): Promise<SetupFile> {
  assertSizeIsAllowed(file.byteCount);
  const text = await file.readText().catch(() => {
    throw new UserFacingError('backup.errors.unreadable', 'PickedFile.readText rejected');
  });
  // `byteCount` is 0 if the picker did not know the size.
  assertSizeIsAllowed(text.length);
  const data = parseJson(redactLinkTokens(text));
  assertFormatIsSupported(data);
  return validateSetup(data, storedPasswords);
}

/** Validates `content` as the import does, so that the app never writes a file that it would reject. */
export function serializeSetupFile(content: SetupContent, storedPasswords: StoredPasswords): string {
  const setup = validateSetup({ format: SETUP_FILE_FORMAT, formatVersion: SETUP_FILE_VERSION, ...content }, storedPasswords);
  const json = redactLinkTokens(JSON.stringify(setup, null, 2));
  // Unescaped, a U+FFFD in a pasted name would be read back as an encoding error.
  const text = `${json.replaceAll('\uFFFD', '\\ufffd')}\n`;
  assertSizeIsAllowed(new TextEncoder().encode(text).length);
  return text;
}
