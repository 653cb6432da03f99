import type { Database } from '@/lib/database/database';
import type { AlertNumber } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { AlertNumberValues } from '@/lib/schemas/alert-number';
import type { AlertNumberKind } from '@/types/setup';
import { eq } from 'drizzle-orm';
import { createId } from '@/lib/database/create-id';
import { alertNumbers } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { findFreePosition } from '@/lib/protocol/setup-record';
import { alertNumberSchema, findDuplicateNumber } from '@/lib/schemas/alert-number';
import { ALERT_NUMBER_POSITIONS } from '@/types/setup';
import { listAlertNumbers, listAlertNumbersWithDeleted } from './setup-query.service';
import { editSetup } from './sync-state.service';

/** Call it inside `editSetup` or `trackSetupChanges`. */
export function writeAlertNumber(database: Database, panelId: string, values: AlertNumberValues & { isDeleted?: boolean }): void {
  database
    .insert(alertNumbers)
    .values({ ...values, id: createId(), panelId })
    .onConflictDoUpdate({ target: [alertNumbers.panelId, alertNumbers.kind, alertNumbers.position], set: { isDeleted: false, ...values } })
    .run();
}

function getFreePosition(database: Database, panelId: string, kind: AlertNumberKind): number {
  const slots = listAlertNumbersWithDeleted(database, panelId).filter(slot => slot.kind === kind);
  const position = findFreePosition(ALERT_NUMBER_POSITIONS[kind], slots);
  if (position === null) {
    throw new UserFacingError('alertNumbers.errors.limit', `All positions of kind ${kind} are in use for panelId ${panelId}`);
  }
  return position;
}

function writeUniqueNumber(database: Database, panelId: string, input: AlertNumberValues): void {
  const values = alertNumberSchema.parse(input);
  const duplicate = findDuplicateNumber(values, listAlertNumbers(database, panelId).filter(other => other.position !== values.position));
  if (duplicate) {
    throw new UserFacingError(`alertNumbers.errors.duplicate.${values.kind}`, `Number of kind ${values.kind} is already at position ${duplicate.position}`);
  }
  writeAlertNumber(database, panelId, values);
}

/** Adds `number` to the list of each of `kinds`, or to none if one list refuses it. */
export function addAlertNumber({ database }: AppDependencies, input: { panelId: string; number: string; kinds: AlertNumberKind[] }): void {
  const { panelId, number, kinds } = input;
  editSetup(database, panelId, (transaction) => {
    for (const kind of kinds) {
      writeUniqueNumber(transaction, panelId, { kind, number, position: getFreePosition(transaction, panelId, kind) });
    }
  });
}

export function updateAlertNumber({ database }: AppDependencies, input: AlertNumberValues & { panelId: string }): void {
  editSetup(database, input.panelId, transaction => writeUniqueNumber(transaction, input.panelId, input));
}

export function deleteAlertNumber({ database }: AppDependencies, alertNumber: AlertNumber): void {
  editSetup(database, alertNumber.panelId, (transaction) => {
    transaction.update(alertNumbers).set({ isDeleted: true }).where(eq(alertNumbers.id, alertNumber.id)).run();
  });
}
