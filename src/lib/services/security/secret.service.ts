import type { SecretStore } from '@/types/capabilities';

/** Maps a key to its new value. Null deletes the secret. */
export type SecretChanges = Record<string, string | null>;

export function getPanelPasswordKey(panelId: string): string {
  return `panel.${panelId}.password`;
}

export function getPanelLinkTokenKey(panelId: string): string {
  return `panel.${panelId}.link-token`;
}

export function getCameraCredentialsKey(cameraId: string): string {
  return `camera.${cameraId}.credentials`;
}

function writeSecret(secretStore: SecretStore, key: string, value: string | null): Promise<void> {
  return value === null ? secretStore.deleteSecret(key) : secretStore.setSecret(key, value);
}

/** Writes `changes`, then runs the database write `commit`. If either fails, the previous secrets are restored. */
export async function commitWithSecrets<T>(secretStore: SecretStore, changes: SecretChanges, commit: () => T): Promise<T> {
  const previousSecrets: SecretChanges = {};
  try {
    for (const [key, value] of Object.entries(changes)) {
      previousSecrets[key] = await secretStore.getSecret(key);
      await writeSecret(secretStore, key, value);
    }
    return commit();
  }
  catch (error) {
    await Promise.allSettled(Object.entries(previousSecrets).map(([key, value]) => writeSecret(secretStore, key, value)));
    throw error;
  }
}
