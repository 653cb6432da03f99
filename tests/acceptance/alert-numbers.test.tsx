import { screen } from '@testing-library/react-native';
import { fillField, pressButton, setSwitch } from '../support/app-driver';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';
import { failWrites } from '../support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
});

async function enterNumber(rowName: string, number: string) {
  await launchSetupScreen(fixture, 'Alert Numbers');
  await pressButton(rowName);
  await fillField('Phone number', number);
}

it('adds a number to both lists at once', async () => {
  await enterNumber('Add text number', '+44 7700 900001');
  await setSwitch('Also call this number', true);
  await pressButton('Save number');
  await pressButton('Sync · 1 text message');

  expect(fixture.readSentTexts()).toEqual(['1234#TEL#sms#1#+447700900001#\n1234#TEL#call#1#+447700900001#']);
});

it.each([
  ['12', 'Use 3 to 15 digits, with an optional + at the start.'],
  ['0044 7700 900001', 'This number is already in the list for text alerts.'],
])('names the rule that "%s" breaks', async (number, expectedError) => {
  fixture.addNumber('+447700900001');
  await enterNumber('Add text number', number);
  await pressButton('Save number');

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
});

it('shows an edited number as not sent', async () => {
  fixture.addNumber('111');
  await fixture.syncChanges();
  await enterNumber('111', '222');
  await pressButton('Save number');

  expect(screen.getByRole('button', { name: '222' })).toHaveTextContent(/Not sent/);
});

it('warns about a deleted number that was sent', async () => {
  fixture.addNumber('111');
  await fixture.syncChanges();
  await launchSetupScreen(fixture, 'Alert Numbers');
  await pressButton('111');
  await pressButton('Delete number');
  await pressButton('Delete');

  expect(screen.getByText('A deleted number may still be on the panel')).toBeOnTheScreen();
});

it('keeps the typed number when the save fails', async () => {
  failWrites(fixture.database, 'INSERT', 'alertNumbers');
  await enterNumber('Add call number', '111');
  await pressButton('Save number');

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('111');
});

it('offers no further number once the lists are full', async () => {
  fixture.fillNumberLists();
  await launchSetupScreen(fixture, 'Alert Numbers');

  expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
});
