import { screen } from '@testing-library/react-native';
import { updatePreferences } from '@/lib/services/settings/preference.service';
import { launchApp, openTab, pressButton, setSwitch } from '../support/app-driver';
import { launchLockedApp, launchUnlockedApp, queryLockScreen, suspendApp } from '../support/app-lock-driver';
import { HOUR_MS } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { failWrites } from '../support/test-dependencies';

let dependencies;

beforeEach(async () => {
  ({ dependencies } = await createPanelFixture());
});

async function setAppLockSwitch(value: boolean) {
  await openTab('Settings');
  await setSwitch('App lock', value);
}

describe('with app lock off', () => {
  beforeEach(() => launchApp(dependencies));

  it('never prompts', async () => {
    await suspendApp(HOUR_MS);
    await pressButton('Disarm');

    expect(dependencies.authenticator.promptCount).toBe(0);
  });

  it('locks at the next launch after the switch is turned on', async () => {
    await setAppLockSwitch(true);
    dependencies.authenticator.result = 'cancelled';
    await launchApp(dependencies);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('stays off when the prompt of the switch is cancelled', async () => {
    dependencies.authenticator.result = 'cancelled';
    await setAppLockSwitch(true);

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('stays off and shows a notice when the write fails', async () => {
    failWrites(dependencies.database, 'UPDATE', 'preferences');
    await setAppLockSwitch(true);

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  });
});

describe('cold start with app lock on', () => {
  beforeEach(() => updatePreferences(dependencies.database, { isAppLockEnabled: true }));

  it('opens after one automatic prompt', async () => {
    await launchApp(dependencies);

    expect(dependencies.authenticator.promptCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Away Arm' })).toBeOnTheScreen();
  });

  it('stays locked while the prompt is open', async () => {
    dependencies.authenticator.authenticate = () => new Promise(() => {});
    await launchApp(dependencies);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('opens with Unlock after a cancelled prompt', async () => {
    await launchLockedApp(dependencies);
    dependencies.authenticator.result = 'success';
    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Away Arm' })).toBeOnTheScreen();
  });

  it('stays locked and says why when the authenticator rejects', async () => {
    dependencies.authenticator.result = 'error';
    await launchApp(dependencies);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('The phone could not confirm that it’s you. Try again in a moment.');
  });

  it('opens with a notice when the passcode has been removed', async () => {
    dependencies.authenticator.result = 'unavailable';
    await launchApp(dependencies);

    expect(queryLockScreen()).toBeNull();
    expect(screen.getByText('App lock can’t protect Nightlatch until this phone has a passcode again.')).toBeOnTheScreen();
  });
});

describe('app switcher preview', () => {
  it('is hidden while app lock is on', async () => {
    await launchUnlockedApp(dependencies);

    expect(dependencies.screenPrivacy.isEnabled).toBe(true);
  });

  it('is shown again once app lock is off', async () => {
    await launchUnlockedApp(dependencies);
    dependencies.authenticator.result = 'success';
    await setAppLockSwitch(false);

    expect(dependencies.screenPrivacy.isEnabled).toBe(false);
  });

  it('causes a notice when it cannot be hidden', async () => {
    dependencies.screenPrivacy.setEnabled = () => Promise.reject(new Error('MissingActivity'));
    await launchUnlockedApp(dependencies);

    expect(screen.getByText('Nightlatch could not hide its preview in the app switcher.')).toBeOnTheScreen();
  });
});
