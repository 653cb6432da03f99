import type { Clause, Concept, Term } from './terms';
import { ARM_KEYWORDS, ARM_PARTICIPLES, ARM_VERBS, ARMED_KEYWORDS, hasConcept, hasOnlyConcepts, hasSequence } from './terms';

/** A clause with one of these is not about the present state. */
const NON_FACTUAL_CONCEPTS: Concept[] = ['hypothetical', 'question', 'setting', 'timer', 'duration', 'enabled', 'disabled'];

const DENYING_CONCEPTS: Concept[] = ['negation', 'no', 'none', 'off', 'deactivated', 'fault', 'cancelled', 'restored', 'lost'];

/** An alarm never changes the arm state, even if it mentions the mode. */
const ALARM_CONCEPTS: Concept[] = ['alarm', 'alarmOn', 'triggered'];

const VOIDING_CONCEPTS = [...NON_FACTUAL_CONCEPTS, ...DENYING_CONCEPTS, ...ALARM_CONCEPTS];

const SUBJECT_CONCEPTS: Concept[] = ['system', 'premises', 'partition', 'status', 'mode'];

/** All that a clause may contain for an arm verb in it to be a report. */
const VERB_REPORT_CONCEPTS: Concept[] = [
  ...ARM_VERBS,
  ...SUBJECT_CONCEPTS,
  ...['agent', 'card', 'changedTo', 'on', 'activated', 'success', 'ready', 'notArmed', 'time', 'date', 'irrelevant'] as const,
];

/** A clause with more unknown words is prose, not a status. */
const MAX_UNKNOWN_WORD_COUNT = 3;

/** An unknown word is a name in "Ground floor armed" and "Armed - Anna". In "system nearly armed" and "armed gang" it is not. */
function hasUnknownQualifier(clause: Clause): boolean {
  const nextTerm = clause[clause.findLastIndex(term => term.concept === 'mode' || ARM_KEYWORDS.includes(term.concept)) + 1];
  return (nextTerm?.concept === 'unknown' && !nextTerm.followsStopWord)
    || hasSequence(clause, [['system'], ['unknown'], ARM_KEYWORDS])
    || clause.filter(term => term.concept === 'unknown').length > MAX_UNKNOWN_WORD_COUNT;
}

/** "Armed 0", "night mode 22:00-06:00" and "remote disarm: on" are values of settings, but "arm: on" is a report. */
function isSettingValue(clause: Clause): boolean {
  const isSwitch = clause.at(-1)?.concept === 'on' && !hasOnlyConcepts(clause, [...ARMED_KEYWORDS, ...SUBJECT_CONCEPTS, 'on']);
  return isSwitch || hasSequence(clause, [['time'], ['time']]) || clause.some(term => term.concept === 'number' && term.number === 0);
}

/** A keyword alone after a setup record is a value of that record: "Timer 1⏎Armed 22:00", "Zone 3, away arm". */
function isRecordValue(clause: Clause, previousClause: Clause): boolean {
  const followsRecord = previousClause.length > 0 && hasOnlyConcepts(previousClause, ['timer', 'phoneNumber', 'sensor']);
  return followsRecord && hasOnlyConcepts(clause, [...ARM_KEYWORDS, 'time']);
}

function isVoid(clause: Clause, previousClause: Clause = []): boolean {
  return hasConcept(clause, VOIDING_CONCEPTS) || hasUnknownQualifier(clause) || isSettingValue(clause) || isRecordValue(clause, previousClause);
}

/** "Arm at 22:00" is how a timer is written. A report also names who armed. */
function isTimerEntry(clause: Clause): boolean {
  return hasSequence(clause.slice(-2), [ARM_VERBS, ['time']]) && !hasConcept(clause, ['agent', 'card']);
}

/** A verb alone may be the echo of a command that the next clause declines: "Arm, zone 3 open", "ARM⏎Busy". */
function isDeclinedEcho(clause: Clause, nextClause: Clause): boolean {
  return hasOnlyConcepts(clause, [...ARM_VERBS, 'time']) && hasConcept(nextClause, [...DENYING_CONCEPTS, 'unknown', 'open', 'doorOpen']);
}

/** An echoed command is a report only if the panel adds that it succeeded. */
function isVerbReport(clause: Clause, nextClause: Clause = []): boolean {
  const allowedConcepts: Concept[] = hasConcept(clause, ['success']) ? [...VERB_REPORT_CONCEPTS, 'echo', 'number'] : VERB_REPORT_CONCEPTS;
  return hasOnlyConcepts(clause, allowedConcepts) && !isTimerEntry(clause) && !isDeclinedEcho(clause, nextClause);
}

/** True for a text that instructs ("To leave, arm") or acknowledges a timer ("Arm 22:00 OK"). */
function isInstructionOrTimer(terms: Term[]): boolean {
  return hasConcept(terms, ['hypothetical', 'question', 'timer']) || (hasSequence(terms, [ARM_VERBS, ['time']]) && hasConcept(terms, ['success']));
}

/** In "1. Arm", the full stop makes the item number a clause. */
function isNumberedMenu(clauses: Clause[]): boolean {
  return clauses.some(clause => hasOnlyConcepts(clause, ['number']));
}

/** Returns the arm keywords that are certainly reports. */
export function listCertainKeywords(clauses: Clause[]): Term[] {
  const canVerbsReport = !isInstructionOrTimer(clauses.flat()) && !isNumberedMenu(clauses);
  return clauses.flatMap((clause, index) => {
    if (!hasConcept(clause, ARM_KEYWORDS) || isVoid(clause, clauses[index - 1])) {
      return [];
    }
    const concepts = canVerbsReport && isVerbReport(clause, clauses[index + 1]) ? ARM_KEYWORDS : ARM_PARTICIPLES;
    return clause.filter(term => concepts.includes(term.concept));
  });
}

/** Returns the arm keywords that may be reports, which include the certain ones. */
export function listPossibleKeywords(clauses: Clause[]): Term[] {
  return clauses
    .filter(clause => hasConcept(clause, ['partition']) || !hasConcept(clause, NON_FACTUAL_CONCEPTS))
    .flatMap(clause => clause.filter(term => ARM_KEYWORDS.includes(term.concept)));
}
