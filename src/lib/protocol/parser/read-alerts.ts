import type { Clause, Concept, Term } from './terms';
import type { PhraseMeaning } from '@/types/profile';
import { MEANING_FIELDS } from './meanings';
import { findZoneCode } from './read-references';
import { ARM_KEYWORDS, hasConcept } from './terms';

export type Alert = { meaning: PhraseMeaning; zoneCode: string | null };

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

/** Returns the part of `clause` that states facts: all of "Battery low" in "Battery low please replace". */
function selectAssertedTerms(clause: Clause): Term[] {
  if (hasConcept(clause, ['question', 'saved'])) {
    return [];
  }
  const hypotheticalIndex = clause.findIndex(term => term.concept === 'hypothetical');
  const terms = hypotheticalIndex === -1 ? clause : clause.slice(0, hypotheticalIndex);
  // In "the alarm will be armed", the word names the system.
  return hasConcept(clause, ARM_KEYWORDS) ? terms.filter(term => term.concept !== 'alarm') : terms;
}

/** Returns the sensor that has a clause to itself, as in "Low battery⏎Zone 3". */
function findStandaloneSensor(clauses: Clause[]): Term | undefined {
  return clauses
    .filter(clause => !hasConcept(clause, [...ALERT_CONCEPTS, 'bypassed', 'success', 'good', 'none']))
    .flat()
    .find(term => term.concept === 'sensor');
}

function createAlert(meaning: PhraseMeaning, relatedTerms: Term[]): Alert {
  if (PANEL_MEANINGS.includes(meaning) || !relatedTerms.some(term => term.citesSensor)) {
    return { meaning, zoneCode: null };
  }
  return { meaning: SENSOR_MEANINGS[meaning] ?? meaning, zoneCode: findZoneCode(relatedTerms) };
}

function isRecoveryOf(recovery: Alert, fault: Alert): boolean {
  const { recoveredFault } = MEANING_FIELDS[recovery.meaning];
  return recoveredFault === fault.meaning && recovery.zoneCode === fault.zoneCode;
}

/** Returns the first alert of each kind, most important first. A fault that the text also reports as over is omitted. */
export function readAlerts(clauses: Clause[]): Alert[] {
  const assertions = clauses.map(selectAssertedTerms);
  const standaloneSensor = findStandaloneSensor(assertions);
  const alertsByConcept = new Map<Concept, Alert>();

  for (const clause of assertions) {
    for (const term of clause) {
      const meaning = ALERT_MEANINGS.get(term.concept);
      if (meaning && !alertsByConcept.has(term.concept)) {
        alertsByConcept.set(term.concept, createAlert(meaning, [term, ...clause].concat(standaloneSensor ?? [])));
      }
    }
  }
  const alerts = ALERT_CONCEPTS.flatMap(concept => alertsByConcept.get(concept) ?? []);
  return alerts.filter(alert => !alerts.some(other => isRecoveryOf(other, alert)));
}
