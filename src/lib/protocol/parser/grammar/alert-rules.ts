import type { Concept, GrammarRule } from '@/lib/protocol/parser/terms';

type Equipment = {
  subject: Concept;
  fault: Concept;
  recovery: Concept;
  /** The conditions after `subject` that mean `fault`, in addition to those common to all equipment. */
  faultConditions: Concept[];
  recoveryConditions: Concept[];
};

const ABSENT: Concept[] = ['off', 'none', 'disconnected'];
const PRESENT: Concept[] = ['on', 'connected'];
const HEALTHY: Concept[] = ['good', 'success'];
const ALARMS: Concept[] = ['alarm', 'triggered'];

const EQUIPMENT: Equipment[] = [
  { subject: 'mains', fault: 'powerFail', recovery: 'powerRestore', faultConditions: [...ABSENT, 'alarm'], recoveryConditions: [...PRESENT, ...HEALTHY] },
  { subject: 'line', fault: 'lineCut', recovery: 'lineRestore', faultConditions: ABSENT, recoveryConditions: [...PRESENT, ...HEALTHY] },
  { subject: 'battery', fault: 'lowBattery', recovery: 'batteryRestore', faultConditions: [...ABSENT, 'low', 'alarm'], recoveryConditions: HEALTHY },
  { subject: 'voltage', fault: 'lowVoltage', recovery: 'voltageRestore', faultConditions: ['low', 'alarm'], recoveryConditions: HEALTHY },
  { subject: 'sensor', fault: 'sensorLost', recovery: 'sensorRestore', faultConditions: ['disconnected'], recoveryConditions: ['connected'] },
];

/** "Battery low", "loss of mains", "line restored" */
function createEquipmentRules({ subject, fault, recovery, faultConditions, recoveryConditions }: Equipment): GrammarRule[] {
  return [
    [[subject], ['unknown', 'number', 'status', subject], subject],
    [[subject], ['lost', ...faultConditions], fault],
    [['lost'], [subject], fault],
    [[subject], ['restored', ...recoveryConditions], recovery],
    [['restored'], [subject], recovery],
  ];
}

/** "AC failed", "no power". Not for a sensor: "zone 3 failed" is a rejection, and "zone 3 fault" an open contact. */
function createFailureRules({ subject, fault }: Equipment): GrammarRule[] {
  return [
    [[subject], ['date', 'system'], subject],
    [[subject], ['failure', 'fault'], fault],
    [['fault', 'no', 'none'], [subject], fault],
  ];
}

/** "Tamper alarm zone 3", "power failure cleared", "no tamper", "low battery alert enabled" */
function createFaultRules({ fault, recovery }: Pick<Equipment, 'fault' | 'recovery'>): GrammarRule[] {
  return [
    [[fault], [...ALARMS, 'sensor', 'unknown', 'number', 'fault', 'failure'], fault],
    [['alarm'], [fault], fault],
    [[fault], ['restored', 'cancelled'], recovery],
    [['restored'], [fault], recovery],
    [['alarm'], [recovery], recovery],
    [[recovery], ['alarm', 'failure'], recovery],
    [['no', 'none', 'negation'], [fault], 'irrelevant'],
    [[fault], ['none', 'off', 'enabled', 'disabled'], 'irrelevant'],
  ];
}

export const ALERT_RULES: GrammarRule[] = [
  ...EQUIPMENT.flatMap(createEquipmentRules),
  ...EQUIPMENT.filter(({ subject }) => subject !== 'sensor').flatMap(createFailureRules),
  ...EQUIPMENT.flatMap(createFaultRules),
  ...createFaultRules({ fault: 'tamper', recovery: 'tamperRestore' }),
  [['tamper'], [...HEALTHY, 'closed'], 'tamperRestore'],
  [['tamper'], ['open', 'status', 'system'], 'tamper'],

  // "Battery voltage low" is about the battery, and "mains voltage lost" about the mains.
  [['low', 'lowVoltage'], ['battery'], 'lowBattery'],
  [['battery', 'lowBattery'], ['lowVoltage'], 'lowBattery'],
  [['battery'], ['voltage'], 'battery'],
  [['voltage', 'system'], ['battery'], 'battery'],
  [['lowBattery'], ['voltage'], 'lowBattery'],
  [['mains'], ['voltage', 'line'], 'mains'],
  [['voltage'], ['mains'], 'mains'],
  [['low'], ['voltage', 'mains'], 'lowVoltage'],
  [['mains'], ['low'], 'lowVoltage'],

  // "Signal lost" is a lost sensor only next to a sensor.
  [['signal'], ['lost', 'failure', 'fault', 'none'], 'lost'],
  [['lost', 'fault', 'no', 'none'], ['signal'], 'lost'],
  [['signal'], ['status'], 'signal'],
  [['signal'], ['restored'], 'restored'],
  [['signal'], [...HEALTHY, 'low', 'number', 'unknown'], 'irrelevant'],
  [['device'], ['device', 'signal', 'line', 'status', 'number'], 'device'],
  [['signal', 'mains', 'line'], ['device'], 'device'],
  [['device'], [...ABSENT, ...PRESENT, ...HEALTHY, 'low', 'lost', 'restored', 'failure', 'fault', 'enabled', 'disabled', 'ready'], 'irrelevant'],
  [['no', 'none'], ['fault', 'failure', ...ALARMS], 'irrelevant'],
  [['fault', 'failure'], ['none'], 'irrelevant'],

  // "Alarm zone 3", "fire alarm", "smoke detector", "alarm cancelled", "alarm delay"
  [[...ALARMS, 'alarmOn'], ['sensor', 'triggered', 'activated'], 'triggered'],
  [['sensor', 'triggered'], ['alarm', 'alarmOn', 'triggered', 'activated'], 'triggered'],
  [['triggered'], ['unknown', 'number'], 'triggered'],
  [['triggered'], ['lowBattery'], 'lowBattery'],
  [['triggered'], ['batteryRestore'], 'batteryRestore'],
  [['triggered'], ['lost', 'sensorLost'], 'sensorLost'],
  [['alarm'], ['on'], 'alarmOn'],
  [['alarmOn'], ['unknown', 'number', 'date', 'partition', 'system', 'home'], 'alarm'],
  [ALARMS, [...HEALTHY, 'restored', 'cancelled', 'off', 'none', 'deactivated', 'enabled', 'disabled', 'set', 'ready'], 'irrelevant'],
  [['restored', 'cancelled'], ALARMS, 'irrelevant'],
  [['alarm'], ['setting'], 'setting'],
  [['alarm'], ['phoneNumber'], 'phoneNumber'],
  [['phoneNumber'], ['alarm'], 'phoneNumber'],

  // "Door open", "open zones: none"
  [['negation', 'no'], ['closed'], 'open'],
  [['sensor'], ['open'], 'doorOpen'],
  [['open'], ['sensor'], 'doorOpen'],
  [['sensor'], ['closed'], 'doorClosed'],
  [['closed'], ['sensor'], 'doorClosed'],
  [['doorOpen', 'doorClosed'], ['none'], 'irrelevant'],
  [['no', 'none'], ['doorOpen'], 'irrelevant'],
];
