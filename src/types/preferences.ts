export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;
export type Language = typeof LANGUAGES[number];
export type LanguagePreference = Language | 'system';

export type ThemePreference = 'system' | 'light' | 'dark';
