import type { Database } from '@/lib/database/database';
import type { Schedule } from '@/lib/database/schema';
import type { SetupRecord } from '@/lib/protocol/setup-record';
import type { SyncState } from '@/lib/protocol/sync-attempt';
import type { CommandProfile } from '@/types/profile';
import { eq } from 'drizzle-orm';
import { alertNumbers, contactIdConfigs, rfidCards, schedules, zones } from '@/lib/database/schema';
import { hasChangedForPanel } from '@/lib/protocol/setup-text';
import { UNSENT_STATE } from '@/lib/protocol/sync-attempt';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { assertSetupIsAllowed } from '@/lib/services/security/access.service';
import { SETUP_ACTIONS } from '@/types/command';
import { listSetupRecords } from './setup-query.service';

const SETUP_TABLES = {
  zoneSet: { table: zones, idColumn: zones.id },
  rfidSet: { table: rfidCards, idColumn: rfidCards.id },
  schedSet: { table: schedules, idColumn: schedules.id },
  numbersSet: { table: alertNumbers, idColumn: alertNumbers.id },
  cidSet: { table: contactIdConfigs, idColumn: contactIdConfigs.panelId },
};

/** The caller owns the transaction. */
export function updateSyncState(database: Database, record: SetupRecord, state: Partial<SyncState> & { mayBeOnPanel?: boolean }): void {
  const { table, idColumn } = SETUP_TABLES[record.action];
  database.update(table).set(state).where(eq(idColumn, record.id)).run();
}

/** Makes every setup record of `panelId` ready to send again. The caller owns the transaction. */
export function markSetupUnsent(database: Database, panelId: string): void {
  for (const { table } of Object.values(SETUP_TABLES)) {
    database.update(table).set(UNSENT_STATE).where(eq(table.panelId, panelId)).run();
  }
}

/** A record that was sent with another template or attribute code is no longer known to be on the panel. The caller owns the transaction. */
export function markRecordsUnsentAfterProfileChange(database: Database, panelId: string, previousProfile: CommandProfile): void {
  const profile = getProfile(database, getPanel(database, panelId).profileId);
  for (const record of listSetupRecords(database, panelId, SETUP_ACTIONS)) {
    const hasNewCode = record.action === 'zoneSet' && previousProfile.attributeCodes[record.attribute] !== profile.attributeCodes[record.attribute];
    if (hasNewCode || previousProfile.templates[record.action] !== profile.templates[record.action]) {
      updateSyncState(database, record, UNSENT_STATE);
    }
  }
}

/** Records the times that the panel may still run after an edit of `previousSchedule`. */
function storePreviousTimes(database: Database, previousSchedule: Schedule): void {
  const { id, days, armTime, disarmTime, mode, syncStatus, mayBeOnPanel } = previousSchedule;
  const olderTimes = syncStatus === 'confirmed' ? [] : previousSchedule.previousTimes;
  const previousTimes = mayBeOnPanel ? [...olderTimes, { days, armTime, disarmTime, mode }] : [];
  database.update(schedules).set({ previousTimes }).where(eq(schedules.id, id)).run();
}

/** Runs `writeRecords`, then marks as unsent each record whose command it changed. The caller owns the transaction. */
export function trackSetupChanges<T>(database: Database, panelId: string, writeRecords: () => T): T {
  const profile = getProfile(database, getPanel(database, panelId).profileId);
  const previousRecords = new Map(listSetupRecords(database, panelId, SETUP_ACTIONS).map(record => [record.id, record]));
  const result = writeRecords();

  for (const record of listSetupRecords(database, panelId, SETUP_ACTIONS)) {
    const previousRecord = previousRecords.get(record.id);
    if (previousRecord && hasChangedForPanel(previousRecord, record, profile)) {
      updateSyncState(database, record, UNSENT_STATE);
      if (previousRecord.action === 'schedSet') {
        storePreviousTimes(database, previousRecord);
      }
    }
  }
  return result;
}

/** The transaction for every edit that the user makes to a setup record. */
export function editSetup<T>(database: Database, panelId: string, writeRecords: (transaction: Database) => T): T {
  assertSetupIsAllowed(database, panelId);
  return database.transaction(transaction => trackSetupChanges(transaction, panelId, () => writeRecords(transaction)));
}
