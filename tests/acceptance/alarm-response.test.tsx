import { act, screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { cameras, zones } from '@/lib/database/schema';
import { saveEmergencyDetails } from '@/lib/services/panel/alarm.service';
import { advanceTime, fillField, flushUpdates, launchApp, pasteAlert, pressButton, pressElement } from '../support/app-driver';
import { DAY_MS, MINUTE_MS, START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { addTestPanel } from '../support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  fixture.database.update(zones).set({ name: 'Kitchen PIR' }).where(eq(zones.code, 'W3')).run();
});

async function openAlarmResponse() {
  await launchApp(fixture.dependencies);
  await pressButton('Alarm response');
}

describe('after a new text', () => {
  it.each(['Lake house', 'Alarm · Kitchen PIR', '08:14', 'Listen in'])('opens for an alarm and shows "%s"', async (expectedText) => {
    await launchApp(fixture.dependencies);
    await pasteAlert(fixture.dependencies, 'Alarm W3');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stays closed for a text that is no alarm', async () => {
    await launchApp(fixture.dependencies);
    await pasteAlert(fixture.dependencies, 'AC power fail');

    expect(screen.queryByText('Listen in')).not.toBeOnTheScreen();
  });

  it('acts on the panel that raised the alarm, not on the active one', async () => {
    await addTestPanel(fixture.dependencies, { name: 'Workshop', simNumber: '+447700900456' });
    await launchApp(fixture.dependencies);
    act(() => fixture.dependencies.shareReceiver.shareText('Alarm W3'));
    await flushUpdates();
    await pressButton(/^Panel/);
    await pressElement('radio', 'Lake house');
    await pressButton('Add to history');
    await pressButton('Listen in');

    expect(fixture.dependencies.dialer.dialedNumbers).toEqual(['+447700900123']);
  });
});

it('does not present an old alarm as current', async () => {
  await fixture.pasteText('Alarm W3', START_TIME - DAY_MS);
  await openAlarmResponse();

  expect(screen.getByText('No recent alarm recorded')).toBeOnTheScreen();
});

describe('buttons', () => {
  it('opens the composer with Disarm', async () => {
    await openAlarmResponse();
    await pressButton('Disarm');

    expect(fixture.dependencies.smsComposer.messages).toEqual([{ to: '+447700900123', text: '12340' }]);
  });

  it('offers Paste reply for a query that follows an unconfirmed Disarm', async () => {
    await fixture.sendCommand('disarm');
    await openAlarmResponse();
    await advanceTime(10 * MINUTE_MS);
    await pressButton('Query Status');
    await pressButton('Sent');

    expect(screen.getByRole('button', { name: 'Paste reply' })).toBeOnTheScreen();
  });

  it('opens the only camera directly', async () => {
    fixture.database.insert(cameras).values({ id: 'porch', name: 'Porch', streamUrl: 'rtsp://127.0.0.1/live', createdAt: START_TIME }).run();
    await openAlarmResponse();
    await pressButton('Camera');

    expect(screen.getByRole('heading', { name: 'Porch' })).toBeOnTheScreen();
  });

  it('calls the keyholder', async () => {
    await saveEmergencyDetails(fixture.dependencies, { panelId: fixture.panelId, address: '', keyholderName: 'Sam', keyholderNumber: '07700 900 789' });
    await openAlarmResponse();
    await pressButton('Call Sam');

    expect(fixture.dependencies.dialer.dialedNumbers).toEqual(['07700900789']);
  });
});

describe('address and keyholder', () => {
  it('shows the address after it is entered', async () => {
    await openAlarmResponse();
    await pressButton('Add the address');
    await fillField('Address', ' 12 Shore Road ');
    await pressButton('Save details');

    expect(screen.getByText('12 Shore Road')).toBeOnTheScreen();
  });

  it('names the rule for an invalid number', async () => {
    await openAlarmResponse();
    await pressButton('Add a keyholder');
    await fillField('Keyholder’s number', '12');
    await pressButton('Save details');

    expect(screen.getByText('Use 3 to 15 digits, with an optional + at the start.')).toBeOnTheScreen();
  });
});
