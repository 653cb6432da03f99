import type { TranslationKey } from '@/lib/i18n/translation-key';

/** A schema's error message is a translation key. This function has the compiler check the key. */
export function toMessage(key: TranslationKey): string {
  return key;
}
