import type { Lexicon } from './lexicon';
import type { Segment } from './phrase-trie';
import type { Concept, Term } from './terms';
import { ZONE_CODES } from '@/types/zone';
import { replacePhrases } from './phrase-trie';

const TOKEN_CONCEPTS: [RegExp, Concept][] = [
  [/^[\n.,;!|]/, 'boundary'],
  [/^[:*]/, 'stopWord'],
  [/^-/, 'none'],
  [/^\?/, 'question'],
  [/^¿/, 'hypothetical'],
  [/^(?:••|#)/, 'echo'],
  [/^•/, 'boundary'],
  [/^\d+[:h]/, 'time'],
  [/^\d/, 'date'], // Or a decimal number, which is written alike.
];

const ZONE_CODE_LETTERS: Partial<Record<Concept, string>> = { wirelessZonePrefix: 'W', wiredZonePrefix: 'H' };

export function createSensorTerm(zoneCode = ''): Term {
  return ZONE_CODES.includes(zoneCode) ? { concept: 'sensor', citesSensor: true, zoneCode } : { concept: 'sensor', citesSensor: true };
}

function tagToken(token: string): Term {
  if (/^\d+$/.test(token)) {
    return { concept: 'number', number: Number(token) };
  }
  if (/^[wh]\d/.test(token)) {
    return createSensorTerm(`${token.charAt(0).toUpperCase()}${Number(token.slice(1))}`);
  }
  return { concept: TOKEN_CONCEPTS.find(([pattern]) => pattern.test(token))?.[1] ?? 'unknown' };
}

/** Reads "zone 7", and "07 zone" at the start of a text. */
function findZoneNumber(terms: Term[], prefixIndex: number): number | undefined {
  return terms[prefixIndex + 1]?.number ?? (prefixIndex === 1 ? terms[0]?.number : undefined);
}

function resolveSensor(term: Term, index: number, terms: Term[]): Term {
  const letter = ZONE_CODE_LETTERS[term.concept];
  if (letter !== undefined) {
    return createSensorTerm(`${letter}${findZoneNumber(terms, index) ?? ''}`);
  }
  return term.concept === 'sensor' ? createSensorTerm(term.zoneCode) : term;
}

/** Gives each phrase and token its concept, and drops the stop words. */
export function tagTerms(segments: Segment[], lexicon: Lexicon): Term[] {
  return replacePhrases(segments, lexicon.phrases)
    .map(segment => typeof segment === 'string' ? tagToken(segment) : segment)
    .map((term, index, terms) => term.concept === 'unknown' && terms[index - 1]?.concept === 'stopWord' ? { ...term, followsStopWord: true } : term)
    .filter(term => term.concept !== 'stopWord')
    .map(resolveSensor);
}
