import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@/types/preferences';
import { initializeI18n } from './initialize-i18n';

const FILE_NAMES = readdirSync('src/translations/en').filter(fileName => fileName.endsWith('.json'));

function flattenEntries(node, keyPath = []) {
  return typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenEntries(child, [...keyPath, key]));
}

/** Maps each key of a translation file to the interpolation variables in its text. */
function readVariablesByKey(language: string, fileName: string) {
  const entries = flattenEntries(JSON.parse(readFileSync(`src/translations/${language}/${fileName}`, 'utf8')));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/\{\{\w+\}\}/g))]));
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', (language) => {
  it.each(FILE_NAMES)('has the English keys and variables in %s', (fileName) => {
    expect(readVariablesByKey(language, fileName)).toEqual(readVariablesByKey('en', fileName));
  });

  it('registers the English namespaces', () => {
    const i18n = initializeI18n();

    expect(Object.keys(i18n.getResourceBundle(language, 'translation'))).toEqual(Object.keys(i18n.getResourceBundle('en', 'translation')));
  });
});
