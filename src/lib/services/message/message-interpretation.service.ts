import type { Database } from '@/lib/database/database';
import type { Command, Panel, PanelEvent, Zone } from '@/lib/database/schema';
import type { EventType, MessageSource } from '@/types/event';
import type { ParsedMessage } from '@/types/message';
import type { CommandProfile } from '@/types/profile';
import { isInConfirmationWindow } from '@/lib/protocol/confirmation-window';
import { MEANING_FIELDS } from '@/lib/protocol/parser/meanings';
import { isSetupReply, parseMessage } from '@/lib/protocol/parser/parse-message';
import { findAnsweredCommand, getExpectedArmState, resolveAmbiguities } from '@/lib/protocol/reply-matching';
import { findNewestCommand, findOutstandingCommand } from '@/lib/services/command/command-query.service';
import { listOpenCommands } from '@/lib/services/command/command-state.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { listRfidCards } from '@/lib/services/setup/setup-query.service';
import { listZones } from '@/lib/services/setup/zone-query.service';

export type RedactedMessage = {
  panelId: string;
  redactedText: string;
  source: MessageSource;
  at: number;
  /** The command that an earlier reading of this text settled. It stays a candidate after its window. */
  reopenedCommand?: Command | null;
  /** True if a mask in the text may stand for any digits, because a password is missing. */
  hasAmbiguousMask?: boolean;
};

export type Interpretation = {
  message: ParsedMessage;
  event: Omit<PanelEvent, 'id' | 'sequence'>;
  /** The command that the text confirms or, if `event.isRejection`, rejects. */
  answeredCommand: Command | null;
};

/** Without a zone, the text of such an event serves as its sensor name. */
const SENSOR_ALERT_TYPES: EventType[] = ['alarm', 'door', 'sensorLost', 'sensorLowBattery'];

/** Plain "armed" means home while the newest arm command asks for home and is recent or still unanswered. */
function isHomeExpected(database: Database, panel: Panel, { at, reopenedCommand }: RedactedMessage): boolean {
  if (reopenedCommand?.target === 'arm') {
    return getExpectedArmState(reopenedCommand) === 'home';
  }
  const command = findNewestCommand(database, panel.id, 'arm');
  if (!command || at < command.createdAt || getExpectedArmState(command) !== 'home') {
    return false;
  }
  return isInConfirmationWindow(command, at) || findOutstandingCommand(database, panel, 'arm') !== null;
}

function listAnswerableCommands(database: Database, { panelId, at, reopenedCommand }: RedactedMessage): Command[] {
  const openCommands = listOpenCommands(database, panelId).filter(command => command.createdAt <= at);
  return reopenedCommand ? [...openCommands, reopenedCommand] : openCommands;
}

/** "Code ••••" may have been "Code 3401" (armed) or "Code 1401" (disarmed), so no phrase gives an ambiguous text an arm state. */
function omitArmPhrases(profile: CommandProfile): CommandProfile {
  return { ...profile, taughtPhrases: profile.taughtPhrases.filter(({ meaning }) => !MEANING_FIELDS[meaning].armState) };
}

function findSensorName(message: ParsedMessage, zones: Zone[], text: string): string | null {
  if (message.zoneCode !== null) {
    return zones.find(zone => zone.code === message.zoneCode)?.name || null;
  }
  return SENSOR_ALERT_TYPES.includes(message.type) ? text : null;
}

function findCardLabel(database: Database, panelId: string, rfidSlot: number): string | null {
  return listRfidCards(database, panelId).find(card => card.slot === rfidSlot)?.label ?? null;
}

/** Works out the event that a text would create and the command that it would answer. Writes nothing. */
export function interpretMessage(database: Database, redactedMessage: RedactedMessage): Interpretation {
  const { panelId, redactedText, source, at, hasAmbiguousMask } = redactedMessage;
  const panel = getPanel(database, panelId);
  const profile = getProfile(database, panel.profileId);
  const zones = listZones(database, panelId);
  const openCommands = listAnswerableCommands(database, redactedMessage);

  const parsedMessage = parseMessage(redactedText, { profile: hasAmbiguousMask ? omitArmPhrases(profile) : profile, panelName: panel.name, zones });
  const message = resolveAmbiguities(parsedMessage, { isHomeExpected: isHomeExpected(database, panel, redactedMessage), openCommands });
  const answeredCommand = findAnsweredCommand(message, openCommands);
  const rfidSlot = isSetupReply(message) ? null : message.slot;
  const cardLabel = rfidSlot !== null && message.zoneCode === null ? findCardLabel(database, panelId, rfidSlot) : null;

  const event = {
    panelId,
    source,
    at,
    rawText: redactedText,
    type: message.type,
    zoneCode: message.zoneCode,
    sensorName: cardLabel ?? findSensorName(message, zones, redactedText),
    rfidSlot,
    armState: message.armState,
    outputs: message.outputs,
    doorState: message.doorState,
    recoveredFault: message.recoveredFault,
    isRejection: message.isRejection,
    commandId: answeredCommand?.id ?? null,
  };
  return { message, event, answeredCommand };
}
