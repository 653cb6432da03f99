import { HOUR_MS, MINUTE_MS, shiftClock } from '@@/tests/support/clock';
import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { expireCommands } from './command-state.service';
import { getControlStatus } from './control-status.service';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

function readStatus() {
  expireCommands(fixture.database);
  return getControlStatus(fixture.database, fixture.panelId);
}

it('marks a state as stale when it is dated after now', async () => {
  await fixture.pasteText('System armed');
  shiftClock(-MINUTE_MS);

  expect(readStatus().staleReason).toBe('age');
});

describe('an unconfirmed Disarm', () => {
  beforeEach(async () => {
    await fixture.sendCommand('away');
    await fixture.sendCommand('disarm');
    shiftClock(MINUTE_MS);
  });

  it('outlasts the delayed reply to an earlier Away Arm', async () => {
    await fixture.pasteText('System armed');
    shiftClock(10 * MINUTE_MS);

    expect(readStatus()).toMatchObject({ isArmStateCurrent: false, armCommand: { action: 'disarm' } });
  });

  it('ends with a report after its confirmation window', async () => {
    shiftClock(10 * MINUTE_MS);
    await fixture.pasteText('System armed');

    expect(readStatus().armCommand).toBeNull();
  });

  it('ends with the reply to a later query', async () => {
    await fixture.sendCommand('query');
    await fixture.pasteText('System armed');
    shiftClock(10 * MINUTE_MS);

    expect(readStatus().armCommand).toBeNull();
  });

  it('ends with a report after its rejection', async () => {
    await fixture.pasteText('Wrong password');
    await fixture.pasteText('System armed');

    expect(readStatus().armCommand).toBeNull();
  });
});

describe('a schedule that is moved from 08:30 to 12:00', () => {
  function moveSchedule(armTime = '12:00') {
    return fixture.saveSchedule({ position: 1, armTime });
  }

  async function readStaleReasonAfterOneHour() {
    await fixture.pasteText('System disarmed');
    shiftClock(HOUR_MS);
    return readStatus().staleReason;
  }

  beforeEach(() => fixture.saveSchedule({ armTime: '08:30' }));

  it('has no boundary at 08:30 if that time was never sent', async () => {
    await moveSchedule();

    expect(await readStaleReasonAfterOneHour()).toBeNull();
  });

  it('keeps the boundary at 08:30 until the panel confirms the change', async () => {
    await fixture.syncChanges();
    await moveSchedule();

    expect(await readStaleReasonAfterOneHour()).toBe('schedule');
  });

  it('keeps the boundary at 08:30 through a second edit', async () => {
    await fixture.syncChanges();
    await moveSchedule('11:00');
    await moveSchedule();

    expect(await readStaleReasonAfterOneHour()).toBe('schedule');
  });

  it('has no boundary at 08:30 once the panel confirms the change', async () => {
    await fixture.syncChanges();
    await moveSchedule();
    await fixture.syncChanges();

    expect(await readStaleReasonAfterOneHour()).toBeNull();
  });

  it('keeps a boundary that passed before the panel confirmed the change', async () => {
    await fixture.syncChanges();
    await fixture.pasteText('System disarmed');
    shiftClock(HOUR_MS);
    await moveSchedule();
    await fixture.syncChanges();

    expect(readStatus().staleReason).toBe('schedule');
  });
});
