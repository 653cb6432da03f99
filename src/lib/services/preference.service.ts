import type { Database } from '@/lib/database/database';
import type { Preferences } from '@/lib/database/schema';
import { preferences } from '@/lib/database/schema';

const DEFAULT_PREFERENCES: Preferences = {
  id: 1,
  activePanelId: null,
  language: 'system',
  theme: 'system',
  isAppLockEnabled: false,
};

export function getPreferences(database: Database): Preferences {
  return database.select().from(preferences).get() ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(database: Database, changes: Partial<Omit<Preferences, 'id'>>): void {
  database
    .insert(preferences)
    .values({ ...DEFAULT_PREFERENCES, ...changes })
    .onConflictDoUpdate({ target: preferences.id, set: changes })
    .run();
}
