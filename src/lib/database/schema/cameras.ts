import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { panels } from './panels';

export const cameras = sqliteTable('cameras', {
  id: text().primaryKey(),
  /** Null for a camera that is shown under every panel. */
  panelId: text().references(() => panels.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  streamUrl: text().notNull(),
  snapshotUrl: text(),
  username: text(),
  lastSnapshotUri: text(),
  lastSnapshotAt: integer(),
  createdAt: integer().notNull(),
});

export type Camera = typeof cameras.$inferSelect;
