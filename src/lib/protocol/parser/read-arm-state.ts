import type { Clause, Concept, Term } from './terms';
import type { PhraseMeaning } from '@/types/profile';
import { ARM_KEYWORDS, ARM_VERBS, hasConcept, hasSequence } from './terms';

type ArmMeaning = Extract<PhraseMeaning, 'armed' | 'away' | 'home' | 'disarmed'>;

const KEYWORD_MEANINGS: Partial<Record<Concept, ArmMeaning>> = {
  armed: 'armed',
  arm: 'armed',
  awayArmed: 'away',
  awayArm: 'away',
  homeArmed: 'home',
  homeArm: 'home',
  disarmed: 'disarmed',
  disarm: 'disarmed',
};

/** A clause with one of these is not about the present state. */
const NON_FACTUAL_CONCEPTS: Concept[] = ['hypothetical', 'question', 'setting', 'timer', 'duration', 'enabled', 'disabled'];

/** Each of these voids every arm keyword in its clause. */
const VOIDING_CONCEPTS: Concept[] = [...NON_FACTUAL_CONCEPTS, 'negation', 'no', 'none', 'off', 'deactivated', 'fault', 'cancelled', 'alarm', 'triggered'];

const SUBJECT_CONCEPTS: Concept[] = ['system', 'premises', 'partition', 'status', 'mode'];

/** All that a clause may contain for an arm verb in it to be a report. */
const VERB_REPORT_CONCEPTS: Concept[] = [...ARM_VERBS, ...SUBJECT_CONCEPTS, 'agent', 'card', 'changedTo', 'on', 'activated', 'success', 'ready', 'notArmed', 'time', 'irrelevant'];

/** A clause with more unknown words is prose, not a status. */
const MAX_UNKNOWN_WORD_COUNT = 4;

/** True if an unknown word may qualify the keyword: "system nearly armed", "armed gang arrested". */
function hasUnknownQualifier(clause: Clause): boolean {
  return hasSequence(clause, [['system'], ['unknown'], ARM_KEYWORDS])
    || (hasSequence(clause, [['armed'], ['unknown'], ['unknown']]) && !hasConcept(clause, SUBJECT_CONCEPTS))
    || clause.filter(term => term.concept === 'unknown').length > MAX_UNKNOWN_WORD_COUNT;
}

/** An echoed command is a report only if the panel adds that it succeeded. */
function isVerbReport(clause: Clause): boolean {
  const isSuccessful = hasConcept(clause, ['success']);
  return clause.every(term => VERB_REPORT_CONCEPTS.includes(term.concept) || (isSuccessful && hasConcept([term], ['echo', 'number'])));
}

/** True for a text that instructs ("To leave, arm") or acknowledges a timer ("Arm 22:00 OK"). */
function isInstructionOrTimer(terms: Term[]): boolean {
  return hasConcept(terms, ['hypothetical', 'question', 'timer']) || (hasSequence(terms, [ARM_VERBS, ['time']]) && hasConcept(terms, ['success']));
}

/** True if a mode is next to no keyword, and so may or may not qualify "armed". A heading before "system" does not. */
function hasUnattachedMode(terms: Term[]): boolean {
  return terms.some((term, index) => term.concept === 'stay' || (term.concept === 'home' && terms[index + 1]?.concept !== 'system'));
}

/** Plain "armed" agrees with either mode, so it is omitted next to one. */
function listMeanings(terms: Term[]): ArmMeaning[] {
  const meanings = new Set(terms.flatMap(term => KEYWORD_MEANINGS[term.concept] ?? []));
  if (meanings.has('away') || meanings.has('home')) {
    meanings.delete('armed');
  }
  return [...meanings];
}

/** Returns the terms whose arm keywords are certainly reports. */
function selectCertainTerms(clauses: Clause[]): Term[] {
  const canVerbsReport = !isInstructionOrTimer(clauses.flat());
  return clauses
    .filter(clause => !hasConcept(clause, VOIDING_CONCEPTS) && !hasUnknownQualifier(clause))
    .flatMap(clause => canVerbsReport && isVerbReport(clause) ? clause : clause.filter(term => !ARM_VERBS.includes(term.concept)));
}

/** Returns the terms whose arm keywords may be reports. */
function selectPossibleTerms(clauses: Clause[]): Term[] {
  return clauses.filter(clause => hasConcept(clause, ['partition']) || !hasConcept(clause, NON_FACTUAL_CONCEPTS)).flat();
}

/** Returns the arm state that `clauses` certainly report, if no other part of them may disagree. */
export function readArmState(clauses: Clause[]): ArmMeaning | null {
  const [meaning] = listMeanings(selectCertainTerms(clauses));
  const terms = clauses.flat();
  if (meaning === undefined || hasConcept(terms, ['saved'])) {
    return null;
  }
  const hasConflict = listMeanings(selectPossibleTerms(clauses)).some(possibleMeaning => possibleMeaning !== meaning);
  const isContradicted = meaning !== 'disarmed' && hasConcept(terms, ['notArmed', 'ready', 'cancelled']);
  const isModeUncertain = meaning === 'armed' && hasUnattachedMode(terms);
  return hasConflict || isContradicted || isModeUncertain ? null : meaning;
}
