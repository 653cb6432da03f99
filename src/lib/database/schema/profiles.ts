import type { AttributeCodes, TaughtPhrase, Templates } from '@/types/profile';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The user's own profiles. The built-in ones are data in `lib/protocol`. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: text().notNull(),
  baseProfileId: text().notNull(),
  templates: text({ mode: 'json' }).$type<Templates>().notNull(),
  attributeCodes: text({ mode: 'json' }).$type<AttributeCodes>().notNull(),
  taughtPhrases: text({ mode: 'json' }).$type<TaughtPhrase[]>().notNull(),
});
