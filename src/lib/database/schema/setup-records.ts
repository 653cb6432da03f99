import type { AlertNumberKind, ScheduleMode, ScheduleTimes, SyncAttempt, SyncStatus } from '@/types/setup';
import type { DoorState, SensorType, ZoneAttribute } from '@/types/zone';
import { integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';
import { panelChildColumns } from './panels';

const syncColumns = {
  syncStatus: text().$type<SyncStatus>().notNull().default('unsent'),
  syncAttempt: text({ mode: 'json' }).$type<SyncAttempt>(),
};

/** A deleted slot keeps its row, because the panel may hold the slot until a command clears it. */
const clearableSlotColumns = {
  mayBeOnPanel: integer({ mode: 'boolean' }).notNull().default(false),
  isDeleted: integer({ mode: 'boolean' }).notNull().default(false),
};

export const zones = sqliteTable('zones', {
  id: text().primaryKey(),
  ...panelChildColumns,
  code: text().notNull(),
  wired: integer({ mode: 'boolean' }).notNull(),
  /** Empty until the zone is set up. */
  name: text().notNull().default(''),
  attribute: text().$type<ZoneAttribute>().notNull().default('normal'),
  sensorType: text().$type<SensorType>().notNull().default('other'),
  bypass: integer({ mode: 'boolean' }).notNull().default(false),
  delayAlarm: integer({ mode: 'boolean' }).notNull().default(false),
  siren: integer({ mode: 'boolean' }).notNull().default(true),
  doorState: text().$type<DoorState>().notNull().default('unknown'),
  doorStateAt: integer(),
  doorStateEventId: text(),
  lastSeenAt: integer(),
  ...syncColumns,
}, table => [unique().on(table.panelId, table.code)]);

export const rfidCards = sqliteTable('rfidCards', {
  id: text().primaryKey(),
  ...panelChildColumns,
  slot: integer().notNull(),
  label: text().notNull(),
  zoneIndex: integer().notNull(),
  notify: integer({ mode: 'boolean' }).notNull(),
  ...syncColumns,
}, table => [unique().on(table.panelId, table.slot)]);

export const schedules = sqliteTable('schedules', {
  id: text().primaryKey(),
  ...panelChildColumns,
  position: integer().notNull(),
  /** Bitmask of the arm days: Monday is 1, Sunday is 64. */
  days: integer().notNull(),
  armTime: text().notNull(),
  disarmTime: text().notNull(),
  mode: text().$type<ScheduleMode>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  /** The earlier values of this slot, which the panel may run until it confirms the current ones. */
  previousTimes: text({ mode: 'json' }).$type<ScheduleTimes[]>().notNull().default([]),
  ...syncColumns,
  ...clearableSlotColumns,
}, table => [unique().on(table.panelId, table.position)]);

export const alertNumbers = sqliteTable('alertNumbers', {
  id: text().primaryKey(),
  ...panelChildColumns,
  kind: text().$type<AlertNumberKind>().notNull(),
  position: integer().notNull(),
  number: text().notNull(),
  ...syncColumns,
  ...clearableSlotColumns,
}, table => [unique().on(table.panelId, table.kind, table.position)]);

export const contactIdConfigs = sqliteTable('contactIdConfigs', {
  ...panelChildColumns,
  enabled: integer({ mode: 'boolean' }).notNull(),
  centreNumber: text().notNull(),
  account: text().notNull(),
  cycleHours: integer().notNull(),
  ...syncColumns,
}, table => [primaryKey({ columns: [table.panelId] })]);

export type Zone = typeof zones.$inferSelect;
export type RfidCard = typeof rfidCards.$inferSelect;
export type Schedule = typeof schedules.$inferSelect;
export type AlertNumber = typeof alertNumbers.$inferSelect;
export type ContactIdConfig = typeof contactIdConfigs.$inferSelect;
