import fc from 'fast-check';
import { CONTROL_ACTIONS } from '@/types/command';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/clock';

const DURATIONS = [1000, 30_000, 4 * MINUTE_MS, 10 * MINUTE_MS - 1, 10 * MINUTE_MS, HOUR_MS, DAY_MS];

const rareBoolean = fc.constantFrom(false, false, false, true);

function defineStep(kind: string, weight: number, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) };
}

/** Each `kind` names a method of the system in `system.ts`. */
const stepArbitrary = fc.oneof(
  defineStep('sendCommand', 6, {
    action: fc.oneof(fc.constantFrom('away', 'home', 'disarm', 'query'), fc.constantFrom(...CONTROL_ACTIONS)),
    composerOutcome: fc.constantFrom('sent', 'sent', 'unknown', 'unknown', 'cancelled', 'error'),
    isLost: rareBoolean,
    echoesPassword: fc.boolean(),
  }),
  defineStep('answerQuestion', 6, { answer: fc.constantFrom('sent', 'sent', 'sent', 'notSent') }),
  defineStep('pressKeypad', 2, { armState: fc.constantFrom('away', 'home', 'disarmed') }),
  defineStep('deliverText', 8, { inboxIndex: fc.constantFrom(0, 0, 0, 1, 2, 3), isDuplicated: rareBoolean, usesOriginalTime: rareBoolean }),
  defineStep('loseText', 1),
  defineStep('deleteEvent', 1, { eventIndex: fc.nat(2) }),
  defineStep('passTime', 4, { duration: fc.constantFrom(...DURATIONS) }),
  defineStep('setClockBack', 1, { duration: fc.constantFrom(...DURATIONS) }),
  defineStep('restartApp', 1),
);

export const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
