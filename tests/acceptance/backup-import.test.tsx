import { screen } from '@testing-library/react-native';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { launchApp, openTab, pressButton, pressElement } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { editSampleSetup, SAMPLE_SETUP_TEXT } from '../support/setup-file-fixture';
import { dumpDatabase, failWrites } from '../support/test-dependencies';

let dependencies;
let initialRows;

beforeEach(async () => {
  dependencies = (await createPanelFixture({ name: 'Cabin' })).dependencies;
  initialRows = dumpDatabase(dependencies.database);
  await launchApp(dependencies);
  await openTab('Settings');
  await pressButton('Import setup');
});

async function chooseFile(text: string | null) {
  dependencies.fileTransfer.pickedText = text;
  await pressButton(/^Choose (another )?file$/);
}

function listPanelNames() {
  return listPanels(dependencies.database).map(panel => panel.name);
}

describe('preview', () => {
  it('counts the records of each panel', async () => {
    await chooseFile(SAMPLE_SETUP_TEXT);

    expect(screen.getByText('6 zones, 2 cards, 2 schedules, 4 alert numbers, Contact ID, 1 camera')).toBeOnTheScreen();
    expect(screen.getByText('2 zones, 1 alert number')).toBeOnTheScreen();
  });

  it('writes nothing', async () => {
    await chooseFile(SAMPLE_SETUP_TEXT);

    expect(dumpDatabase(dependencies.database)).toEqual(initialRows);
  });

  it('skips a panel with a known SIM number by default', async () => {
    await chooseFile(SAMPLE_SETUP_TEXT);

    await pressButton('Import');

    expect(listPanelNames()).toEqual(['Cabin', 'Workshop']);
  });

  it('replaces that panel on request', async () => {
    await chooseFile(SAMPLE_SETUP_TEXT);

    await pressElement('radio', 'Replace Lake house');
    await pressButton('Import');

    expect(listPanelNames()).toEqual(['Lake house', 'Workshop']);
  });

  it('disables Import while every panel is skipped', async () => {
    await chooseFile(editSampleSetup(setup => setup.panels.pop()));

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

describe('failures', () => {
  it.each([
    ['truncated', SAMPLE_SETUP_TEXT.slice(0, 2000), /incomplete or damaged/],
    ['foreign', '{"name":"recipes"}', /not a Nightlatch setup file/],
    ['oversized', SAMPLE_SETUP_TEXT.padEnd(11_000_000), /larger than 10 MB/],
    ['from a newer version', editSampleSetup(setup => setup.formatVersion = 2), /newer version of Nightlatch/],
    ['invalid', editSampleSetup(setup => setup.panels[1].zones[0].name = 'Hall#1'), /panel “Workshop”, zone “W1”, field “name”/],
  ])('names the cause and changes nothing when the file is %s', async (_, text, expectedMessage) => {
    await chooseFile(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(dumpDatabase(dependencies.database)).toEqual(initialRows);
  });

  it('accepts another file after an error', async () => {
    await chooseFile('');

    await chooseFile(SAMPLE_SETUP_TEXT);

    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('shows no error when the picker is cancelled', async () => {
    await chooseFile(null);

    expect(screen.getByRole('heading', { name: 'Choose a setup file' })).toBeOnTheScreen();
  });

  it('reports a picker error', async () => {
    dependencies.fileTransfer.isFailing = true;

    await chooseFile(SAMPLE_SETUP_TEXT);

    expect(screen.getByText(/^The file could not be read\./)).toBeOnTheScreen();
  });

  it('reports that the secret store cannot be read after an import', async () => {
    await chooseFile(SAMPLE_SETUP_TEXT);
    dependencies.secretStore.getSecret = () => Promise.reject(new Error('Keychain is unavailable'));

    await pressButton('Import');

    expect(screen.getByText('The saved passwords could not be checked.')).toBeOnTheScreen();
  });

  it('keeps the preview for another attempt when a write fails', async () => {
    failWrites(dependencies.database, 'INSERT', 'alertNumbers');
    await chooseFile(SAMPLE_SETUP_TEXT);

    await pressButton('Import');

    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });
});
