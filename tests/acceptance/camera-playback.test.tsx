import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setAppLockEnabled, setControlOnly } from '@/lib/services/settings/security-settings.service';
import { advanceTime, fillField, launchApp, openTab, pressButton, setAppState } from '../support/app-driver';
import { createCameraFixture } from '../support/camera-fixture';
import { HOUR_MS, shiftClock } from '../support/clock';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createCameraFixture();
  dependencies = fixture.dependencies;
  await fixture.addCamera({ streamUrl: 'rtsp://127.0.0.7/live', snapshotUrl: '' });
});

async function openCamera() {
  await launchApp(dependencies);
  await openTab('Camera');
  await pressButton('Watch Driveway');
}

async function playCamera() {
  await openCamera();
  act(() => dependencies.playerState.props.onProgress(1));
}

it('shows Connecting before the first frame', async () => {
  await openCamera();

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

it('shows Live after the first frame', async () => {
  await playCamera();

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('leaves full screen and shows Camera unreachable after a stall', async () => {
  await playCamera();
  await pressButton('Full screen');

  await advanceTime(10_000);

  expect(screen.getByText('Camera unreachable')).toBeOnTheScreen();
  expect(screen.getByText(/^The video stopped/)).toBeOnTheScreen();
});

it('announces a stall with its cause', async () => {
  await playCamera();

  await advanceTime(10_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Camera unreachable. The video stopped. The connection may be too weak.');
});

it('starts muted', async () => {
  await playCamera();

  expect(dependencies.playerState.props.isMuted).toBe(true);
});

it('turns the sound on', async () => {
  await playCamera();

  await pressButton('Turn sound on');

  expect(dependencies.playerState.props.isMuted).toBe(false);
});

it.each([
  ['the app is in the background', () => setAppState('background')],
  ['another screen covers it', () => pressButton('Edit camera')],
  ['the user goes back', () => pressButton('Back')],
])('stops playback when %s', async (_, leaveScreen) => {
  await playCamera();

  await leaveScreen();

  expect(dependencies.playerState.props).toBeNull();
});

it('connects again when the app returns to the foreground', async () => {
  await playCamera();
  await setAppState('background');

  await setAppState('active');

  expect(dependencies.playerState.props).not.toBeNull();
});

it('does not play behind the lock screen', async () => {
  await setAppLockEnabled(dependencies, true);
  await playCamera();
  dependencies.authenticator.result = 'cancelled';

  await setAppState('background');
  shiftClock(HOUR_MS);
  await setAppState('active');

  expect(dependencies.playerState.props).toBeNull();
});

it('offers the login form after a refused password', async () => {
  await openCamera();

  act(() => dependencies.playerState.props.onFailure('login'));

  expect(screen.getByText('The camera refused the user name or password.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter login' })).toBeOnTheScreen();
});

it('asks for a missing login in control-only mode, and then plays', async () => {
  fixture.deleteCredentials(fixture.readCameras()[0].id);
  await setControlOnly(dependencies, { panelId: fixture.panelId, controlOnly: true });
  await openCamera();

  await pressButton('Enter login');
  await fillField('User name', 'member');
  await fillField('Password', 's3cret');
  await pressButton('Save login');

  expect(dependencies.playerState.props.source.url).toBe('rtsp://member:s3cret@127.0.0.7/live');
});

it('saves a snapshot to the gallery', async () => {
  await playCamera();

  await pressButton('Save snapshot');

  expect(screen.getByText('Snapshot saved to your gallery.')).toBeOnTheScreen();
  expect(dependencies.gallery.imageUris).toHaveLength(1);
});

describe('without the gallery permission', () => {
  beforeEach(async () => {
    dependencies.gallery.isPermissionGranted = false;
    await playCamera();
  });

  it('shows a notice instead of saving', async () => {
    await pressButton('Save snapshot');

    expect(screen.getByText('No access to your gallery. Allow it in the phone’s Settings.')).toBeOnTheScreen();
    expect(dependencies.gallery.imageUris).toEqual([]);
  });

  it('shares a snapshot', async () => {
    await pressButton('Share snapshot');

    expect(dependencies.snapshotStore.sharedUris).toHaveLength(1);
  });
});
