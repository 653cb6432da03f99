import type { Clause, Concept, Term } from './terms';
import type { PhraseMeaning } from '@/types/profile';
import { listCertainKeywords, listPossibleKeywords } from './arm-evidence';
import { hasConcept, hasSequence } from './terms';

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

/** True if a mode is next to no keyword, and so may or may not qualify "armed". A heading before "system" does not. */
function hasUnattachedMode(terms: Term[]): boolean {
  return terms.some((term, index) => term.concept === 'stay' || (term.concept === 'home' && terms[index + 1]?.concept !== 'system'));
}

/** True for "pet mode armed", which may protect only a part of the premises. */
function hasUnknownMode(clause: Clause): boolean {
  return hasConcept(clause, ['armed']) && hasSequence(clause, [['unknown'], ['mode']]);
}

/** True if a partition has a state that the text omits ("1 of 4 areas armed") or the vocabulary lacks ("area 2 idle"). */
function hasUnreadPartition(terms: Term[], keywordCount: number): boolean {
  // The report of a bypassed zone names its partition too.
  const bypassCount = terms.filter(term => term.concept === 'bypassed').length;
  const partitionCount = terms.filter(term => term.concept === 'partition').length;
  return partitionCount > keywordCount + bypassCount || hasSequence(terms, [['number'], ['number'], ['partition']]);
}

/** Plain "armed" agrees with either mode, so it is omitted next to one. */
function listMeanings(terms: Term[]): ArmMeaning[] {
  const meanings = new Set(terms.flatMap(term => KEYWORD_MEANINGS[term.concept] ?? []));
  if (meanings.has('away') || meanings.has('home')) {
    meanings.delete('armed');
  }
  return [...meanings];
}

/** Returns the arm state that `clauses` certainly report, if no other part of them may disagree. */
export function readArmState(clauses: Clause[]): ArmMeaning | null {
  const keywords = listCertainKeywords(clauses);
  const [meaning] = listMeanings(keywords);
  const terms = clauses.flat();
  if (meaning === undefined || hasConcept(terms, ['saved']) || hasUnreadPartition(terms, keywords.length)) {
    return null;
  }
  const hasConflict = listMeanings(listPossibleKeywords(clauses)).some(possibleMeaning => possibleMeaning !== meaning);
  const isContradicted = meaning !== 'disarmed' && hasConcept(terms, ['notArmed', 'ready', 'cancelled']);
  const isModeUncertain = meaning === 'armed' && (hasUnattachedMode(terms) || clauses.some(hasUnknownMode));
  return hasConflict || isContradicted || isModeUncertain ? null : meaning;
}
