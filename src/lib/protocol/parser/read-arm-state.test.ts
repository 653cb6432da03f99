import { parseText } from '@@/tests/support/parse-text';

describe('reports', () => {
  it.each([
    'Your system is now armed.',
    'Alarm status: Armed',
    'Arm OK',
    'Armed by user 2 Olga 08:14',
    'Elm Road 4: Arm by user 2',
    'User 2 arm 22:00',
    'System was armed at 22:00',
    'Home: Armed by Olga',
    'Your home is armed',
    'Ground floor armed',
    'Armed - Anna',
    'Zone 2 bypassed, area 1\nArea 1 armed',
    'Area B armed, no faults',
    'La alarma ha sido armada',
    'Votre alarme a été activée',
    'Alarmanlage wurde scharf geschaltet',
  ])('reads "%s" as armed with an ambiguous mode', (text) => {
    expect(parseText(text)).toMatchObject({ type: 'arm', armState: 'away', isArmModeAmbiguous: true });
  });

  it.each(['Armed away', 'Mode changed to Away', 'Full set by user 1', 'Armado total', 'Mise en marche totale', 'Extern scharf'])('reads "%s" as away', (text) => {
    expect(parseText(text)).toMatchObject({ type: 'arm', armState: 'away', isArmModeAmbiguous: false });
  });

  it.each([
    'Armed (stay)',
    'Armed home: user 1',
    'System in home mode.',
    'Armed, night mode',
    'Perimeter armed!',
    'Shell armed',
    'Armado en casa',
    'Système armé en mode nuit',
    'Anlage intern scharf',
  ])('reads "%s" as home', (text) => {
    expect(parseText(text)).toMatchObject({ type: 'homeArm', armState: 'home' });
  });

  it.each(['Panel disarmed', 'Disarmed, not ready to arm', 'Unset by user 4', 'Estado: desarmado', 'Mise hors service', 'System ist jetzt unscharf'])('reads "%s" as disarmed', (text) => {
    expect(parseText(text)).toMatchObject({ type: 'disarm', armState: 'disarmed' });
  });

  it('reads an echoed command that succeeded', () => {
    expect(parseText('Stay Arm 1 •••• successful').armState).toBe('home');
  });

  it.each([
    ['System armed. Reply 0 to disarm', 'away'],
    ['System disarmed. It will arm at 22:00', 'disarmed'],
    ['System armed\nGPRS: failed', 'away'],
  ])('voids only the other clause of %j', (text, expectedArmState) => {
    expect(parseText(text).armState).toBe(expectedArmState);
  });
});

describe.each([
  ['a negation', ['System isn’t armed', 'No longer armed', 'Armed: No', 'ARMED=0', 'Armed: No AC: OK', 'System not\narmed', 'Not disarmed', 'Sistema no armado', 'Le système n’est pas armé', 'Scharf: nein']],
  ['a failure', ['Away armed unsuccessfully', 'Arm failed battery low', 'Could not be armed', 'Armed - cancelled', 'Armed mode ended', 'Armado fallido', 'Échec de l’armement']],
  ['a question', ['System armed?', 'Is the system armed', '¿Sistema armado?', 'Ist die Anlage scharf']],
  ['a request', ['Please arm', 'Arm the system', 'Send 1 for armed', 'If you leave, arm', 'Bitte Anlage scharf schalten']],
  ['a future form', ['Armed in 30 seconds', 'System will stay armed', 'Arming', 'Armed, pending', 'El sistema será armado', 'Anlage wird scharf']],
  ['a condition', ['When armed, the LED is red', 'Si el sistema está armado']],
  ['a conflict', ['Area 1 armed, area 2 disarmed', 'Area 1 armed\nArea 2 not armed', 'P1: Armed P2: Ready', 'Area 1 armed, area 2 idle', '1 of 4 areas armed', 'Area 1 away armed; area 2 stay armed']],
  ['a past form', ['System rebooting, was armed', 'Last event: Armed']],
  ['a menu', ['1=Arm 0=Disarm', 'Commands:\nARM', '1. Arm', 'Options:\nArm']],
  ['a log', ['Event log\n08:14 Armed', 'Events:\n08:14 Armed', 'Record 12: Armed']],
  ['a timer', ['Arm at 22:00', 'Mon: Disarm 07:00', 'Scharfschaltung um 22:00', 'Timer 1\nArmed 22:00']],
  ['a labelled value', ['Key 1: arm', 'Button A: Stay arm', 'Message 1: System armed', 'PGM1: System armed', 'Power-on state: armed']],
  ['a stored text', ['Armed message: House is armed', 'Taste 1: Scharf', 'Zone 3, away arm']],
  ['an empty value', ['Armed: --', 'Armed areas: -']],
  ['a setting', ['Arm 21:30 OK', 'Timer 2 saved\nArmed 22:00', 'Armed delay 20', 'Arm SMS: on', 'Arm/Disarm SMS: off', 'Auto arm enabled', 'Remote disarm: on', 'Night mode 22:00-06:00']],
  ['an echoed command', ['•••• Arm', '*ARM#', 'Arm command accepted', 'ARM\nBusy', 'Arm, zone 3 open']],
  ['an uncertain mode', ['Home', 'Away', 'Armed\nStay', 'Home\narmed', 'Day mode', 'Pet mode armed', 'Armed in pet mode']],
  ['another subject', ['Zone 4 armed', 'Siren armed', 'Arm rest', 'Armed gang arrested']],
  ['an unknown qualifier', ['System nearly armed', 'System armed faild', 'Armed mode exited']],
])('%s', (_, texts) => {
  it.each(texts)('has no arm state: %j', (text) => {
    expect(parseText(text).armState).toBeNull();
  });
});

describe('vendor wording', () => {
  const VENDOR_TEXTS = [
    ['elkron-cr200', 'MODE?H', 'home'],
    ['elkron-cr200', 'MODE?D', 'disarmed'],
    ['visonic-powermax', 'COTTAGE\n**HOME**', 'home'],
    ['risco-lightsys', 'Set by user 2', 'away'],
  ];

  it.each(VENDOR_TEXTS)('%s reads %j as %s', (profileId, text, expectedArmState) => {
    expect(parseText(text, { profileId }).armState).toBe(expectedArmState);
  });

  it.each(VENDOR_TEXTS)('the default profile ignores the %s text %j', (_, text) => {
    expect(parseText(text).armState).toBeNull();
  });

  it.each([['elkron-cr200', 'MODE?H failed'], ['visonic-powermax', 'NOT AWAY'], ['risco-lightsys', 'Not set']])('%s voids %j', (profileId, text) => {
    expect(parseText(text, { profileId }).armState).toBeNull();
  });
});
