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

type Name = { tokens: string[]; term: Term; hasZoneCode?: boolean };

/** Masking one of these could turn a denial into a report. */
const UNMASKABLE_CONCEPTS: Concept[] = ['negation', 'no', 'none', 'notArmed', 'failure', 'fault', 'refusal', 'hypothetical', 'question'];

const ARM_CONCEPTS: Concept[] = [...ARM_KEYWORDS, 'mode', 'set', 'away', 'stay'];

/** What a text says about a named zone or panel, apart from its arm state. */
const ZONE_REPORT_CONCEPTS: Concept[] = [
  ...['alarm', 'triggered', 'activated', 'tamper', 'open', 'closed', 'bypassed', 'lost', 'restored', 'saved'] as const,
  ...['battery', 'mains', 'voltage', 'line', 'powerFail', 'lowBattery', 'sensorLost'] as const,
];

function joinTokens(tokens: string[]): string {
  return ` ${tokens.join(' ')} `;
}

function listNames({ panelName, zones }: Names): Name[] {
  const zoneNames = zones.filter(zone => zone.name !== '').map(zone => ({ tokens: tokenizeText(zone.name), term: createSensorTerm(zone.code) }));
  return [...zoneNames, { tokens: tokenizeText(panelName), term: { concept: 'system' } }];
}

/** True if the panel's own wording could contain the tokens of `name`. */
function isAmbiguous(name: Name, lexicon: Lexicon): boolean {
  const hasOwnWord = name.tokens.some(token => /^\D{2}/.test(token) && !lexicon.tokens.has(token));
  return !hasOwnWord || hasConcept(tagTerms(name.tokens, lexicon), UNMASKABLE_CONCEPTS);
}

/** A name such as "Alarm" or "3" would hide the alert itself. */
function isMaskable(name: Name, lexicon: Lexicon): boolean {
  return tagTerms(name.tokens, lexicon).some(term => term.zoneCode === undefined && !hasConcept([term], ['alarm', 'number', 'boundary']));
}

/** Includes the zone code in `name` where the text has both: "W3 Disarmed" is certainly a name. */
function includeZoneCode(name: Name, joinedTokens: string): Name {
  const tokens = [name.term.zoneCode?.toLowerCase() ?? '', ...name.tokens];
  return joinedTokens.includes(joinTokens(tokens)) ? { ...name, tokens, hasZoneCode: true } : name;
}

/** True for a zone's name alone, and for an alert that says nothing about arming. */
function isAboutZone(terms: Term[]): boolean {
  return terms.every(term => term.citesSensor) || (hasConcept(terms, ZONE_REPORT_CONCEPTS) && !hasConcept(terms, ARM_CONCEPTS));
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

/**
 * Replaces the names of the panel and its zones, so that their words are not read as keywords. An
 * ambiguous name ("Not", "Home", "Armed") is replaced only if the rest of the text is about a zone.
 */
export function maskNames(tokens: string[], names: Names, lexicon: Lexicon): Segment[] {
  const joinedTokens = joinTokens(tokens);
  const citedNames = listNames(names)
    .filter(name => joinedTokens.includes(joinTokens(name.tokens)) && isMaskable(name, lexicon))
    .map(name => includeZoneCode(name, joinedTokens));
  const certainNames = citedNames.filter(name => name.hasZoneCode || !isAmbiguous(name, lexicon));
  const segments = replaceNames(tokens, citedNames);
  const canMaskEveryName = certainNames.length === citedNames.length || isAboutZone(tagTerms(segments, lexicon));
  return canMaskEveryName ? segments : replaceNames(tokens, certainNames);
}
