import { COMMON_VOCABULARIES, expandPhrase } from './lexicon';
import { tokenizeText } from './tokenize-text';
import { VENDOR_VOCABULARIES } from './vocabulary/vendors';

function listEntries(vocabularies) {
  return vocabularies
    .flatMap(Object.entries)
    .flatMap(([concept, phrases]) => phrases.flatMap(expandPhrase).map(tokens => [tokens.join(' '), concept]));
}

it('expands the alternatives of each token', () => {
  expect(expandPhrase('Armé|armée en|au')).toEqual([['arme', 'en'], ['arme', 'au'], ['armee', 'en'], ['armee', 'au']]);
});

it('gives each phrase one concept across the languages', () => {
  const entries = listEntries(COMMON_VOCABULARIES);
  const conceptsByPhrase = new Map(entries);

  expect(entries.filter(([phrase, concept]) => conceptsByPhrase.get(phrase) !== concept)).toEqual([]);
});

it('has only phrases that the tokenizer can produce', () => {
  const entries = listEntries([...COMMON_VOCABULARIES, ...Object.values(VENDOR_VOCABULARIES)]);

  expect(entries.filter(([phrase]) => tokenizeText(phrase).join(' ') !== phrase)).toEqual([]);
});
