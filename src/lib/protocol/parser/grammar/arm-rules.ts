import type { Concept, GrammarRule } from '@/lib/protocol/parser/terms';
import { ARM_KEYWORDS, ARM_VERBS, ARMED_KEYWORDS } from '@/lib/protocol/parser/terms';

const HOME_MODES: Concept[] = ['stay', 'home', 'homeArm'];
const AWAY_MODES: Concept[] = ['away', 'awayArm'];
const SWITCHED_OFF: Concept[] = ['off', 'deactivated', 'disabled', 'no', 'none'];

export const ARM_RULES: GrammarRule[] = [
  // "Stay armed", "armed in home mode", "status: away"
  [HOME_MODES, ['armed'], 'homeArmed'],
  [['armed'], [...HOME_MODES, 'premises'], 'homeArmed'],
  [HOME_MODES, ['arm', 'mode'], 'homeArm'],
  [['arm', 'mode', 'changedTo'], [...HOME_MODES, 'premises'], 'homeArm'],
  [['stay'], ['set'], 'homeArm'],
  [['status'], ['home'], 'homeArm'],
  [['status', 'system', 'partition', 'set'], ['stay'], 'homeArm'],
  [AWAY_MODES, ['armed'], 'awayArmed'],
  [['armed'], AWAY_MODES, 'awayArmed'],
  [AWAY_MODES, ['arm', 'mode', 'set'], 'awayArm'],
  [['arm', 'mode', 'changedTo', 'status', 'system', 'partition', 'set'], ['away'], 'awayArm'],

  // "System activated", "area 1 set"
  [['system', 'partition'], ['activated', 'set'], 'arm'],
  [['system', 'partition'], ['deactivated'], 'disarm'],

  // The subject and the agent: "home system", "partition 2", "by user Anna"
  [['home', 'premises', 'system'], ['system'], 'system'],
  [['partition'], ['status'], 'partition'],
  [['alarm'], ['status'], 'status'],
  [['alarm'], ['mode'], 'mode'],
  [['partition'], ['number', 'unknown'], 'partition'],
  [['agent'], ['agent', 'number', 'unknown', 'echo', 'entry', 'setting', 'timer', 'phoneNumber', 'device'], 'agent'],

  // "Alarm armed" is about the system, and "zone 3 armed" is not.
  ...[...ARM_KEYWORDS, 'notArmed' as const].map((keyword): GrammarRule => [['alarm'], [keyword], keyword]),
  [['sensor'], ARMED_KEYWORDS, 'sensor'],
  [['sensor'], ['disarmed', 'disarm'], 'notArmed'],
  [['device', 'relay', 'rfidSwitch'], ARM_KEYWORDS, 'irrelevant'],

  // "Armed message: …"
  [ARM_KEYWORDS, ['entry'], 'setting'],

  // "Not armed", "armed: no", "area 2 off", "arm failed"
  [['negation', 'no', 'none'], [...ARMED_KEYWORDS, 'ready'], 'notArmed'],
  [ARMED_KEYWORDS, SWITCHED_OFF, 'notArmed'],
  [['disarmed', 'disarm'], SWITCHED_OFF, 'disabled'],
  [['partition'], ['off', 'none', 'open'], 'notArmed'],
  [ARM_KEYWORDS, ['failure'], 'refusal'],
  [ARM_VERBS, ['fault'], 'refusal'],
  [['fault'], ARM_KEYWORDS, 'refusal'],
];
