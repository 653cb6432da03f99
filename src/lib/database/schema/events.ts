import type { EventSource, EventType, FaultType } from '@/types/event';
import type { KnownArmState, OutputStates } from '@/types/panel';
import type { KnownDoorState } from '@/types/zone';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { panelChildColumns } from './panels';

export const events = sqliteTable('events', {
  /** Insertion order, which breaks ties between equal times. */
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  ...panelChildColumns,
  type: text().$type<EventType>().notNull(),
  source: text().$type<EventSource>().notNull(),
  zoneCode: text(),
  sensorName: text(),
  rfidSlot: integer(),
  /** The panel's text with every password masked. */
  rawText: text().notNull(),
  armState: text().$type<KnownArmState>(),
  outputs: text({ mode: 'json' }).$type<OutputStates>().notNull().default({}),
  doorState: text().$type<KnownDoorState>(),
  recoveredFault: text().$type<FaultType>(),
  isRejection: integer({ mode: 'boolean' }).notNull().default(false),
  /** The command that this text confirmed or rejected. */
  commandId: text(),
  at: integer().notNull(),
}, table => [
  index('events_by_time').on(table.panelId, table.at),
  index('events_by_type').on(table.panelId, table.type, table.at),
  index('events_by_zone').on(table.panelId, table.zoneCode, table.at),
  index('events_by_type_and_zone').on(table.panelId, table.type, table.zoneCode, table.at),
  index('events_by_recovery').on(table.panelId, table.recoveredFault, table.zoneCode, table.at).where(sql`${table.recoveredFault} IS NOT NULL`),
]);

export type PanelEvent = typeof events.$inferSelect;
