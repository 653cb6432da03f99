import { findNextScheduleBoundary } from './schedule-boundary';

const SUNDAY_NIGHT = { days: 64, armTime: '22:30', disarmTime: '06:00', mode: 'home' };

it('finds the next arm time', () => {
  const mondayNoon = new Date(2027, 0, 4, 12).getTime();

  expect(findNextScheduleBoundary([SUNDAY_NIGHT], mondayNoon)).toEqual({ at: new Date(2027, 0, 10, 22, 30).getTime(), armState: 'home' });
});

it('finds the end of a period that began yesterday', () => {
  const mondayNight = new Date(2027, 0, 4, 3).getTime();

  expect(findNextScheduleBoundary([SUNDAY_NIGHT], mondayNight)).toEqual({ at: new Date(2027, 0, 4, 6).getTime(), armState: 'disarmed' });
});

it('returns null without schedules', () => {
  expect(findNextScheduleBoundary([], 0)).toBeNull();
});

it('reports arming where one period ends as the next begins', () => {
  const mondayMorning = { days: 1, armTime: '06:00', disarmTime: '12:00', mode: 'away' };
  const mondayNight = new Date(2027, 0, 4, 3).getTime();

  expect(findNextScheduleBoundary([SUNDAY_NIGHT, mondayMorning], mondayNight)).toMatchObject({ armState: 'away' });
});
