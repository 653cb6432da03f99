import { BUILT_IN_PROFILES } from './built-in-profiles';
import { containsSeparator, findBlockReason } from './setup-text';

it.each([
  ['Hall,1', '{pwd},{zone},{name},{attr}', true],
  ['Hall;OFF', '{pwd};NAME={name}', true],
  ['Back door', 'ZONE {zone} {name} {attr}', true],
  ['Back door', 'NAME {zone} {name}', false],
  ['Hall, left', '{pwd}#{name}#', false],
  ['Hall,1', '{pwd},{zone},{attr}', false],
])('checks the name "%s" against the template "%s"', (name, template, expectedResult) => {
  expect(containsSeparator(name, template)).toBe(expectedResult);
});

it.each([
  ['W16', null],
  ['W17', 'unsupportedZone'],
  ['H1', 'unsupportedZone'],
])('gives zone %s of a King Pigeon K2 the block reason %s', (code, expectedReason) => {
  const profile = BUILT_IN_PROFILES.find(({ id }) => id === 'king-pigeon-k2');

  expect(findBlockReason({ action: 'zoneSet', code, name: 'Hall' }, profile)).toBe(expectedReason);
});
