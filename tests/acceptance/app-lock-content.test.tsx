import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { showNotice } from '@/components/ui';
import { advanceTime, fillField, flushUpdates, openTab, pressButton, setAppState } from '../support/app-driver';
import { launchLockedApp, launchUnlockedApp, suspendApp } from '../support/app-lock-driver';
import { MINUTE_MS } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  ({ dependencies } = fixture);
});

function lockApp() {
  return suspendApp(MINUTE_MS);
}

async function unlockApp() {
  dependencies.authenticator.result = 'success';
  await pressButton('Unlock');
}

describe('the lock screen', () => {
  beforeEach(() => launchUnlockedApp(dependencies));

  it('makes the content invisible', async () => {
    await lockApp();

    expect(screen.getByText('State unknown', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('blocks touches on the content', async () => {
    const armButton = screen.getByRole('button', { name: 'Away Arm' });
    await lockApp();
    fireEvent.press(armButton);
    await flushUpdates();

    expect(dependencies.smsComposer.messages).toEqual([]);
  });

  it('hides an open sheet and a notice from a screen reader', async () => {
    await pressButton('Lake house, switch panel');
    act(() => showNotice({ tone: 'warning', message: 'Away Arm confirmed' }));
    await lockApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('keeps the open screen and its typed text', async () => {
    await openTab('Settings');
    await pressButton('Edit Panel');
    await fillField('Panel name', 'Boat ho');
    await lockApp();
    await unlockApp();

    expect(screen.getByLabelText('Panel name')).toHaveDisplayValue('Boat ho');
  });

  it('keeps the text typed in the paste sheet', async () => {
    await openTab('Events');
    await pressButton('Paste alert');
    await fillField('Message', 'Alarm W');
    await lockApp();
    await unlockApp();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Alarm W');
  });

  it('has hidden the content before the app resumes', async () => {
    await setAppState('background');

    expect(screen.queryByText('State unknown')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('exits the app on the back button, instead of closing a hidden sheet', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await pressButton('Lake house, switch panel');
      await lockApp();
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  }
});

describe('while the app is locked', () => {
  it('holds back shared text', async () => {
    dependencies.shareReceiver.shareText('AC power fail');
    await launchLockedApp(dependencies);

    expect(screen.queryByLabelText('Message', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps shared text for the unlock', async () => {
    dependencies.shareReceiver.shareText('AC power fail');
    await launchLockedApp(dependencies);
    await unlockApp();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('AC power fail');
  });

  it('keeps a notice for the unlock', async () => {
    await launchLockedApp(dependencies);
    act(() => showNotice({ tone: 'positive', message: 'Away Arm confirmed' }));
    await advanceTime(30_000);
    await unlockApp();

    expect(screen.getByText('Away Arm confirmed')).toBeOnTheScreen();
  });

  it('still expires a command', async () => {
    await fixture.sendCommand('away');
    await launchLockedApp(dependencies);
    await advanceTime(10 * MINUTE_MS);

    expect(fixture.readCommands()).toMatchObject([{ state: 'failed' }]);
  });

  it('announces nothing to a screen reader', async () => {
    await fixture.sendCommand('away');
    await launchLockedApp(dependencies);
    AccessibilityInfo.announceForAccessibility.mockClear();
    await advanceTime(10 * MINUTE_MS);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
