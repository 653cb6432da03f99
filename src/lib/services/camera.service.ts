import type { CameraCredentials } from '@/lib/camera/url-credentials';
import type { Database } from '@/lib/database/database';
import type { Camera } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { CameraInput } from '@/lib/schemas/camera';
import { eq } from 'drizzle-orm';
import { getUrlHost } from '@/lib/camera/camera-url';
import { NO_CREDENTIALS, separateCredentials } from '@/lib/camera/url-credentials';
import { createId } from '@/lib/database/create-id';
import { cameras } from '@/lib/database/schema';
import { cameraLoginSchema, cameraSchema } from '@/lib/schemas/camera';
import { assertSetupIsAllowed } from './access.service';
import { createCredentialChanges, findCameraCredentials } from './camera-credentials.service';
import { getCamera } from './camera-query.service';
import { deleteSnapshotFiles } from './camera-snapshot.service';
import { commitWithSecrets } from './secret.service';

type CameraReference = {
  cameraId: string;
  /** The active panel. */
  panelId: string;
};

function getEditableCamera(database: Database, { cameraId, panelId }: CameraReference): Camera {
  const camera = getCamera(database, cameraId);
  assertSetupIsAllowed(database, panelId);
  if (camera.panelId !== null) {
    assertSetupIsAllowed(database, camera.panelId);
  }
  return camera;
}

export async function createCamera({ database, secretStore }: AppDependencies, input: CameraInput & { panelId: string }): Promise<Camera> {
  assertSetupIsAllowed(database, input.panelId);
  const { details, credentials, isShared } = cameraSchema.parse(input);

  const row = { ...details, id: createId(), panelId: isShared ? null : input.panelId, createdAt: Date.now() };
  return commitWithSecrets(secretStore, createCredentialChanges(row.id, credentials), () => database.insert(cameras).values(row).returning().get());
}

/** An empty user name or password keeps the stored one, unless the host changed: a login is never sent to another host. */
export async function updateCamera({ database, secretStore }: AppDependencies, input: CameraInput & CameraReference): Promise<void> {
  const camera = getEditableCamera(database, input);
  const edited = cameraSchema.parse(input);

  const isSameHost = getUrlHost(edited.details.streamUrl) === getUrlHost(camera.streamUrl);
  const keptCredentials = (isSameHost ? await findCameraCredentials(secretStore, camera) : null) ?? NO_CREDENTIALS;
  const { details, credentials } = separateCredentials(edited.details, {
    username: edited.credentials.username || keptCredentials.username,
    password: edited.credentials.password || keptCredentials.password,
    token: edited.credentials.token || keptCredentials.token,
  });

  const changes = {
    ...details,
    name: edited.details.name,
    panelId: edited.isShared ? null : input.panelId,
    requiresLogin: details.requiresLogin || camera.requiresLogin,
  };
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
  const camera = getEditableCamera(database, reference);
  await commitWithSecrets(secretStore, createCredentialChanges(camera.id, NO_CREDENTIALS), () => {
    database.delete(cameras).where(eq(cameras.id, camera.id)).run();
  });
  deleteSnapshotFiles(dependencies, [camera]);
}
