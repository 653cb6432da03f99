import type { Database } from '@/lib/database/database';
import type { Command, Panel, PanelEvent } from '@/lib/database/schema';
import type { MessageSource } from '@/types/event';
import type { ParsedMessage } from '@/types/message';
import { isInConfirmationWindow } from '@/lib/protocol/confirmation-window';
import { parseMessage } from '@/lib/protocol/parser/parse-message';
import { findAnsweredCommand, getExpectedArmState, resolveAmbiguities } from '@/lib/protocol/reply-matching';
import { findNewestCommand, findOutstandingCommand } from './command-query.service';
import { listOpenCommands } from './command-state.service';
import { getPanel } from './panel-query.service';
import { getProfile } from './profile-query.service';
import { listZones } from './zone-query.service';

export type RedactedMessage = {
  panelId: string;
  redactedText: string;
  source: MessageSource;
  at: number;
};

export type Interpretation = {
  event: Omit<PanelEvent, 'id' | 'sequence'>;
  /** The command that the text confirms or, if `event.isRejection`, rejects. */
  answeredCommand: Command | null;
};

const SENSOR_EVENT_TYPES = ['alarm', 'door', 'sensorLost', 'sensorLowBattery'];

/** Plain "armed" means home while the newest arm command asks for home and is recent or still unanswered. */
function isHomeExpected(database: Database, panel: Panel, at: number): boolean {
  const command = findNewestCommand(database, panel.id, 'arm');
  if (!command || at < command.createdAt || getExpectedArmState(command) !== 'home') {
    return false;
  }
  return isInConfirmationWindow(command, at) || findOutstandingCommand(database, panel, 'arm') !== null;
}

function getSensorName(message: ParsedMessage, zoneName: string | undefined, text: string): string | null {
  if (message.zoneCode !== null) {
    return zoneName || null;
  }
  return SENSOR_EVENT_TYPES.includes(message.type) ? text : null;
}

/** Works out the event that a text would create and the command that it would answer. Writes nothing. */
export function interpretMessage(database: Database, { panelId, redactedText, source, at }: RedactedMessage): Interpretation {
  const panel = getPanel(database, panelId);
  const zones = listZones(database, panelId);
  const openCommands = listOpenCommands(database, panelId).filter(command => command.createdAt <= at);

  const parsedMessage = parseMessage(redactedText, { profile: getProfile(database, panel.profileId), panelName: panel.name, zones });
  const message = resolveAmbiguities(parsedMessage, { isHomeExpected: isHomeExpected(database, panel, at), openCommands });
  const answeredCommand = findAnsweredCommand(message, openCommands);

  const event = {
    panelId,
    source,
    at,
    rawText: redactedText,
    type: message.type,
    zoneCode: message.zoneCode,
    sensorName: getSensorName(message, zones.find(zone => zone.code === message.zoneCode)?.name, redactedText),
    rfidSlot: message.isAcknowledgement && message.armState === null ? null : message.slot,
    armState: message.armState,
    outputs: message.outputs,
    doorState: message.doorState,
    recoveredFault: message.recoveredFault,
    isRejection: message.isRejection,
    commandId: answeredCommand?.id ?? null,
  };
  return { event, answeredCommand };
}
