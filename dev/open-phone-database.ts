import type { Database } from '@/lib/database/database';
import { openDatabase } from '@/lib/device/open-database';

export function openPhoneDatabase(): Promise<Database> {
  return openDatabase('nightlatch-dev.db');
}
