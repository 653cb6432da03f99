import { parseText } from '@@/tests/support/parse-text';
import fc from 'fast-check';
import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';
import { EVENT_TYPES } from '@/types/event';
import { getLexicon } from './lexicon';

fc.configureGlobal({ seed: 20270104, numRuns: 1000 });

const ARM_TEXTS = [
  ['System armed', 'away'],
  ['System home armed', 'home'],
  ['Armed in stay mode', 'home'],
  ['System disarmed by user 2', 'disarmed'],
  ['Alarm not armed', null],
  ['Arm failed, door open', null],
  ['System will be armed', null],
];
/** If a zone has their keywords as its name, these could also be alerts about that zone. */
const AMBIGUOUS_ARM_TEXTS = [['Alarm disarmed', 'disarmed'], ['Home armed\nBattery low', 'home']];
const ALERT_TEXTS = ['Alarm W3', 'Zone 4 battery low', 'Relay 2: on', 'Timer 2 saved', 'Système désarmé', 'Tür geöffnet - Zone 3'];

const armWord = fc.constantFrom(...ARM_TEXTS.flatMap(([text]) => text.split(/\W+/)));
const word = fc.oneof(armWord, fc.constantFrom(...getLexicon('default').tokens), fc.string({ maxLength: 6 }));
const name = fc.array(word, { minLength: 1, maxLength: 3 }).map(words => words.join(' '));
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.array(word, { maxLength: 30 }).map(words => words.join(' ')));

it('returns an event type for any text, name and profile', () => {
  fc.assert(fc.property(anyText, anyText, fc.constantFrom(...BUILT_IN_PROFILES), (text, zoneName, profile) => {
    expect(EVENT_TYPES).toContain(parseText(text, { profileId: profile.id, zoneNames: { W1: zoneName } }).type);
  }));
});

describe('invariance', () => {
  const text = fc.oneof(fc.constantFrom(...ALERT_TEXTS, ...ARM_TEXTS.map(([armText]) => armText)), name);

  it('ignores case', () => {
    fc.assert(fc.property(text, fc.infiniteStream(fc.boolean()), (originalText, upperCaseFlags) => {
      const changedText = originalText.replace(/./g, character => upperCaseFlags.next().value ? character.toUpperCase() : character.toLowerCase());

      expect(parseText(changedText)).toEqual(parseText(originalText));
    }));
  });

  it('ignores spacing and invisible characters', () => {
    fc.assert(fc.property(text, fc.infiniteStream(fc.constantFrom('  ', '\t', '\u00A0', ' \u200B', '\u202F')), (originalText, spaces) => {
      const changedText = `\uFEFF ${originalText} \n`.replaceAll('\n', ' \r\n ').replace(/ /g, () => spaces.next().value);

      expect(parseText(changedText)).toEqual(parseText(originalText));
    }));
  });
});

describe('zone names', () => {
  it('never give an alert an arm state', () => {
    const alert = fc.constantFrom('Alarm W5 {name}', 'Alarm zone 5 {name}', '{name} alarm', 'Alarm!\n{name}', '{name} open', 'Low battery: {name}', 'W5 {name}');

    fc.assert(fc.property(alert, name, (alertTemplate, zoneName) => {
      expect(parseText(alertTemplate.replace('{name}', () => zoneName), { zoneNames: { W5: zoneName } }).armState).toBeNull();
    }));
  });

  it('never change the arm state of a report', () => {
    fc.assert(fc.property(fc.constantFrom(...ARM_TEXTS), name, ([text, expectedArmState], zoneName) => {
      expect(parseText(`${text}\n08:14`, { zoneNames: { W5: zoneName } }).armState).toBe(expectedArmState);
    }));
  });

  it('never give an ambiguous text another arm state', () => {
    fc.assert(fc.property(fc.constantFrom(...AMBIGUOUS_ARM_TEXTS), name, ([text, expectedArmState], zoneName) => {
      expect([expectedArmState, null]).toContain(parseText(text, { zoneNames: { W5: zoneName } }).armState);
    }));
  });

  it('never change the arm state of a status reply that lists the zone', () => {
    fc.assert(fc.property(fc.constantFrom(...ARM_TEXTS), name, ([text, expectedArmState], zoneName) => {
      expect(parseText(`${text}\nW5 ${zoneName} closed`, { zoneNames: { W5: zoneName } }).armState).toBe(expectedArmState);
    }));
  });
});
