import type { Preferences } from '@/lib/database/schema';
import { getPreferences } from '@/lib/services/settings/preference.service';
import { useDatabaseQuery } from './use-database-query';

export function usePreferences(): Preferences {
  return useDatabaseQuery(['preferences'], getPreferences);
}
