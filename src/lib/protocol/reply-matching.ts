import type { Command } from '@/lib/database/schema';
import type { CommandAction } from '@/types/command';
import type { ParsedMessage } from '@/types/message';
import type { KnownArmState, OneKeyMode } from '@/types/panel';
import { SETUP_ACTIONS } from '@/types/command';
import { OUTPUTS } from '@/types/panel';
import { OUTPUT_ACTIONS } from './control-actions';

type CommandRequest = Pick<Command, 'action' | 'oneKeyMode' | 'subjects' | 'target'>;

const SETUP_ACTION_SET = new Set<CommandAction>(SETUP_ACTIONS);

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

export function isSetupCommand(command: CommandRequest): boolean {
  return SETUP_ACTION_SET.has(command.action);
}

/** Returns the zone code or slot number in `message`, preferring the kind that `command` writes. */
export function getCitedSubject(message: ParsedMessage, command: CommandRequest): string | null {
  const citedSubject = command.action === 'zoneSet' ? message.zoneCode ?? message.slot : message.slot ?? message.zoneCode;
  return citedSubject?.toString() ?? null;
}

/** False if `message` names another kind of record, or a zone or slot that `command` does not write. */
export function canReferToSetupCommand(message: ParsedMessage, command: CommandRequest): boolean {
  const citedAction = message.setupAction ?? command.action;
  const citedSubject = getCitedSubject(message, command);
  return citedAction === command.action && (citedSubject === null || command.subjects.includes(citedSubject));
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
  return message.isAcknowledgement && !reportsState && message.recoveredFault === null && canReferToSetupCommand(message, command);
}

function rejectsCommand(message: ParsedMessage, command: CommandRequest): boolean {
  return !isSetupCommand(command) || canReferToSetupCommand(message, command);
}

/** A bare "OK" that follows a control command may be the reply to that one, so it confirms no older setup command. */
function listCandidates<T extends CommandRequest>(message: ParsedMessage, openCommands: T[]): T[] {
  const newestByTarget = openCommands.filter(command => command === openCommands.find(other => other.target === command.target));
  const isUncitedAcknowledgement = message.isAcknowledgement && !message.setupAction && message.zoneCode === null && message.slot === null;
  if (!isUncitedAcknowledgement) {
    return newestByTarget;
  }
  return newestByTarget.filter((command, index) => !isSetupCommand(command) || newestByTarget.slice(0, index).every(isSetupCommand));
}

/**
 * Finds the one command that `message` confirms or rejects. `openCommands` is ordered newest first,
 * and only the newest command for each target is a candidate. Among setup commands the oldest wins,
 * because the panel answers the messages of a sync in order.
 */
export function findAnsweredCommand<T extends CommandRequest>(message: ParsedMessage, openCommands: T[]): T | null {
  const answersCommand = message.isRejection ? rejectsCommand : confirmsCommand;
  const matches = listCandidates(message, openCommands).filter(command => answersCommand(message, command));
  const [newestMatch = null] = matches;
  return newestMatch && isSetupCommand(newestMatch) ? matches.findLast(isSetupCommand) ?? null : newestMatch;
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
