import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pasteAlert, pressButton, pressElement } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { failWrites } from '../support/test-dependencies';

/** Polish, which the parser has no vocabulary for. */
const ARMED_TEXT = 'Czuwanie załączone';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  await launchApp(fixture.dependencies);
});

async function openTeaching(text: string) {
  await pasteAlert(fixture.dependencies, text);
  await pressButton(new RegExp(text));
  await pressButton('This text means…');
}

async function teachArmedText() {
  await openTeaching(ARMED_TEXT);
  await pressElement('radio', /Armed away/);
  await pressButton('Save meaning');
}

async function sendAwayCommand() {
  await openTab('Control');
  await pressButton('Away Arm');
  await pressButton('Sent');
}

async function openTaughtPhrases() {
  await openTab('Settings');
  await pressButton(/Command profiles/);
  await pressButton(/Taught texts/);
}

it('confirms a command with a phrase that was taught in a fifth language', async () => {
  await teachArmedText();
  await sendAwayCommand();
  await fixture.dependencies.clipboard.writeText('CZUWANIE ZAŁĄCZONE');
  await pressButton('Paste reply');

  expect(fixture.readCommands()).toMatchObject([{ action: 'away', state: 'confirmed' }]);
});

it('confirms the pending command when its reply is taught', async () => {
  await sendAwayCommand();
  await teachArmedText();

  expect(screen.getByText('Meaning saved, and Away Arm confirmed')).toBeOnTheScreen();
});

it('teaches the zone of an alert', async () => {
  await openTeaching('Drzwi otwarte');
  await pressElement('radio', 'Alarm or sensor');
  await pressElement('radio', /opened/);
  await pressButton(/^Zone,/);
  await pressElement('radio', /^H1/);
  await pressButton('Save meaning');

  expect(fixture.readEvents()).toMatchObject([{ type: 'door', doorState: 'open', zoneCode: 'H1' }]);
});

it('can save again after a failed write', async () => {
  failWrites(fixture.database, 'INSERT', 'profiles');
  await teachArmedText();

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save meaning' })).toBeEnabled();
});

it('lists a taught phrase', async () => {
  await teachArmedText();
  await openTaughtPhrases();

  expect(screen.getByText('“Czuwanie załączone”')).toBeOnTheScreen();
});

it('removes a taught phrase', async () => {
  await teachArmedText();
  await openTaughtPhrases();
  await pressButton('Remove “Czuwanie załączone”');
  await pressButton('Remove');

  expect(screen.getByRole('heading', { name: 'No taught texts' })).toBeOnTheScreen();
});
