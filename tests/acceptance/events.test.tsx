import { screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { zones } from '@/lib/database/schema';
import { fillField, launchApp, openTab, pasteAlert, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  fixture.database.update(zones).set({ name: 'Kitchen PIR' }).where(eq(zones.code, 'W3')).run();
  await launchApp(fixture.dependencies);
});

async function openPasteSheet(text: string) {
  await fixture.dependencies.clipboard.writeText(text);
  await openTab('Events');
  await pressButton('Paste alert');
}

describe('check 5: pasting "Alarm W3"', () => {
  it('adds an alarm event with the zone and its name', async () => {
    await pasteAlert(fixture.dependencies, 'Alarm W3');

    expect(fixture.readEvents()).toMatchObject([{ type: 'alarm', zoneCode: 'W3', sensorName: 'Kitchen PIR' }]);
  });
});

describe('paste sheet', () => {
  it('lists the event after it is added', async () => {
    await pasteAlert(fixture.dependencies, 'AC power fail');

    expect(screen.getByText('Mains power failed')).toBeOnTheScreen();
  });

  it('interprets the text as it is edited', async () => {
    await openPasteSheet('Hello');
    await fillField('Message', 'Alarm W3');

    expect(screen.getByText('Alarm · Kitchen PIR')).toBeOnTheScreen();
  });

  it('flags a likely duplicate', async () => {
    await pasteAlert(fixture.dependencies, 'AC power fail');
    await openPasteSheet('AC POWER FAIL');

    expect(screen.getByText(/^Possible duplicate/)).toBeOnTheScreen();
  });

  it('stores the time that the user picks', async () => {
    await openPasteSheet('AC power fail');
    await pressButton('Time, Now');
    await fillField('Time picker', '03:07');
    await pressButton('Add to history');

    expect(fixture.readEvents()).toMatchObject([{ at: new Date(2027, 0, 4, 3, 7).getTime() }]);
  });

  it('names the cause when it refuses a text', async () => {
    await openPasteSheet('12341');

    expect(screen.getByRole('alert')).toHaveTextContent(/This is your own command/);
    expect(screen.getByRole('button', { name: 'Add to history' })).toBeDisabled();
  });
});
