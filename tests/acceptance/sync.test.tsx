import { act, fireEvent, screen } from '@testing-library/react-native';
import { getPanelPasswordKey } from '@/lib/services/security/secret.service';
import { setAppLockEnabled } from '@/lib/services/settings/security-settings.service';
import { lockApp } from '@/stores/app-lock-store';
import { createFakeSmsComposer } from '../../dev/fakes/fake-sms-composer';
import { advanceTime, fillField, launchApp, openTab, pressButton } from '../support/app-driver';
import { MINUTE_MS } from '../support/clock';
import { copySimulatorReply, createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';

let fixture;

beforeEach(async () => {
  fixture = await createPlatformSyncFixture();
});

describe('13 alert numbers', () => {
  async function requestSync() {
    fixture.fillNumberLists();
    await launchSetupScreen(fixture, 'Alert Numbers');
    await pressButton('Sync · 3 text messages');
  }

  async function startSync() {
    await requestSync();
    await pressButton('Start sending');
  }

  it('states the message count and the split warning first', async () => {
    await requestSync();

    expect(screen.getByRole('heading', { name: 'Send 3 text messages?' })).toBeOnTheScreen();
    expect(screen.getByText(/too long for one text message/)).toBeOnTheScreen();
    expect(fixture.readSentTexts()).toEqual([]);
  });

  it('steps through the messages until every number is on the panel', async () => {
    await startSync();
    for (let messageIndex = 0; messageIndex < 3; messageIndex += 1) {
      await copySimulatorReply(fixture);
      await pressButton('Sent, paste reply');
    }

    expect(screen.getAllByText('On the panel')).toHaveLength(13);
  });

  it('shows which message the question is about', async () => {
    await startSync();
    await pressButton('Sent');

    expect(screen.getByRole('progressbar', { name: 'Text message 2 of 3' })).toBeOnTheScreen();
  });

  it('stops at "Not sent"', async () => {
    await startSync();
    await pressButton('Sent');
    await pressButton('Not sent');

    expect(fixture.readCommands()).toMatchObject([{ state: 'sent' }, { state: 'cancelled' }]);
    expect(screen.getByRole('button', { name: 'Sync · 2 text messages' })).toBeEnabled();
  });

  it('stops when the composer is cancelled', async () => {
    fixture.dependencies.smsComposer = createFakeSmsComposer('cancelled');
    await startSync();

    expect(fixture.readCommands()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('stops when the pasted reply is a refusal', async () => {
    await startSync();
    await fixture.dependencies.clipboard.writeText('Wrong password');
    await pressButton('Sent, paste reply');

    expect(fixture.readSentTexts()).toHaveLength(1);
  });

  it('opens no further composer while the app is locked', async () => {
    await startSync();
    fixture.dependencies.authenticator.result = 'cancelled';
    await act(async () => lockApp());
    await fixture.pasteText('Numbers saved');
    await advanceTime(MINUTE_MS);

    expect(fixture.readCommands()).toMatchObject([{ state: 'confirmed' }]);
  });

  it('resumes after a restart in the second composer', async () => {
    await startSync();
    await pressButton('Sent');

    await launchApp(fixture.dependencies);
    await pressButton('Sent');
    await openTab('Settings');
    await pressButton('Alert Numbers');
    await pressButton('Sync · 1 text message');

    expect(fixture.readSentTexts().slice(2)).toEqual([
      '1234#TEL#call#5#+447700900005#\n1234#TEL#call#6#+447700900006#\n1234#TEL#speed#1#+447700900007#',
    ]);
  });
});

describe('a sent change', () => {
  beforeEach(async () => {
    fixture.saveZone();
    await fixture.sendNextMessage();
  });

  it('is listed while it awaits its reply', async () => {
    await launchSetupScreen(fixture, 'Send changes');

    expect(screen.getByText('W1 · Hall')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to send')).toBeNull();
  });

  it.each([
    ['10 minutes pass', () => advanceTime(10 * MINUTE_MS)],
    ['the user says that no reply arrived', () => pressButton('No reply arrived')],
  ])('is ready to send again when %s', async (_, endWait) => {
    await launchSetupScreen(fixture, 'Send changes');
    await endWait();

    expect(screen.getByText('Not confirmed by the panel')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sync · 1 text message' })).toBeEnabled();
  });

  it('is ready to send again after a refusal', async () => {
    await fixture.pasteText('Invalid command');
    await launchSetupScreen(fixture, 'Send changes');

    expect(screen.getByText('The panel refused a change')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sync · 1 text message' })).toBeEnabled();
  });
});

it('sends one message of the list by itself', async () => {
  fixture.saveZone();
  fixture.saveCard({ slot: 1, label: 'Anna', zoneIndex: 2, notify: true });
  await launchSetupScreen(fixture, 'Send changes');
  await pressButton('Send: Card 1 · Anna');
  await pressButton('Sent');

  expect(fixture.readSentTexts()).toEqual(['1234#CARD#1#Anna#2#1#']);
});

it('warns that the panel may reject a record that is split', async () => {
  fixture.setTemplates({ zoneSet: `{pwd}#${'Z'.repeat(160)}#{name}#` });
  fixture.saveZone();
  await launchSetupScreen(fixture, 'Send changes');
  await pressButton('Sync · 2 text messages');

  expect(screen.getByText(/the panel may reject it/)).toBeOnTheScreen();
});

it('asks for a missing password and then sends', async () => {
  fixture.addNumber('111');
  await fixture.dependencies.secretStore.deleteSecret(getPanelPasswordKey(fixture.panelId));
  await launchSetupScreen(fixture, 'Send changes');
  await pressButton('Sync · 1 text message');
  await fillField('Panel password', '004321');
  await pressButton(/^Save/);

  expect(fixture.readSentTexts()).toEqual(['004321#TEL#sms#1#111#']);
});

it('lists a change that the profile cannot send', async () => {
  fixture.setTemplates({ zoneSet: '' });
  fixture.saveZone();
  await launchSetupScreen(fixture, 'Send changes');

  expect(screen.getByRole('heading', { name: 'Can’t be sent by text' })).toBeOnTheScreen();
  expect(screen.getByText('W1 · Hall')).toBeOnTheScreen();
});

it('authenticates once after a double tap on Sync', async () => {
  await fixture.saveSchedule();
  await setAppLockEnabled(fixture.dependencies, true);
  await launchSetupScreen(fixture, 'Schedules');
  const authenticate = jest.spyOn(fixture.dependencies.authenticator, 'authenticate');
  fireEvent.press(screen.getByRole('button', { name: 'Sync · 1 text message' }));
  await pressButton('Sync · 1 text message');

  expect(authenticate).toHaveBeenCalledTimes(1);
});
