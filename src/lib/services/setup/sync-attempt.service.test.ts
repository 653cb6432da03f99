import { MINUTE_MS, shiftClock } from '@@/tests/support/clock';
import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { cancelDraft, expireCommands } from '@/lib/services/command/command-state.service';
import { undoIngestion } from '@/lib/services/message/message.service';
import { requeueRecords } from './sync.service';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

function expireAfter(minutes) {
  shiftClock(minutes * MINUTE_MS);
  expireCommands(fixture.database);
}

async function pasteReplies(replies) {
  for (const reply of replies) {
    await fixture.pasteText(reply);
  }
}

describe('one sent zone', () => {
  beforeEach(async () => {
    fixture.saveZone({ code: 'W1' });
    await fixture.sendNextMessage();
  });

  it.each([
    ['OK', 'confirmed'],
    ['Zone W1 saved', 'confirmed'],
    ['Zone W2 saved', 'sent'],
    ['Numbers saved', 'sent'],
    ['Battery OK', 'sent'],
    ['Invalid command', 'unsent'],
  ])('after "%s" is %s', async (reply, expectedStatus) => {
    await fixture.pasteText(reply);

    expect(fixture.readStatuses()).toEqual([expectedStatus]);
  });

  it('is ready to send again after 10 minutes without a reply', async () => {
    expireAfter(10);

    expect((await fixture.readPlan()).messages).toHaveLength(1);
  });

  it.each(['OK', 'Invalid command'])('is sent again when "%s" is undone', async (reply) => {
    undoIngestion(fixture.dependencies, await fixture.pasteText(reply));

    expect(fixture.readStatuses()).toEqual(['sent']);
  });

  it('is not confirmed after an edit', async () => {
    fixture.saveZone({ code: 'W1', name: 'Porch' });
    await fixture.pasteText('Zone W1 saved');

    expect(fixture.readStatuses()).toEqual(['unsent']);
  });

  it('is not confirmed by the reply to its older values', async () => {
    fixture.saveZone({ code: 'W1', name: 'Porch' });
    await fixture.sendNextMessage();
    await fixture.pasteText('Zone W1 saved');

    expect(fixture.readStatuses()).toEqual(['sent']);
  });

  it('needs one reply after the same text is sent twice', async () => {
    requeueRecords(fixture.dependencies, { panelId: fixture.panelId, actions: ['zoneSet'] });
    await fixture.sendNextMessage();
    await fixture.pasteText('OK');

    expect(fixture.readStatuses()).toEqual(['confirmed']);
  });

  it('is confirmed by a retry after a refusal', async () => {
    await fixture.pasteText('Wrong password');
    await fixture.sendNextMessage();
    await fixture.pasteText('OK');

    expect(fixture.readStatuses()).toEqual(['confirmed']);
  });

  it('is not confirmed by a bare "OK" that follows a control command', async () => {
    await fixture.sendCommand('relay1On');
    await fixture.pasteText('OK');

    expect(fixture.readStatuses()).toEqual(['sent']);
  });

  it('does not wait for a later message that was not sent', async () => {
    fixture.saveZone({ code: 'W2' });
    await fixture.composeNextMessage();
    cancelDraft(fixture.dependencies);
    await fixture.pasteText('OK');

    expect(fixture.readStatuses()).toEqual(['confirmed', 'unsent']);
  });
});

describe('two zones sent 5 minutes apart', () => {
  beforeEach(async () => {
    fixture.saveZone({ code: 'W1' });
    fixture.saveZone({ code: 'W2' });
    await fixture.sendNextMessage();
    shiftClock(5 * MINUTE_MS);
    await fixture.sendNextMessage();
  });

  it.each([
    [['Zone W2 saved'], ['sent', 'confirmed']],
    [['OK'], ['sent', 'sent']],
    [['OK', 'OK'], ['confirmed', 'confirmed']],
    [['OK', 'Invalid command'], ['unsent', 'unsent']],
    [['Invalid command', 'OK'], ['unsent', 'unsent']],
    [['Invalid command', 'Zone W2 saved'], ['unsent', 'confirmed']],
    [['Zone W1 saved', 'Invalid command'], ['confirmed', 'unsent']],
  ])('after %j are %j', async (replies, expectedStatuses) => {
    await pasteReplies(replies);

    expect(fixture.readStatuses()).toEqual(expectedStatuses);
  });

  it('are both unsent if only one "OK" arrives', async () => {
    await fixture.pasteText('OK');
    expireAfter(10);

    expect(fixture.readStatuses()).toEqual(['unsent', 'unsent']);
  });

  it('are both unsent if the "OK" may answer the expired one', async () => {
    expireAfter(5);
    await fixture.pasteText('OK');

    expect(fixture.readStatuses()).toEqual(['unsent', 'unsent']);
  });

  it('also wait for a third zone that is sent between their replies', async () => {
    await fixture.pasteText('OK');
    fixture.saveZone({ code: 'W3' });
    await fixture.sendNextMessage();
    await fixture.pasteText('OK');

    expect(fixture.readStatuses()).toEqual(['sent', 'sent', 'sent']);
  });
});

it('confirms only the cited timer of a message with two', async () => {
  await fixture.saveSchedule({ days: 1 });
  await fixture.saveSchedule({ days: 2 });
  await fixture.sendNextMessage();
  await fixture.pasteText('Timer 2 saved');

  expect(fixture.readStatuses()).toEqual(['unsent', 'confirmed']);
});

describe('a zone that is split into two messages', () => {
  beforeEach(() => {
    fixture.setTemplates({ zoneSet: `{pwd}#${'Z'.repeat(160)}#{name}#` });
    fixture.saveZone();
  });

  it('resumes at the second part', async () => {
    await fixture.sendNextMessage();

    expect((await fixture.readPlan()).messages).toMatchObject([{ partIndex: 1, markedText: 'ZZZZZ#Hall#' }]);
  });

  it('starts again when the first part expires', async () => {
    await fixture.sendNextMessage();
    expireAfter(10);

    expect((await fixture.readPlan()).messages).toHaveLength(2);
  });

  it.each([
    [['OK'], 'sent'],
    [['OK', 'OK'], 'confirmed'],
    [['Invalid command', 'OK'], 'unsent'],
  ])('after %j is %s', async (replies, expectedStatus) => {
    await fixture.sendAllMessages();
    await pasteReplies(replies);

    expect(fixture.readStatuses()).toEqual([expectedStatus]);
  });
});
