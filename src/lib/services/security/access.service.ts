import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import { t } from 'i18next';
import { CancellationError, UserFacingError } from '@/lib/errors';
import { getPanel, listPanels } from '@/lib/services/panel/panel-query.service';
import { getPreferences } from '@/lib/services/settings/preference.service';

function isAnyPanelControlOnly(database: Database): boolean {
  return listPanels(database).some(panel => panel.controlOnly);
}

/** Resolves if the user authenticates, or if the phone has no passcode: removing it required the passcode. */
export async function authenticateUser({ authenticator }: AppDependencies): Promise<void> {
  const result = await authenticator.authenticate(t('common.authenticationPrompt')).catch(() => {
    throw new UserFacingError('appLock.authenticationFailed', 'Authenticator.authenticate rejected');
  });
  if (result === 'cancelled') {
    throw new CancellationError('Authenticator.authenticate returned cancelled');
  }
}

/** Call before anything that can disarm the panel. */
export async function authenticateIfAppLockIsEnabled(dependencies: AppDependencies): Promise<void> {
  if (getPreferences(dependencies.database).isAppLockEnabled) {
    await authenticateUser(dependencies);
  }
}

/** Call before anything that could bypass control-only mode. */
export async function authenticateIfAnyPanelIsControlOnly(dependencies: AppDependencies): Promise<void> {
  if (isAnyPanelControlOnly(dependencies.database)) {
    await authenticateUser(dependencies);
  }
}

/** Call before anything that can do both. It prompts at most once. */
export async function authenticateIfAppLockOrControlOnly(dependencies: AppDependencies): Promise<void> {
  const { database } = dependencies;
  if (getPreferences(database).isAppLockEnabled || isAnyPanelControlOnly(database)) {
    await authenticateUser(dependencies);
  }
}

/** Call before a change to the setup of `panelId`. */
export function assertSetupIsAllowed(database: Database, panelId: string): void {
  if (getPanel(database, panelId).controlOnly) {
    throw new UserFacingError('common.errors.controlOnly', `Setup is read-only because panelId ${panelId} is control-only`);
  }
}
