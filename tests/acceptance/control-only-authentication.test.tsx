import { setControlOnly } from '@/lib/services/settings/security-settings.service';
import { fillField, launchApp, openTab, pressButton, pressElement, setSwitch } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { SAMPLE_SETUP_TEXT } from '../support/setup-file-fixture';
import { dumpDatabase, TEST_PANEL_INPUT } from '../support/test-dependencies';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  ({ dependencies } = fixture);
  await setControlOnly(dependencies, { panelId: fixture.panelId, controlOnly: true });
  await launchApp(dependencies);
  await openTab('Settings');
});

async function addPanel() {
  await openTab('Control');
  await pressButton('Lake house, switch panel');
  await pressButton('Add Panel');
  await fillField('Panel name', 'Workshop');
  await fillField('Panel SIM number', '+447700900456');
  await fillField('Panel password', TEST_PANEL_INPUT.password);
  await pressButton('Save panel');
}

async function renamePanel() {
  await pressButton('Edit Panel');
  await fillField('Panel name', 'Boat house');
  await pressButton('Save panel');
}

async function deletePanel() {
  await pressButton('Edit Panel');
  await pressButton('Delete panel');
  await pressButton('Delete');
}

async function importReplacement() {
  dependencies.fileTransfer.pickedText = SAMPLE_SETUP_TEXT;
  await pressButton('Import setup');
  await pressButton('Choose file');
  await pressElement('radio', 'Replace Lake house');
  await pressButton('Import');
}

describe.each([
  ['turning the switch off', () => setSwitch('Control-only mode', false)],
  ['adding a panel', addPanel],
  ['editing the panel', renamePanel],
  ['deleting the panel', deletePanel],
  ['importing a file', importReplacement],
])('%s', (_, performAction) => {
  it('changes nothing when the prompt is cancelled', async () => {
    const initialRows = dumpDatabase(fixture.database);
    dependencies.authenticator.result = 'cancelled';
    await performAction();

    expect(dumpDatabase(fixture.database)).toEqual(initialRows);
  });

  it('is saved when the prompt succeeds', async () => {
    const initialRows = dumpDatabase(fixture.database);
    await performAction();

    expect(dumpDatabase(fixture.database).panels).not.toEqual(initialRows.panels);
  });
});

it.each([
  ['editing the panel', renamePanel],
  ['importing a file in which the mode is off', importReplacement],
])('control-only mode stays on after %s', async (_, performAction) => {
  await performAction();

  expect(fixture.readPanel().controlOnly).toBe(true);
});

describe.each([
  ['Export setup', 'Export setup file'],
  ['Share with a household member', 'Share setup file'],
])('%s', (rowTitle, buttonName) => {
  it.each([['cancelled', 0], ['success', 1]])('with the prompt result %s shares %i files', async (result, expectedFileCount) => {
    dependencies.authenticator.result = result;
    await pressButton(rowTitle);
    await pressButton(buttonName);

    expect(dependencies.fileTransfer.sharedFiles).toHaveLength(expectedFileCount);
  });
});
