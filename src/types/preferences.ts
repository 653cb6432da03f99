export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;
export type Language = typeof LANGUAGES[number];
export type LanguagePreference = Language | 'system';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = typeof THEME_PREFERENCES[number];
