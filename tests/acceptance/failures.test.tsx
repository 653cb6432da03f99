import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton } from '../support/app-driver';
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

async function confirmDeletion() {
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

describe.each([
  ['Save panel', 'secure storage rejects', fillNewPanel, rejectAdapter('secretStore', 'setSecret')],
  ['Save panel', 'the last write fails', fillNewPanel, failTable('UPDATE', 'preferences')],
  ['Delete', 'secure storage rejects', confirmDeletion, rejectAdapter('secretStore', 'deleteSecret')],
  ['Away Arm', 'secure storage rejects', openControl, rejectAdapter('secretStore', 'getSecret')],
  ['Away Arm', 'the draft cannot be written', openControl, failTable('INSERT', 'commands')],
  ['Sent', 'the command cannot be written', openSentQuestion, failTable('UPDATE', 'commands')],
  ['Paste reply', 'the clipboard cannot be read', copyReply, rejectAdapter('clipboard', 'readText')],
  ['Paste reply', 'the clipboard cannot be cleared', copyReply, rejectAdapter('clipboard', 'writeText')],
  ['Paste reply', 'the last write fails', copyReply, failTable('UPDATE', 'commands')],
  ['Mark as fixed', 'the event cannot be written', openFault, failTable('INSERT', 'events')],
])('"%s" when %s', (buttonName, _, openScreen, injectFailure) => {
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
    expect(screen.getByRole('button', { name: buttonName === 'Delete' ? 'Delete panel' : buttonName })).toBeEnabled();
  });

  it('saves nothing', () => {
    expect(readStoredData()).toEqual(initialData);
  });
});
