/** One text for each kind of alert that the panel sends unprompted. */
export const CANNED_ALERTS = [
  'Alarm W3',
  'W2 door open',
  'W2 door closed',
  'AC power fail',
  'AC power recover',
  'Panel low battery',
  'Low voltage',
  'W4 sensor low battery',
  'W5 sensor lost',
  'Phone line cut',
  'Tamper alarm',
  'Disarmed by RFID card 1',
];
