import type { Command } from '@/lib/database/schema';
import type { CommandAction } from '@/types/command';
import type { ParsedMessage } from '@/types/message';
import type { KnownArmState, OneKeyMode } from '@/types/panel';
import { OUTPUTS } from '@/types/panel';
import { OUTPUT_ACTIONS } from './control-actions';

type CommandRequest = Pick<Command, 'action' | 'oneKeyMode' | 'subjects' | 'target'>;

const EXPECTED_ARM_STATES: Partial<Record<CommandAction | OneKeyMode, KnownArmState>> = {
  away: 'away',
  home: 'home',
  disarm: 'disarmed',
  remoteArm: 'away',
  homeArm: 'home',
};

export function getExpectedArmState(command: CommandRequest): KnownArmState | undefined {
  return EXPECTED_ARM_STATES[command.oneKeyMode ?? command.action];
}

/** True if `message` cites no zone or slot, or cites one that `command` writes. */
function citesOnlySubjectsOf(command: CommandRequest, message: ParsedMessage): boolean {
  const citedSubject = command.action === 'zoneSet' ? message.zoneCode ?? message.slot : message.slot ?? message.zoneCode;
  return citedSubject === null || command.subjects.includes(String(citedSubject));
}

function confirmsCommand(message: ParsedMessage, command: CommandRequest): boolean {
  if (command.oneKeyMode === 'outdoorAlarm') {
    return message.armState === null ? message.type === 'alarm' : message.armState !== 'disarmed';
  }
  if (command.target === 'arm') {
    return message.armState === getExpectedArmState(command);
  }
  const output = OUTPUTS.find(candidate => candidate === command.target);
  if (output) {
    return message.outputs[output] === (command.action === OUTPUT_ACTIONS[output].on);
  }
  const reportsState = message.armState !== null || Object.keys(message.outputs).length > 0;
  if (command.action === 'query') {
    return reportsState;
  }
  return message.isAcknowledgement && !reportsState && citesOnlySubjectsOf(command, message);
}

function rejectsCommand(message: ParsedMessage, command: CommandRequest): boolean {
  return command.subjects.length === 0 || citesOnlySubjectsOf(command, message);
}

/**
 * Finds the one command that `message` confirms or rejects. `openCommands` is ordered newest first,
 * and only the newest command for each target is a candidate.
 */
export function findAnsweredCommand<T extends CommandRequest>(message: ParsedMessage, openCommands: T[]): T | null {
  const answersCommand = message.isRejection ? rejectsCommand : confirmsCommand;
  const candidates = openCommands.filter(command => command === openCommands.find(other => other.target === command.target));
  return candidates.find(command => answersCommand(message, command)) ?? null;
}

type ReplyContext = {
  isHomeExpected: boolean;
  openCommands: CommandRequest[];
};

/** Decides what plain "armed" and an unnamed output refer to. */
export function resolveAmbiguities(message: ParsedMessage, context: ReplyContext): ParsedMessage {
  const resolvedMessage = { ...message };
  if (message.isArmModeAmbiguous && context.isHomeExpected) {
    resolvedMessage.armState = 'home';
    resolvedMessage.type = message.type === 'arm' ? 'homeArm' : message.type;
  }
  if (message.unnamedOutputState !== null) {
    const targets = context.openCommands.map(command => command.target);
    const relay = targets.includes('relay2') && !targets.includes('relay1') ? 'relay2' : 'relay1';
    resolvedMessage.outputs = { [relay]: message.unnamedOutputState, ...message.outputs };
  }
  return resolvedMessage;
}
