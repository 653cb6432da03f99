import { parseText } from '@@/tests/support/parse-text';

it('finds a zone by its name, ignoring case and accents', () => {
  expect(parseText('Intrusion SEJOUR', { zoneNames: { W4: 'Séjour' } }).zoneCode).toBe('W4');
});

it('prefers the longest name', () => {
  expect(parseText('Intrusion Hall upstairs', { zoneNames: { W1: 'Hall', W2: 'Hall upstairs' } }).zoneCode).toBe('W2');
});

it('finds no zone by a name that two zones have', () => {
  expect(parseText('Intrusion Hall', { zoneNames: { W1: 'Hall', W2: 'hall' } }).zoneCode).toBeNull();
});

it.each([
  ['Armed cabinet', 'Armed cabinet', 'other'],
  ['Armed cabinet', 'Armed cabinet open', 'door'],
  ['Power shed', 'Power shed lost', 'sensorLost'],
  ['Disarmed', 'Disarmed alarm', 'alarm'],
  ['System armed', 'Alarm zone 5 System armed', 'alarm'],
  ['Armed', 'Armed', 'other'],
])('does not read the zone name "%s" as keywords in "%s"', (name, text, type) => {
  expect(parseText(text, { zoneNames: { W5: name } })).toMatchObject({ type, zoneCode: 'W5', armState: null });
});

it('does not read the panel name as a mode', () => {
  expect(parseText('Holiday home armed', { panelName: 'Holiday home' }).armState).toBe('away');
});

it('reads an alarm that is followed by the panel name', () => {
  expect(parseText('Alarm at Lake house, zone 3')).toMatchObject({ type: 'alarm', zoneCode: 'W3' });
});

it('does not let a panel named "Alarm" hide an alarm', () => {
  expect(parseText('Alarm W3 door open', { panelName: 'Alarm' }).type).toBe('alarm');
});

describe.each([
  ['Not', 'Alarm not armed', null],
  ['Garage not', 'Garage not armed', null],
  ['Failed', 'Arm\nFailed, door open', null],
  ['Home', 'Home armed', 'home'],
  ['Stay', 'System armed stay', 'home'],
  ['Dis', 'Panel dis-armed', 'disarmed'],
  ['Armed', 'Panel armed', 'away'],
])('the name "%s" in %j', (name, text, expectedArmState) => {
  it('stays a keyword as a zone name', () => {
    expect(parseText(text, { zoneNames: { W5: name } }).armState).toBe(expectedArmState);
  });

  it('stays a keyword as a panel name', () => {
    expect(parseText(text, { panelName: name }).armState).toBe(expectedArmState);
  });
});
