import type { Authenticator } from '@/types/capabilities';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { t } from 'i18next';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel', 'timeout'];

/** What iOS and Android, respectively, report on a phone that has no passcode. */
const NO_PASSCODE_ERRORS = ['passcode_not_set', 'not_enrolled'];

/** `isEnrolledAsync` would be false on a phone that has only a PIN. */
async function isAvailable(): Promise<boolean> {
  return await getEnrolledLevelAsync() !== SecurityLevel.NONE;
}

export const authenticator: Authenticator = {
  isAvailable,
  async authenticate(promptMessage) {
    // The library's default `cancelLabel` is English in every language.
    const result = await authenticateAsync({ promptMessage, cancelLabel: t('common.cancel') });
    if (result.success) {
      return 'success';
    }
    if (CANCELLATION_ERRORS.includes(result.error)) {
      return 'cancelled';
    }
    // `unavailable` unlocks the app, so it needs both signals. On iOS, `not_enrolled` refers to biometrics only.
    if (NO_PASSCODE_ERRORS.includes(result.error) && !await isAvailable()) {
      return 'unavailable';
    }
    throw new Error(`authenticateAsync failed with error ${result.error}`);
  },
};
