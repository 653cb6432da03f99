import type { Lexicon } from './lexicon';
import type { Segment } from './phrase-trie';
import type { Concept, Term } from './terms';
import { createTrie, insertPath, replacePhrases } from './phrase-trie';
import { createSensorTerm, tagTerms } from './tag-terms';
import { ARM_KEYWORDS, hasConcept } from './terms';
import { tokenizeText } from './tokenize-text';

export type Names = {
  panelName: string;
  zones: { code: string; name: string }[];
};

type Name = { tokens: string[]; term: Term };

/** Masking one of these could turn a denial into a report. */
const DENYING_CONCEPTS: Concept[] = ['negation', 'no', 'none', 'notArmed', 'failure', 'fault', 'refusal', 'hypothetical', 'question'];

const ARM_CONCEPTS: Concept[] = [...ARM_KEYWORDS, 'mode', 'set', 'away', 'stay'];

/** What a text says about a named zone or panel, apart from its arm state. */
const ALERT_CONCEPTS: Concept[] = [
  ...['alarm', 'triggered', 'activated', 'tamper', 'open', 'closed', 'bypassed', 'lost', 'restored', 'saved'] as const,
  ...['battery', 'mains', 'voltage', 'line', 'powerFail', 'lowBattery', 'sensorLost'] as const,
];

function listNames({ panelName, zones }: Names): Name[] {
  const zoneNames = zones.filter(zone => zone.name !== '').map(zone => ({ tokens: tokenizeText(zone.name), term: createSensorTerm(zone.code) }));
  return [...zoneNames, { tokens: tokenizeText(panelName), term: { concept: 'system' } }];
}

/** True if the panel's own wording could contain the tokens of `name`. */
function isAmbiguous(name: Name, lexicon: Lexicon): boolean {
  const hasOwnWord = name.tokens.some(token => /^\p{L}{2}/u.test(token) && !lexicon.tokens.has(token));
  return !hasOwnWord || hasConcept(tagTerms(name.tokens, lexicon), DENYING_CONCEPTS);
}

/** A name such as "Alarm" or "3" would hide the alert itself. */
function isMaskable(name: Name, lexicon: Lexicon): boolean {
  return tagTerms(name.tokens, lexicon).some(term => term.zoneCode === undefined && !hasConcept([term], ['alarm', 'number', 'boundary']));
}

/** After its zone code, even an ambiguous name is certainly a name: "W3 Disarmed". */
function prefixZoneCode({ tokens, term }: Name): Name[] {
  return term.zoneCode === undefined ? [] : [{ tokens: [term.zoneCode.toLowerCase(), ...tokens], term }];
}

function replaceNames(tokens: string[], names: Name[]): Segment[] {
  const trie = createTrie();
  for (const name of names) {
    const node = insertPath(trie, name.tokens);
    // A name that is not unique identifies no zone.
    node.term = node.term ? { concept: name.term.concept } : name.term;
  }
  return replacePhrases(tokens, trie);
}

/** Removes a heading of unknown words, as in "Elm Road 4: Disarm". It is the name that the panel has for itself. */
export function removeHeading(segments: Segment[], lexicon: Lexicon): Segment[] {
  const bodyIndex = segments.indexOf(':') + 1;
  const headingTerms = tagTerms(segments.slice(0, bodyIndex), lexicon);
  const isName = hasConcept(headingTerms, ['unknown']) && headingTerms.every(term => hasConcept([term], ['unknown', 'number']));
  return isName ? segments.slice(bodyIndex) : segments;
}

/**
 * Replaces the names of the panel and its zones, so that their words are not read as keywords. An
 * ambiguous name ("Not", "Home", "Armed") is replaced only in an alert that says nothing else about arming.
 */
export function maskNames(tokens: string[], names: Names, lexicon: Lexicon): Segment[] {
  const tokenSet = new Set(tokens);
  const citedNames = listNames(names).filter(name => name.tokens.every(token => tokenSet.has(token)) && isMaskable(name, lexicon));
  if (citedNames.length === 0) {
    return tokens;
  }
  const segments = replaceNames(tokens, citedNames);
  const remainingTerms = tagTerms(segments, lexicon);
  if (hasConcept(remainingTerms, ALERT_CONCEPTS) && !hasConcept(remainingTerms, ARM_CONCEPTS)) {
    return segments;
  }
  return replaceNames(tokens, citedNames.flatMap(name => isAmbiguous(name, lexicon) ? prefixZoneCode(name) : [name]));
}
