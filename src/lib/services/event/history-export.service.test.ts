import { START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { changeLanguage } from 'i18next';
import { parse } from 'papaparse';
import { exportHistory } from './history-export.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

async function exportFile(query = {}) {
  const { dependencies, panelId } = fixture;
  await Promise.all([exportHistory(dependencies, { panelId, kind: 'event', type: null, zoneCode: null, searchText: '', ...query }), jest.runAllTimersAsync()]);
  return dependencies.fileTransfer.sharedFiles.at(-1);
}

async function exportRows(query = {}) {
  return parse((await exportFile(query)).text, { header: true }).data;
}

describe('exportHistory', () => {
  it('shares a CSV file that is named for the day', async () => {
    expect(await exportFile()).toMatchObject({ name: 'nightlatch-events-2027-01-04.csv', mimeType: 'text/csv' });
  });

  it('starts the file with a byte order mark', async () => {
    expect((await exportFile()).text).toMatch(/^\uFEFF"Time",/);
  });

  it('separates columns with semicolons in German', async () => {
    await changeLanguage('de');

    expect((await exportFile()).text).toContain('"Zeit";"Zeitzone"');
  });

  it('writes the fields of an event', async () => {
    fixture.addEvent('Alarm W3', { type: 'alarm', zoneCode: 'W3', sensorName: 'Küche' });

    expect(await exportRows()).toMatchObject([{
      'Time': '2027-01-04 08:14:00',
      'Panel': 'Lake house',
      'Event': 'Alarm · Küche',
      'Zone': 'W3',
      'Sensor or card': 'Küche',
      'Original text': 'Alarm W3',
      'Source': 'Pasted',
    }]);
  });

  it('writes a time and an offset that identify the instant', async () => {
    fixture.addEvent('Hello');
    const [row] = await exportRows();

    expect(Date.parse(row.Time.replace(' ', 'T') + row['Time zone'].replace('UTC', ''))).toBe(START_TIME);
  });

  it('writes a command with its masked text and its outcome', async () => {
    await fixture.sendCommand('away');
    await fixture.pasteText('System armed');

    expect(await exportRows({ kind: 'command' })).toMatchObject([{ 'Command': 'Away Arm', 'Command text': '••••1', 'Outcome': 'Confirmed' }]);
  });

  it('keeps quotes, delimiters and line breaks in one cell', async () => {
    fixture.addEvent('Zone "3", open;\nBattery 15%');

    expect(await exportRows()).toMatchObject([{ 'Original text': 'Zone "3", open;\nBattery 15%' }]);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', '\r=1+1', '  =1+1', '\n=1+1', '=1+1\nAlarm'])('escapes the formula %j', async (text) => {
    fixture.addEvent(text);

    expect(await exportRows()).toMatchObject([{ 'Original text': `'${text}` }]);
  });

  it('escapes a formula in a sensor name', async () => {
    fixture.addEvent('W2 open', { type: 'door', doorState: 'open', zoneCode: 'W2', sensorName: '=1+1' });

    expect(await exportRows()).toMatchObject([{ 'Event': '\'=1+1 opened', 'Sensor or card': '\'=1+1' }]);
  });

  it('writes every matching event of a history that spans several batches', async () => {
    for (let eventIndex = 0; eventIndex < 900; eventIndex += 1) {
      fixture.addEvent(eventIndex % 2 === 0 ? 'Even' : 'Odd');
    }

    expect(await exportRows({ searchText: 'odd' })).toHaveLength(450);
  });

  it('names the cause when the file cannot be shared', async () => {
    fixture.dependencies.fileTransfer.shareFile = () => Promise.reject(new Error('No space left'));

    await expect(exportFile()).rejects.toMatchObject({ messageKey: 'events.csv.failed' });
  });
});
