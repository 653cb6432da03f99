import fc from 'fast-check';
import { findOverlappingSchedule, listArmedPeriods } from './schedule-periods';

const MINUTES_PER_WEEK = 7 * 1440;

/** Times close to a multiple of 6 hours make touching and one-minute overlaps frequent. */
const minuteArbitrary = fc.oneof(fc.nat(1439), fc.constantFrom(0, 1, 359, 360, 361, 720, 1080, 1439));
const daysArbitrary = fc.oneof(fc.integer({ min: 1, max: 127 }), fc.constantFrom(1, 2, 32, 64));
const timerArbitrary = fc
  .record({ days: daysArbitrary, armMinute: minuteArbitrary, disarmMinute: minuteArbitrary })
  .filter(timer => timer.armMinute !== timer.disarmMinute);

function toSchedule({ days, armMinute, disarmMinute }) {
  const formatTime = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
  return { days, armTime: formatTime(armMinute), disarmTime: formatTime(disarmMinute) };
}

/** Runs a clock from each arm time until it shows the disarm time. */
function listArmedMinutes({ days, armMinute, disarmMinute }) {
  const armedMinutes = [];
  for (const dayIndex of [0, 1, 2, 3, 4, 5, 6].filter(index => days & (1 << index))) {
    for (let minute = dayIndex * 1440 + armMinute; minute % 1440 !== disarmMinute; minute += 1) {
      armedMinutes.push(minute % MINUTES_PER_WEEK);
    }
  }
  return armedMinutes;
}

it('finds an overlap exactly when a minute-by-minute model of the week does', () => {
  fc.assert(fc.property(timerArbitrary, timerArbitrary, (first, second) => {
    const firstMinutes = new Set(listArmedMinutes(first));
    const expectedOverlap = listArmedMinutes(second).some(minute => firstMinutes.has(minute));

    expect(findOverlappingSchedule(toSchedule(first), [toSchedule(second)]) !== null).toBe(expectedOverlap);
  }), { seed: 1, numRuns: 1000 });
});

it('continues a Sunday night on Monday', () => {
  expect(listArmedPeriods({ days: 64, armTime: '22:00', disarmTime: '06:00' })).toEqual([
    { day: 'sunday', startMinute: 1320, endMinute: 1440 },
    { day: 'monday', startMinute: 0, endMinute: 360 },
  ]);
});

it('has no period on the next day when the schedule ends at midnight', () => {
  expect(listArmedPeriods({ days: 1, armTime: '22:00', disarmTime: '00:00' })).toEqual([{ day: 'monday', startMinute: 1320, endMinute: 1440 }]);
});
