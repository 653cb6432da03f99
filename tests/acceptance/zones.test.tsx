import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton, pressElement, setSwitch } from '../support/app-driver';
import { listRendersOutside } from '../support/render-tracking';
import { copySimulatorReply, createPlatformSyncFixture } from '../support/sync-driver';
import { failWrites } from '../support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
});

async function launchZoneEdit(rowName = 'W1') {
  await launchApp(fixture.dependencies);
  await openTab('Zones');
  await pressButton(rowName);
}

async function selectOption(fieldName: RegExp, optionName: string) {
  await pressButton(fieldName);
  await pressElement('radio', optionName);
}

describe('editing', () => {
  beforeEach(launchZoneEdit);

  it('check 6: blocks the name "Hall#1" and keeps it in the field', async () => {
    await fillField('Zone name', 'Hall#1');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /^Invalid characters/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Hall#1');
    expect(fixture.readStatuses()).toEqual([]);
  });

  it('shows "On the panel" after the acknowledgement', async () => {
    await fillField('Zone name', 'Hall');
    await pressButton('Send to panel');
    await pressButton('Sent');
    await copySimulatorReply(fixture);
    await pressButton('Paste reply');

    expect(fixture.readSentTexts()).toEqual(['1234#ZONE#W1#Hall#normal#0#0#1#']);
    expect(screen.getByText('Wireless · On the panel')).toBeOnTheScreen();
  });

  it('opens the next zone with an empty form after "Save and next"', async () => {
    await fillField('Zone name', 'Hall');
    await pressButton('Save and next');

    expect(screen.getByRole('heading', { name: 'Zone W2' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('');
  });

  it('suggests the 24-hour attribute for a smoke sensor', async () => {
    await selectOption(/^Sensor type/, 'Door sensor');
    await selectOption(/^Sensor type/, 'Smoke');

    expect(screen.getByRole('button', { name: 'Attribute, 24 hours' })).toBeOnTheScreen();
  });

  it('keeps an attribute that the user chose', async () => {
    await selectOption(/^Attribute/, 'Instant');
    await selectOption(/^Sensor type/, 'Door sensor');

    expect(screen.getByRole('button', { name: 'Attribute, Instant' })).toBeOnTheScreen();
  });

  it.each([['Cancel', []], ['Bypass anyway', ['unsent']]])('asks before bypassing a smoke sensor, and follows "%s"', async (answer, expectedStatuses) => {
    await fillField('Zone name', 'Hall smoke');
    await setSwitch('Bypass', true);
    await selectOption(/^Sensor type/, 'Smoke');
    await pressButton('Save');
    await pressButton(answer);

    expect(fixture.readStatuses()).toEqual(expectedStatuses);
  });

  it('asks before leaving with unsaved edits', async () => {
    await fillField('Zone name', 'Hall');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('leaves without a question after "Send to panel"', async () => {
    await fillField('Zone name', 'Hall ');
    await pressButton('Send to panel');
    await pressButton('Sent');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Hall' })).toHaveTextContent(/Sent/);
  });

  it('reports a failed save and keeps the typed name', async () => {
    failWrites(fixture.database, 'UPDATE', 'zones');
    await fillField('Zone name', 'Hall');
    await pressButton('Save');

    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Hall');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('renders only the name field on a keystroke', async () => {
    await fillField('Zone name', 'H');

    expect(await listRendersOutside(element => element.props.name === 'name', () => fillField('Zone name', 'Ha'))).toEqual([]);
  });
});

it('keeps the saved attribute when the saved sensor type is chosen again', async () => {
  fixture.saveZone({ name: 'Front door', sensorType: 'door', attribute: 'delay' });
  await launchZoneEdit('Front door');
  await selectOption(/^Sensor type/, 'Door sensor');

  expect(screen.getByRole('button', { name: 'Attribute, Delay' })).toBeOnTheScreen();
});

describe('with another profile', () => {
  it('disables "Send to panel" with the reason when the template is empty', async () => {
    fixture.setTemplates({ zoneSet: '' });
    await launchZoneEdit();

    expect(screen.getByRole('button', { name: 'Send to panel' })).toBeDisabled();
    expect(screen.getByText(/^The command profile has no text for: Zone setup/)).toBeOnTheScreen();
  });

  it('opens the profile editor from the notice about an empty template', async () => {
    fixture.setTemplates({ zoneSet: '' });
    await launchZoneEdit();
    await pressButton('Kept on this phone only');

    expect(screen.getByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  it('keeps the descriptions of the fields when the template is empty', async () => {
    fixture.setTemplates({ zoneSet: '' });
    await launchZoneEdit();

    expect(screen.getByText('The panel ignores this sensor')).toBeOnTheScreen();
  });

  it('marks the field that the template omits', async () => {
    fixture.setTemplates({ zoneSet: '{pwd}#{zone}#{name}#{attr}#{bypass}#{siren}' });
    await launchZoneEdit();

    expect(screen.getAllByText('Kept on this phone only')).toHaveLength(1);
  });

  it('blocks a name that contains the separator of the template', async () => {
    fixture.setTemplates({ zoneSet: '{pwd},{zone},{name},{bypass}' });
    await launchZoneEdit();
    await fillField('Zone name', 'Hall,1');
    await pressButton('Send to panel');

    expect(screen.getByRole('alert', { name: /uses as a separator/ })).toBeOnTheScreen();
  });
});
