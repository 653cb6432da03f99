import { HOUR_MS, MINUTE_MS, shiftClock, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { failWrites } from '@@/tests/support/test-dependencies';
import { sendControlCommand } from '@/lib/services/command/command.service';
import { undoIngestion } from './message.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function readCommandStates() {
  return fixture.readCommands().map(command => command.state);
}

describe('confirmation', () => {
  it.each([
    ['away', 'System armed'],
    ['home', 'System home armed'],
    ['home', 'System armed'],
    ['disarm', 'System disarmed'],
    ['relay1On', 'Relay 1 on'],
    ['rfidOff', 'RFID switch off'],
    ['query', 'Relay 2 off'],
    ['oneKey', 'System armed'],
  ])('confirms %s with "%s"', async (action, reply) => {
    await fixture.sendCommand(action);
    await fixture.pasteText(reply);

    expect(readCommandStates()).toEqual(['confirmed']);
  });

  it.each([
    ['away', 'System disarmed'],
    ['away', 'System home armed'],
    ['away', 'Alarm W3'],
    ['away', 'OK'],
    ['relay1On', 'Relay 1 off'],
    ['relay1On', 'Relay 2 on'],
    ['query', 'AC power fail'],
  ])('does not confirm %s with "%s"', async (action, reply) => {
    await fixture.sendCommand(action);
    await fixture.pasteText(reply);

    expect(readCommandStates()).toEqual(['sent']);
  });

  it.each([
    [['relay2On'], { relay1: null, relay2: true }],
    [['relay1On', 'relay2On'], { relay1: true, relay2: null }],
    [[], { relay1: true, relay2: null }],
  ])('with %j pending, reads an unnamed output as %j', async (actions, expectedOutputs) => {
    for (const action of actions) {
      await fixture.sendCommand(action);
    }
    await fixture.pasteText('Output on');

    expect(fixture.readPanel()).toMatchObject(expectedOutputs);
  });

  it('confirms an outdoor alarm with an alarm text', async () => {
    await fixture.sendCommand('oneKey', 'outdoorAlarm');
    await fixture.pasteText('Outdoor alarm');

    expect(readCommandStates()).toEqual(['confirmed']);
  });

  it('confirms one command with one reply', async () => {
    await fixture.sendCommand('query');
    await fixture.sendCommand('away');
    await fixture.pasteText('System armed');

    expect(readCommandStates()).toEqual(['sent', 'confirmed']);
  });

  it('confirms an unanswered draft', async () => {
    await sendControlCommand(fixture.dependencies, { panelId: fixture.panelId, action: 'away' });
    await fixture.pasteText('System armed');

    expect(readCommandStates()).toEqual(['confirmed']);
  });

  it('does not confirm after 10 minutes', async () => {
    await fixture.sendCommand('away');
    shiftClock(10 * MINUTE_MS);
    await fixture.pasteText('System armed');

    expect(readCommandStates()).toEqual(['failed']);
  });

  it('does not confirm with a text that is older than the command', async () => {
    await fixture.sendCommand('away');
    await fixture.pasteText('System armed', START_TIME - HOUR_MS);

    expect(readCommandStates()).toEqual(['sent']);
  });

  it('records a rejection as the failure reason', async () => {
    await fixture.sendCommand('away');
    await fixture.pasteText('Wrong password');

    expect(fixture.readCommands()).toMatchObject([{ state: 'failed', failureReason: 'rejected' }]);
  });

  it('reads a repeated plain "armed" as home after a home command', async () => {
    await fixture.sendCommand('home');
    await fixture.pasteText('System armed');
    await fixture.pasteText('System armed');

    expect(fixture.readPanel().armState).toBe('home');
  });
});

it('clears the clipboard after an accepted paste', async () => {
  await fixture.dependencies.clipboard.writeText('System armed');
  await fixture.pasteText('System armed');

  expect(await fixture.dependencies.clipboard.readText()).toBe('');
});

it('keeps the text in the clipboard when a write fails', async () => {
  await fixture.dependencies.clipboard.writeText('System armed');
  failWrites(fixture.database, 'INSERT', 'events');

  await expect(fixture.pasteText('System armed')).rejects.toThrow('disk full');
  expect(await fixture.dependencies.clipboard.readText()).toBe('System armed');
});

it('stores nothing when a write fails', async () => {
  await fixture.sendCommand('away');
  failWrites(fixture.database, 'UPDATE', 'commands');

  await expect(fixture.pasteText('System armed')).rejects.toThrow('disk full');

  expect(fixture.readEvents()).toEqual([]);
  expect(fixture.readPanel().armState).toBe('unknown');
});

describe('undoIngestion', () => {
  it('restores the previous state with its time', async () => {
    await fixture.pasteText('System armed', START_TIME - HOUR_MS);

    undoIngestion(fixture.dependencies, await fixture.pasteText('System disarmed'));

    expect(fixture.readPanel()).toMatchObject({ armState: 'away', armStateAt: START_TIME - HOUR_MS });
  });

  it('does not restore a state that another text has outdated since', async () => {
    await fixture.pasteText('System armed', START_TIME - 2 * HOUR_MS);
    const ingestion = await fixture.pasteText('System home armed');
    await fixture.pasteText('System disarmed', START_TIME - HOUR_MS);
    undoIngestion(fixture.dependencies, ingestion);

    expect(fixture.readPanel().armState).toBe('unknown');
  });

  it('makes the command wait for a reply again', async () => {
    await fixture.sendCommand('away');

    undoIngestion(fixture.dependencies, await fixture.pasteText('System armed'));

    expect(readCommandStates()).toEqual(['sent']);
  });
});
