import { DAY_MS, HOUR_MS, shiftClock, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { findZone } from '@/lib/services/setup/zone-query.service';
import { deleteEvent } from './event.service';
import { listOpenFaults, markFaultFixed } from './fault.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function readFaults() {
  return listOpenFaults(fixture.database, fixture.panelId);
}

describe.each([
  { type: 'powerFail', zoneCode: null, faultText: 'AC power fail', recoveryText: 'AC power recover' },
  { type: 'lowBattery', zoneCode: null, faultText: 'Panel low battery', recoveryText: 'Panel battery restored' },
  { type: 'lowVoltage', zoneCode: null, faultText: 'Low voltage', recoveryText: 'Voltage restored' },
  { type: 'lineCut', zoneCode: null, faultText: 'Phone line cut', recoveryText: 'Phone line restored' },
  { type: 'tamper', zoneCode: null, faultText: 'Tamper alarm', recoveryText: 'Tamper restored' },
  { type: 'sensorLost', zoneCode: 'W5', faultText: 'W5 sensor lost', recoveryText: 'W5 sensor restored' },
  { type: 'sensorLowBattery', zoneCode: 'W4', faultText: 'W4 sensor low battery', recoveryText: 'W4 sensor battery restored' },
])('$type', ({ type, zoneCode, faultText, recoveryText }) => {
  it('opens with its report', async () => {
    await fixture.pasteText(faultText);

    expect(readFaults()).toMatchObject([{ type, zoneCode, startedAt: START_TIME }]);
  });

  it('closes with its recovery', async () => {
    await fixture.pasteText(faultText);
    await fixture.pasteText(recoveryText);

    expect(readFaults()).toEqual([]);
  });
});

it('dates a fault from its first report since the last recovery', async () => {
  await fixture.pasteText('AC power fail', START_TIME - 4 * HOUR_MS);
  await fixture.pasteText('AC power recover', START_TIME - 3 * HOUR_MS);
  await fixture.pasteText('AC power fail', START_TIME - 2 * HOUR_MS);
  await fixture.pasteText('AC power fail', START_TIME - HOUR_MS);

  expect(readFaults()).toMatchObject([{ startedAt: START_TIME - 2 * HOUR_MS }]);
});

it('keeps a fault when another zone recovers', async () => {
  await fixture.pasteText('W4 sensor low battery');
  await fixture.pasteText('W5 sensor battery restored');

  expect(readFaults()).toMatchObject([{ zoneCode: 'W4' }]);
});

it('opens a fault although a recovery is dated after now', async () => {
  await fixture.pasteText('AC power recover');
  shiftClock(-DAY_MS);
  await fixture.pasteText('AC power fail');

  expect(readFaults()).toMatchObject([{ type: 'powerFail' }]);
});

describe('events pasted out of order', () => {
  it('opens no fault that is older than a stored recovery', async () => {
    await fixture.pasteText('AC power recover');
    await fixture.pasteText('AC power fail', START_TIME - HOUR_MS);

    expect(readFaults()).toEqual([]);
  });

  it('keeps a fault that is newer than the pasted recovery', async () => {
    await fixture.pasteText('AC power fail');
    await fixture.pasteText('AC power recover', START_TIME - HOUR_MS);

    expect(readFaults()).toMatchObject([{ type: 'powerFail' }]);
  });
});

describe('deleted events', () => {
  it('closes a fault whose report is deleted', async () => {
    const { event } = await fixture.pasteText('AC power fail');
    deleteEvent(fixture.dependencies, event);

    expect(readFaults()).toEqual([]);
  });

  it('reopens a fault whose recovery is deleted', async () => {
    await fixture.pasteText('AC power fail');
    const { event } = await fixture.pasteText('AC power recover');
    deleteEvent(fixture.dependencies, event);

    expect(readFaults()).toMatchObject([{ type: 'powerFail' }]);
  });
});

describe('markFaultFixed', () => {
  beforeEach(async () => {
    await fixture.pasteText('W5 sensor lost');
    markFaultFixed(fixture.dependencies, readFaults()[0]);
  });

  it('closes the fault', () => {
    expect(readFaults()).toEqual([]);
  });

  it('does not hide a later report', async () => {
    await fixture.pasteText('W5 sensor lost');

    expect(readFaults()).toMatchObject([{ type: 'sensorLost' }]);
  });

  it('does not count as contact with the sensor', () => {
    expect(findZone(fixture.database, fixture.panelId, 'W5').lastSeenAt).toBe(START_TIME - 4 * HOUR_MS);
  });
});
