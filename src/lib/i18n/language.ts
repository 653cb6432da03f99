import type { Language, LanguagePreference } from '@/types/preferences';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { LANGUAGES } from '@/types/preferences';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';

export const FALLBACK_LANGUAGE: Language = 'en';

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.includes(languageCode as Language);
}

/** `system` resolves to the first of `deviceLanguageCodes` that has a translation. */
export function resolveLanguage(preference: LanguagePreference, deviceLanguageCodes: string[]): Language {
  return preference === 'system' ? deviceLanguageCodes.find(isSupportedLanguage) ?? FALLBACK_LANGUAGE : preference;
}

/** Sets the locale of dayjs first, because the change in i18next renders every translated component again. */
export function applyLanguage(language: Language): void {
  dayjs.locale(language);
  if (i18next.language !== language) {
    void i18next.changeLanguage(language);
  }
}
