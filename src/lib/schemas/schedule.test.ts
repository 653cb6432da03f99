import { scheduleSchema } from './schedule';

const SCHEDULE = { position: 1, days: 31, armTime: '08:30', disarmTime: '17:30', mode: 'away', enabled: true };

it.each([
  ['days', 0, 'schedules.errors.days'],
  ['days', 128, 'schedules.errors.days'],
  ['armTime', '24:00', 'schedules.errors.time'],
  ['disarmTime', '08:30', 'schedules.errors.equalTimes'],
  ['position', 5, 'schedules.errors.limit'],
])('rejects %s %j', (field, value, message) => {
  expect(scheduleSchema.safeParse({ ...SCHEDULE, [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});
