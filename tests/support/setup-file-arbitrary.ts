import fc from 'fast-check';
import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';
import { ONE_KEY_MODES, USER_SLOTS } from '@/types/panel';
import { PHRASE_MEANING_GROUPS } from '@/types/profile';
import { ALERT_NUMBER_KINDS, ALERT_NUMBER_POSITIONS, RFID_SLOTS, SCHEDULE_MODES, SCHEDULE_POSITIONS } from '@/types/setup';
import { SENSOR_TYPES, ZONE_ATTRIBUTES, ZONE_CODES } from '@/types/zone';

function createRecord(model) {
  return fc.record(model, { noNullPrototype: true });
}

/** Generates one record for each key of an ordered subset of `keys`. */
function createList(keys, createModel, minLength = 0) {
  return fc.subarray([...keys], { minLength }).chain(subset => fc.tuple(...subset.map(key => createRecord(createModel(key)))));
}

const nameArbitrary = fc.string({ unit: fc.constantFrom(...'aZéß門🔑"\\\'%{}$;<&'), minLength: 1, maxLength: 16 });

const camerasArbitrary = createList(['127.0.0.2', '127.0.0.3'], host => ({
  name: nameArbitrary,
  streamUrl: fc.constantFrom(`rtsp://${host}:554/stream1`, `https://${host}/live.m3u8?channel=2`),
  snapshotUrl: fc.constantFrom(null, `http://${host}/snapshot.jpg`),
  requiresLogin: fc.boolean(),
}));

const zonesArbitrary = createList(ZONE_CODES, code => ({
  code: fc.constant(code),
  name: nameArbitrary,
  attribute: fc.constantFrom(...ZONE_ATTRIBUTES),
  sensorType: fc.constantFrom(...SENSOR_TYPES),
  bypass: fc.boolean(),
  delayAlarm: fc.boolean(),
  siren: fc.boolean(),
}));

/** Each position has its own hour, so that no two schedules overlap. */
const schedulesArbitrary = createList(SCHEDULE_POSITIONS, position => ({
  position: fc.constant(position),
  days: fc.integer({ min: 1, max: 127 }),
  armTime: fc.integer({ min: 10, max: 29 }).map(minute => `0${position}:${minute}`),
  disarmTime: fc.integer({ min: 30, max: 59 }).map(minute => `0${position}:${minute}`),
  mode: fc.constantFrom(...SCHEDULE_MODES),
  enabled: fc.boolean(),
  isDeleted: fc.boolean(),
}));

const ALERT_NUMBER_SLOTS = ALERT_NUMBER_KINDS.flatMap(kind => ALERT_NUMBER_POSITIONS[kind].map(position => ({ kind, position })));

const alertNumbersArbitrary = createList(ALERT_NUMBER_SLOTS, ({ kind, position }) => ({
  kind: fc.constant(kind),
  position: fc.constant(position),
  number: fc.constantFrom(`+44770090020${position}`, `0163296010${position}`),
  isDeleted: fc.boolean(),
}));

const panelsArbitrary = createList(['+447700900001', '+447700900002', '+447700900003'], simNumber => ({
  name: nameArbitrary,
  simNumber: fc.constant(simNumber),
  userSlot: fc.constantFrom(...USER_SLOTS),
  profileId: fc.constantFrom('default', 'elkron-cr200', 'custom-1'),
  oneKeyMode: fc.constantFrom(...ONE_KEY_MODES),
  controlOnly: fc.boolean(),
  address: fc.array(nameArbitrary, { maxLength: 3 }).map(lines => lines.join('\n')),
  keyholderName: nameArbitrary,
  keyholderNumber: fc.constantFrom('', '+447700900456'),
  simTopUpDate: fc.constantFrom(null, '2027-03-28', '2027-12-31', '2028-02-29'),
  zones: zonesArbitrary,
  rfidCards: createList(RFID_SLOTS, slot => ({ slot: fc.constant(slot), label: nameArbitrary, zoneIndex: fc.integer({ min: 1, max: 4 }), notify: fc.boolean() })),
  schedules: schedulesArbitrary,
  alertNumbers: alertNumbersArbitrary,
  contactId: fc.option(createRecord({
    enabled: fc.boolean(),
    centreNumber: fc.constant('01632960555'),
    account: fc.stringMatching(/^[0-9A-F]{4}$/),
    cycleHours: fc.integer({ min: 1, max: 999 }),
  })),
  cameras: camerasArbitrary,
}), 1);

const profileArbitrary = createRecord({
  id: fc.constant('custom-1'),
  name: nameArbitrary,
  baseProfileId: fc.constantFrom(...BUILT_IN_PROFILES.map(profile => profile.id)),
  templates: fc.constantFrom(...BUILT_IN_PROFILES.map(profile => profile.templates)),
  attributeCodes: fc.dictionary(fc.constantFrom(...ZONE_ATTRIBUTES), fc.stringMatching(/^[A-Z]\d$/), { noNullPrototype: true }),
  taughtPhrases: fc.array(createRecord({
    text: nameArbitrary,
    meaning: fc.constantFrom(...Object.values(PHRASE_MEANING_GROUPS).flat()),
    zoneCode: fc.option(fc.constantFrom(...ZONE_CODES)),
  })),
});

/** Generates valid setup files in their normalised form. */
export const setupFileArbitrary = createRecord({
  format: fc.constant('nightlatch-setup'),
  formatVersion: fc.constant(1),
  panels: panelsArbitrary,
  cameras: camerasArbitrary,
  profiles: fc.tuple(profileArbitrary),
});
