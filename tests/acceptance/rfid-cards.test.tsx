import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pasteAlert, pressButton, pressElement, setSwitch } from '../support/app-driver';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
});

async function enterCardLabel(label: string) {
  await launchSetupScreen(fixture, 'RFID Cards');
  await pressButton('Card 2');
  await fillField('Card label', label);
}

it('composes the SMS on save', async () => {
  await enterCardLabel('Cleaner');
  await pressElement('radio', '4');
  await setSwitch('Notify', false);
  await pressButton('Save and send');

  expect(fixture.readSentTexts()).toEqual(['1234#CARD#2#Cleaner#4#0#']);
});

it('blocks a label that would add a field', async () => {
  await enterCardLabel('Anna#4');
  await pressButton('Save and send');

  expect(screen.getByRole('alert', { name: /^Invalid characters/ })).toBeOnTheScreen();
});

it('saves locally on a device that cannot send text messages', async () => {
  fixture.dependencies.smsComposer.isAvailable = async () => false;
  await enterCardLabel('Anna');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Anna' })).toHaveTextContent(/Not sent/);
});

it('shows the notice when the composer fails after the save', async () => {
  fixture.dependencies.smsComposer.send = () => Promise.reject(new Error('no SMS app'));
  await enterCardLabel('Anna');
  await pressButton('Save and send');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('empties the slot of a deleted card', async () => {
  fixture.saveCard({ label: 'Anna' });
  await launchSetupScreen(fixture, 'RFID Cards');
  await pressButton('Anna');
  await pressButton('Delete card');
  await pressButton('Delete');

  expect(screen.getAllByText('Not set up')).toHaveLength(4);
});

it('shows the label on an RFID event', async () => {
  fixture.saveCard({ slot: 1, label: 'Anna' });
  await launchApp(fixture.dependencies);
  await pasteAlert(fixture.dependencies, 'Disarmed by RFID card 1');

  expect(screen.getByText('Disarmed · Anna')).toBeOnTheScreen();
});
