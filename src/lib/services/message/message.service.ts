import type { Interpretation, RedactedMessage } from './message-interpretation.service';
import type { IncomingMessage } from './message-validation.service';
import type { Database } from '@/lib/database/database';
import type { Command, PanelEvent } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { ReportedState } from '@/lib/services/event/reported-state.service';
import type { Clipboard } from '@/types/capabilities';
import { and, between, desc, eq } from 'drizzle-orm';
import { events } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { normalizeText } from '@/lib/protocol/text-normalization';
import { expireCommands, reopenCommand, settleCommand } from '@/lib/services/command/command-state.service';
import { recordEvent, removeEvent } from '@/lib/services/event/event.service';
import { listStatesBackedBy, readStates, restoreStates } from '@/lib/services/event/reported-state.service';
import { interpretMessage } from './message-interpretation.service';
import { validateMessage } from './message-validation.service';

const DUPLICATE_WINDOW_MS = 60 * 60 * 1000;

export type MessagePreview = Interpretation & {
  /** The time of an event with the same text, if this is probably that text again. */
  duplicateAt: number | null;
};

/** The outcome of `ingestMessage`, with what `undoIngestion` needs to reverse it. */
export type Ingestion = {
  event: PanelEvent;
  /** As it was before the text answered it. */
  answeredCommand: Command | null;
  previousStates: ReportedState[];
};

function findDuplicateTime(database: Database, { panelId, redactedText, at }: RedactedMessage): number | null {
  const nearbyEvents = database
    .select({ rawText: events.rawText, at: events.at })
    .from(events)
    .where(and(eq(events.panelId, panelId), between(events.at, at - DUPLICATE_WINDOW_MS, at + DUPLICATE_WINDOW_MS)))
    .orderBy(desc(events.at))
    .all();
  const normalizedText = normalizeText(redactedText);
  return nearbyEvents.find(event => normalizeText(event.rawText) === normalizedText)?.at ?? null;
}

export async function previewMessage(dependencies: AppDependencies, input: IncomingMessage): Promise<MessagePreview> {
  const { database } = dependencies;
  const message = await validateMessage(dependencies, input);
  return { ...interpretMessage(database, message), duplicateAt: findDuplicateTime(database, message) };
}

/** Stores the event for `message`, and updates the command and states. The caller owns the transaction. */
export function storeMessage(database: Database, message: RedactedMessage): Ingestion {
  expireCommands(database);
  const { message: parsedMessage, event: eventValues, answeredCommand } = interpretMessage(database, message);
  const previousStates = readStates(database, eventValues);
  const event = recordEvent(database, eventValues);
  if (answeredCommand) {
    settleCommand(database, answeredCommand, { ...parsedMessage, at: event.at });
  }
  return { event, answeredCommand, previousStates };
}

/** Clears the clipboard, so that today's reply cannot confirm tomorrow's command. Restores `text` if `commit` fails. */
async function commitPaste(clipboard: Clipboard, text: string, commit: () => Ingestion): Promise<Ingestion> {
  await clipboard.writeText('');
  try {
    return commit();
  }
  catch (error) {
    await clipboard.writeText(text);
    throw error;
  }
}

/** The one entry for a panel's text, whichever way it arrived. */
export async function ingestMessage(dependencies: AppDependencies, input: IncomingMessage): Promise<Ingestion> {
  const { database, clipboard } = dependencies;
  const message = await validateMessage(dependencies, input);
  const commit = (): Ingestion => database.transaction(transaction => storeMessage(transaction, message));
  return message.source === 'paste' ? commitPaste(clipboard, input.text, commit) : commit();
}

/** Ingests `input` only if it confirms a command. Returns null if the user needs to review the text. */
export async function ingestConfirmation(dependencies: AppDependencies, input: IncomingMessage): Promise<Ingestion | null> {
  try {
    const { event, answeredCommand } = await previewMessage(dependencies, input);
    return answeredCommand && !event.isRejection ? await ingestMessage(dependencies, input) : null;
  }
  catch (error) {
    if (error instanceof UserFacingError) {
      return null;
    }
    throw error;
  }
}

export function undoIngestion({ database }: AppDependencies, { event, answeredCommand, previousStates }: Ingestion): void {
  database.transaction((transaction) => {
    const changedFields = listStatesBackedBy(transaction, event).map(state => state.field);
    removeEvent(transaction, event);
    restoreStates(transaction, previousStates.filter(state => changedFields.includes(state.field)));
    if (answeredCommand) {
      reopenCommand(transaction, answeredCommand);
    }
  });
}
