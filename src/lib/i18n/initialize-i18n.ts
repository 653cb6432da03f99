import type { i18n } from 'i18next';
import type { Language } from '@/types/preferences';
import i18next from 'i18next';
import de from '@/translations/de.json';
import en from '@/translations/en.json';
import es from '@/translations/es.json';
import fr from '@/translations/fr.json';
import { applyLanguage, FALLBACK_LANGUAGE } from './language';
// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

const RESOURCES: Record<Language, { translation: object }> = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
};

/** Synchronous, because the translations are bundled. Uses the default instance, which `t` from i18next reads. */
export function initializeI18n(language: Language = FALLBACK_LANGUAGE): i18n {
  if (!i18next.isInitialized) {
    void i18next.init({
      resources: RESOURCES,
      lng: language,
      fallbackLng: FALLBACK_LANGUAGE,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
  }
  applyLanguage(language);
  return i18next;
}
