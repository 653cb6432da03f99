import { createFakeSmsComposer } from '@@/dev/fakes/fake-sms-composer';
import { MINUTE_MS, shiftClock, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { ComposerError } from '@/lib/errors';
import { cancelDraft, expireCommands, markDraftSent } from './command-state.service';
import { sendControlCommand } from './command.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function openComposer(action = 'away') {
  return sendControlCommand(fixture.dependencies, { panelId: fixture.panelId, action });
}

it('stores a masked draft before the composer opens', async () => {
  let commandsAtOpen;
  fixture.dependencies.smsComposer.send = async () => {
    commandsAtOpen = fixture.readCommands();
  };

  await openComposer();

  expect(commandsAtOpen).toMatchObject([{ state: 'draft', text: '••••1' }]);
});

it('opens one composer for two simultaneous requests', async () => {
  await Promise.allSettled([openComposer(), openComposer()]);

  expect(fixture.dependencies.smsComposer.messages).toHaveLength(1);
});

it('cancels the draft when the composer is cancelled', async () => {
  fixture.dependencies.smsComposer = createFakeSmsComposer('cancelled');

  await openComposer();

  expect(fixture.readCommands()).toMatchObject([{ state: 'cancelled' }]);
});

it('cancels the draft when the composer rejects', async () => {
  fixture.dependencies.smsComposer.send = () => Promise.reject(new Error('No messaging app'));

  await expect(openComposer()).rejects.toThrow(ComposerError);

  expect(fixture.readCommands()).toMatchObject([{ state: 'cancelled' }]);
});

it('starts the confirmation window at the answer "Sent"', async () => {
  await openComposer();
  shiftClock(2 * MINUTE_MS);
  markDraftSent(fixture.dependencies);

  expect(fixture.readCommands()).toMatchObject([{ state: 'sent', sentAt: START_TIME + 2 * MINUTE_MS }]);
});

it('expires a draft that is answered more than 10 minutes late', async () => {
  await openComposer();
  shiftClock(11 * MINUTE_MS);
  markDraftSent(fixture.dependencies);

  expect(fixture.readCommands()).toMatchObject([{ state: 'failed', sentAt: START_TIME }]);
});

it('expires a sent command when the clock is set back', async () => {
  await fixture.sendCommand('away');
  shiftClock(-MINUTE_MS);
  expireCommands(fixture.database);

  expect(fixture.readCommands()).toMatchObject([{ state: 'failed', failureReason: 'timeout' }]);
});

it('supersedes an older command for the same target', async () => {
  await fixture.sendCommand('away');
  await fixture.sendCommand('disarm');

  expect(fixture.readCommands()).toMatchObject([{ state: 'failed', failureReason: 'superseded' }, { state: 'sent' }]);
});

it('keeps an older command for another target', async () => {
  await fixture.sendCommand('away');
  await fixture.sendCommand('relay2On');

  expect(fixture.readCommands()).toMatchObject([{ state: 'sent' }, { state: 'sent' }]);
});

it('keeps an older command when the newer one is not sent', async () => {
  await fixture.sendCommand('away');
  await openComposer('disarm');
  cancelDraft(fixture.dependencies);

  expect(fixture.readCommands()).toMatchObject([{ state: 'sent' }, { state: 'cancelled' }]);
});
