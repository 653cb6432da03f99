import { editSampleSetup, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import fc from 'fast-check';
import { describeError } from '@/lib/i18n/describe-error';
import { initializeI18n } from '@/lib/i18n/initialize-i18n';
import { readSetupFile } from './setup-file-codec';

beforeEach(() => {
  initializeI18n();
});

/** Reads the sample file with `value` at the dot-separated `path`. */
function readSampleWithValue(path: string, value, storedPasswords = []) {
  const keys = path.split('.');
  const text = editSampleSetup((setup) => {
    const record = keys.slice(0, -1).reduce((parent, key) => parent[key], setup);
    record[keys.at(-1)] = value;
  });
  return readSetupFile({ byteCount: text.length, readText: async () => text }, storedPasswords);
}

function readErrorMessage(path: string, value, storedPasswords?) {
  return readSampleWithValue(path, value, storedPasswords).then(() => 'accepted', describeError);
}

function listPaths(value): string[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [key, ...listPaths(child).map(path => `${key}.${path}`)]);
}

it.each([
  ['panels.0.zones.0.sensorType', ' PIR ', 'pir'],
  ['panels.0.zones.0.code', 'w1', 'W1'],
  ['panels.0.schedules.0.mode', 'Away', 'away'],
])('ignores case and outer spaces in %s', async (path, typedValue, cleanValue) => {
  expect(await readSampleWithValue(path, typedValue)).toEqual(await readSampleWithValue(path, cleanValue));
});

describe('error location', () => {
  it('is given for any value that is rejected at any path', async () => {
    const paths = listPaths(JSON.parse(SAMPLE_SETUP_TEXT)).filter(path => !path.startsWith('format'));

    await fc.assert(fc.asyncProperty(fc.constantFrom(...paths), fc.jsonValue(), async (path, value) => {
      expect(await readErrorMessage(path, value)).toMatch(/^(?:accepted$|Check (?:panel|camera|command profile|field) )/);
    }), { seed: 5, numRuns: 300 });
  });

  it('is the first invalid slot of a very long list', async () => {
    const alertNumbers = Array.from({ length: 20_000 }, (_, index) => ({ kind: 'sms', position: index + 1, number: String(1000 + index) }));

    expect(await readErrorMessage('panels.0.alertNumbers', alertNumbers)).toContain('alert number “1006”, field “position”');
  });

  it.each([
    ['formatVersion', '1', 'field “formatVersion”'],
    ['panels', [], 'field “panels”'],
    ['panels.1', null, 'panel 2'],
    ['panels.1.name', '', 'panel 2, field “name”'],
    ['panels.0.userSlot', 7, 'panel “Lake house”, field “userSlot”'],
    ['panels.0.simTopUpDate', '2027-02-30', 'panel “Lake house”, field “simTopUpDate”'],
    ['panels.0.zones', {}, 'panel “Lake house”, field “zones”'],
    ['panels.0.zones.2.name', 'Hall#1', 'panel “Lake house”, zone “W3”, field “name”'],
    ['panels.0.zones.2.code', 'W31', 'panel “Lake house”, zone “W31”, field “code”'],
    ['panels.0.rfidCards.1.zoneIndex', 5, 'panel “Lake house”, RFID card 2, field “zoneIndex”'],
    ['panels.0.schedules.0.disarmTime', '08:30', 'panel “Lake house”, schedule 1, field “disarmTime”'],
    ['panels.0.schedules.1.position', 5, 'panel “Lake house”, schedule 5, field “position”'],
    ['panels.0.alertNumbers.3.position', 2, 'panel “Lake house”, alert number “+447700900456”, field “position”'],
    ['panels.0.contactId.account', 'XYZ', 'panel “Lake house”, field “contactId.account”'],
    ['panels.0.cameras.0.streamUrl', 'ftp://127.0.0.1/live', 'panel “Lake house”, camera “Driveway”, field “streamUrl”'],
    ['panels.0.cameras.0.snapshotUrl', 'http://127.0.0.9/snapshot.jpg', 'panel “Lake house”, camera “Driveway”, field “snapshotUrl”'],
    ['profiles.0.id', 'default', 'command profile “Workshop panel”, field “id”'],
    ['profiles.0.templates.away', '{pin}1', 'command profile “Workshop panel”, field “templates.away”'],
    ['profiles.0.taughtPhrases.1.meaning', 'party', 'command profile “Workshop panel”, taught text 2, field “meaning”'],
  ])('rejects %s = %j', async (path, value, expectedLocation) => {
    expect(await readErrorMessage(path, value)).toContain(`Check ${expectedLocation}. `);
  });
});

