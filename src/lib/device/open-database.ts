import type { Database } from '@/lib/database/database';
import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase(fileName: string): Promise<Database> {
  return drizzle(await openDatabaseAsync(fileName));
}
