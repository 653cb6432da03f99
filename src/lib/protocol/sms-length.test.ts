import { fitsInOneSms, measureSms } from './sms-length';

it.each([
  ['Küche', { encoding: 'GSM-7', length: 5, limit: 160 }],
  ['[€]', { encoding: 'GSM-7', length: 6, limit: 160 }],
  ['Кухня', { encoding: 'UCS-2', length: 5, limit: 70 }],
  ['A🔥', { encoding: 'UCS-2', length: 3, limit: 70 }],
])('measures "%s"', (text, expectedMeasurement) => {
  expect(measureSms(text)).toEqual(expectedMeasurement);
});

it.each([['a', 160], ['€', 80], ['ж', 70], ['🔥', 35]])('fits "%s" at most %i times in one SMS', (character, maxCount) => {
  expect(fitsInOneSms(character.repeat(maxCount))).toBe(true);
  expect(fitsInOneSms(character.repeat(maxCount + 1))).toBe(false);
});
