import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { launchApp, openTab, pressButton, pressElement, setAppState } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

let dependencies;

beforeEach(async () => {
  ({ dependencies } = await createPanelFixture());
  await launchApp(dependencies);
  await openTab('Settings');
});

async function chooseTheme(themeName: string) {
  await pressButton(/^Theme/);
  await pressElement('radio', themeName);
}

it.each([
  'Edit Panel',
  'Address and keyholder',
  'SIM status',
  'RFID Cards',
  'Schedules',
  'Alert Numbers',
  'Contact ID',
  'Send changes',
  'Command profiles',
  'Automatic replies',
  'Share with a household member',
  'Export setup',
  'Import setup',
  'Help',
  'About',
])('opens %s', async (title) => {
  await pressButton(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('theme', () => {
  it('follows the system by default', () => {
    expect(Uniwind.setTheme).toHaveBeenLastCalledWith('system');
  });

  it('changes at once', async () => {
    await chooseTheme('Dark');

    expect(Uniwind.setTheme).toHaveBeenLastCalledWith('dark');
  });

  it('is the first theme applied at the next launch', async () => {
    await chooseTheme('Light');
    Uniwind.setTheme.mockClear();
    await launchApp(dependencies);

    expect(Uniwind.setTheme).toHaveBeenNthCalledWith(1, 'light');
  });
});

describe('on a phone without a passcode', () => {
  beforeEach(async () => {
    dependencies.authenticator.result = 'unavailable';
    await setAppState('active');
  });

  it.each(['App lock', 'Control-only mode'])('disables the %s switch', (name) => {
    expect(screen.getByRole('switch', { name })).toBeDisabled();
  });

  it('says what to do', () => {
    expect(screen.getByText('App lock and control-only mode need a passcode. Set one in the phone’s settings.')).toBeOnTheScreen();
  });
});

describe('the About screen', () => {
  beforeEach(() => pressButton('About'));

  it('shows the version', () => {
    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });

  it('says what leaves the phone', () => {
    expect(screen.getByText('Nothing leaves this phone unless you send it')).toBeOnTheScreen();
  });

  it('opens the LGPL text for libVLC', async () => {
    await pressButton(/libVLC/);

    expect(screen.getByText('GNU LESSER GENERAL PUBLIC LICENSE Version 2.1, February 1999')).toBeOnTheScreen();
  });
});
