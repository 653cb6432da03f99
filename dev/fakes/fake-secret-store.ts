import type { SecretStore } from '@/types/capabilities';

export type FakeSecretStore = SecretStore & { secrets: Map<string, string> };

/** The rule of expo-secure-store. */
const KEY_PATTERN = /^[\w.-]+$/;

export function createFakeSecretStore(): FakeSecretStore {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async key => secrets.get(key) ?? null,
    async setSecret(key, value) {
      if (!KEY_PATTERN.test(key)) {
        throw new Error(`Secret key must match ${KEY_PATTERN}, received ${key}`);
      }
      secrets.set(key, value);
    },
    async deleteSecret(key) {
      secrets.delete(key);
    },
  };
}
