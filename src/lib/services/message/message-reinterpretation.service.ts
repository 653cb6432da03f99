import type { Ingestion } from './message.service';
import type { Database } from '@/lib/database/database';
import type { Command, PanelEvent } from '@/lib/database/schema';
import { eq } from 'drizzle-orm';
import { commands } from '@/lib/database/schema';
import { removeEvent } from '@/lib/services/event/event.service';
import { reopenCommand, storeMessage } from './message.service';

function findSettledCommand(database: Database, { commandId }: PanelEvent): Command | undefined {
  return commandId === null ? undefined : database.select().from(commands).where(eq(commands.id, commandId)).get();
}

/** Withdraws what `event` reported and confirmed, and stores its text as the profile now reads it. The caller owns the transaction. */
export function reinterpretEvent(database: Database, event: PanelEvent): Ingestion {
  const { panelId, rawText, source, at } = event;
  if (source === 'app') {
    throw new Error(`Event ${event.id} has source app, so it has no panel text`);
  }
  const reopenedCommand = findSettledCommand(database, event);
  removeEvent(database, event);
  if (reopenedCommand) {
    reopenCommand(database, reopenedCommand);
  }
  return storeMessage(database, { panelId, redactedText: rawText, source, at, reopenedCommand });
}
