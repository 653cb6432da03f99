import type { RedactedMessage } from './message-interpretation.service';
import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import type { MessageSource } from '@/types/event';
import { desc, eq } from 'drizzle-orm';
import { commands } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { redactLinkTokens } from '@/lib/protocol/alert-link';
import { renderControlText } from '@/lib/protocol/control-text';
import { PASSWORD_MASK, redactPasswords } from '@/lib/protocol/redaction';
import { cleanText, normalizeText } from '@/lib/protocol/text-normalization';
import { assertTimeIsNotInFuture } from '@/lib/services/event/event.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { listPasswords } from '@/lib/services/security/password.service';
import { CONTROL_ACTIONS } from '@/types/command';
import { MAX_MESSAGE_LENGTH } from '@/types/message';

/** More than a sync of every setup record creates. */
const RECENT_COMMAND_COUNT = 50;

const MASK_WITH_DIGITS_PATTERN = new RegExp(`${PASSWORD_MASK}\\d+`, 'g');

export type IncomingMessage = {
  panelId: string;
  text: string;
  source: MessageSource;
  /** Defaults to now. */
  at?: number;
};

/** While a password is missing, its mask also covers the digits after it, so the comparison ignores those. */
function normalizeCommandText(redactedText: string): string {
  return normalizeText(redactedText).replace(MASK_WITH_DIGITS_PATTERN, PASSWORD_MASK);
}

function isOwnCommandText(database: Database, panelId: string, redactedText: string): boolean {
  const panel = getPanel(database, panelId);
  const { templates } = getProfile(database, panel.profileId);
  const recentCommands = database
    .select({ text: commands.text })
    .from(commands)
    .where(eq(commands.panelId, panelId))
    .orderBy(desc(commands.createdAt))
    .limit(RECENT_COMMAND_COUNT)
    .all();
  const commandTexts = new Set([
    ...CONTROL_ACTIONS.map(action => renderControlText(templates[action], panel, PASSWORD_MASK)),
    ...recentCommands.map(command => command.text),
  ]);
  return [...commandTexts].map(normalizeCommandText).includes(normalizeCommandText(redactedText));
}

/** Masks the passwords in `message`. Throws a UserFacingError if it cannot be a panel's text. */
export async function validateMessage(dependencies: AppDependencies, message: IncomingMessage): Promise<RedactedMessage> {
  const { panelId, text, source } = message;
  if (text.length > MAX_MESSAGE_LENGTH) {
    const description = `Message length must be at most ${MAX_MESSAGE_LENGTH}, received ${text.length}`;
    throw new UserFacingError('paste.errors.tooLong', description, { limit: MAX_MESSAGE_LENGTH });
  }
  const passwords = await listPasswords(dependencies);
  const redactedText = redactPasswords(redactLinkTokens(cleanText(text)), passwords);
  if (redactedText === '') {
    throw new UserFacingError('paste.errors.empty', 'Message text is empty');
  }
  if (isOwnCommandText(dependencies.database, panelId, redactedText)) {
    throw new UserFacingError('paste.errors.ownCommand', `Message text equals a command of panelId ${panelId}`);
  }
  const at = message.at ?? Date.now();
  assertTimeIsNotInFuture(at);
  return { panelId, redactedText, source, at, hasAmbiguousMask: passwords.includes(null) && redactedText.includes(PASSWORD_MASK) };
}
