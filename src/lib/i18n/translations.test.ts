import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/types/preferences';

function flattenEntries(node, keyPath = []) {
  return typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenEntries(child, [...keyPath, key]));
}

/** Maps each key of a translation file to the interpolation variables in its text. */
function readVariablesByKey(directory: string, language: string) {
  const entries = flattenEntries(JSON.parse(readFileSync(`${directory}/${language}.json`, 'utf8')));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/\{\{\w+\}\}/g))]));
}

describe.each(['src/translations', 'src/translations/native'])('%s', (directory) => {
  it.each(LANGUAGES.filter(language => language !== 'en'))('has the English keys and variables in %s.json', (language) => {
    expect(readVariablesByKey(directory, language)).toEqual(readVariablesByKey(directory, 'en'));
  });
});
