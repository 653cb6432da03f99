import { cleanupAsync, screen } from '@testing-library/react-native';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { TEST_CAMERA_LOGIN } from '../../dev/test-logins';
import { fillField, launchApp, openTab, pressButton, pressElement } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { exportSetupData, importSetupText, SAMPLE_SETUP_TEXT } from '../support/setup-file-fixture';
import { createTestDependencies } from '../support/test-dependencies';

let ownerPhone;

beforeEach(async () => {
  ownerPhone = (await createPanelFixture()).dependencies;
  await importSetupText(ownerPhone, SAMPLE_SETUP_TEXT);
  await launchApp(ownerPhone);
  await openTab('Settings');
});

/** Imports the owner's shared file from Add Panel. */
async function importOnFreshInstall(overrides = {}) {
  await cleanupAsync();
  const dependencies = { ...await createTestDependencies(), ...overrides };
  dependencies.fileTransfer.pickedText = ownerPhone.fileTransfer.sharedFiles[0].text;
  await launchApp(dependencies);
  await pressButton('Import setup');
  await pressButton('Choose file');
  await pressButton('Import');
  return dependencies;
}

describe('check 12: export, reinstall with a surviving secret store, import', () => {
  let reinstalledPhone;

  beforeEach(async () => {
    await pressButton('Export setup');
    await pressButton('Export setup file');
    reinstalledPhone = await importOnFreshInstall({ secretStore: ownerPhone.secretStore });
  });

  it('restores the panels, zones, cards, schedules and numbers', async () => {
    expect(await exportSetupData(reinstalledPhone)).toEqual(JSON.parse(SAMPLE_SETUP_TEXT));
  });

  it('shows the restored zones', async () => {
    await pressButton('Done');
    await openTab('Zones');

    expect(screen.getByText('Kitchen PIR')).toBeOnTheScreen();
  });

  it('lists the passwords to enter', () => {
    expect(screen.getAllByRole('button', { name: /Panel password/ })).toHaveLength(2);
    expect(screen.getByRole('button', { name: /Driveway/ })).toBeOnTheScreen();
  });

  it('removes a panel from that list once its password is entered', async () => {
    await pressButton(/Workshop/);
    await fillField('Panel password', '4821');
    await pressButton('Save password');

    expect(screen.queryByRole('button', { name: /Workshop/ })).not.toBeOnTheScreen();
  });

  it('asks for the password before the first command, and does not use the surviving one', async () => {
    await pressButton('Done');

    await pressButton('Away Arm');
    await fillField('Panel password', '4821');
    await pressButton('Save password');

    expect(reinstalledPhone.smsComposer.messages).toEqual([{ to: '+447700900123', text: '48211' }]);
  });
});

describe('export', () => {
  it('shows a notice when the share sheet fails, and allows another attempt', async () => {
    ownerPhone.fileTransfer.isFailing = true;
    await pressButton('Export setup');

    await pressButton('Export setup file');

    expect(screen.getByText(/^The file could not be shared\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export setup file' })).toBeEnabled();
  });
});

describe('share with a household member', () => {
  beforeEach(() => pressButton('Share with a household member'));

  it('suggests a slot that is not the owner’s', () => {
    expect(screen.getByRole('radio', { name: '2' })).toBeChecked();
  });

  it('gives the member one control-only panel with the chosen slot', async () => {
    await pressElement('radio', '3');
    await pressButton('Share setup file');

    const memberPhone = await importOnFreshInstall();

    expect(listPanels(memberPhone.database)).toMatchObject([{ name: 'Lake house', controlOnly: true, userSlot: 3 }]);
  });

  it('lets the member enter a camera login in control-only mode', async () => {
    await pressButton('Share setup file');
    await importOnFreshInstall();

    await pressButton(/Driveway/);
    await fillField('User name', TEST_CAMERA_LOGIN.username);
    await fillField('Password', TEST_CAMERA_LOGIN.password);
    await pressButton('Save login');

    expect(screen.getByText('Setup imported')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Driveway/ })).not.toBeOnTheScreen();
  });
});
