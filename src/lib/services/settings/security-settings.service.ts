import type { AppDependencies } from '@/lib/dependencies';
import { eq } from 'drizzle-orm';
import { panels } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { authenticateUser } from '@/lib/services/security/access.service';
import { updatePreferences } from './preference.service';

async function assertAuthenticatorIsAvailable({ authenticator }: AppDependencies): Promise<void> {
  if (!await authenticator.isAvailable()) {
    throw new UserFacingError('settings.noPasscode.description', 'Authenticator.isAvailable returned false');
  }
}

/** Enabling authenticates too, which proves that the user will be able to unlock the app. */
export async function setAppLockEnabled(dependencies: AppDependencies, isAppLockEnabled: boolean): Promise<void> {
  if (isAppLockEnabled) {
    await assertAuthenticatorIsAvailable(dependencies);
  }
  await authenticateUser(dependencies);
  updatePreferences(dependencies.database, { isAppLockEnabled });
}

export async function setControlOnly(dependencies: AppDependencies, input: { panelId: string; controlOnly: boolean }): Promise<void> {
  const { panelId, controlOnly } = input;
  if (controlOnly) {
    await assertAuthenticatorIsAvailable(dependencies);
  }
  else {
    await authenticateUser(dependencies);
  }
  dependencies.database.update(panels).set({ controlOnly }).where(eq(panels.id, panelId)).run();
}
