import type { Database } from '@/lib/database/database';
import type { Schedule } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { ScheduleFields, ScheduleValues } from '@/lib/schemas/schedule';
import { eq } from 'drizzle-orm';
import { createId } from '@/lib/database/create-id';
import { schedules } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { findOverlappingSchedule } from '@/lib/protocol/schedule-periods';
import { findFreePosition } from '@/lib/protocol/setup-record';
import { scheduleSchema } from '@/lib/schemas/schedule';
import { authenticateIfAppLockIsEnabled } from '@/lib/services/security/access.service';
import { SCHEDULE_POSITIONS } from '@/types/setup';
import { listSchedules, listSchedulesWithDeleted } from './setup-query.service';
import { editSetup } from './sync-state.service';

type ScheduleInput = ScheduleFields & {
  panelId: string;
  /** Omit it to add a schedule. */
  position?: number;
};

/** Call it inside `editSetup` or `trackSetupChanges`. */
export function writeSchedule(database: Database, panelId: string, values: ScheduleValues & { isDeleted?: boolean }): void {
  database
    .insert(schedules)
    .values({ ...values, id: createId(), panelId })
    .onConflictDoUpdate({ target: [schedules.panelId, schedules.position], set: { isDeleted: false, ...values } })
    .run();
}

function getFreePosition(database: Database, panelId: string): number {
  const position = findFreePosition(SCHEDULE_POSITIONS, listSchedulesWithDeleted(database, panelId));
  if (position === null) {
    throw new UserFacingError('schedules.errors.limit', `All ${SCHEDULE_POSITIONS.length} schedule positions of panelId ${panelId} are in use`);
  }
  return position;
}

function assertNoOverlap(database: Database, panelId: string, values: ScheduleValues): void {
  const conflict = findOverlappingSchedule(values, listSchedules(database, panelId).filter(other => other.position !== values.position));
  if (conflict) {
    const description = `Schedule at position ${values.position} overlaps position ${conflict.position}`;
    throw new UserFacingError('schedules.errors.overlap', description, { schedule: `${conflict.armTime}–${conflict.disarmTime}` });
  }
}

export async function saveSchedule(dependencies: AppDependencies, input: ScheduleInput): Promise<void> {
  const { panelId } = input;
  await authenticateIfAppLockIsEnabled(dependencies);
  editSetup(dependencies.database, panelId, (transaction) => {
    const values = scheduleSchema.parse({ ...input, position: input.position ?? getFreePosition(transaction, panelId) });
    assertNoOverlap(transaction, panelId, values);
    writeSchedule(transaction, panelId, values);
  });
}

export async function deleteSchedule(dependencies: AppDependencies, schedule: Schedule): Promise<void> {
  await authenticateIfAppLockIsEnabled(dependencies);
  editSetup(dependencies.database, schedule.panelId, (transaction) => {
    transaction.update(schedules).set({ isDeleted: true }).where(eq(schedules.id, schedule.id)).run();
  });
}
