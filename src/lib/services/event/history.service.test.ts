import { MINUTE_MS, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { addTestPanel } from '@@/tests/support/test-dependencies';
import { readHistoryPage } from './history.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function addNumberedEvents(eventCount: number) {
  for (let eventNumber = 1; eventNumber <= eventCount; eventNumber += 1) {
    fixture.addEvent(`Report ${eventNumber}`);
  }
}

async function readPage(query = {}, options = {}) {
  const page = readHistoryPage(fixture.database, { panelId: fixture.panelId, kind: 'event', type: null, zoneCode: null, searchText: '', ...query }, options);
  await jest.runAllTimersAsync();
  return page;
}

async function readTexts(query = {}, options = {}) {
  return (await readPage(query, options)).entries.map(entry => entry.event.rawText);
}

describe('paging', () => {
  it('orders events by their time, not by when they were added', async () => {
    fixture.addEvent('Newer');
    fixture.addEvent('Older', { at: START_TIME - MINUTE_MS });

    expect(await readTexts()).toEqual(['Newer', 'Older']);
  });

  it('continues after the cursor among events of the same time', async () => {
    addNumberedEvents(27);
    const { nextCursor } = await readPage();

    expect(await readTexts({}, { cursor: nextCursor })).toEqual(['Report 2', 'Report 1']);
  });

  it('repeats no entry when an event is added between two pages', async () => {
    addNumberedEvents(26);
    const { nextCursor } = await readPage();
    fixture.addEvent('Added later');

    expect(await readTexts({}, { cursor: nextCursor })).toEqual(['Report 1']);
  });

  it('has no cursor after the last page', async () => {
    addNumberedEvents(3);

    expect((await readPage()).nextCursor).toBeNull();
  });

  it('continues a list of commands after the cursor', async () => {
    for (const action of ['disarm', ...Array.from({ length: 25 }).fill('query')]) {
      await fixture.sendCommand(action);
    }
    const { nextCursor } = await readPage({ kind: 'command' });

    expect((await readPage({ kind: 'command' }, { cursor: nextCursor })).entries).toMatchObject([{ command: { action: 'disarm' } }]);
  });
});

describe('filters', () => {
  it.each([
    [{ type: 'alarm' }, ['Alarm W2', 'Alarm W1']],
    [{ zoneCode: 'W1' }, ['Door W1', 'Alarm W1']],
    [{ type: 'alarm', zoneCode: 'W1' }, ['Alarm W1']],
  ])('applies %j', async (filter, expectedTexts) => {
    fixture.addEvent('Alarm W1', { type: 'alarm', zoneCode: 'W1' });
    fixture.addEvent('Alarm W2', { type: 'alarm', zoneCode: 'W2' });
    fixture.addEvent('Door W1', { type: 'door', zoneCode: 'W1' });

    expect(await readTexts(filter)).toEqual(expectedTexts);
  });

  it('omits the events of another panel', async () => {
    const shop = await addTestPanel(fixture.dependencies, { name: 'Shop', simNumber: '+447700900999' });
    fixture.addEvent('From the shop', { panelId: shop.id });

    expect(await readTexts()).toEqual([]);
  });
});

describe('search', () => {
  it.each([
    ['DETECTEUR', 'Détecteur fumée'],
    ['küche', 'KUCHE'],
    ['тревога', 'ТРЕВОГА зона 3'],
    ['πόρτας', 'ΠΟΡΤΑΣ'],
    ['  signal   weak ', 'Signal\nweak'],
    ['weak signal', 'Signal weak'],
    ['%', 'Battery 15%'],
    ['_', 'AC_OK'],
    ['\'; "', 'It\'; "s'],
    ['.*', 'Code .*'],
  ])('finds only the text that contains %j', async (searchText, text) => {
    fixture.addEvent(text);
    fixture.addEvent('Unrelated');

    expect(await readTexts({ searchText })).toEqual([text]);
  });

  it('finds the sensor name', async () => {
    fixture.addEvent('Alarm W3', { type: 'alarm', zoneCode: 'W3', sensorName: 'Kitchen PIR' });

    expect(await readTexts({ searchText: 'kitchen' })).toEqual(['Alarm W3']);
  });

  it('finds the title of the row', async () => {
    fixture.addEvent('AC fail', { type: 'powerFail' });

    expect(await readTexts({ searchText: 'mains' })).toEqual(['AC fail']);
  });

  it('finds a command by its outcome', async () => {
    await fixture.sendCommand('away');
    await fixture.sendCommand('disarm');

    expect((await readPage({ kind: 'command', searchText: 'waiting' })).entries).toMatchObject([{ command: { action: 'disarm' } }]);
  });

  it('finds a match that is many batches old', async () => {
    fixture.addEvent('Oldest');
    addNumberedEvents(600);

    expect(await readTexts({ searchText: 'oldest' })).toEqual(['Oldest']);
  });

  it('skips no match when a page ends inside a batch', async () => {
    addNumberedEvents(27);
    fixture.addEvent('Unrelated');
    const { nextCursor } = await readPage({ searchText: 'report' });

    expect(await readTexts({ searchText: 'report' }, { cursor: nextCursor })).toEqual(['Report 2', 'Report 1']);
  });

  it('stops after the current batch when it is aborted', async () => {
    fixture.addEvent('Oldest');
    addNumberedEvents(30);
    const controller = new AbortController();
    const texts = readTexts({ searchText: 'oldest' }, { signal: controller.signal });
    controller.abort();

    expect(await texts).toEqual([]);
  });
});
