import { getCalendars, getLocales } from 'expo-localization';
import { deviceLocale } from './device-locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it('skips a locale that has no language code', () => {
  getLocales.mockReturnValue([{ languageCode: 'ca' }, { languageCode: null }, { languageCode: 'es' }]);

  expect(deviceLocale.getLanguageCodes()).toEqual(['ca', 'es']);
});

it.each([[true, true], [false, false], [null, true]])('maps uses24hourClock %s to %s', (uses24hourClock, expectedResult) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(deviceLocale.uses24HourClock()).toBe(expectedResult);
});
