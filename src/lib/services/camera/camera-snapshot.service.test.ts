import { SNAPSHOT_BYTES } from '@@/dev/camera-server/fake-camera';
import { FAKE_FRAME } from '@@/dev/fakes/fake-camera-player';
import { createJpegDataUri } from '@@/dev/fakes/fake-snapshot-store';
import { createCameraFixture } from '@@/tests/support/camera-fixture';
import { failWrites } from '@@/tests/support/test-dependencies';
import { deletePanel } from '@/lib/services/panel/panel.service';
import { saveSnapshot, shareSnapshot } from './camera-snapshot.service';
import { deleteCamera } from './camera.service';

const SNAPSHOT_URI = createJpegDataUri(SNAPSHOT_BYTES);
const FRAME_URI = createJpegDataUri(FAKE_FRAME);

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createCameraFixture();
  dependencies = fixture.dependencies;
});

async function createRequest(cameraOverrides = {}) {
  return { cameraId: (await fixture.addCamera(cameraOverrides)).id, player: dependencies.playerState };
}

function listStoredImages() {
  return [...dependencies.snapshotStore.files.values()];
}

it('prefers the snapshot URL to the player frame', async () => {
  await saveSnapshot(dependencies, await createRequest());

  expect(dependencies.gallery.imageUris).toEqual([SNAPSHOT_URI]);
});

it.each(['', 'http://127.0.0.7/missing.jpg'])('takes the player frame when the snapshot URL is %j', async (snapshotUrl) => {
  await saveSnapshot(dependencies, await createRequest({ snapshotUrl }));

  expect(dependencies.gallery.imageUris).toEqual([FRAME_URI]);
});

it('reports a wrong password when no stream is playing', async () => {
  const request = { ...await createRequest({ password: 'wrong' }), player: null };

  await expect(saveSnapshot(dependencies, request)).rejects.toMatchObject({ failure: 'login' });
});

it('rejects a response that is no image', async () => {
  fixture.hosts['127.0.0.7'].ports[80] = () => ({ status: 200, body: '<html>Log in</html>' });

  await expect(saveSnapshot(dependencies, { ...await createRequest(), player: null })).rejects.toMatchObject({ failure: 'invalidResponse' });
});

it('times out when the player returns no frame', async () => {
  dependencies.playerState.captureFrame = () => new Promise(() => {});
  const result = saveSnapshot(dependencies, await createRequest({ snapshotUrl: '' })).catch(error => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ messageKey: 'camera.errors.frameCapture' });
});

it('reports a failure of the gallery', async () => {
  dependencies.gallery.saveImage = () => Promise.reject(new Error('Disk is full'));

  await expect(saveSnapshot(dependencies, await createRequest())).rejects.toMatchObject({ messageKey: 'camera.errors.gallerySave' });
});

it('reports a failure of the share sheet', async () => {
  dependencies.snapshotStore.shareFile = () => Promise.reject(new Error('No activity'));

  await expect(shareSnapshot(dependencies, await createRequest())).rejects.toMatchObject({ messageKey: 'camera.errors.share' });
});

describe('with a last snapshot', () => {
  let request;

  beforeEach(async () => {
    request = await createRequest();
    await saveSnapshot(dependencies, request);
    // The next snapshot is then the player frame.
    fixture.hosts['127.0.0.7'].ports = {};
  });

  it('replaces its file with the next snapshot', async () => {
    await saveSnapshot(dependencies, request);

    expect(listStoredImages()).toEqual([FRAME_URI]);
  });

  it('keeps its file when the database write fails', async () => {
    failWrites(dependencies.database, 'UPDATE', 'cameras');

    await expect(saveSnapshot(dependencies, request)).rejects.toThrow();
    expect(listStoredImages()).toEqual([SNAPSHOT_URI]);
  });

  it('deletes its file with the camera', async () => {
    await deleteCamera(dependencies, { cameraId: request.cameraId, panelId: fixture.panelId });

    expect(listStoredImages()).toEqual([]);
  });

  it('deletes its file with the panel', async () => {
    await deletePanel(dependencies, fixture.panelId);

    expect(listStoredImages()).toEqual([]);
  });

  it('deletes the camera even if the file cannot be deleted', async () => {
    dependencies.snapshotStore.deleteFile = () => {
      throw new Error('File does not exist');
    };

    await deleteCamera(dependencies, { cameraId: request.cameraId, panelId: fixture.panelId });

    expect(fixture.readCameras()).toEqual([]);
  });
});
