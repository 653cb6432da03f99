import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Database } from '@/lib/database/database';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

/**
 * drizzle calls only `prepareSync`, once for each query, and neither library ever finalizes the
 * statement. Without the cache, every query would leak native memory.
 */
export async function openDatabase(fileName: string): Promise<Database> {
  const connection = await openDatabaseAsync(fileName);
  const statementCache = new Map<string, SQLiteStatement>();

  function getStatement(sqlText: string): SQLiteStatement {
    const statement = statementCache.get(sqlText) ?? connection.prepareSync(sqlText);
    statementCache.set(sqlText, statement);
    return statement;
  }

  return drizzle({ prepareSync: getStatement } as SQLiteDatabase);
}
