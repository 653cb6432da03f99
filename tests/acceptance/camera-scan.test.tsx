import { screen } from '@testing-library/react-native';
import { TEST_CAMERA_LOGIN } from '../../dev/test-logins';
import { advanceTime, fillField, launchApp, openTab, pressButton } from '../support/app-driver';
import { createCameraFixture } from '../support/camera-fixture';
import { listRendersOutside } from '../support/render-tracking';

/** Longer than a scan of the 13 other hosts in a /28. */
const SCAN_DURATION_MS = 5000;

let fixture;
let localNetwork;

beforeEach(async () => {
  fixture = await createCameraFixture();
  localNetwork = fixture.dependencies.localNetwork;
  localNetwork.getSubnet = async () => ({ address: '127.0.0.2', netmask: '255.255.255.240' });
  await launchApp(fixture.dependencies);
  await openTab('Camera');
});

async function connectToCamera(password: string) {
  await pressButton('Scan for cameras');
  await pressButton(/127\.0\.0\.7/);
  await fillField('User name', TEST_CAMERA_LOGIN.username);
  await fillField('Password', password);
  await pressButton('Connect');
}

it('does not ask for the permission before a scan', () => {
  expect(localNetwork.promptCount).toBe(0);
});

it('asks for the permission when the scan starts', async () => {
  await pressButton('Scan for cameras');

  expect(localNetwork.promptCount).toBe(1);
});

it('lists a camera while the scan is still running', async () => {
  await pressButton('Scan for cameras');

  expect(screen.getByRole('button', { name: /127\.0\.0\.7/ })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Scan progress' })).toBeOnTheScreen();
});

it('adds a camera with the URLs that ONVIF supplies', async () => {
  await connectToCamera(TEST_CAMERA_LOGIN.password);

  await pressButton('Save camera');

  expect(screen.getByRole('button', { name: 'Watch Acme Porch 200' })).toBeOnTheScreen();
  expect(fixture.readCameras()).toMatchObject([{
    streamUrl: 'http://127.0.0.7:80/video.mp4',
    snapshotUrl: 'http://127.0.0.7:80/snapshot.jpg?channel=1&size=full',
  }]);
});

it('sends the login only to the chosen camera', async () => {
  await connectToCamera(TEST_CAMERA_LOGIN.password);

  const requestsWithLogin = fixture.requests.filter(request => request.headers.authorization || request.body.includes('UsernameToken'));
  expect(new Set(requestsWithLogin.map(request => request.url.hostname))).toEqual(new Set(['127.0.0.7']));
});

it('renders only the password field on a keystroke', async () => {
  await pressButton('Scan for cameras');
  await pressButton(/127\.0\.0\.7/);
  await fillField('Password', 'p');

  expect(await listRendersOutside(element => element.props.name === 'password', () => fillField('Password', 'po'))).toEqual([]);
});

it('reports a wrong password and allows another attempt', async () => {
  await connectToCamera('wrong');

  expect(screen.getByText('The camera refused the user name or password.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
});

it.each(['Cancel', 'Back', 'Add manually'])('sends no probe after %s', async (buttonName) => {
  await pressButton('Scan for cameras');
  await pressButton(buttonName);
  fixture.requests.length = 0;

  await advanceTime(SCAN_DURATION_MS);

  expect(fixture.requests).toEqual([]);
});

it('says what to check when no camera is found', async () => {
  delete fixture.hosts['127.0.0.7'];
  await pressButton('Scan for cameras');

  await advanceTime(SCAN_DURATION_MS);

  expect(screen.getByText('No cameras found')).toBeOnTheScreen();
});

it('asks the user to join Wi-Fi', async () => {
  localNetwork.getSubnet = async () => null;

  await pressButton('Scan for cameras');

  expect(screen.getByText('Not connected to Wi-Fi')).toBeOnTheScreen();
});

it('scans again after the permission request failed', async () => {
  localNetwork.requestPermission = jest.fn().mockRejectedValueOnce(new Error('Native module failed')).mockResolvedValue(true);
  await pressButton('Scan for cameras');

  await pressButton('Scan again');

  expect(screen.getByText('ONVIF camera')).toBeOnTheScreen();
});

it('scans when the permission request never settles', async () => {
  localNetwork.requestPermission = () => new Promise(() => {});
  await pressButton('Scan for cameras');

  await advanceTime(30_000);

  expect(screen.getByText('ONVIF camera')).toBeOnTheScreen();
});
