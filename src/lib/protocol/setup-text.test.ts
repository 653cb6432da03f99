import { containsSeparator } from './setup-text';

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
