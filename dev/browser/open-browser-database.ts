import type { Database } from '@/lib/database/database';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const STORAGE_KEY = 'database';

/** Opens sql.js. The file is kept in the tab's session storage, so a reload acts as an app restart. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const storedBytes: number[] | null = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
  const connection = new sqlJs.Database(storedBytes);
  window.onpagehide = () => sessionStorage.setItem(STORAGE_KEY, JSON.stringify([...connection.export()]));
  return drizzle(connection);
}
