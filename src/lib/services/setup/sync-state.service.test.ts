import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { cancelDraft } from '@/lib/services/command/command-state.service';
import { undoIngestion } from '@/lib/services/message/message.service';
import { deleteAlertNumber } from './alert-number.service';
import { deleteSchedule } from './schedule.service';
import { listAlertNumbers, listSchedules, listUnclearedSlots } from './setup-query.service';
import { markSetupUnsent } from './sync-state.service';
import { markSlotCleared } from './sync.service';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

const readUnclearedSlots = () => listUnclearedSlots(fixture.database, fixture.panelId);
const deleteFirstSchedule = () => deleteSchedule(fixture.dependencies, listSchedules(fixture.database, fixture.panelId)[0]);
const deleteFirstNumber = () => deleteAlertNumber(fixture.dependencies, listAlertNumbers(fixture.database, fixture.panelId)[0]);

async function saveOneRecordOfEachType() {
  fixture.saveZone();
  fixture.saveCard();
  await fixture.saveSchedule();
  fixture.addNumber('111');
  fixture.saveContactId();
}

it.each([
  [{}, 'confirmed'],
  [{ sensorType: 'water' }, 'confirmed'],
  [{ siren: false }, 'confirmed'],
  [{ name: 'Porch' }, 'unsent'],
])('makes a zone edited with %j %s, when the template has only the name', async (edit, expectedStatus) => {
  fixture.setTemplates({ zoneSet: '{pwd}B{zoneNumber}#{name}#' });
  fixture.saveZone();
  await fixture.sendNextMessage();
  await fixture.pasteText('OK');

  fixture.saveZone(edit);

  expect(fixture.readStatuses()).toEqual([expectedStatus]);
});

it('marks every record type unsent', async () => {
  await saveOneRecordOfEachType();
  await fixture.syncChanges();

  markSetupUnsent(fixture.database, fixture.panelId);

  expect(fixture.readStatuses()).toEqual(['unsent', 'unsent', 'unsent', 'unsent', 'unsent']);
});

it('needs no clearing for a schedule whose message was not sent', async () => {
  await fixture.saveSchedule();
  await fixture.composeNextMessage();
  cancelDraft(fixture.dependencies);
  await deleteFirstSchedule();

  expect((await fixture.readPlan()).messages).toEqual([]);
});

it('needs clearing for a schedule that was sent but never confirmed', async () => {
  await fixture.saveSchedule();
  await fixture.sendNextMessage();
  await deleteFirstSchedule();

  expect(readUnclearedSlots()).toMatchObject([{ action: 'schedSet', position: 1 }]);
});

it('clears the slot of a deleted number and keeps the others in position', async () => {
  fixture.addNumber('111');
  fixture.addNumber('222');
  await fixture.syncChanges();
  deleteFirstNumber();
  await fixture.syncChanges();

  expect(fixture.simulator.state.setup.numbers).toEqual({ sms2: '222' });
});

describe('a schedule on the panel', () => {
  beforeEach(async () => {
    await fixture.saveSchedule();
    await fixture.syncChanges();
  });

  it.each([
    ['deleted', deleteFirstSchedule],
    ['disabled', () => fixture.saveSchedule({ position: 1, enabled: false })],
  ])('is cleared by the next sync once it is %s', async (_, deactivateSchedule) => {
    await deactivateSchedule();
    await fixture.syncChanges();

    expect(fixture.simulator.state.setup.timers).toEqual({});
    expect(readUnclearedSlots()).toEqual([]);
  });

  it('stays uncleared while the clearing command awaits its reply', async () => {
    await deleteFirstSchedule();
    await fixture.sendNextMessage();

    expect(readUnclearedSlots()).toHaveLength(1);
  });

  it('is uncleared again when the acknowledgement is undone', async () => {
    await deleteFirstSchedule();
    undoIngestion(fixture.dependencies, await fixture.pasteText(await fixture.sendNextMessage()));

    expect(readUnclearedSlots()).toHaveLength(1);
  });

  it('needs no command once the owner cleared it at the keypad', async () => {
    await deleteFirstSchedule();
    markSlotCleared(fixture.dependencies, readUnclearedSlots()[0]);

    expect((await fixture.readPlan()).messages).toEqual([]);
  });

  it('is not set again by a template that cannot clear it', async () => {
    fixture.setTemplates({ schedSet: '{pwd}T{pos}#{t1}#{t2}#' });
    await deleteFirstSchedule();

    expect(await fixture.readPlan()).toMatchObject({ messages: [], blockedChanges: [{ reason: 'cannotClear' }] });
  });

  it('stays uncleared when another schedule is added', async () => {
    await deleteFirstSchedule();
    await fixture.saveSchedule();

    expect(readUnclearedSlots()).toMatchObject([{ position: 1 }]);
  });

  it('is sent again when the same values return to its cleared slot', async () => {
    await deleteFirstSchedule();
    await fixture.syncChanges();
    await fixture.saveSchedule();

    expect(fixture.readStatuses()).toEqual(['unsent']);
  });
});
