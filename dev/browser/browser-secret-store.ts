import type { SecretStore } from '@/types/capabilities';

/** Not secure. It holds test logins for as long as the browser tab is open. */
export const browserSecretStore: SecretStore = {
  getSecret: async key => sessionStorage.getItem(key),
  setSecret: async (key, value) => sessionStorage.setItem(key, value),
  deleteSecret: async key => sessionStorage.removeItem(key),
};
