import { AccessibilityInfo } from 'react-native';
import { advanceTime, fillField, launchApp, openTab, pressButton, setAppState } from '../support/app-driver';
import { HOUR_MS, MINUTE_MS, shiftClock } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  await fixture.pasteText('System disarmed');
  await launchApp(fixture.dependencies);
});

async function listAnnouncementsDuring(performAction) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await performAction();
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

describe('a screen reader announces', () => {
  it('the title of a sheet that opens', async () => {
    expect(await listAnnouncementsDuring(() => pressButton('Home Arm'))).toEqual(['Did you send the text?']);
  });

  it('a sent command', async () => {
    await pressButton('Home Arm');

    expect(await listAnnouncementsDuring(() => pressButton('Sent'))).toEqual(['Home Arm sent']);
  });

  it('the confirmation and the new state', async () => {
    await pressButton('Home Arm');
    await pressButton('Sent');
    await fixture.dependencies.clipboard.writeText('System home armed');

    expect(await listAnnouncementsDuring(() => pressButton('Paste reply'))).toEqual(['Home Arm confirmed', 'Last known state: Armed home']);
  });

  it('an expired command', async () => {
    await pressButton('Home Arm');
    await pressButton('Sent');

    expect(await listAnnouncementsDuring(() => advanceTime(10 * MINUTE_MS))).toEqual(['Home Arm unconfirmed']);
  });

  it('no "sent" for a repeated command that is still a draft', async () => {
    await pressButton('Home Arm');
    await pressButton('Sent');
    await advanceTime(10 * MINUTE_MS);

    expect(await listAnnouncementsDuring(() => pressButton('Send again'))).toEqual(['Did you send the text?']);
  });

  it('a state that becomes stale', async () => {
    shiftClock(12 * HOUR_MS);

    expect(await listAnnouncementsDuring(() => setAppState('active'))).toEqual(['This may be out of date. Use Query Status to check.']);
  });

  it('a new interpretation of an edited text', async () => {
    await fixture.dependencies.clipboard.writeText('Hello');
    await openTab('Events');
    await pressButton('Paste alert');

    expect(await listAnnouncementsDuring(() => fillField('Message', 'AC power fail'))).toEqual(['Mains power failed']);
  });
});
