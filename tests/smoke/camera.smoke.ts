import assert from 'node:assert/strict';
import { FAKE_CAMERA_ORIGIN, FAKE_CAMERA_PATHS } from '../../dev/camera-server/camera-addresses';
import { TEST_CAMERA_LOGIN } from '../../dev/test-logins';
import { addTestPanel, fillField, openTab, pressButton } from '../../scripts/browser/user-actions';
import { runSmokeTest } from './run-smoke-test';

async function watchStream(page, path: string) {
  await addTestPanel(page);
  await openTab(page, 'Camera');
  await pressButton(page, 'Add manually');
  await fillField(page, 'Camera name', 'Driveway');
  await fillField(page, 'Stream address', FAKE_CAMERA_ORIGIN + path);
  await pressButton(page, 'Save camera');
  await pressButton(page, 'Watch Driveway');
}

/** Saves a snapshot, and resolves to the pixel width of the image that the screen then shows. */
async function saveSnapshot(page) {
  await page.getByText('Live', { exact: true }).waitFor();
  await pressButton(page, 'Save snapshot');
  await page.getByText('Snapshot saved to your gallery.').waitFor();
  return page.locator('img[src^="data:image/jpeg"]').last().evaluate(image => image.decode().then(() => image.naturalWidth));
}

runSmokeTest('plays the video in a loop', async (page) => {
  await watchStream(page, FAKE_CAMERA_PATHS.video);

  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 5);
  await page.waitForFunction(() => document.querySelector('video').currentTime < 5);

  assert.equal(await page.getByText('Live', { exact: true }).isVisible(), true);
});

runSmokeTest('saves a snapshot from the video', async (page) => {
  await watchStream(page, FAKE_CAMERA_PATHS.video);

  assert.equal(await saveSnapshot(page), 960);
});

runSmokeTest('saves a snapshot of a camera that a scan found', async (page) => {
  await addTestPanel(page);
  await openTab(page, 'Camera');
  await pressButton(page, 'Scan for cameras');
  await pressButton(page, /ONVIF camera/);
  await fillField(page, 'User name', TEST_CAMERA_LOGIN.username);
  await fillField(page, 'Password', TEST_CAMERA_LOGIN.password);
  await pressButton(page, 'Connect');
  await pressButton(page, 'Save camera');
  await pressButton(page, 'Watch Acme Porch 200');

  assert.equal(await saveSnapshot(page), 960);
});

runSmokeTest('shows Camera unreachable for a 404', async (page) => {
  await watchStream(page, FAKE_CAMERA_PATHS.missingVideo);

  await page.getByText('Camera unreachable').waitFor();
  assert.equal(await page.getByText('has nothing at this address').isVisible(), true);
});

runSmokeTest('shows Camera unreachable for a stalled stream', async (page) => {
  await watchStream(page, FAKE_CAMERA_PATHS.stalledVideo);

  await page.getByText('Camera unreachable').waitFor();
  assert.equal(await page.getByText('didn’t answer in time').isVisible(), true);
});
