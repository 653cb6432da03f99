import fc from 'fast-check';
import { renderTemplate } from './template';

it('substitutes strings, numbers and booleans', () => {
  expect(renderTemplate('{pwd}#{pos}#{enabled}#{notify}', { pwd: '0042', pos: 3, enabled: true, notify: false })).toBe('0042#3#1#0');
});

it('does not read a value as a placeholder or a replacement pattern', () => {
  expect(renderTemplate('{name}', { name: '{pwd} $&', pwd: '1234' })).toBe('{pwd} $&');
});

it('throws for a placeholder without a value', () => {
  expect(() => renderTemplate('{zone}', {})).toThrow('Template placeholder {zone} has no value');
});

it('inserts any values verbatim', () => {
  const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('{pwd}', '{name}', '{', '}', 'pwd', '$&', '$1', '$`', '$$', '\\'));
  const value = fc.array(fragment).map(fragments => fragments.join(''));

  fc.assert(fc.property(value, value, (name, num) => {
    expect(renderTemplate('{pwd}#{name}{num}#', { pwd: '0042', name, num })).toBe(`0042#${name}${num}#`);
  }), { seed: 20270104, numRuns: 500 });
});
