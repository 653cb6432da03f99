import { screen } from '@testing-library/react-native';
import { alertNumbers, cameras, contactIdConfigs, rfidCards, schedules } from '@/lib/database/schema';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { fillField, launchApp, pressButton, pressElement } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { addTestPanel, createTestDependencies, dumpDatabase } from '../support/test-dependencies';

async function fillPanelForm({ name = 'Lake house', simNumber = '+447700900123', password = '1234' } = {}) {
  await fillField('Panel name', name);
  await fillField('Panel SIM number', simNumber);
  await fillField('Panel password', password);
}

async function openAddPanel() {
  await pressButton(/switch panel/);
  await pressButton('Add Panel');
}

async function openEditPanel() {
  await pressButton(/switch panel/);
  await pressButton('Edit Panel');
}

async function deleteActivePanel() {
  await openEditPanel();
  await pressButton('Delete panel');
  await pressButton('Delete');
}

describe('check 1: fresh install', () => {
  it('opens Add Panel', async () => {
    await launchApp(await createTestDependencies());

    expect(screen.getByRole('heading', { name: 'Add Panel' })).toBeOnTheScreen();
  });

  it('shows five disabled tabs', async () => {
    await launchApp(await createTestDependencies());

    expect(screen.getAllByRole('tab', { disabled: true })).toHaveLength(5);
  });

  it('enables the tabs once a panel is saved', async () => {
    await launchApp(await createTestDependencies());

    await fillPanelForm();
    await pressButton('Save panel');

    expect(screen.getAllByRole('tab', { disabled: false })).toHaveLength(5);
  });
});

describe('panel form', () => {
  it('leads to Control for the new panel', async () => {
    const { dependencies } = await createPanelFixture();
    await launchApp(dependencies);

    await openAddPanel();
    await fillPanelForm({ name: 'Workshop', simNumber: '+447700900456' });
    await pressButton('Save panel');

    expect(screen.getByRole('button', { name: 'Workshop, switch panel' })).toBeOnTheScreen();
  });

  it('renames a panel without asking for its password', async () => {
    const { dependencies } = await createPanelFixture();
    await launchApp(dependencies);

    await openEditPanel();
    await fillField('Panel name', 'Boat house');
    await pressButton('Save panel');

    expect(screen.getByRole('button', { name: 'Boat house, switch panel' })).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    const { dependencies } = await createPanelFixture();
    await launchApp(dependencies);

    await openEditPanel();
    await fillField('Panel name', 'Boat house');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Panel name')).toHaveDisplayValue('Boat house');
  });
});

describe.each([
  ['has no country code', '07700 900456', /^Start with \+ and the country code/],
  ['belongs to another panel', '0044 7700 900123', 'Lake house already has this SIM number.'],
])('a SIM number that %s', (_, simNumber, expectedError) => {
  beforeEach(async () => {
    await launchApp((await createPanelFixture()).dependencies);
    await openAddPanel();
    await fillPanelForm({ name: 'Workshop', simNumber });
    await pressButton('Save panel');
  });

  it('gets an error at the field', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('stays in the field', () => {
    expect(screen.getByLabelText('Panel SIM number')).toHaveDisplayValue(simNumber);
  });

  it('can be corrected', async () => {
    await fillField('Panel SIM number', '+447700900456');
    await pressButton('Save panel');

    expect(screen.getByRole('button', { name: 'Workshop, switch panel' })).toBeOnTheScreen();
  });
});

describe('panel switcher', () => {
  it('keeps the chosen panel after a restart', async () => {
    const { dependencies } = await createPanelFixture();
    await addTestPanel(dependencies, { name: 'Workshop', simNumber: '+447700900456' });
    await launchApp(dependencies);

    await pressButton('Workshop, switch panel');
    await pressElement('radio', /Lake house/);
    await launchApp(dependencies);

    expect(screen.getByRole('button', { name: 'Lake house, switch panel' })).toBeOnTheScreen();
  });
});

describe('check 11: deleting a panel', () => {
  it('removes all its records', async () => {
    const { dependencies, database, panelId, sendCommand, pasteText } = await createPanelFixture();
    await sendCommand('away');
    await pasteText('System armed');
    database.insert(rfidCards).values({ id: 'card', panelId, slot: 1, label: 'Anna', zoneIndex: 1, notify: true }).run();
    database.insert(schedules).values({ id: 'timer', panelId, position: 1, days: 1, armTime: '09:00', disarmTime: '17:00', mode: 'away', enabled: true }).run();
    database.insert(alertNumbers).values({ id: 'number', panelId, kind: 'sms', position: 1, number: '+447700900456' }).run();
    database.insert(contactIdConfigs).values({ panelId, enabled: true, centreNumber: '555', account: '12F4', cycleHours: 24 }).run();
    database.insert(cameras).values({ id: 'camera', panelId, name: 'Porch', streamUrl: 'rtsp://127.0.0.1/1', createdAt: 0 }).run();
    await launchApp(dependencies);

    await deleteActivePanel();

    const { preferences: _, ...recordTables } = dumpDatabase(database);
    expect(Object.values(recordTables).flat()).toEqual([]);
  });

  it('shows Add Panel when no panel remains', async () => {
    const { dependencies } = await createPanelFixture();
    await launchApp(dependencies);

    await deleteActivePanel();

    expect(screen.getByRole('heading', { name: 'Add Panel' })).toBeOnTheScreen();
  });

  it('shows Control for the remaining panel', async () => {
    const { dependencies } = await createPanelFixture();
    await addTestPanel(dependencies, { name: 'Workshop', simNumber: '+447700900456' });
    await launchApp(dependencies);

    await deleteActivePanel();

    expect(screen.getByRole('button', { name: 'Lake house, switch panel' })).toBeOnTheScreen();
  });

  it('keeps the panel when the confirmation is cancelled', async () => {
    const { dependencies, database } = await createPanelFixture();
    await launchApp(dependencies);

    await openEditPanel();
    await pressButton('Delete panel');
    await pressButton('Cancel');

    expect(listPanels(database)).toHaveLength(1);
  });
});
