import type { DeviceLocale } from '@/types/capabilities';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().flatMap(locale => locale.languageCode ?? []),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
