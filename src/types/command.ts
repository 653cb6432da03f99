export const CONTROL_ACTIONS = [
  'away',
  'home',
  'disarm',
  'query',
  'oneKey',
  'relay1On',
  'relay1Off',
  'relay2On',
  'relay2Off',
  'rfidOn',
  'rfidOff',
] as const;
export type ControlAction = typeof CONTROL_ACTIONS[number];

export const SETUP_ACTIONS = ['zoneSet', 'rfidSet', 'schedSet', 'numbersSet', 'cidSet'] as const;
export type SetupAction = typeof SETUP_ACTIONS[number];

export const COMMAND_ACTIONS = [...CONTROL_ACTIONS, ...SETUP_ACTIONS];
export type CommandAction = typeof COMMAND_ACTIONS[number];

export type CommandState = 'draft' | 'sent' | 'confirmed' | 'failed' | 'cancelled';

export type CommandFailureReason = 'timeout' | 'superseded' | 'rejected';
