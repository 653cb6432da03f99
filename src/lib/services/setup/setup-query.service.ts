import type { Database } from '@/lib/database/database';
import type { AlertNumber, ContactIdConfig, RfidCard, Schedule } from '@/lib/database/schema';
import type { ScheduleBoundary } from '@/lib/protocol/schedule-boundary';
import type { SetupRecord, SlotRecord } from '@/lib/protocol/setup-record';
import type { SetupAction } from '@/types/command';
import type { SyncStatus } from '@/types/setup';
import { eq } from 'drizzle-orm';
import { alertNumbers, contactIdConfigs, rfidCards, schedules } from '@/lib/database/schema';
import { findEarliestBoundary, findNextScheduleBoundary } from '@/lib/protocol/schedule-boundary';
import { isSlotRecord, needsClearing } from '@/lib/protocol/setup-record';
import { ALERT_NUMBER_KINDS } from '@/types/setup';
import { listZones } from './zone-query.service';

/** `syncStatus` is that of the schedule: the panel may not know a timer that is not confirmed. */
type TimerAction = ScheduleBoundary & { syncStatus: SyncStatus };

export function listRfidCards(database: Database, panelId: string): RfidCard[] {
  return database.select().from(rfidCards).where(eq(rfidCards.panelId, panelId)).orderBy(rfidCards.slot).all();
}

export function listSchedulesWithDeleted(database: Database, panelId: string): Schedule[] {
  return database.select().from(schedules).where(eq(schedules.panelId, panelId)).orderBy(schedules.position).all();
}

export function listSchedules(database: Database, panelId: string): Schedule[] {
  return listSchedulesWithDeleted(database, panelId).filter(schedule => !schedule.isDeleted);
}

export function listAlertNumbersWithDeleted(database: Database, panelId: string): AlertNumber[] {
  const rows = database.select().from(alertNumbers).where(eq(alertNumbers.panelId, panelId)).orderBy(alertNumbers.position).all();
  return ALERT_NUMBER_KINDS.flatMap(kind => rows.filter(row => row.kind === kind));
}

export function listAlertNumbers(database: Database, panelId: string): AlertNumber[] {
  return listAlertNumbersWithDeleted(database, panelId).filter(alertNumber => !alertNumber.isDeleted);
}

export function findContactIdConfig(database: Database, panelId: string): ContactIdConfig | null {
  return database.select().from(contactIdConfigs).where(eq(contactIdConfigs.panelId, panelId)).get() ?? null;
}

function listRecordsOfAction(database: Database, panelId: string, action: SetupAction): SetupRecord[] {
  switch (action) {
    case 'zoneSet':
      return listZones(database, panelId).map(row => ({ ...row, action }));
    case 'rfidSet':
      return listRfidCards(database, panelId).map(row => ({ ...row, action }));
    case 'schedSet':
      return listSchedulesWithDeleted(database, panelId).map(row => ({ ...row, action }));
    case 'numbersSet':
      return listAlertNumbersWithDeleted(database, panelId).map(row => ({ ...row, action }));
    case 'cidSet': {
      const config = findContactIdConfig(database, panelId);
      return config ? [{ ...config, action, id: panelId }] : [];
    }
  }
}

/** Includes deleted slots and zones that are not set up. */
export function listSetupRecords(database: Database, panelId: string, actions: readonly SetupAction[]): SetupRecord[] {
  return actions.flatMap(action => listRecordsOfAction(database, panelId, action));
}

/** Returns the deleted or disabled schedules and numbers that the panel may still hold. */
export function listUnclearedSlots(database: Database, panelId: string): SlotRecord[] {
  return listSetupRecords(database, panelId, ['schedSet', 'numbersSet']).filter(isSlotRecord).filter(needsClearing);
}

export function findNextTimerAction(database: Database, panelId: string): TimerAction | null {
  const timerActions = listSchedules(database, panelId).filter(schedule => schedule.enabled).flatMap((schedule) => {
    const boundary = findNextScheduleBoundary([schedule], Date.now());
    return boundary ? [{ ...boundary, syncStatus: schedule.syncStatus }] : [];
  });
  return findEarliestBoundary(timerActions);
}