describe('error reason', () => {
  it('is the message of the form', async () => {
    expect(await readErrorMessage('panels.1.simNumber', '07700 900789'))
      .toBe('Check panel “Workshop”, field “simNumber”. Start with + and the country code, like +44 7700 900123.');
  });

  it('lists the allowed values', async () => {
    expect(await readErrorMessage('panels.0.schedules.0.mode', 'night')).toMatch(/ Allowed values: "away", "home"\.$/);
  });

  it('names a wrong type', async () => {
    expect(await readErrorMessage('panels.0.zones.0.bypass', 'false')).toMatch(/ The value has the wrong type/);
  });

  it('names a missing list', async () => {
    expect(await readErrorMessage('panels.0.schedules', undefined)).toBe('Check panel “Lake house”, field “schedules”. The value is missing.');
  });

  it.each([
    ['panels.1.simNumber', '0044 7700 900123', 'panel “Workshop”, field “simNumber”'],
    ['panels.0.zones.1.code', 'W1', 'panel “Lake house”, zone “W1”, field “code”'],
    ['panels.0.rfidCards.1.slot', 1, 'panel “Lake house”, RFID card 1, field “slot”'],
    ['panels.0.schedules.1.position', 1, 'panel “Lake house”, schedule 1, field “position”'],
    ['panels.0.alertNumbers.1.position', 1, 'panel “Lake house”, alert number “+447700900456”, field “position”'],
    ['panels.0.alertNumbers.1.number', '+44 7700 900201', 'panel “Lake house”, alert number “+44 7700 900201”, field “number”'],
  ])('names a duplicate in %s', async (path, value, expectedLocation) => {
    expect(await readErrorMessage(path, value)).toBe(`Check ${expectedLocation}. An earlier entry has the same value.`);
  });

  it('names overlapping schedules', async () => {
    expect(await readErrorMessage('panels.0.schedules.1.disarmTime', '09:00')).toMatch(/schedule 2, .* It overlaps an earlier schedule\.$/);
  });

  it('names an unknown profile', async () => {
    expect(await readErrorMessage('panels.1.profileId', 'custom-9'))
      .toBe('Check panel “Workshop”, field “profileId”. This command profile is neither in the file nor in this version of Nightlatch.');
  });
});

describe('normalisation', () => {
  it('removes the formatting of a SIM number', async () => {
    const setup = await readSampleWithValue('panels.0.simNumber', '+44 (0)7700 900-123');

    expect(setup.panels[0].simNumber).toBe('+447700900123');
  });

  it.each([['id', 'panel-1'], ['password', '1234'], ['armState', 'away']])('drops the field %s of a panel', async (field, value) => {
    const setup = await readSampleWithValue(`panels.0.${field}`, value);

    expect(setup.panels[0]).not.toHaveProperty(field);
  });
});

describe('secrets in an edited file', () => {
  it('discards the login in a camera URL', async () => {
    const setup = await readSampleWithValue('panels.1.cameras', [
      { name: 'Yard', streamUrl: 'rtsp://viewer:s3cret@127.0.0.2/live?pwd=s3cret', snapshotUrl: null, requiresLogin: false },
    ]);

    expect(setup.panels[1].cameras).toEqual([{ name: 'Yard', streamUrl: 'rtsp://127.0.0.2/live?pwd={password}', snapshotUrl: null, requiresLogin: true }]);
  });

  it('masks a link token', async () => {
    const setup = await readSampleWithValue('profiles.0.taughtPhrases.0.text', 'token=nlk_a1b2c3');

    expect(setup.profiles[0].taughtPhrases[0].text).toBe('token=••••');
  });

  it('rejects a template with digits in place of {pwd}', async () => {
    expect(await readErrorMessage('profiles.0.templates.away', '4821#ARM#')).toMatch(/digits look like a password/);
  });

  it('rejects a template with {pwd} and a stored password', async () => {
    expect(await readErrorMessage('profiles.0.templates.away', '{pwd}#ARM#4821', ['4821'])).toMatch(/digits look like a password/);
  });

  it('rejects a taught phrase that could contain a password', async () => {
    expect(await readErrorMessage('profiles.0.taughtPhrases.0.text', 'Armed by 4821')).toMatch(/taught text 1, field “text”\. The text has 4 or more digits/);
  });
});
