import type { PhraseTrie } from './phrase-trie';
import type { Concept, Vocabulary } from './terms';
import { foldText } from '@/lib/protocol/text-normalization';
import { createTrie, insertPath } from './phrase-trie';
import { ENGLISH_VOCABULARY } from './vocabulary/english';
import { FRENCH_VOCABULARY } from './vocabulary/french';
import { GERMAN_VOCABULARY } from './vocabulary/german';
import { SPANISH_VOCABULARY } from './vocabulary/spanish';
import { VENDOR_VOCABULARIES } from './vocabulary/vendors';

export type Lexicon = {
  phrases: PhraseTrie;
  /** Every token of every phrase. */
  tokens: Set<string>;
};

/** All languages apply at once, because a panel's language is independent of the phone's. */
export const COMMON_VOCABULARIES = [ENGLISH_VOCABULARY, SPANISH_VOCABULARY, FRENCH_VOCABULARY, GERMAN_VOCABULARY];

const lexiconCache = new Map<Vocabulary | undefined, Lexicon>();

/** Returns each token sequence that `phrase` stands for. */
export function expandPhrase(phrase: string): string[][] {
  return foldText(phrase).split(' ').reduce<string[][]>(
    (prefixes, alternatives) => prefixes.flatMap(prefix => alternatives.split('|').map(token => [...prefix, token])),
    [[]],
  );
}

/** A later vocabulary overrides an earlier one. */
function buildLexicon(vocabularies: Vocabulary[]): Lexicon {
  const lexicon: Lexicon = { phrases: createTrie(), tokens: new Set() };
  for (const [concept, phrases] of vocabularies.flatMap(vocabulary => Object.entries(vocabulary))) {
    const term = { concept: concept as Concept };
    for (const tokens of phrases.flatMap(expandPhrase)) {
      insertPath(lexicon.phrases, tokens).term = term;
      tokens.forEach(token => lexicon.tokens.add(token));
    }
  }
  return lexicon;
}

/** Builds the lexicon on first use, to keep that work out of the app's start-up. */
export function getLexicon(baseProfileId: string): Lexicon {
  const vendorVocabulary = VENDOR_VOCABULARIES[baseProfileId];
  const lexicon = lexiconCache.get(vendorVocabulary) ?? buildLexicon([...COMMON_VOCABULARIES, vendorVocabulary ?? {}]);
  lexiconCache.set(vendorVocabulary, lexicon);
  return lexicon;
}
