import { screen } from '@testing-library/react-native';
import { saveSnapshot } from '@/lib/services/camera/camera-snapshot.service';
import { setControlOnly } from '@/lib/services/settings/security-settings.service';
import { fillField, launchApp, openTab, pressButton, pressElement } from '../support/app-driver';
import { createCameraFixture } from '../support/camera-fixture';
import { DAY_MS, shiftClock } from '../support/clock';
import { listRendersOutside } from '../support/render-tracking';
import { failWrites } from '../support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createCameraFixture();
});

async function openCameraTab() {
  await launchApp(fixture.dependencies);
  await openTab('Camera');
}

async function addCameraManually(streamUrl: string) {
  await openCameraTab();
  await pressButton('Add manually');
  await fillField('Camera name', 'Porch');
  await fillField('Stream address', streamUrl);
  await pressButton('Save camera');
}

async function addCameraWithSnapshot(overrides = {}) {
  const camera = await fixture.addCamera(overrides);
  await saveSnapshot(fixture.dependencies, { cameraId: camera.id, player: null });
}

async function openEditForm() {
  await openCameraTab();
  await pressButton('Watch Driveway');
  await pressButton('Edit camera');
}

describe('check 9: a camera with a bad URL', () => {
  it('shows Camera unreachable with the cause and Retry', async () => {
    await addCameraManually('http://127.0.0.7/missing.mp4');

    await pressButton('Watch Porch');

    expect(screen.getByText('Camera unreachable')).toBeOnTheScreen();
    expect(screen.getByText(/^The camera has nothing at this address/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('shows the last snapshot with its time', async () => {
    await addCameraWithSnapshot({ streamUrl: 'http://127.0.0.7/missing.mp4' });
    shiftClock(DAY_MS);
    await openCameraTab();

    await pressButton('Watch Driveway');

    expect(screen.getByText('Last snapshot · Yesterday, 08:14')).toBeOnTheScreen();
  });

  it('connects again on Retry', async () => {
    await addCameraManually('http://127.0.0.7:81/live');
    await pressButton('Watch Porch');
    fixture.hosts['127.0.0.7'].ports[81] = () => ({ status: 200 });

    await pressButton('Retry');

    expect(fixture.dependencies.playerState.props.source.url).toBe('http://127.0.0.7:81/live');
  });
});

it('check 10: shows a notice and opens manual entry when the local-network permission is denied', async () => {
  fixture.dependencies.localNetwork.isPermissionGranted = false;
  await openCameraTab();

  await pressButton('Scan for cameras');

  expect(screen.getByText('No access to your local network. Add the camera manually.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stream address')).toBeOnTheScreen();
  expect(fixture.requests).toEqual([]);
});

it('blocks an address without a scheme', async () => {
  await addCameraManually('127.0.0.7/live');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a full address that starts with rtsp://, http:// or https://.');
});

it('keeps the input when the save fails', async () => {
  failWrites(fixture.dependencies.database, 'INSERT', 'cameras');

  await addCameraManually('rtsp://127.0.0.7/live');

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Camera name')).toHaveDisplayValue('Porch');
});

it('renders only the edited field on a keystroke', async () => {
  await openCameraTab();
  await pressButton('Add manually');
  // The first edit also registers the discard guard with the navigator.
  await fillField('Stream address', 'r');

  expect(await listRendersOutside(element => element.props.label === 'Stream address', () => fillField('Stream address', 'rt'))).toEqual([]);
});

it('fills in the addresses of a brand', async () => {
  await openCameraTab();
  await pressButton('Add manually');

  await pressButton('Fill in by brand');
  await pressElement('radio', 'Dahua');
  await fillField('IP address or host name', ' 127.0.0.7 ');
  await pressButton('Fill in addresses');

  expect(screen.getByLabelText('Stream address')).toHaveDisplayValue('rtsp://127.0.0.7:554/cam/realmonitor?channel=1&subtype=0');
  expect(screen.getByLabelText('Snapshot address')).toHaveDisplayValue('http://127.0.0.7/cgi-bin/snapshot.cgi?channel=1');
});

it('shows placeholders instead of the credentials in the edit form', async () => {
  await fixture.addCamera({ streamUrl: 'rtsp://127.0.0.7/user=admin&password=s3cret', username: '', password: '' });

  await openEditForm();

  expect(screen.getByLabelText('Stream address')).toHaveDisplayValue('rtsp://127.0.0.7/user={username}&password={password}');
});

it('plays the new address after an edit', async () => {
  await fixture.addCamera({ streamUrl: 'http://127.0.0.7/missing.mp4' });
  await openEditForm();

  await fillField('Stream address', 'http://127.0.0.7/video.mp4');
  await pressButton('Save camera');

  expect(fixture.dependencies.playerState.props.source.url).toBe('http://127.0.0.7/video.mp4');
});

it('can delete again after a failed write', async () => {
  await fixture.addCamera();
  failWrites(fixture.dependencies.database, 'DELETE', 'cameras');
  await openEditForm();

  await pressButton('Delete camera');
  await pressButton('Delete');

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete camera' })).toBeEnabled();
});

describe('deleting a camera with unsaved edits', () => {
  beforeEach(async () => {
    await addCameraWithSnapshot();
    await openEditForm();
    await fillField('Camera name', 'Gate');
    await pressButton('Delete camera');
    await pressButton('Delete');
  });

  it('returns to the empty list', () => {
    expect(screen.getByText('No cameras yet')).toBeOnTheScreen();
  });

  it('keeps its images in the gallery', () => {
    expect(fixture.dependencies.gallery.imageUris).toHaveLength(1);
  });
});

describe('in control-only mode', () => {
  beforeEach(async () => {
    await fixture.addCamera();
    await setControlOnly(fixture.dependencies, { panelId: fixture.panelId, controlOnly: true });
    await openCameraTab();
  });

  it('offers no way to add a camera', () => {
    expect(screen.queryByRole('button', { name: /Add manually|Scan for cameras/ })).toBeNull();
  });

  it('offers no way to edit a camera', async () => {
    await pressButton('Watch Driveway');

    expect(screen.queryByRole('button', { name: 'Edit camera' })).toBeNull();
  });
});
