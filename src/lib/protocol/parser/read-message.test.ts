import { parseText } from '@@/tests/support/parse-text';

describe('outputs', () => {
  it.each([
    ['System disarmed\nRelay 1 off\nRelay 2 on\nRFID switch on', { relay1: false, relay2: true, rfidSwitch: true }],
    ['OUT1=ON OUT2=OFF', { relay1: true, relay2: false }],
    ['Salida 2 activada', { relay2: true }],
    ['Relais 1 désactivé', { relay1: false }],
    ['Ausgang 1 ein', { relay1: true }],
  ])('reads %j', (text, expectedOutputs) => {
    expect(parseText(text).outputs).toEqual(expectedOutputs);
  });

  it('leaves an output without a number for the pending command to identify', () => {
    expect(parseText('Relay is off')).toMatchObject({ outputs: {}, unnamedOutputState: false });
  });

  it.each(['Relay 3 on', 'Relay 1 not on', 'Relay 1 on?', 'Relay 1 on failed', 'Relay 1 on, relay 1 off', 'Relay on/off', 'Relay 1 closed'])('reads no state from "%s"', (text) => {
    const { outputs, unnamedOutputState } = parseText(text);

    expect([outputs, unnamedOutputState]).toEqual([{}, null]);
  });

  it('reads the wording of the vendor', () => {
    expect(parseText('PGM open', { profileId: 'eanmay-st-vgt' }).outputs).toEqual({ relay1: true });
  });
});

describe('acknowledgements', () => {
  it.each([
    ['OK', null, null, null],
    ['Zone W3 saved', 'zoneSet', 'W3', null],
    ['Zone 3 Fire alarm saved', 'zoneSet', 'W3', null],
    ['Card 1 saved', 'rfidSet', null, 1],
    ['Card 1 OK', 'rfidSet', null, 1],
    ['Timer 2 saved', 'schedSet', null, 2],
    ['Timers saved', 'schedSet', null, null],
    ['Numbers saved', 'numbersSet', null, null],
    ['Alarm phone number 3 set OK', 'numbersSet', null, 3],
    ['Contact ID saved', 'cidSet', null, null],
    ['Zeitplan 4 gespeichert', 'schedSet', null, 4],
  ])('reads "%s"', (text, ...[setupAction, zoneCode, slot]) => {
    expect(parseText(text)).toMatchObject({ type: 'other', armState: null, isAcknowledgement: true, setupAction, zoneCode, slot });
  });

  it.each(['GSM OK', 'Saved?', 'Press OK', 'Timer 2 not saved'])('reads none in "%s"', (text) => {
    expect(parseText(text).isAcknowledgement).toBe(false);
  });
});

describe('rejections', () => {
  it.each(['Password error', 'Arm blocked by open window', 'No permission', 'Access denied', 'Not saved', 'Contraseña incorrecta', 'Code erroné', 'Befehl ungültig'])('reads "%s"', (text) => {
    expect(parseText(text)).toMatchObject({ type: 'other', isRejection: true });
  });

  it('reports no state', () => {
    expect(parseText('Arming failed. W4 open. System disarmed')).toMatchObject({ type: 'other', armState: null, doorState: null, zoneCode: 'W4' });
  });

  it('cites the rejected record', () => {
    expect(parseText('Timer 2 error')).toMatchObject({ isRejection: true, setupAction: 'schedSet', slot: 2 });
  });

  it('does not hide an alarm', () => {
    expect(parseText('Fire alarm! Call failed').type).toBe('alarm');
  });
});

describe('taught phrases', () => {
  const taughtPhrases = [
    { text: 'Impianto inserito', meaning: 'away', zoneCode: null },
    { text: 'Armed', meaning: 'other', zoneCode: null },
    { text: 'Allarme cucina', meaning: 'alarm', zoneCode: 'W3' },
  ];

  it('ignores case and spacing', () => {
    expect(parseText(' IMPIANTO\n inserito', { taughtPhrases }).armState).toBe('away');
  });

  it('does not match a part of a text', () => {
    expect(parseText('Impianto inserito tra 30 secondi', { taughtPhrases }).armState).toBeNull();
  });

  it('overrides the vocabulary', () => {
    expect(parseText('Armed', { taughtPhrases })).toMatchObject({ type: 'other', armState: null });
  });

  it('supplies its zone', () => {
    expect(parseText('Allarme cucina', { taughtPhrases })).toMatchObject({ type: 'alarm', zoneCode: 'W3' });
  });
});
