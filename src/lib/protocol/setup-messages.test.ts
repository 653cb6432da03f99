import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { DEFAULT_PROFILE } from './built-in-profiles';
import { buildSetupMessages, hasSplitCommand, insertPassword } from './setup-messages';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const literalArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom('a', '#', ' ', 'é', '€'), maxLength: 120, size: 'max' }),
  fc.string({ unit: fc.constantFrom('a', '#', '€', 'ж', '🔥'), maxLength: 50, size: 'max' }),
);
const inputArbitrary = fc.record({
  prefix: literalArbitrary,
  suffix: literalArbitrary,
  password: fc.constantFrom('7777', '77777', '777777'),
  numbers: fc.array(fc.stringMatching(/^[0-6]{3,15}$/), { minLength: 1, maxLength: 6 }),
});

function buildNumberMessages({ prefix = '', suffix = '', password, numbers }) {
  const records = numbers.map((number, index) => ({ action: 'numbersSet', kind: 'sms', position: index + 1, number, isDeleted: false }));
  const profile = { ...DEFAULT_PROFILE, templates: { numbersSet: `${prefix}{pwd}{num}${suffix}` } };
  return buildSetupMessages(records, { profile, userSlot: 1, password });
}

it('loses no character', () => {
  fc.assert(fc.property(inputArbitrary, (input) => {
    const { prefix, suffix, password, numbers } = input;
    const texts = buildNumberMessages(input).map(message => (message.partIndex === 0 ? '\n' : '') + insertPassword(message.markedText, password));

    expect(texts.join('')).toBe(numbers.map(number => `\n${prefix}${password}${number}${suffix}`).join(''));
  }), PROPERTY_OPTIONS);
});

it('exceeds no limit', () => {
  fc.assert(fc.property(inputArbitrary, (input) => {
    for (const message of buildNumberMessages(input)) {
      expect(new SegmentedMessage(insertPassword(message.markedText, input.password)).segmentsCount).toBe(1);
    }
  }), PROPERTY_OPTIONS);
});

it('splits inside a record only if that record alone is too long', () => {
  fc.assert(fc.property(inputArbitrary, (input) => {
    for (const { records, partCount } of buildNumberMessages(input)) {
      const recordText = `${input.prefix}${input.password}${records[0].number}${input.suffix}`;

      expect(partCount > 1).toBe(new SegmentedMessage(recordText).segmentsCount > 1);
    }
  }), PROPERTY_OPTIONS);
});

it('moves a password that straddles the limit to the next part', () => {
  const messages = buildNumberMessages({ prefix: 'a'.repeat(158), password: '7777', numbers: ['111'] });

  expect(messages.map(message => insertPassword(message.markedText, '••••'))).toEqual(['a'.repeat(158), '••••111']);
});

it.each([['7777', 1], ['77777', 2]])('measures with the real password %s', (password, expectedMessageCount) => {
  expect(buildNumberMessages({ prefix: 'a'.repeat(153), password, numbers: ['111'] })).toHaveLength(expectedMessageCount);
});

it('does not count one message for each zone as a split', () => {
  const records = ['W1', 'W2'].map(code => ({ action: 'zoneSet', code }));
  const messages = buildSetupMessages(records, { profile: { ...DEFAULT_PROFILE, templates: { zoneSet: '{zone}' } }, userSlot: 1, password: '' });

  expect(messages).toHaveLength(2);
  expect(hasSplitCommand(messages)).toBe(false);
});
