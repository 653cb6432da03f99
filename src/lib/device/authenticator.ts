import type { Authenticator } from '@/types/capabilities';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `isEnrolledAsync` would be false on a phone that has only a PIN. */
async function isAvailable(): Promise<boolean> {
  return await getEnrolledLevelAsync() !== SecurityLevel.NONE;
}

export const authenticator: Authenticator = {
  isAvailable,
  async authenticate(promptMessage) {
    if (!await isAvailable()) {
      return 'unavailable';
    }
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'cancelled';
  },
};
