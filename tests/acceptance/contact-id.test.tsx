import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/app-driver';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
  await launchSetupScreen(fixture, 'Contact ID');
  await fillField('Centre number', '020 7946 0000');
  await fillField('Account code', '0b1f');
});

it('sends the cleaned values', async () => {
  await pressButton('Send to panel');

  expect(fixture.readSentTexts()).toEqual(['1234#CID#1#02079460000#0B1F#24#']);
});

it.each([
  ['Account code', '12G4', 'Use exactly 4 characters: 0 to 9 and A to F.'],
  ['Cycle report hours', '0', 'Use a whole number from 1 to 999.'],
])('names the rule of "%s"', async (label, text, expectedError) => {
  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
});

it('warns about the letter A in the account code', async () => {
  await fillField('Account code', '12a4');

  expect(screen.getByText('“A” is transmitted as 0')).toBeOnTheScreen();
});

it('leaves without a question after a save', async () => {
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('asks before leaving with an edit made after the save', async () => {
  await pressButton('Save');
  await fillField('Cycle report hours', '48');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('lists the event codes', () => {
  expect(screen.getByRole('listitem', { name: 'Burglary' })).toHaveTextContent(/130/);
});
