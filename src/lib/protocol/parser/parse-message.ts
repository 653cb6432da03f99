import type { EventType } from '@/types/event';
import type { ParsedMessage } from '@/types/message';
import type { KnownArmState, OutputStates } from '@/types/panel';
import type { CommandProfile } from '@/types/profile';
import { normalizeText } from '@/lib/protocol/text-normalization';
import { ZONE_CODES } from '@/types/zone';

export type ParserContext = {
  profile: CommandProfile;
  panelName: string;
  zones: { code: string; name: string }[];
};

const EVENT_PATTERNS: [EventType, RegExp][] = [
  ['tamper', /\btamper\b/],
  ['sensorLost', /\bsensor lost\b/],
  ['sensorLowBattery', /\bsensor low battery\b/],
  ['lowBattery', /\blow battery\b/],
  ['lowVoltage', /\blow voltage\b/],
  ['powerRestore', /\bpower (?:recover|restore)/],
  ['powerFail', /\bpower fail/],
  ['lineCut', /\bline\b/],
  ['rfid', /\brfid card\b/],
  ['alarm', /\balarm\b/],
  ['door', /\bdoor (?:open|closed)\b/],
];

const ARM_PATTERNS: [KnownArmState, EventType, RegExp][] = [
  ['disarmed', 'disarm', /\bdisarm(?:ed)?\b/],
  ['home', 'homeArm', /\b(?:home|stay) arm(?:ed)?\b/],
  ['away', 'arm', /\barm(?:ed)?\b/],
];

const REJECTION_PATTERN = /\b(?:unsuccessful|wrong|invalid|error|not|cannot)\b/;

function parseOutputs(text: string): OutputStates {
  const outputs: OutputStates = {};
  for (const [, relayNumber, value] of text.matchAll(/\b(?:relay ([12])|rfid switch) (on|off)\b/g)) {
    outputs[relayNumber === '1' || relayNumber === '2' ? `relay${relayNumber}` as const : 'rfidSwitch'] = value === 'on';
  }
  return outputs;
}

/** Reads `redactedText`, a panel's SMS with its passwords already masked. */
export function parseMessage(redactedText: string, context: ParserContext): ParsedMessage {
  const names = [context.panelName, ...context.zones.map(zone => zone.name)].filter(Boolean);
  const text = names.reduce((result, name) => result.replaceAll(normalizeText(name), ' '), normalizeText(redactedText));
  const isRejection = REJECTION_PATTERN.test(text);
  const [armState, armEventType] = ARM_PATTERNS.find(([, , pattern]) => !isRejection && pattern.test(text)) ?? [];
  const type = armEventType ?? EVENT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
  const zoneCode = text.match(/\b[wh]\d{1,2}\b/)?.[0].toUpperCase();
  const doorState = text.includes('open') ? 'open' : 'closed';

  return {
    type,
    armState: armState ?? null,
    isArmModeAmbiguous: armState === 'away' && !text.includes('away'),
    outputs: isRejection ? {} : parseOutputs(text),
    unnamedOutputState: null,
    zoneCode: ZONE_CODES.find(code => code === zoneCode) ?? null,
    doorState: type === 'door' ? doorState : null,
    slot: null,
    recoveredFault: type === 'powerRestore' ? 'powerFail' : null,
    isAcknowledgement: !isRejection && /\b(?:ok|success|saved)\b/.test(text),
    isRejection,
  };
}
