import type { Command } from '@/lib/database/schema';
import type { CommandFailureReason } from '@/types/command';
import type { SyncAttempt, SyncStatus } from '@/types/setup';

type AttemptCommand = Pick<Command, 'id' | 'state' | 'failureReason'>;

export type SyncState = { syncStatus: SyncStatus; syncAttempt: SyncAttempt | null };

export const UNSENT_STATE: SyncState = { syncStatus: 'unsent', syncAttempt: null };

function isConfirmed(command: AttemptCommand): boolean {
  return command.state === 'confirmed';
}

function findFailureReason(commands: AttemptCommand[]): CommandFailureReason | null {
  return commands.find(command => command.state === 'failed')?.failureReason ?? null;
}

/**
 * Derives a record's state from `commands`, those that `attempt` lists. Once its own commands are
 * confirmed, the record also waits for the concurrent ones: the acknowledgement may have been theirs.
 */
export function deriveSyncState(attempt: SyncAttempt, commands: AttemptCommand[]): SyncState {
  const uncancelledCommands = commands.filter(command => command.state !== 'cancelled');
  const ownCommands = uncancelledCommands.filter(command => attempt.commandIds.includes(command.id));
  if (ownCommands.length === 0) {
    return UNSENT_STATE;
  }

  const isSent = ownCommands.filter(command => command.state !== 'draft').length === attempt.partCount;
  const isAcknowledged = isSent && ownCommands.every(isConfirmed);
  const decidingCommands = isAcknowledged ? uncancelledCommands : ownCommands;
  const failureReason = isAcknowledged && attempt.isOmittedFromReply ? 'timeout' : findFailureReason(decidingCommands);
  const syncAttempt = { ...attempt, commandIds: ownCommands.map(command => command.id), failureReason };

  if (!isSent || failureReason !== null) {
    return { syncStatus: 'unsent', syncAttempt };
  }
  return { syncStatus: decidingCommands.every(isConfirmed) ? 'confirmed' : 'sent', syncAttempt };
}

/** Returns how many parts of a record were sent already, if the sync can continue after them. */
export function countSentParts(attempt: SyncAttempt | null, partCount: number): number {
  const canResume = attempt?.partCount === partCount && attempt.failureReason === null && attempt.commandIds.length < partCount;
  return canResume ? attempt.commandIds.length : 0;
}
