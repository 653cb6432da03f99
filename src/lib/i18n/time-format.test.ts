import { START_TIME } from '@@/tests/support/clock';
import { initializeI18n } from './initialize-i18n';
import { createTimeFormat } from './time-format';

function formatInstant(date: Date, { language = 'en', uses24HourClock = true } = {}) {
  const { t } = initializeI18n(language);
  return createTimeFormat({ t, today: START_TIME, uses24HourClock }).formatInstant(date.getTime());
}

describe('formatInstant', () => {
  it.each([
    ['en', '24 Dec 2026, 18:05'],
    ['es', '24 dic 2026, 18:05'],
    ['fr', '24 déc. 2026, 18:05'],
    ['de', '24. Dez. 2026, 18:05'],
  ])('formats a date in %s', (language, expectedText) => {
    expect(formatInstant(new Date(2026, 11, 24, 18, 5), { language })).toBe(expectedText);
  });

  it('names yesterday', () => {
    expect(formatInstant(new Date(2027, 0, 3, 23, 59), { language: 'fr' })).toBe('Hier, 23:59');
  });

  it('uses the 12-hour clock', () => {
    expect(formatInstant(new Date(2027, 0, 4, 0, 5), { uses24HourClock: false })).toBe('12:05 AM');
  });
});
