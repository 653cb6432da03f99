import type { i18n } from 'i18next';
import i18next from 'i18next';
import { en } from '@/translations/en';
// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

/** Synchronous, because the translations are bundled. Uses the default instance, which `t` from i18next reads. */
export function initializeI18n(): i18n {
  void i18next.init({
    resources: { en: { translation: en } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18next;
}
