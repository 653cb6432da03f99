import type { Database } from '@/lib/database/database';
import type { CommandProfile } from '@/types/profile';
import { createId } from '@/lib/database/create-id';
import { profiles } from '@/lib/database/schema';
import { formatCopyName } from '@/lib/schemas/profile';
import { mayContainPassword } from '@/lib/schemas/setup-file';
import { listProfiles } from '@/lib/services/profile/profile-query.service';
import { COMMAND_ACTIONS } from '@/types/command';
import { ZONE_ATTRIBUTES } from '@/types/zone';

/** Equal for two profiles that a setup file would hold identically, whatever the order of their keys. */
function getProfileKey({ name, baseProfileId, templates, attributeCodes, taughtPhrases }: CommandProfile): string {
  return JSON.stringify([
    name,
    baseProfileId,
    COMMAND_ACTIONS.map(action => templates[action]),
    ZONE_ATTRIBUTES.map(attribute => attributeCodes[attribute]),
    taughtPhrases.filter(phrase => !mayContainPassword(phrase)).map(({ text, meaning, zoneCode }) => [text, meaning, zoneCode]),
  ]);
}

/**
 * Adds each of `fileProfiles` that has no identical stored profile, and returns the stored ids by the
 * ids in the file. It never edits a stored profile, which another panel may use: a different profile
 * with the same name is added as "Name (2)". The caller owns the transaction.
 */
export function importProfiles(database: Database, fileProfiles: CommandProfile[]): Map<string, string> {
  const storedProfiles = listProfiles(database);
  const storedNames = new Set(storedProfiles.map(profile => profile.name));
  const storedIdsByKey = new Map(storedProfiles.map(profile => [getProfileKey(profile), profile.id]));

  function findOrInsertProfile(fileProfile: CommandProfile): string {
    const profile = { ...fileProfile, id: createId() };
    for (let copyNumber = 2; storedNames.has(profile.name); copyNumber += 1) {
      const storedId = storedIdsByKey.get(getProfileKey(profile));
      if (storedId !== undefined) {
        return storedId;
      }
      profile.name = formatCopyName(fileProfile.name, copyNumber);
    }
    database.insert(profiles).values(profile).run();
    return profile.id;
  }

  return new Map(fileProfiles.map(profile => [profile.id, findOrInsertProfile(profile)]));
}
