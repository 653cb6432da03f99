import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { prepareDatabase } from '@/lib/database/prepare-database';
import { initializeI18n } from '@/lib/i18n/initialize-i18n';
import { createPanel } from '@/lib/services/panel/panel.service';
import { createFakeCapabilities } from '../../dev/fakes/fake-capabilities';
import { TEST_PANEL } from '../../dev/test-logins';

export const TEST_PANEL_INPUT = { ...TEST_PANEL, userSlot: 1, profileId: 'default' };

/** A fresh install: fake capabilities and a migrated in-memory SQLite database. */
export async function createTestDependencies() {
  initializeI18n();
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database();
  const database = drizzle(connection);
  await prepareDatabase(database);
  return { ...createFakeCapabilities(), database, connection };
}

export function addTestPanel(dependencies, overrides = {}) {
  return createPanel(dependencies, { ...TEST_PANEL_INPUT, ...overrides });
}

/** Returns the rows of every application table, by table name. */
export function dumpDatabase(database) {
  const tables = database.all(sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('sqlite_sequence', '__drizzle_migrations')`);
  return Object.fromEntries(tables.map(({ name }) => [name, database.all(sql`SELECT * FROM ${sql.identifier(name)}`)]));
}

/** Returns all stored text except the random ids, which can contain any digits. */
export function dumpStoredText(database) {
  const cells = Object.values(dumpDatabase(database)).flat().flatMap(Object.entries);
  return cells.filter(([column, value]) => typeof value === 'string' && !/id$/i.test(column)).map(([, value]) => value).join('\n');
}

/** Makes each `operation` on `tableName` fail, as a full disk would. */
export function failWrites(database, operation: 'INSERT' | 'UPDATE' | 'DELETE', tableName: string) {
  database.run(sql.raw(`CREATE TRIGGER fail_${operation}_${tableName} BEFORE ${operation} ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk full'); END`));
}
