import { listCameras } from '@/lib/services/camera/camera-query.service';
import { createCamera } from '@/lib/services/camera/camera.service';
import { getCameraCredentialsKey } from '@/lib/services/security/secret.service';
import { createFakeCamera } from '../../dev/camera-server/fake-camera';
import { createFakeNetwork } from '../../dev/camera-server/fake-network';
import { TEST_CAMERA_LOGIN } from '../../dev/test-logins';
import { addTestPanel, createTestDependencies } from './test-dependencies';

export const TEST_CAMERA_INPUT = {
  name: 'Driveway',
  streamUrl: 'http://127.0.0.7/video.mp4',
  snapshotUrl: 'http://127.0.0.7/snapshot.jpg',
  isShared: false,
  ...TEST_CAMERA_LOGIN,
};

/** One panel, and a network without sockets on which the fake camera is at 127.0.0.7:80. */
export async function createCameraFixture() {
  const hosts = { '127.0.0.7': { ports: { 80: createFakeCamera() } } };
  const { fetch, requests } = createFakeNetwork(hosts);
  const dependencies = { ...await createTestDependencies(), fetch };
  const { id: panelId } = await addTestPanel(dependencies);
  return {
    dependencies,
    panelId,
    hosts,
    requests,
    addCamera: (overrides = {}) => createCamera(dependencies, { ...TEST_CAMERA_INPUT, panelId, ...overrides }),
    readCameras: () => listCameras(dependencies.database, panelId),
    readCredentials: (cameraId: string) => JSON.parse(dependencies.secretStore.secrets.get(getCameraCredentialsKey(cameraId)) ?? 'null'),
    /** Leaves the camera as an import does. */
    deleteCredentials: (cameraId: string) => dependencies.secretStore.secrets.delete(getCameraCredentialsKey(cameraId)),
  };
}
