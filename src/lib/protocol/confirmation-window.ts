import type { Command } from '@/lib/database/schema';
import dayjs from 'dayjs';

const CONFIRMATION_TIMEOUT_MINUTES = 10;

type CommandTimes = Pick<Command, 'createdAt' | 'sentAt'>;

function getWindowStart(command: CommandTimes): number {
  return command.sentAt ?? command.createdAt;
}

export function getConfirmationDeadline(command: CommandTimes): number {
  return dayjs(getWindowStart(command)).add(CONFIRMATION_TIMEOUT_MINUTES, 'minute').valueOf();
}

/** False also when `now` precedes the window: the clock was set back, so the elapsed time is unknown. */
export function isInConfirmationWindow(command: CommandTimes, now: number): boolean {
  return getWindowStart(command) <= now && now < getConfirmationDeadline(command);
}
