import { parseText } from '@@/tests/support/parse-text';

describe.each([
  ['alarm', ['Outdoor alarm', 'Wired activated(1)', 'Your home alarm has been activated', 'Water leak detected', 'Alarm on zone 2', 'Alarm W3 Back porch', 'Please note alarm in zone 3', 'Alarma de robo', 'Détection de fumée', 'Einbruchalarm']],
  ['tamper', ['Zone 1 tamper alarm', 'Case opened', 'Sabotaje', 'Autoprotection centrale']],
  ['powerFail', ['Mains lost', 'No power', 'Alarm!\nAC: off', 'Fallo de red', 'Coupure secteur', 'Netzausfall']],
  ['lowBattery', ['Panel low battery', 'Battery voltage low: 10.9V', 'Battery low please replace', 'Batería baja', 'Batterie faible', 'Akku fast leer']],
  ['sensorLowBattery', ['W4 sensor low battery', 'Smoke detector battery low', 'Low battery\nZone 6', 'Pila baja zona 6']],
  ['lowVoltage', ['Supply voltage too low', 'Unterspannung']],
  ['sensorLost', ['W5 sensor lost', 'Zone 4 not responding', 'Perte liaison détecteur', 'Melder nicht erreichbar']],
  ['lineCut', ['Telephone line trouble', 'Fallo de línea', 'Coupure ligne']],
  ['rfid', ['Card 3', 'Tarjeta 2']],
  ['other', ['Alarm cancelled', 'Alarm time 3 min', 'Alarms: none', 'No tamper', 'Low battery alert disabled', 'Power not restored', 'GSM signal lost', 'If the power fails', 'Area 1 not armed, open zones: 3']],
])('%s', (expectedType, texts) => {
  it.each(texts)('is the type of %j', (text) => {
    expect(parseText(text)).toMatchObject({ type: expectedType, armState: null, recoveredFault: null, isRejection: false });
  });
});

describe('recoveries', () => {
  it.each(['AC power recover', 'Mains failure cleared', 'Se ha restablecido la corriente', 'Fin de défaut secteur', 'Strom wieder da'])('reads "%s" as powerRestore', (text) => {
    expect(parseText(text)).toMatchObject({ type: 'powerRestore', recoveredFault: 'powerFail' });
  });

  it.each([
    ['Battery OK', 'lowBattery', null],
    ['Low battery restored', 'lowBattery', null],
    ['Voltage normal', 'lowVoltage', null],
    ['Telephone line is back', 'lineCut', null],
    ['Tamper alarm restored', 'tamper', null],
    ['Tamper zone 3 restored', 'tamper', 'W3'],
    ['W3 tamper restored', 'tamper', 'W3'],
    ['W5 sensor back', 'sensorLost', 'W5'],
    ['W4 sensor battery OK', 'sensorLowBattery', 'W4'],
  ])('reads "%s" as the end of %s', (text, recoveredFault, zoneCode) => {
    expect(parseText(text)).toMatchObject({ type: 'other', recoveredFault, zoneCode, isAcknowledgement: false });
  });

  it('does not apply the recovery of one zone to the fault of another', () => {
    expect(parseText('W3 lost\nW4 restored')).toMatchObject({ type: 'sensorLost', zoneCode: 'W3', recoveredFault: null });
  });

  it('keeps a fault that the text reports again after its recovery', () => {
    expect(parseText('08:00 AC restored\n08:10 AC lost')).toMatchObject({ type: 'powerFail', recoveredFault: null });
  });
});

describe('zones', () => {
  it.each([
    ['Intrusion W12', 'W12'],
    ['Intrusion h02', 'H2'],
    ['Intrusion zone: 009', 'W9'],
    ['07 zone alarm', 'W7'],
    ['Alarm zone 3 - 22:15', 'W3'],
    ['Wired zone 2 triggered', 'H2'],
    ['Alarme zone filaire 1', 'H1'],
    ['Intrusion\nArea 1\nZone 12', 'W12'],
    ['Intrusion zone 31', null],
    ['Intrusion H3', null],
    ['Alarme à 12h01', null],
  ])('reads the zone of %j as %s', (text, zoneCode) => {
    expect(parseText(text)).toMatchObject({ type: 'alarm', zoneCode });
  });

  it.each([
    ['W2 door open', 'open'],
    ['W2 door closed', 'closed'],
    ['Zone 2 window is not closed', 'open'],
    ['Puerta abierta zona 2', 'open'],
  ])('reads "%s" as %s', (text, doorState) => {
    expect(parseText(text)).toMatchObject({ type: 'door', zoneCode: 'W2', doorState });
  });

  it('keeps the door state of an alarm', () => {
    expect(parseText('W2 door open alarm')).toMatchObject({ type: 'alarm', zoneCode: 'W2', doorState: 'open' });
  });
});

describe('status replies', () => {
  it('takes the type from the arm state while nothing is wrong', () => {
    expect(parseText('Disarmed\nAC: OK\nBattery: 13.6V\nAlarm: no')).toMatchObject({ type: 'disarm', armState: 'disarmed', recoveredFault: 'powerFail' });
  });

  it('takes the type from a fault and keeps the arm state', () => {
    expect(parseText('System armed AC failed Battery OK')).toMatchObject({ type: 'powerFail', armState: 'away', isRejection: false });
  });

  it('reads the slot of the card that disarmed', () => {
    expect(parseText('Disarmed by RFID card 1')).toMatchObject({ type: 'disarm', slot: 1 });
  });

  it('does not read the timer that armed as a card', () => {
    expect(parseText('Armed by timer 2')).toMatchObject({ type: 'arm', slot: null });
  });
});
