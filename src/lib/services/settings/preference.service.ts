import type { Database } from '@/lib/database/database';
import type { Preferences } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { Language, LanguagePreference, ThemePreference } from '@/types/preferences';
import { preferences } from '@/lib/database/schema';
import { resolveLanguage } from '@/lib/i18n/language';

const DEFAULT_PREFERENCES: Preferences = {
  id: 1,
  activePanelId: null,
  language: 'system',
  theme: 'system',
  isAppLockEnabled: false,
};

export function getPreferences(database: Database): Preferences {
  return database.select().from(preferences).get() ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(database: Database, changes: Partial<Omit<Preferences, 'id'>>): void {
  database
    .insert(preferences)
    .values({ ...DEFAULT_PREFERENCES, ...changes })
    .onConflictDoUpdate({ target: preferences.id, set: changes })
    .run();
}

/** Returns the language to display, which is the phone's unless the user chose one. */
export function getDisplayLanguage({ database, deviceLocale }: AppDependencies): Language {
  return resolveLanguage(getPreferences(database).language, deviceLocale.getLanguageCodes());
}

export function setLanguagePreference({ database }: AppDependencies, language: LanguagePreference): void {
  updatePreferences(database, { language });
}

export function setThemePreference({ database }: AppDependencies, theme: ThemePreference): void {
  updatePreferences(database, { theme });
}
