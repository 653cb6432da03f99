import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import type { ProfileDetails } from '@/lib/schemas/profile';
import type { CommandProfile } from '@/types/profile';
import { and, eq } from 'drizzle-orm';
import { t } from 'i18next';
import { createId } from '@/lib/database/create-id';
import { panels, profiles } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { getProfileName } from '@/lib/i18n/describe-profile';
import { isBuiltInProfile } from '@/lib/protocol/built-in-profiles';
import { hasLiteralPassword } from '@/lib/protocol/redaction';
import { formatCopyName, profileDetailsSchema } from '@/lib/schemas/profile';
import { assertSetupIsAllowed, authenticateIfAppLockIsEnabled } from '@/lib/services/security/access.service';
import { listPasswords } from '@/lib/services/security/password.service';
import { markRecordsUnsentAfterProfileChange } from '@/lib/services/setup/sync-state.service';
import { COMMAND_ACTIONS } from '@/types/command';
import { getProfile, listPanelsUsingProfile, listProfiles } from './profile-query.service';

export type ProfileRequest = {
  /** The panel from whose screens the user makes the change. It need not use the profile. */
  panelId: string;
  profileId: string;
};

function assertProfileIsChangeable(database: Database, profile: CommandProfile): void {
  const controlOnlyPanel = listPanelsUsingProfile(database, profile.id).find(panel => panel.controlOnly);
  if (controlOnlyPanel && !isBuiltInProfile(profile)) {
    const description = `Profile ${profile.id} is used by control-only panelId ${controlOnlyPanel.id}`;
    throw new UserFacingError('profiles.errors.usedByControlOnly', description, { name: controlOnlyPanel.name });
  }
}

/** Call before a change to a profile. A template can disarm the panel, and a taught phrase can make it appear armed. */
export async function authorizeProfileChange(dependencies: AppDependencies, { panelId, profileId }: ProfileRequest): Promise<void> {
  const { database } = dependencies;
  assertSetupIsAllowed(database, panelId);
  assertProfileIsChangeable(database, getProfile(database, profileId));
  await authenticateIfAppLockIsEnabled(dependencies);
}

/** Returns the first of "Name (copy)", "Name (copy 2)" and so on that no profile has. */
export function createCopyName(database: Database, profile: CommandProfile): string {
  const usedNames = new Set(listProfiles(database).map(({ name }) => name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = formatCopyName(getProfileName(profile, t), t('profiles.copySuffix', { count: copyNumber }));
    if (!usedNames.has(name)) {
      return name;
    }
  }
}

function insertCopy(database: Database, profile: CommandProfile, changes: Partial<CommandProfile> = {}): CommandProfile {
  return database.insert(profiles).values({ ...profile, name: createCopyName(database, profile), ...changes, id: createId() }).returning().get();
}

/** A built-in profile is copied, and the requesting panel moves to the copy if it used the original. The caller owns the transaction. */
export function writeProfile(database: Database, { panelId, profileId }: ProfileRequest, changes: Partial<CommandProfile>): CommandProfile {
  const profile = getProfile(database, profileId);
  if (!isBuiltInProfile(profile)) {
    return database.update(profiles).set(changes).where(eq(profiles.id, profileId)).returning().get();
  }
  const copy = insertCopy(database, profile, changes);
  database.update(panels).set({ profileId: copy.id }).where(and(eq(panels.id, panelId), eq(panels.profileId, profileId))).run();
  return copy;
}

function assertTemplatesHaveNoPassword({ name, templates }: ProfileDetails, passwords: (string | null)[]): void {
  const action = COMMAND_ACTIONS.find(candidate => hasLiteralPassword(templates[candidate], passwords));
  if (action) {
    const messageValues = { name, action: t(`commands.actions.${action}`) };
    throw new UserFacingError('profiles.errors.profileHasPassword', `Template for action ${action} contains a password`, messageValues);
  }
}

export async function saveProfile(dependencies: AppDependencies, input: ProfileRequest & ProfileDetails): Promise<CommandProfile> {
  const details = profileDetailsSchema.parse(input);
  // Authenticating first keeps the password check from confirming a guessed password.
  await authorizeProfileChange(dependencies, input);
  assertTemplatesHaveNoPassword(details, await listPasswords(dependencies));

  return dependencies.database.transaction((transaction) => {
    const previousProfile = getProfile(transaction, input.profileId);
    const profile = writeProfile(transaction, input, details);
    for (const panel of listPanelsUsingProfile(transaction, profile.id)) {
      markRecordsUnsentAfterProfileChange(transaction, panel.id, previousProfile);
    }
    return profile;
  });
}

/** Needs no authentication, because no panel uses the copy. */
export function duplicateProfile({ database }: AppDependencies, { panelId, profileId }: ProfileRequest): CommandProfile {
  assertSetupIsAllowed(database, panelId);
  return insertCopy(database, getProfile(database, profileId));
}

export async function deleteProfile(dependencies: AppDependencies, request: ProfileRequest): Promise<void> {
  const { database } = dependencies;
  await authorizeProfileChange(dependencies, request);
  const [panel] = listPanelsUsingProfile(database, request.profileId);
  if (panel) {
    throw new UserFacingError('profiles.errors.inUse', `Profile ${request.profileId} is used by panelId ${panel.id}`, { name: panel.name });
  }
  database.delete(profiles).where(eq(profiles.id, request.profileId)).run();
}
