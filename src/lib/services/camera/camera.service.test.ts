import { TEST_CAMERA_LOGIN } from '@@/dev/test-logins';
import { createCameraFixture, TEST_CAMERA_INPUT } from '@@/tests/support/camera-fixture';
import { addTestPanel, dumpStoredText, failWrites } from '@@/tests/support/test-dependencies';
import { listCameras } from './camera-query.service';
import { deleteCamera, saveCameraLogin, updateCamera } from './camera.service';

let fixture;
let dependencies;
let reference;

beforeEach(async () => {
  fixture = await createCameraFixture();
  dependencies = fixture.dependencies;
  reference = { panelId: fixture.panelId, cameraId: (await fixture.addCamera()).id };
});

function editCamera(overrides) {
  return updateCamera(dependencies, { ...TEST_CAMERA_INPUT, username: '', password: '', ...reference, ...overrides });
}

describe('createCamera', () => {
  const pastedInput = { streamUrl: 'rtsp://operator:s3cret@127.0.0.7/live?token=t0ken', username: '', password: '' };

  it('moves the credentials of a URL to the secret store', async () => {
    const camera = await fixture.addCamera(pastedInput);

    expect(fixture.readCredentials(camera.id)).toEqual({ username: 'operator', password: 's3cret', token: 't0ken' });
  });

  it('writes no credential to SQLite', async () => {
    await fixture.addCamera(pastedInput);

    expect(dumpStoredText(dependencies.database)).not.toMatch(/operator|s3cret|t0ken/);
  });

  it('lists only a shared camera under another panel', async () => {
    await fixture.addCamera({ name: 'Gate', isShared: true });
    const otherPanel = await addTestPanel(dependencies, { simNumber: '+447700900124' });

    expect(listCameras(dependencies.database, otherPanel.id)).toMatchObject([{ name: 'Gate' }]);
  });

  it('stores no camera when the secret store rejects', async () => {
    dependencies.secretStore.setSecret = () => Promise.reject(new Error('Keychain is locked'));

    await expect(fixture.addCamera({ name: 'Gate' })).rejects.toThrow('Keychain is locked');
    expect(fixture.readCameras()).toMatchObject([{ name: 'Driveway' }]);
  });
});

describe('updateCamera', () => {
  it('keeps the login when its fields are empty', async () => {
    await editCamera({ name: 'Gate' });

    expect(fixture.readCredentials(reference.cameraId)).toMatchObject(TEST_CAMERA_LOGIN);
  });

  it('replaces the login with one pasted in a URL', async () => {
    await editCamera({ streamUrl: 'rtsp://operator:s3cret@127.0.0.7/live' });

    expect(fixture.readCredentials(reference.cameraId)).toMatchObject({ username: 'operator', password: 's3cret' });
  });

  it('removes the stored password from a new URL', async () => {
    await editCamera({ streamUrl: `rtsp://127.0.0.7/${TEST_CAMERA_LOGIN.password}/live` });

    expect(fixture.readCameras()).toMatchObject([{ streamUrl: 'rtsp://127.0.0.7/{password}/live' }]);
  });

  it('requires the login again when the host changes', async () => {
    await editCamera({ streamUrl: 'rtsp://127.0.0.8/live', snapshotUrl: '' });

    expect(fixture.readCredentials(reference.cameraId)).toBeNull();
    expect(fixture.readCameras()).toMatchObject([{ requiresLogin: true }]);
  });

  it('keeps the panel of the camera while another panel is active', async () => {
    const otherPanel = await addTestPanel(dependencies, { simNumber: '+447700900124' });

    await editCamera({ name: 'Gate', panelId: otherPanel.id });

    expect(fixture.readCameras()).toMatchObject([{ name: 'Gate' }]);
  });

  it('restores the password when the database write fails', async () => {
    failWrites(dependencies.database, 'UPDATE', 'cameras');

    await expect(editCamera({ password: 's3cret' })).rejects.toThrow();
    expect(fixture.readCredentials(reference.cameraId)).toMatchObject(TEST_CAMERA_LOGIN);
  });
});

it('keeps the stored token when a new login has none', async () => {
  const camera = await fixture.addCamera({ streamUrl: 'rtsp://127.0.0.7/live?token=t0ken' });

  await saveCameraLogin(dependencies, { cameraId: camera.id, username: 'operator', password: 's3cret', token: '' });

  expect(fixture.readCredentials(camera.id)).toEqual({ username: 'operator', password: 's3cret', token: 't0ken' });
});

it('deletes the secret with the camera', async () => {
  await deleteCamera(dependencies, reference);

  expect(fixture.readCredentials(reference.cameraId)).toBeNull();
});
