import type { Database } from '@/lib/database/database';
import type { Command, Panel } from '@/lib/database/schema';
import type { ControlTarget } from '@/lib/protocol/control-actions';
import { and, desc, eq, ne } from 'drizzle-orm';
import { commands } from '@/lib/database/schema';

type CommandFilter = {
  panelId: string;
  target: ControlTarget;
  limit: number;
};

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

/** Returns the newest command for `target` if it awaits a reply, or is unconfirmed with no evidence since. */
export function findOutstandingCommand(database: Database, panel: Panel, target: ControlTarget): Command | null {
  const command = findNewestCommand(database, panel.id, target);
  if (!command || command.state === 'confirmed' || command.isDismissed) {
    return null;
  }
  const evidenceAt = target === 'arm' || target === 'query' ? panel.armStateAt : panel[`${target}At`];
  const hasNewerEvidence = evidenceAt !== null && command.createdAt < evidenceAt && evidenceAt <= Date.now();
  return command.state === 'failed' && hasNewerEvidence ? null : command;
}
