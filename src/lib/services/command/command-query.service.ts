import type { Database } from '@/lib/database/database';
import type { Command, Panel } from '@/lib/database/schema';
import type { ControlTarget } from '@/lib/protocol/control-actions';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { commands } from '@/lib/database/schema';
import { getConfirmationDeadline } from '@/lib/protocol/confirmation-window';

type CommandFilter = {
  panelId: string;
  target: ControlTarget;
  limit: number;
};

export function listCommands(database: Database, commandIds: string[]): Command[] {
  return database.select().from(commands).where(inArray(commands.id, [...new Set(commandIds)])).all();
}

export function findCommand(database: Database, commandId: string): Command | null {
  return database.select().from(commands).where(eq(commands.id, commandId)).get() ?? null;
}

/** Returns the commands for `target` that may have reached the panel, newest first. */
export function listNewestCommands(database: Database, { panelId, target, limit }: CommandFilter): Command[] {
  return database
    .select()
    .from(commands)
    .where(and(eq(commands.panelId, panelId), eq(commands.target, target), ne(commands.state, 'cancelled')))
    .orderBy(desc(commands.sequence))
    .limit(limit)
    .all();
}

export function findNewestCommand(database: Database, panelId: string, target: ControlTarget): Command | null {
  return listNewestCommands(database, { panelId, target, limit: 1 })[0] ?? null;
}

/**
 * True if a text at `evidenceAt` shows that the failed `command` had no effect. Inside the window of a command that
 * timed out, only the reply to a later query does: any other text may be the delayed reply to an earlier command.
 */
function isOutdatedByEvidence(database: Database, command: Command, evidenceAt: number | null): boolean {
  if (evidenceAt === null || evidenceAt <= command.createdAt || evidenceAt > Date.now()) {
    return false;
  }
  if (command.failureReason !== 'timeout' || command.action === 'query' || evidenceAt >= getConfirmationDeadline(command)) {
    return true;
  }
  const query = findNewestCommand(database, command.panelId, 'query');
  return query?.state === 'confirmed' && query.sequence > command.sequence;
}

/** Returns the newest command for `target` if it awaits a reply, or is unconfirmed with no evidence since. */
export function findOutstandingCommand(database: Database, panel: Panel, target: ControlTarget): Command | null {
  const command = findNewestCommand(database, panel.id, target);
  if (!command || command.state === 'confirmed' || command.isDismissed) {
    return null;
  }
  const evidenceAt = target === 'arm' || target === 'query' ? panel.armStateAt : panel[`${target}At`];
  return command.state === 'failed' && isOutdatedByEvidence(database, command, evidenceAt) ? null : command;
}
