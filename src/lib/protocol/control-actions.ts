import type { ControlAction } from '@/types/command';
import type { Output } from '@/types/panel';

export type ControlTarget = 'arm' | 'query' | Output;

export const CONTROL_TARGETS: Record<ControlAction, ControlTarget> = {
  away: 'arm',
  home: 'arm',
  disarm: 'arm',
  oneKey: 'arm',
  query: 'query',
  relay1On: 'relay1',
  relay1Off: 'relay1',
  relay2On: 'relay2',
  relay2Off: 'relay2',
  rfidOn: 'rfidSwitch',
  rfidOff: 'rfidSwitch',
};

export const OUTPUT_ACTIONS: Record<Output, { on: ControlAction; off: ControlAction }> = {
  relay1: { on: 'relay1On', off: 'relay1Off' },
  relay2: { on: 'relay2On', off: 'relay2Off' },
  rfidSwitch: { on: 'rfidOn', off: 'rfidOff' },
};
