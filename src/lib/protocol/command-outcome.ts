import type { Command } from '@/lib/database/schema';
import type { CommandFailureReason, CommandState } from '@/types/command';

export type CommandOutcome = Exclude<CommandState, 'failed'> | CommandFailureReason;

export function getCommandOutcome({ state, failureReason }: Command): CommandOutcome {
  return state === 'failed' ? failureReason ?? 'timeout' : state;
}
