import { screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { dumpDatabase, failWrites } from '../support/test-dependencies';

const GENERAL_NOTICE = 'That didn’t work, and nothing was saved. Please try again.';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function rejectAdapter(adapterName: string, methodName: string) {
  return () => jest.spyOn(fixture.dependencies[adapterName], methodName).mockRejectedValue(new Error('Native failure'));
}

function failTable(operation, tableName: string) {
  return () => failWrites(fixture.database, operation, tableName);
}

function openControl() {
  return launchApp(fixture.dependencies);
}

async function fillNewPanel() {
  await openControl();
  await pressButton(/switch panel/);
  await pressButton('Add Panel');
  await fillField('Panel name', 'Workshop');
  await fillField('Panel SIM number', '+447700900456');
  await fillField('Panel password', '5678');
}

async function openDeletionSheet() {
  await openControl();
  await pressButton(/switch panel/);
  await pressButton('Edit Panel');
  await pressButton('Delete panel');
}

async function openSentQuestion() {
  await openControl();
  await pressButton('Away Arm');
}

async function copyReply() {
  await fixture.sendCommand('away');
  await fixture.dependencies.clipboard.writeText('System armed');
  await openControl();
}

async function openFault() {
  await fixture.pasteText('AC power fail');
  await openControl();
  await pressButton('Mains power off');
}

async function openPasswordSheet() {
  fixture.dependencies.secretStore.secrets.clear();
  await openControl();
  await pressButton('Away Arm');
  await fillField('Panel password', '5678');
}

async function openEventDeletionSheet() {
  await fixture.pasteText('System armed');
  await openControl();
  await openTab('Events');
  await pressButton('Armed away');
  await pressButton('Delete event');
}

async function fillAddress() {
  await openControl();
  await openTab('Settings');
  await pressButton('Address and keyholder');
  await fillField('Address', '12 Shore Road');
}

async function openTopUpSheet() {
  await openControl();
  await openTab('Settings');
  await pressButton('SIM status');
  await pressButton('Top-up reminder');
}

describe.each([
  { buttonName: 'Save panel', cause: 'secure storage rejects', openScreen: fillNewPanel, injectFailure: rejectAdapter('secretStore', 'setSecret') },
  { buttonName: 'Save panel', cause: 'the last write fails', openScreen: fillNewPanel, injectFailure: failTable('UPDATE', 'preferences') },
  { buttonName: 'Delete', retryButtonName: 'Delete panel', cause: 'secure storage rejects', openScreen: openDeletionSheet, injectFailure: rejectAdapter('secretStore', 'deleteSecret') },
  { buttonName: 'Away Arm', cause: 'secure storage rejects', openScreen: openControl, injectFailure: rejectAdapter('secretStore', 'getSecret') },
  { buttonName: 'Away Arm', cause: 'the draft cannot be written', openScreen: openControl, injectFailure: failTable('INSERT', 'commands') },
  { buttonName: 'Sent', cause: 'the command cannot be written', openScreen: openSentQuestion, injectFailure: failTable('UPDATE', 'commands') },
  { buttonName: 'Paste reply', cause: 'the clipboard cannot be read', openScreen: copyReply, injectFailure: rejectAdapter('clipboard', 'readText') },
  { buttonName: 'Paste reply', cause: 'the clipboard cannot be cleared', openScreen: copyReply, injectFailure: rejectAdapter('clipboard', 'writeText') },
  { buttonName: 'Paste reply', cause: 'the last write fails', openScreen: copyReply, injectFailure: failTable('UPDATE', 'commands') },
  { buttonName: 'Mark as fixed', cause: 'the event cannot be written', openScreen: openFault, injectFailure: failTable('INSERT', 'events') },
  { buttonName: 'Save password', cause: 'secure storage rejects', openScreen: openPasswordSheet, injectFailure: rejectAdapter('secretStore', 'setSecret') },
  { buttonName: 'Delete', retryButtonName: 'Delete event', cause: 'the event cannot be deleted', openScreen: openEventDeletionSheet, injectFailure: failTable('DELETE', 'events') },
  { buttonName: 'Save details', cause: 'the address cannot be written', openScreen: fillAddress, injectFailure: failTable('UPDATE', 'panels') },
  { buttonName: 'Save', cause: 'the top-up date cannot be written', openScreen: openTopUpSheet, injectFailure: failTable('UPDATE', 'panels') },
])('$buttonName when $cause', ({ buttonName, retryButtonName = buttonName, openScreen, injectFailure }) => {
  let initialData;

  function readStoredData() {
    return { tables: dumpDatabase(fixture.database), secrets: [...fixture.dependencies.secretStore.secrets] };
  }

  beforeEach(async () => {
    await openScreen();
    initialData = readStoredData();
    injectFailure();
    await pressButton(buttonName);
  });

  it('shows a notice', () => {
    expect(screen.getByText(GENERAL_NOTICE)).toBeOnTheScreen();
  });

  it('leaves the button enabled', () => {
    expect(screen.getByRole('button', { name: retryButtonName })).toBeEnabled();
  });

  it('saves nothing', () => {
    expect(readStoredData()).toEqual(initialData);
  });
});
