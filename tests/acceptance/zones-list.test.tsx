import { screen } from '@testing-library/react-native';
import { setControlOnly } from '@/lib/services/settings/security-settings.service';
import { launchApp, openTab, pressButton, pressElement } from '../support/app-driver';
import { createSyncFixture } from '../support/sync-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

async function launchZones() {
  await launchApp(fixture.dependencies);
  await openTab('Zones');
}

it('has 32 rows', async () => {
  await launchZones();

  expect(screen.getAllByText(/^[WH]\d+$/)).toHaveLength(32);
});

it('shows the type, bypass, door state and last contact of a zone', async () => {
  fixture.saveZone({ code: 'W2', name: 'Patio', sensorType: 'door', bypass: true });
  await fixture.pasteText('W2 door open');
  await launchZones();

  expect(screen.getByRole('button', { name: 'Patio' })).toHaveTextContent(/W2 · Door sensor · Open · Not sent\sLast contact · 08:14Bypassed/);
});

it('shows an open fault on its zone', async () => {
  await fixture.pasteText('W4 sensor low battery');
  await launchZones();

  expect(screen.getByRole('button', { name: 'W4' })).toHaveTextContent(/Low battery/);
});

it('filters the bypassed zones', async () => {
  fixture.saveZone({ code: 'W1', name: 'Hall' });
  fixture.saveZone({ code: 'W2', name: 'Garage', bypass: true });
  await launchZones();
  await pressElement('radio', 'Bypassed');

  expect(screen.getByText('Garage')).toBeOnTheScreen();
  expect(screen.queryByText('Hall')).toBeNull();
});

it('says how to start while no zone has a name', async () => {
  await launchZones();

  expect(screen.getByText(/^Tap a zone to give it a name/)).toBeOnTheScreen();
});

describe('in control-only mode', () => {
  beforeEach(async () => {
    fixture.saveZone({ name: 'Hall', attribute: 'instant' });
    await setControlOnly(fixture.dependencies, { panelId: fixture.panelId, controlOnly: true });
    await launchZones();
  });

  it('shows the settings of a named zone', async () => {
    await pressButton('Hall');

    expect(screen.getByText('Instant')).toBeOnTheScreen();
  });

  it('shows no settings for a zone that is not set up', async () => {
    await pressButton('W2');

    expect(screen.getByRole('heading', { name: 'W2 · Not set up' })).toBeOnTheScreen();
    expect(screen.queryByText('Attribute')).toBeNull();
  });
});

it('names the zones that cannot be sent in one notice', async () => {
  fixture.saveZone({ code: 'W1', name: 'Hall-1' });
  fixture.saveZone({ code: 'W2', name: 'Hall-2' });
  fixture.setTemplates({ zoneSet: '{pwd}-{zone}-{name}' });
  await launchZones();

  expect(screen.getByText('W1, W2')).toBeOnTheScreen();
});
