import { HOUR_MS, shiftClock, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { findZone } from '@/lib/services/setup/zone-query.service';
import { correctEventTime, deleteEvent } from './event.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function readZone(zoneCode: string) {
  return findZone(fixture.database, fixture.panelId, zoneCode);
}

describe('recording', () => {
  it('keeps the state when an older text is pasted late', async () => {
    await fixture.pasteText('System disarmed');
    await fixture.pasteText('System armed', START_TIME - HOUR_MS);

    expect(fixture.readPanel().armState).toBe('disarmed');
  });

  it('replaces a state that is dated after now', async () => {
    await fixture.pasteText('System armed');
    shiftClock(-HOUR_MS);
    await fixture.pasteText('System disarmed');

    expect(fixture.readPanel().armState).toBe('disarmed');
  });

  it('keeps the arm state after an alarm', async () => {
    await fixture.pasteText('System disarmed');
    await fixture.pasteText('Alarm W3');

    expect(fixture.readPanel().armState).toBe('disarmed');
  });

  it('makes relay 1 unknown when the arm state changes', async () => {
    await fixture.pasteText('Relay 1 off\nRelay 2 on');
    await fixture.pasteText('System armed');

    expect(fixture.readPanel()).toMatchObject({ relay1: null, relay2: true });
  });

  it('keeps relay 1 when the same text reports it', async () => {
    await fixture.pasteText('System armed\nRelay 1 on');

    expect(fixture.readPanel().relay1).toBe(true);
  });

  it('sets the door state of the zone', async () => {
    await fixture.pasteText('W2 door open');

    expect(readZone('W2').doorState).toBe('open');
  });

  it('dates the last contact of a lost sensor 4 hours back', async () => {
    await fixture.pasteText('W5 sensor lost');

    expect(readZone('W5').lastSeenAt).toBe(START_TIME - 4 * HOUR_MS);
  });
});

describe('deleteEvent', () => {
  it('makes the state unknown instead of reviving an older one', async () => {
    await fixture.pasteText('System armed', START_TIME - HOUR_MS);
    const { event } = await fixture.pasteText('System disarmed');

    deleteEvent(fixture.dependencies, event);

    expect(fixture.readPanel().armState).toBe('unknown');
  });

  it('keeps a state that has other evidence', async () => {
    const { event } = await fixture.pasteText('System armed', START_TIME - HOUR_MS);
    await fixture.pasteText('System disarmed');

    deleteEvent(fixture.dependencies, event);

    expect(fixture.readPanel().armState).toBe('disarmed');
  });
});

describe('correctEventTime', () => {
  it('moves the time of the state', async () => {
    const { event } = await fixture.pasteText('System armed');

    correctEventTime(fixture.dependencies, { eventId: event.id, at: START_TIME - HOUR_MS });

    expect(fixture.readPanel()).toMatchObject({ armState: 'away', armStateAt: START_TIME - HOUR_MS });
  });

  it('makes the state unknown when its evidence moves before other evidence', async () => {
    await fixture.pasteText('System disarmed', START_TIME - HOUR_MS);
    const { event } = await fixture.pasteText('System armed');

    correctEventTime(fixture.dependencies, { eventId: event.id, at: START_TIME - 2 * HOUR_MS });

    expect(fixture.readPanel().armState).toBe('unknown');
  });

  it('does not revive an older event after the clock is set back', async () => {
    const { event } = await fixture.pasteText('System armed', START_TIME - 2 * HOUR_MS);
    await fixture.pasteText('System disarmed');
    shiftClock(-HOUR_MS);
    correctEventTime(fixture.dependencies, { eventId: event.id, at: START_TIME - 3 * HOUR_MS });

    expect(fixture.readPanel().armState).toBe('disarmed');
  });

  it('applies an event that becomes the newest evidence', async () => {
    await fixture.pasteText('System armed', START_TIME - HOUR_MS);
    const { event } = await fixture.pasteText('System disarmed', START_TIME - 2 * HOUR_MS);

    correctEventTime(fixture.dependencies, { eventId: event.id, at: START_TIME });

    expect(fixture.readPanel().armState).toBe('disarmed');
  });
});
