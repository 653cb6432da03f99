import { sql } from 'drizzle-orm';
import { openDatabaseAsync } from 'expo-sqlite';
import { prepareDatabase } from '@/lib/database/prepare-database';
import { openDatabase } from './open-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Each statement returns its bound parameters as its rows. */
const prepareSync = jest.fn(() => ({
  executeSync: parameters => ({ getAllSync: () => parameters }),
  executeForRawResultSync: parameters => ({ getAllSync: () => parameters }),
}));

let database;

beforeEach(async () => {
  prepareSync.mockClear();
  openDatabaseAsync.mockResolvedValue({ prepareSync });
  database = await openDatabase('test.db');
});

it('prepares each SQL text once', () => {
  database.all(sql`SELECT ${1}`);
  database.all(sql`SELECT -${1}`);
  database.all(sql`SELECT ${2}`);

  expect(prepareSync.mock.calls).toEqual([['SELECT ?'], ['SELECT -?']]);
});

it('binds new parameters to a cached statement', () => {
  database.all(sql`SELECT ${1}`);

  expect(database.all(sql`SELECT ${2}`)).toEqual([2]);
});

it('migrates with prepareSync as the only method of the connection', async () => {
  await prepareDatabase(database);

  expect(prepareSync).toHaveBeenCalledWith('COMMIT');
});
