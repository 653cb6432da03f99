import { getEventText, getEventTitle } from './describe-event';
import { initializeI18n } from './initialize-i18n';

const { t } = initializeI18n();

function createEvent(values) {
  return { type: 'other', source: 'paste', zoneCode: null, sensorName: null, rfidSlot: null, outputs: {}, ...values };
}

describe('getEventTitle', () => {
  it.each([
    ['Alarm · Kitchen PIR', { type: 'alarm', zoneCode: 'W3', sensorName: 'Kitchen PIR' }],
    ['Alarm · W3', { type: 'alarm', zoneCode: 'W3' }],
    ['Patio door opened', { type: 'door', doorState: 'open', zoneCode: 'W2', sensorName: 'Patio door' }],
    ['Door or window closed', { type: 'door', doorState: 'closed' }],
    ['Disarmed · Anna', { type: 'disarm', rfidSlot: 1, sensorName: 'Anna' }],
    ['Disarmed · Card 2', { type: 'disarm', rfidSlot: 2 }],
    ['Relay 1 on, Relay 2 off', { outputs: { relay2: false, relay1: true } }],
    ['Tamper cleared', { recoveredFault: 'tamper' }],
    ['Marked as fixed: Tamper', { recoveredFault: 'tamper', source: 'app' }],
  ])('returns "%s"', (expectedTitle, values) => {
    expect(getEventTitle(createEvent(values), t)).toBe(expectedTitle);
  });
});

describe('getEventText', () => {
  it('does not attribute a fault that was marked fixed to the panel', () => {
    expect(getEventText(createEvent({ recoveredFault: 'tamper', source: 'app' }), t)).toBe('On this phone, not by the panel');
  });
});
