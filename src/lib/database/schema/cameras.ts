import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { panels } from './panels';

/** The user name, password and token are in the SecretStore. */
export const cameras = sqliteTable('cameras', {
  id: text().primaryKey(),
  /** Null for a camera that is shown under every panel. */
  panelId: text().references(() => panels.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  /** Both URLs are templates: `{username}`, `{password}` and `{token}` stand for their credentials. */
  streamUrl: text().notNull(),
  snapshotUrl: text(),
  /** Distinguishes a camera whose secret is missing, as after an import, from one that has no login. */
  requiresLogin: integer({ mode: 'boolean' }).notNull().default(false),
  /** Relative to the SnapshotStore, because iOS moves the app's directory on an update. */
  lastSnapshotUri: text(),
  lastSnapshotAt: integer(),
  createdAt: integer().notNull(),
});

export type Camera = typeof cameras.$inferSelect;
