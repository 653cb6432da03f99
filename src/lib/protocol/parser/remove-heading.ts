import type { Lexicon } from './lexicon';
import type { Segment } from './phrase-trie';
import type { Concept, Term } from './terms';
import { tagTerms } from './tag-terms';
import { ARM_VERBS, hasConcept, hasOnlyConcepts } from './terms';

/** Matches a colon, a date or a time. */
const HEADING_END_PATTERN = /^(?::|\d+\D)/;

const REPORT_DETAIL_CONCEPTS: Concept[] = ['agent', 'card', 'system', 'partition', 'status', 'time', 'date', 'success'];

function isName(terms: Term[]): boolean {
  return hasConcept(terms, ['unknown']) && hasOnlyConcepts(terms, ['unknown', 'number', 'time', 'date']);
}

/** True for "Key 1: arm". Without a detail of a report, the heading may be the label of a setting. */
function isLabelledVerb(terms: Term[]): boolean {
  return hasConcept(terms, [...ARM_VERBS, 'mode']) && !hasConcept(terms, REPORT_DETAIL_CONCEPTS);
}

/** Removes the panel's name for itself, as in "Elm Road 4: Disarm by user 2", so that its unknown words void nothing. */
export function removeHeading(segments: Segment[], lexicon: Lexicon): Segment[] {
  const bodyIndex = segments.findIndex(segment => typeof segment === 'string' && HEADING_END_PATTERN.test(segment)) + 1;
  const hasHeading = isName(tagTerms(segments.slice(0, bodyIndex), lexicon)) && !isLabelledVerb(tagTerms(segments, lexicon));
  return hasHeading ? segments.slice(bodyIndex) : segments;
}
