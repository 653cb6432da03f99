import { screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';
import { zones } from '@/lib/database/schema';
import { fillField, launchApp, openTab, pasteAlert, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { listRendersOutside } from '../support/render-tracking';
import { failWrites } from '../support/test-dependencies';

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

  it('refuses a time in the future', async () => {
    await openPasteSheet('AC power fail');
    await pressButton('Time, Now');
    await fillField('Time picker', '23:00');

    expect(screen.getByRole('alert')).toHaveTextContent('The time can’t be in the future.');
  });

  it('refuses a huge text without loading all of it into the field', async () => {
    await openPasteSheet('System armed '.repeat(100_000));

    expect(screen.getByRole('alert')).toHaveTextContent(/longer than 2000 characters/);
    expect(screen.getByLabelText('Message').props.value).toHaveLength(4000);
  });

  it('stores the edited text', async () => {
    await openPasteSheet('Hello');
    await fillField('Message', 'AC power fail');
    await pressButton('Add to history');

    expect(fixture.readEvents()).toMatchObject([{ rawText: 'AC power fail' }]);
  });

  it('asks before it discards an edited text', async () => {
    await openPasteSheet('Hello');
    await fillField('Message', 'AC power fail');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('keeps the text for another try when the write fails', async () => {
    failWrites(fixture.database, 'INSERT', 'events');
    await pasteAlert(fixture.dependencies, 'AC power fail');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('AC power fail');
    expect(screen.getByRole('button', { name: 'Add to history' })).toBeEnabled();
  });

  it('renders only the field and the interpretation on a keystroke', async () => {
    await openPasteSheet('');
    // The first edit also stops the sheet from closing by a swipe.
    await fillField('Message', 'AC power fai');
    const isFieldOrInterpretation = element => element.props.label === 'Message' || element.type.name === 'InterpretationCard';

    expect(await listRendersOutside(isFieldOrInterpretation, () => fillField('Message', 'AC power fail'))).toEqual([]);
  });
});
