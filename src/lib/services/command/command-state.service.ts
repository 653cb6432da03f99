import type { Database } from '@/lib/database/database';
import type { Command } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { ParsedMessage } from '@/types/message';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { commands, panels } from '@/lib/database/schema';
import { getConfirmationDeadline, isInConfirmationWindow } from '@/lib/protocol/confirmation-window';
import { isSetupCommand } from '@/lib/protocol/reply-matching';
import { recordAcknowledgement, refreshSyncStates } from '@/lib/services/setup/sync-attempt.service';

type CommandTransition = Pick<Command, 'state'> & Partial<Pick<Command, 'failureReason' | 'sentAt' | 'confirmedAt'>>;

/** Every change of a command's state goes through this function. The caller owns the transaction. */
export function transitionCommand(database: Database, command: Command, transition: CommandTransition): void {
  database.update(commands).set(transition).where(eq(commands.id, command.id)).run();
  if (isSetupCommand(command)) {
    refreshSyncStates(database, command);
  }
}

/** Returns the command whose Sent / Not sent question is unanswered. At most one exists. */
export function findDraft(database: Database): Command | null {
  return database.select().from(commands).where(eq(commands.state, 'draft')).limit(1).get() ?? null;
}

/** Returns the command of the composer that opened last, in its current state. */
export function findLastDraftedCommand(database: Database): Command | null {
  return database.select().from(commands).orderBy(desc(commands.sequence)).limit(1).get() ?? null;
}

function listSentCommands(database: Database): Command[] {
  return database.select().from(commands).where(eq(commands.state, 'sent')).all();
}

/** Returns the commands of `panelId` that a reply can still confirm, newest first. */
export function listOpenCommands(database: Database, panelId: string): Command[] {
  return database
    .select()
    .from(commands)
    .where(and(inArray(commands.state, ['draft', 'sent']), eq(commands.panelId, panelId)))
    .all()
    .filter(command => isInConfirmationWindow(command, Date.now()))
    .sort((first, second) => second.sequence - first.sequence);
}

export function supersedeOpenCommands(database: Database, panelId: string): void {
  for (const command of listOpenCommands(database, panelId)) {
    transitionCommand(database, command, { state: 'failed', failureReason: 'superseded' });
  }
}

function supersedeOlderCommands(database: Database, newerCommand: Command): void {
  for (const command of listOpenCommands(database, newerCommand.panelId)) {
    if (command.target === newerCommand.target && command.sequence < newerCommand.sequence) {
      transitionCommand(database, command, { state: 'failed', failureReason: 'superseded' });
    }
  }
}

/** Fails each sent command whose confirmation window is over. */
export function expireCommands(database: Database): void {
  const expiredCommands = listSentCommands(database).filter(command => !isInConfirmationWindow(command, Date.now()));
  for (const command of expiredCommands) {
    database.transaction(transaction => transitionCommand(transaction, command, { state: 'failed', failureReason: 'timeout' }));
  }
}

export function findNextDeadline(database: Database): number | null {
  const deadlines = listSentCommands(database).map(getConfirmationDeadline);
  return deadlines.length === 0 ? null : Math.min(...deadlines);
}

/** Records the answer "Sent". A draft that is answered late takes its creation time, so it expires at once. */
export function markDraftSent({ database }: AppDependencies): void {
  database.transaction((transaction) => {
    const draft = findDraft(transaction);
    if (draft) {
      const now = Date.now();
      transitionCommand(transaction, draft, { state: 'sent', sentAt: isInConfirmationWindow(draft, now) ? now : draft.createdAt });
      supersedeOlderCommands(transaction, draft);
      expireCommands(transaction);
    }
  });
}

export function cancelDraft({ database }: AppDependencies): void {
  database.transaction((transaction) => {
    const draft = findDraft(transaction);
    if (draft) {
      transitionCommand(transaction, draft, { state: 'cancelled' });
    }
  });
}

/** Confirms `command`, or fails it if the reply is a rejection. The caller owns the transaction. */
export function settleCommand(database: Database, command: Command, reply: ParsedMessage & { at: number }): void {
  const sentAt = command.sentAt ?? command.createdAt;
  supersedeOlderCommands(database, command);
  if (reply.isRejection) {
    transitionCommand(database, command, { state: 'failed', failureReason: 'rejected', sentAt });
    return;
  }
  if (isSetupCommand(command)) {
    recordAcknowledgement(database, command, reply);
  }
  transitionCommand(database, command, { state: 'confirmed', sentAt, confirmedAt: reply.at });
  database.update(panels).set({ isProfileNoticeDismissed: true }).where(eq(panels.id, command.panelId)).run();
}

/** Makes a settled command wait for a reply again, unless its window is over. The caller owns the transaction. */
export function reopenCommand(database: Database, command: Command): void {
  transitionCommand(database, command, { state: 'sent', failureReason: null, confirmedAt: null });
  expireCommands(database);
}

/** Hides the banner of an unconfirmed command. */
export function dismissCommand({ database }: AppDependencies, commandId: string): void {
  database.update(commands).set({ isDismissed: true }).where(eq(commands.id, commandId)).run();
}
