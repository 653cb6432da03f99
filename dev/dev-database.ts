import type { Database } from '@/lib/database/database';
import { Platform } from 'react-native';

/** Metro drops the branch of the other platform: expo-sqlite does not load in a browser, nor sql.js on Hermes. */
async function openPlatformDatabase(): Promise<Database> {
  return Platform.OS === 'web'
    ? (await import('./browser/open-browser-database')).openBrowserDatabase()
    : (await import('@/lib/device/open-database')).openDatabase('nightlatch-dev.db');
}

/** One connection, which the app and the overlay share. */
export const devDatabase = openPlatformDatabase();
