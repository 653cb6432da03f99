import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { CancellationError } from '@/lib/errors';
import { updatePreferences } from '@/lib/services/settings/preference.service';
import { deleteSchedule } from './schedule.service';
import { findNextTimerAction, listSchedules } from './setup-query.service';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

const readSchedules = () => listSchedules(fixture.database, fixture.panelId);

it('rejects an overlap with a disabled schedule', async () => {
  await fixture.saveSchedule({ enabled: false });

  await expect(fixture.saveSchedule()).rejects.toMatchObject({ messageKey: 'schedules.errors.overlap' });
});

it('does not compare an edited schedule with itself', async () => {
  await fixture.saveSchedule();
  await fixture.saveSchedule({ position: 1, disarmTime: '18:00' });

  expect(readSchedules()).toMatchObject([{ disarmTime: '18:00' }]);
});

it('rejects a fifth schedule', async () => {
  await Promise.all([1, 2, 4, 8].map(days => fixture.saveSchedule({ days })));

  await expect(fixture.saveSchedule({ days: 16 })).rejects.toMatchObject({ messageKey: 'schedules.errors.limit' });
});

it.each([
  ['an edit', () => fixture.saveSchedule({ position: 1, days: 64 })],
  ['a deletion', () => deleteSchedule(fixture.dependencies, readSchedules()[0])],
])('keeps the schedule when authentication for %s is cancelled', async (_, changeSchedule) => {
  await fixture.saveSchedule({ days: 1 });
  updatePreferences(fixture.database, { isAppLockEnabled: true });
  fixture.dependencies.authenticator.result = 'cancelled';

  await expect(changeSchedule()).rejects.toThrow(CancellationError);
  expect(readSchedules()).toMatchObject([{ days: 1 }]);
});

it('finds the next timer action among the enabled schedules', async () => {
  await fixture.saveSchedule({ days: 1, enabled: false });
  await fixture.saveSchedule({ days: 2, armTime: '22:00', disarmTime: '06:00', mode: 'home' });

  expect(findNextTimerAction(fixture.database, fixture.panelId))
    .toEqual({ at: new Date(2027, 0, 5, 22).getTime(), armState: 'home', syncStatus: 'unsent' });
});
