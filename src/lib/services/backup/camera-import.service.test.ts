import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { editSampleSetup, importSetupText } from '@@/tests/support/setup-file-fixture';
import { failWrites } from '@@/tests/support/test-dependencies';
import { listCameras } from '@/lib/services/camera/camera-query.service';
import { createCamera } from '@/lib/services/camera/camera.service';
import { getCameraCredentialsKey } from '@/lib/services/security/secret.service';

const FILE_CAMERA = { name: 'Porch', streamUrl: 'rtsp://127.0.0.2/stream1', snapshotUrl: null, requiresLogin: true };

let fixture;
let storedCamera;

beforeEach(async () => {
  fixture = await createPanelFixture();
  const input = { ...FILE_CAMERA, snapshotUrl: '', username: 'viewer', password: 's3cret', isShared: false };
  storedCamera = await createCamera(fixture.dependencies, { ...input, panelId: fixture.panelId });
});

function importCameras(panelCameras, sharedCameras = []) {
  return importSetupText(fixture.dependencies, editSampleSetup((setup) => {
    setup.panels[0].cameras = panelCameras;
    setup.cameras = sharedCameras;
  }));
}

function hasLogin(camera) {
  return fixture.dependencies.secretStore.secrets.has(getCameraCredentialsKey(camera.id));
}

function readCameras() {
  return listCameras(fixture.database, fixture.panelId).map(camera => ({ name: camera.name, hasLogin: hasLogin(camera) }));
}

it('keeps the login of a camera whose stream URL is unchanged', async () => {
  await importCameras([{ ...FILE_CAMERA, name: 'Front porch' }]);

  expect(readCameras()).toEqual([{ name: 'Front porch', hasLogin: true }]);
});

it('gives no login to a camera with the same name and id on another host', async () => {
  await importCameras([{ ...FILE_CAMERA, id: storedCamera.id, streamUrl: 'rtsp://127.0.0.3/stream1' }]);

  expect(readCameras()).toEqual([{ name: 'Porch', hasLogin: false }]);
});

it('deletes a camera that the file lacks, with its login', async () => {
  await importCameras([]);

  expect(readCameras()).toEqual([]);
  expect(hasLogin(storedCamera)).toBe(false);
});

it('restores the login of that camera when the import fails', async () => {
  failWrites(fixture.database, 'INSERT', 'panels');

  await expect(importCameras([])).rejects.toThrow('disk full');

  expect(readCameras()).toEqual([{ name: 'Porch', hasLogin: true }]);
});

it('keeps two cameras that have the same stream URL', async () => {
  await importCameras([FILE_CAMERA, { ...FILE_CAMERA, name: 'Porch, guest' }]);

  expect(readCameras()).toEqual([{ name: 'Porch', hasLogin: true }, { name: 'Porch, guest', hasLogin: false }]);
});

describe('cameras that have no panel', () => {
  const sharedCamera = { ...FILE_CAMERA, name: 'Street', streamUrl: 'rtsp://127.0.0.4/stream1' };

  beforeEach(() => importCameras([FILE_CAMERA], [sharedCamera]));

  it('are not duplicated by a second import', async () => {
    await importCameras([FILE_CAMERA], [sharedCamera]);

    expect(readCameras()).toMatchObject([{ name: 'Porch' }, { name: 'Street' }]);
  });

  it('stay when the file lacks them', async () => {
    await importCameras([FILE_CAMERA], []);

    expect(readCameras()).toMatchObject([{ name: 'Porch' }, { name: 'Street' }]);
  });
});
