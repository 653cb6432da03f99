import type { CameraCredentials } from '@/lib/camera/url-credentials';
import type { Camera } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { CameraInput } from '@/lib/schemas/camera';
import { eq } from 'drizzle-orm';
import { getUrlHost } from '@/lib/camera/camera-url';
import { NO_CREDENTIALS, separateCredentials } from '@/lib/camera/url-credentials';
import { createId } from '@/lib/database/create-id';
import { cameras } from '@/lib/database/schema';
import { cameraLoginSchema, cameraSchema } from '@/lib/schemas/camera';
import { assertSetupIsAllowed, authenticateIfAnyPanelIsControlOnly } from '@/lib/services/security/access.service';
import { commitWithSecrets } from '@/lib/services/security/secret.service';
import { createCredentialChanges, findCameraCredentials } from './camera-credentials.service';
import { getCamera } from './camera-query.service';
import { deleteSnapshotFiles } from './camera-snapshot.service';

type CameraReference = {
  cameraId: string;
  /** The active panel. */
  panelId: string;
};

/** Null in `panelIds` stands for a shared camera, which every control-only panel shows too. */
async function authorizeChange(dependencies: AppDependencies, panelIds: (string | null)[]): Promise<void> {
  panelIds.filter(panelId => panelId !== null).forEach(panelId => assertSetupIsAllowed(dependencies.database, panelId));
  if (panelIds.includes(null)) {
    await authenticateIfAnyPanelIsControlOnly(dependencies);
  }
}

export async function createCamera(dependencies: AppDependencies, input: CameraInput & { panelId: string }): Promise<Camera> {
  const { database, secretStore } = dependencies;
  const { details, credentials, isShared } = cameraSchema.parse(input);
  const row = { ...details, id: createId(), panelId: isShared ? null : input.panelId, createdAt: Date.now() };
  await authorizeChange(dependencies, [input.panelId, row.panelId]);

  return commitWithSecrets(secretStore, createCredentialChanges(row.id, credentials), () => database.insert(cameras).values(row).returning().get());
}

/** An empty user name or password keeps the stored one, unless the host changed: a login is never sent to another host. */
export async function updateCamera(dependencies: AppDependencies, input: CameraInput & CameraReference): Promise<void> {
  const { database, secretStore } = dependencies;
  const camera = getCamera(database, input.cameraId);
  const edited = cameraSchema.parse(input);
  const panelId = edited.isShared ? null : camera.panelId ?? input.panelId;
  await authorizeChange(dependencies, [input.panelId, camera.panelId, panelId]);

  const isSameHost = getUrlHost(edited.details.streamUrl) === getUrlHost(camera.streamUrl);
  const keptCredentials = (isSameHost ? await findCameraCredentials(secretStore, camera) : null) ?? NO_CREDENTIALS;
  const { details, credentials } = separateCredentials(edited.details, {
    username: edited.credentials.username || keptCredentials.username,
    password: edited.credentials.password || keptCredentials.password,
    token: edited.credentials.token || keptCredentials.token,
  });

  const changes = { ...details, name: edited.details.name, panelId, requiresLogin: details.requiresLogin || camera.requiresLogin };
  await commitWithSecrets(secretStore, createCredentialChanges(camera.id, credentials), () => {
    database.update(cameras).set(changes).where(eq(cameras.id, camera.id)).run();
  });
}

/** An empty token keeps the stored one. Control-only mode allows this, because an imported camera has no login. */
export async function saveCameraLogin({ database, secretStore }: AppDependencies, input: CameraCredentials & { cameraId: string }): Promise<void> {
  const camera = getCamera(database, input.cameraId);
  const login = cameraLoginSchema.parse(input);
  const storedCredentials = await findCameraCredentials(secretStore, camera) ?? NO_CREDENTIALS;
  const { details, credentials } = separateCredentials(camera, { ...login, token: login.token || storedCredentials.token });
  await commitWithSecrets(secretStore, createCredentialChanges(camera.id, credentials), () => {
    database.update(cameras).set(details).where(eq(cameras.id, camera.id)).run();
  });
}

/** Images that the user saved to the gallery stay there. */
export async function deleteCamera(dependencies: AppDependencies, reference: CameraReference): Promise<void> {
  const { database, secretStore } = dependencies;
  const camera = getCamera(database, reference.cameraId);
  await authorizeChange(dependencies, [reference.panelId, camera.panelId]);

  await commitWithSecrets(secretStore, createCredentialChanges(camera.id, NO_CREDENTIALS), () => {
    database.delete(cameras).where(eq(cameras.id, camera.id)).run();
  });
  deleteSnapshotFiles(dependencies, [camera]);
}
