import { combineTerms, GRAMMAR_RULES } from './combine-terms';

it('reduces a result again with the term before it', () => {
  expect(combineTerms([{ concept: 'no' }, { concept: 'low' }, { concept: 'battery' }])).toEqual([{ concept: 'irrelevant' }]);
});

it('keeps the number of a combined term', () => {
  expect(combineTerms([{ concept: 'relay' }, { concept: 'number', number: 2 }, { concept: 'on' }])).toEqual([{ concept: 'relayOn', number: 2 }]);
});

it('has one result for each pair of concepts', () => {
  const entries = GRAMMAR_RULES.flatMap(([leftConcepts, rightConcepts, result]) => leftConcepts.flatMap(left => rightConcepts.map(right => [`${left} ${right}`, result])));
  const resultsByPair = new Map(entries);

  expect(entries.filter(([pair, result]) => resultsByPair.get(pair) !== result)).toEqual([]);
});
