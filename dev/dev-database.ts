import type { Database } from '@/lib/database/database';
import { Platform } from 'react-native';

/**
 * The imports are lazy, because expo-sqlite does not load in a browser, nor sql.js on Hermes.
 * Metro serves a lazy module only from inside the project root, which is `dev/`.
 */
async function openPlatformDatabase(): Promise<Database> {
  return Platform.OS === 'web'
    ? (await import('./browser/open-browser-database')).openBrowserDatabase()
    : (await import('./open-phone-database')).openPhoneDatabase();
}

/** One connection, which the app and the overlay share. */
export const devDatabase = openPlatformDatabase();
