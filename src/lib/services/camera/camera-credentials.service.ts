import type { CameraCredentials } from '@/lib/camera/url-credentials';
import type { Camera } from '@/lib/database/schema';
import type { SecretChanges } from '@/lib/services/security/secret.service';
import type { SecretStore } from '@/types/capabilities';
import { CameraError } from '@/lib/camera/camera-error';
import { NO_CREDENTIALS } from '@/lib/camera/url-credentials';
import { getCameraCredentialsKey } from '@/lib/services/security/secret.service';

/** Resolves to null if `camera` requires a login that this phone does not have. */
export async function findCameraCredentials(secretStore: SecretStore, camera: Camera): Promise<CameraCredentials | null> {
  if (!camera.requiresLogin) {
    return NO_CREDENTIALS;
  }
  const secret = await secretStore.getSecret(getCameraCredentialsKey(camera.id));
  return secret === null ? null : JSON.parse(secret);
}

export async function getCameraCredentials(secretStore: SecretStore, camera: Camera): Promise<CameraCredentials> {
  const credentials = await findCameraCredentials(secretStore, camera);
  if (!credentials) {
    throw new CameraError('missingLogin', `Secret store has no credentials for cameraId ${camera.id}`);
  }
  return credentials;
}

/** Empty `credentials` delete the secret. */
export function createCredentialChanges(cameraId: string, credentials: CameraCredentials): SecretChanges {
  const isEmpty = Object.values(credentials).every(value => value === '');
  return { [getCameraCredentialsKey(cameraId)]: isEmpty ? null : JSON.stringify(credentials) };
}
