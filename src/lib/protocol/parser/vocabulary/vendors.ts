import type { Vocabulary } from '@/lib/protocol/parser/terms';

/** On other panels, "set" alone acknowledges a setting. */
const SET_AND_UNSET: Vocabulary = {
  arm: ['set', 'set ok|successful|successfully'],
};

/** Wording that has its meaning only on one vendor's panels, by the id of the built-in profile. It overrides the languages. */
export const VENDOR_VOCABULARIES: Partial<Record<string, Vocabulary>> = {
  'dsc-communicator': {
    ...SET_AND_UNSET,
    relay1On: ['activate command output 1 successful', 'activate command output 1 •••• successful'],
    relay1Off: ['deactivate command output 1 successful', 'deactivate command output 1 •••• successful'],
  },
  'eanmay-st-vgt': {
    relay1On: ['pgm open|opened'],
    relay1Off: ['pgm close|closed'],
  },
  'elkron-cr200': {
    awayArm: ['mode ? a'],
    homeArm: ['mode ? h'],
    disarm: ['mode ? d'],
  },
  'risco-lightsys': SET_AND_UNSET,
  'visonic-powermax': {
    awayArm: ['away'],
    homeArm: ['* home *'],
  },
  'watchguard-sms2010': {
    triggered: ['alarm status : activated'],
  },
};
