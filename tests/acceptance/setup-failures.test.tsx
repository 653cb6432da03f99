import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/app-driver';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';
import { dumpDatabase, failWrites } from '../support/test-dependencies';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
  fixture.saveCard({ label: 'Anna' });
  fixture.addNumber('111');
  fixture.saveContactId();
  await fixture.saveSchedule();
});

it.each([
  { linkName: 'RFID Cards', buttonNames: ['Anna', 'Save and send'], operation: 'UPDATE', tableName: 'rfidCards' },
  { linkName: 'Schedules', buttonNames: ['Away · Weekdays', 'Save schedule'], operation: 'UPDATE', tableName: 'schedules' },
  { linkName: 'Contact ID', buttonNames: ['Send to panel'], operation: 'UPDATE', tableName: 'contactIdConfigs' },
  { linkName: 'Alert Numbers', buttonNames: ['Sync · 1 text message'], operation: 'INSERT', tableName: 'commands' },
  { linkName: 'Alert Numbers', buttonNames: ['Sync · 1 text message'], operation: 'UPDATE', tableName: 'alertNumbers' },
  { linkName: 'Command profiles', buttonNames: [/^Risco/, 'Duplicate'], operation: 'INSERT', tableName: 'profiles' },
])('$linkName recovers from a failed $operation on $tableName', async ({ linkName, buttonNames, operation, tableName }) => {
  await launchSetupScreen(fixture, linkName);
  const expectedRows = dumpDatabase(fixture.database);
  failWrites(fixture.database, operation, tableName);
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonNames.at(-1) })).toBeEnabled();
  expect(dumpDatabase(fixture.database)).toEqual(expectedRows);
});

it.each([
  { linkName: 'RFID Cards', rowName: 'Anna', buttonName: 'Delete card', operation: 'DELETE', tableName: 'rfidCards' },
  { linkName: 'Schedules', rowName: 'Away · Weekdays', buttonName: 'Delete schedule', operation: 'UPDATE', tableName: 'schedules' },
  { linkName: 'Alert Numbers', rowName: '111', buttonName: 'Delete number', operation: 'UPDATE', tableName: 'alertNumbers' },
])('"$buttonName" recovers from a failed write', async ({ linkName, rowName, buttonName, operation, tableName }) => {
  failWrites(fixture.database, operation, tableName);
  await launchSetupScreen(fixture, linkName);
  await pressButton(rowName);
  await pressButton(buttonName);
  await pressButton('Delete');

  expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
});

it('keeps the typed Contact ID values when the save fails', async () => {
  failWrites(fixture.database, 'UPDATE', 'contactIdConfigs');
  await launchSetupScreen(fixture, 'Contact ID');
  await fillField('Cycle report hours', '48');
  await pressButton('Save');

  expect(screen.getByLabelText('Cycle report hours')).toHaveDisplayValue('48');
});

it('syncs again after the secret store rejected', async () => {
  await launchSetupScreen(fixture, 'Alert Numbers');
  const getSecret = jest.spyOn(fixture.dependencies.secretStore, 'getSecret').mockRejectedValue(new Error('Keychain is unavailable'));
  await pressButton('Sync · 1 text message');
  getSecret.mockRestore();
  await pressButton('Sync · 1 text message');

  expect(fixture.readSentTexts()).toEqual(['1234#TEL#sms#1#111#']);
});
