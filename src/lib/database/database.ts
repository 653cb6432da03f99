import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A connection or a transaction, on expo-sqlite or sql.js. Every query is synchronous. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
