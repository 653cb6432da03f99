import type { LanguagePreference, ThemePreference } from '@/types/preferences';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { panels } from './panels';

/** Holds at most one row. */
export const preferences = sqliteTable('preferences', {
  id: integer().primaryKey(),
  activePanelId: text().references(() => panels.id, { onDelete: 'set null' }),
  language: text().$type<LanguagePreference>().notNull(),
  theme: text().$type<ThemePreference>().notNull(),
  isAppLockEnabled: integer({ mode: 'boolean' }).notNull(),
});

export type Preferences = typeof preferences.$inferSelect;
