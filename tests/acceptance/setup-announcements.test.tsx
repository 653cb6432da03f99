import { AccessibilityInfo } from 'react-native';
import { advanceTime, fillField, launchApp, openTab, pressButton } from '../support/app-driver';
import { MINUTE_MS } from '../support/clock';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
  AccessibilityInfo.announceForAccessibility.mockClear();
});

function countAnnouncements(expectedMessage: string) {
  return AccessibilityInfo.announceForAccessibility.mock.calls.filter(([message]) => message === expectedMessage).length;
}

it('announces a pending reply once, although the Zones tab also shows it', async () => {
  fixture.saveZone({ name: 'Hall' });
  await launchApp(fixture.dependencies);
  await openTab('Zones');
  await pressButton('Hall');
  await pressButton('Send to panel');
  await pressButton('Sent');

  expect(countAnnouncements('Waiting for 1 reply')).toBe(1);
});

it('announces a change that timed out', async () => {
  fixture.saveZone();
  await fixture.sendNextMessage();
  await launchSetupScreen(fixture, 'Send changes');
  await advanceTime(10 * MINUTE_MS);

  expect(countAnnouncements('Not confirmed by the panel')).toBe(1);
});

it('announces that a deleted schedule may still be on the panel', async () => {
  await fixture.saveSchedule();
  await fixture.syncChanges();
  await launchSetupScreen(fixture, 'Schedules');
  await pressButton('Away · Weekdays');
  await pressButton('Delete schedule');
  await pressButton('Delete');

  expect(countAnnouncements('Timer 1 may still be on the panel')).toBe(1);
});

it('announces the warning about the letter A in the account code', async () => {
  await launchSetupScreen(fixture, 'Contact ID');
  await fillField('Account code', '12a');

  expect(countAnnouncements('“A” is transmitted as 0')).toBe(1);
});
