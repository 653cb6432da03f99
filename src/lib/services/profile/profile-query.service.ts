import type { Database } from '@/lib/database/database';
import type { Panel } from '@/lib/database/schema';
import type { CommandProfile } from '@/types/profile';
import { eq } from 'drizzle-orm';
import { panels, profiles } from '@/lib/database/schema';
import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';

export function listProfiles(database: Database): CommandProfile[] {
  return [...BUILT_IN_PROFILES, ...database.select().from(profiles).orderBy(profiles.name).all()];
}

export function listPanelsUsingProfile(database: Database, profileId: string): Panel[] {
  return database.select().from(panels).where(eq(panels.profileId, profileId)).all();
}

export function getProfile(database: Database, profileId: string): CommandProfile {
  const profile = BUILT_IN_PROFILES.find(builtInProfile => builtInProfile.id === profileId)
    ?? database.select().from(profiles).where(eq(profiles.id, profileId)).get();
  if (!profile) {
    throw new Error(`No command profile has profileId ${profileId}`);
  }
  return profile;
}
