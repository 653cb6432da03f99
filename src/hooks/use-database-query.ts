import type { QueryKey } from '@tanstack/react-query';
import type { Database } from '@/lib/database/database';
import { useQuery } from '@tanstack/react-query';
import { useDependencies } from './use-dependencies';

/**
 * Reads from SQLite, and again after every mutation. The first read is synchronous, so there is no
 * loading state. `read` returns null, never undefined, for a missing record.
 */
export function useDatabaseQuery<T>(queryKey: QueryKey, read: (database: Database) => T): T {
  const { database } = useDependencies();
  const readData = (): T => read(database);
  return useQuery({ queryKey, queryFn: readData, initialData: readData, throwOnError: true }).data as T;
}
