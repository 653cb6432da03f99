import type { Clause, Concept, Term } from './terms';
import type { PhraseMeaning } from '@/types/profile';
import { FAULT_TYPES } from '@/types/event';
import { MEANING_FIELDS } from './meanings';
import { ARM_KEYWORDS, hasConcept } from './terms';

export type Alert = { meaning: PhraseMeaning; rank: number; zoneCode: string | null };

/** Most important first. The bare word "alarm" ranks below the faults, because panels put it above any alert. */
const ALERT_MEANINGS = new Map<Concept, PhraseMeaning>([
  ['tamper', 'tamper'],
  ['triggered', 'alarm'],
  ['powerFail', 'powerFail'],
  ['lineCut', 'lineCut'],
  ['sensorLost', 'sensorLost'],
  ['lowBattery', 'lowBattery'],
  ['lowVoltage', 'lowVoltage'],
  ['alarm', 'alarm'],
  ['powerRestore', 'powerRestore'],
  ['tamperRestore', 'tamperRestore'],
  ['lineRestore', 'lineRestore'],
  ['batteryRestore', 'batteryRestore'],
  ['voltageRestore', 'voltageRestore'],
  ['sensorRestore', 'sensorRestore'],
  ['doorOpen', 'doorOpen'],
  ['doorClosed', 'doorClosed'],
  ['card', 'rfid'],
]);
const ALERT_CONCEPTS = [...ALERT_MEANINGS.keys()];

/** The meanings that change when the alert is about a sensor. */
const SENSOR_MEANINGS: Partial<Record<PhraseMeaning, PhraseMeaning>> = {
  lowBattery: 'sensorLowBattery',
  lowVoltage: 'sensorLowBattery',
  batteryRestore: 'sensorBatteryRestore',
  voltageRestore: 'sensorBatteryRestore',
};

const PANEL_MEANINGS: PhraseMeaning[] = ['powerFail', 'powerRestore', 'lineCut', 'lineRestore'];

function isZoneAlarm(term: Term): boolean {
  return term.concept === 'triggered' && term.zoneCode !== undefined;
}

/** Returns the part of `clause` that states facts: "Battery low" in "Battery low please replace". An alarm in a zone always counts. */
function selectAssertedTerms(clause: Clause): Term[] {
  if (hasConcept(clause, ['question', 'saved'])) {
    return [];
  }
  const hypotheticalIndex = clause.findIndex(term => term.concept === 'hypothetical');
  const terms = clause.filter((term, index) => hypotheticalIndex === -1 || index < hypotheticalIndex || isZoneAlarm(term));
  // In "the alarm will be armed" and "alarm volume set to 2", the word reports no alarm.
  return hasConcept(clause, [...ARM_KEYWORDS, 'changedTo']) ? terms.filter(term => term.concept !== 'alarm') : terms;
}

/** Returns the sensor that has a clause to itself, as in "Low battery⏎Zone 3". */
function findStandaloneSensor(clauses: Clause[]): Term | undefined {
  return clauses
    .filter(clause => !hasConcept(clause, [...ALERT_CONCEPTS, 'bypassed', 'success', 'good', 'none']))
    .flat()
    .find(term => term.concept === 'sensor');
}

function createAlert(meaning: PhraseMeaning, term: Term, nearbySensor: Term | undefined): Alert {
  const rank = ALERT_CONCEPTS.indexOf(term.concept);
  if (PANEL_MEANINGS.includes(meaning) || !(term.citesSensor || nearbySensor)) {
    return { meaning, rank, zoneCode: null };
  }
  return { meaning: SENSOR_MEANINGS[meaning] ?? meaning, rank, zoneCode: term.zoneCode ?? nearbySensor?.zoneCode ?? null };
}

/** Equal for a fault and its recovery. */
function getAlertKey({ meaning, rank, zoneCode }: Alert): string {
  const faultType = MEANING_FIELDS[meaning].recoveredFault ?? FAULT_TYPES.find(type => type === meaning);
  return `${faultType ?? rank} ${zoneCode}`;
}

/** In "Not armed, open zones: 3", the open door is a reason, and no zone can record it. */
function isArmingObstacle({ meaning, zoneCode }: Alert, clauses: Clause[]): boolean {
  return meaning === 'doorOpen' && zoneCode === null && hasConcept(clauses.flat(), ['notArmed']);
}

/** Returns the alerts, most important first. Of a fault and its recovery, only the later one remains. */
export function readAlerts(clauses: Clause[]): Alert[] {
  const assertions = clauses.map(selectAssertedTerms);
  const standaloneSensor = findStandaloneSensor(assertions);
  const alertsByKey = new Map<string, Alert>();

  for (const clause of assertions) {
    const nearbySensor = clause.find(term => term.zoneCode) ?? standaloneSensor ?? clause.find(term => term.citesSensor);
    for (const term of clause) {
      const meaning = ALERT_MEANINGS.get(term.concept);
      if (meaning) {
        const alert = createAlert(meaning, term, nearbySensor);
        alertsByKey.set(getAlertKey(alert), alert);
      }
    }
  }
  return [...alertsByKey.values()].filter(alert => !isArmingObstacle(alert, clauses)).sort((first, second) => first.rank - second.rank);
}
