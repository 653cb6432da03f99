import { screen } from '@testing-library/react-native';
import { updatePreferences } from '@/lib/services/settings/preference.service';
import { launchApp, setAppState } from './app-driver';
import { shiftClock } from './clock';

/** Launches with app lock on, and cancels the first prompt. */
export async function launchLockedApp(dependencies) {
  updatePreferences(dependencies.database, { isAppLockEnabled: true });
  dependencies.authenticator.result = 'cancelled';
  await launchApp(dependencies);
}

/** Launches with app lock on and unlocks it. Later prompts are cancelled, and are counted from 0. */
export async function launchUnlockedApp(dependencies) {
  updatePreferences(dependencies.database, { isAppLockEnabled: true });
  dependencies.authenticator.result = 'success';
  await launchApp(dependencies);
  Object.assign(dependencies.authenticator, { result: 'cancelled', promptCount: 0 });
}

/** Sends the app to the background and resumes it `durationMs` later. */
export async function suspendApp(durationMs: number) {
  await setAppState('background');
  shiftClock(durationMs);
  await setAppState('active');
}

export function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Nightlatch is locked' });
}

/** Returns a pending promise with its `resolve` function. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
