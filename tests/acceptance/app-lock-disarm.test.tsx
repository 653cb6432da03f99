import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, openTab, pressButton, pressElement, setSwitch } from '../support/app-driver';
import { launchUnlockedApp } from '../support/app-lock-driver';
import { MINUTE_MS } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { editSampleSetup } from '../support/setup-file-fixture';
import { dumpDatabase } from '../support/test-dependencies';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  ({ dependencies } = fixture);
  await launchUnlockedApp(dependencies);
});

async function openSetting(title: string) {
  await openTab('Settings');
  await pressButton(title);
}

async function expireDisarmCommand() {
  await pressButton('Disarm');
  await pressButton('Sent');
  await advanceTime(10 * MINUTE_MS);
}

async function openNewSchedule() {
  await openSetting('Schedules');
  await pressButton('Add schedule');
}

async function saveNewSchedule() {
  await openNewSchedule();
  await pressButton('Save schedule');
}

async function editAwayTemplate() {
  await openSetting('Command profiles');
  await pressButton('Edit commands and name');
  await pressButton(/^Away Arm/);
  await fillField('Command text', '{pwd}OFF');
  await pressButton('Done');
}

async function chooseProfileInList() {
  await openSetting('Command profiles');
  await pressButton(/Visonic/);
  await pressButton('Use for Lake house');
}

async function chooseProfileInPanelForm() {
  await openSetting('Edit Panel');
  await pressButton(/^Command profile/);
  await pressElement('radio', /Visonic/);
}

async function previewImport(panelChanges) {
  dependencies.fileTransfer.pickedText = editSampleSetup((setup) => {
    setup.panels = [{ ...setup.panels[0], ...panelChanges }];
  });
  await openSetting('Import setup');
  await pressButton('Choose file');
  await pressElement('radio', 'Replace Lake house');
}

function readEffects() {
  return { rows: dumpDatabase(fixture.database), composerMessageCount: dependencies.smsComposer.messages.length };
}

describe.each([
  ['Disarm on Control', () => openTab('Control'), () => pressButton('Disarm')],
  ['Send again', expireDisarmCommand, () => pressButton('Send again')],
  ['Disarm on the alarm response screen', () => pressButton('Alarm response'), () => pressButton('Disarm')],
  ['saving a schedule', openNewSchedule, () => pressButton('Save schedule')],
  ['sending a schedule', saveNewSchedule, () => pressButton(/^Sync/)],
  ['editing a profile', editAwayTemplate, () => pressButton('Save as a copy')],
  ['changing the profile in Command profiles', chooseProfileInList, () => pressButton('Use this profile')],
  ['changing the profile in Edit Panel', chooseProfileInPanelForm, () => pressButton('Save panel')],
  ['importing schedules', () => previewImport({ profileId: 'default' }), () => pressButton('Import')],
  ['importing a profile', () => previewImport({ profileId: 'custom-1', schedules: [] }), () => pressButton('Import')],
  ['turning app lock off', () => openTab('Settings'), () => setSwitch('App lock', false)],
])('%s', (_, prepareAction, performAction) => {
  let initialEffects;

  beforeEach(async () => {
    dependencies.authenticator.result = 'success';
    await prepareAction();
    initialEffects = readEffects();
  });

  it('stores and composes nothing when the prompt is cancelled', async () => {
    dependencies.authenticator.result = 'cancelled';
    await performAction();

    expect(readEffects()).toEqual(initialEffects);
  });

  it('takes effect when the prompt succeeds', async () => {
    await performAction();

    expect(readEffects()).not.toEqual(initialEffects);
  });
});

it('creates no command and shows a notice when the authenticator rejects', async () => {
  dependencies.authenticator.result = 'error';
  await pressButton('Disarm');

  expect(fixture.readCommands()).toEqual([]);
  expect(screen.getByText('The phone could not confirm that it’s you. Try again in a moment.')).toBeOnTheScreen();
});

it('arms without a prompt', async () => {
  await pressButton('Away Arm');

  expect(fixture.readCommands()).toMatchObject([{ action: 'away' }]);
});
