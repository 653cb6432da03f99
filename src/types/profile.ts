import type { CommandAction } from './command';
import type { ZoneAttribute } from './zone';

/** An empty template disables its action. */
export type Templates = Record<CommandAction, string>;

/** The values that `{attr}` renders for a panel that has its own codes. */
export type AttributeCodes = Partial<Record<ZoneAttribute, string>>;

/** What the owner can say that a text means, grouped as the app lists it. */
export const PHRASE_MEANING_GROUPS = {
  armState: ['away', 'home', 'armed', 'disarmed'],
  reply: ['acknowledgement', 'rejection', 'other'],
  sensor: ['alarm', 'doorOpen', 'doorClosed', 'rfid'],
  output: ['relay1On', 'relay1Off', 'relay2On', 'relay2Off', 'rfidOn', 'rfidOff'],
  fault: ['powerFail', 'tamper', 'lineCut', 'lowBattery', 'lowVoltage', 'sensorLost', 'sensorLowBattery'],
  recovery: ['powerRestore', 'tamperRestore', 'lineRestore', 'batteryRestore', 'voltageRestore', 'sensorRestore', 'sensorBatteryRestore'],
} as const;
export type PhraseMeaningGroup = keyof typeof PHRASE_MEANING_GROUPS;
export type PhraseMeaning = typeof PHRASE_MEANING_GROUPS[PhraseMeaningGroup][number];

export type TaughtPhrase = {
  /** A panel's whole text, with every password masked. */
  text: string;
  meaning: PhraseMeaning;
  zoneCode: string | null;
};

export type CommandProfile = {
  id: string;
  name: string;
  /** The built-in profile whose reply wording applies. A built-in profile is its own base. */
  baseProfileId: string;
  templates: Templates;
  attributeCodes: AttributeCodes;
  taughtPhrases: TaughtPhrase[];
};
