import type { Database } from '@/lib/database/database';
import type { AlertNumberValues } from '@/lib/schemas/alert-number';
import type { ContactIdValues } from '@/lib/schemas/contact-id';
import type { RfidCardValues } from '@/lib/schemas/rfid-card';
import type { ScheduleValues } from '@/lib/schemas/schedule';
import type { ZoneValues } from '@/lib/schemas/zone';
import { and, eq, inArray, ne, notInArray, sql } from 'drizzle-orm';
import { createId } from '@/lib/database/create-id';
import { alertNumbers, contactIdConfigs, rfidCards, schedules, zones } from '@/lib/database/schema';
import { writeAlertNumber } from '@/lib/services/setup/alert-number.service';
import { writeContactIdConfig } from '@/lib/services/setup/contact-id.service';
import { writeRfidCard } from '@/lib/services/setup/rfid-card.service';
import { writeSchedule } from '@/lib/services/setup/schedule.service';
import { listAlertNumbersWithDeleted } from '@/lib/services/setup/setup-query.service';
import { trackSetupChanges } from '@/lib/services/setup/sync-state.service';
import { WIRED_ZONE_CODES, ZONE_CODES } from '@/types/zone';

type SetupValues = {
  /** Only the zones that are set up. */
  zones: ZoneValues[];
  rfidCards: RfidCardValues[];
  /** `isDeleted` marks a slot that still needs clearing. */
  schedules: (ScheduleValues & { isDeleted?: boolean })[];
  alertNumbers: (AlertNumberValues & { isDeleted?: boolean })[];
  contactId: ContactIdValues | null;
};

const UNUSED_ZONE: Omit<ZoneValues, 'code'> = { name: '', attribute: 'normal', sensorType: 'other', bypass: false, delayAlarm: false, siren: true };

/** One statement for all 32 zones, which are most of the rows of an import. */
function replaceZones(database: Database, panelId: string, newZones: ZoneValues[]): void {
  const rows = ZONE_CODES.map(code => ({
    ...newZones.find(zone => zone.code === code) ?? UNUSED_ZONE,
    id: createId(),
    panelId,
    code,
    wired: WIRED_ZONE_CODES.includes(code),
  }));
  const set = Object.fromEntries(Object.keys(UNUSED_ZONE).map(column => [column, sql`excluded.${sql.identifier(column)}`]));
  database.insert(zones).values(rows).onConflictDoUpdate({ target: [zones.panelId, zones.code], set }).run();
}

function replaceRfidCards(database: Database, panelId: string, newCards: RfidCardValues[]): void {
  database.delete(rfidCards).where(and(eq(rfidCards.panelId, panelId), notInArray(rfidCards.slot, newCards.map(card => card.slot)))).run();
  newCards.forEach(card => writeRfidCard(database, panelId, card));
}

function replaceSchedules(database: Database, panelId: string, newSchedules: SetupValues['schedules']): void {
  database.update(schedules).set({ isDeleted: true }).where(eq(schedules.panelId, panelId)).run();
  newSchedules.forEach(schedule => writeSchedule(database, panelId, schedule));
}

function replaceAlertNumbers(database: Database, panelId: string, newNumbers: SetupValues['alertNumbers']): void {
  database.update(alertNumbers).set({ isDeleted: true }).where(eq(alertNumbers.panelId, panelId)).run();
  newNumbers.forEach(alertNumber => writeAlertNumber(database, panelId, alertNumber));
}

function replaceContactIdConfig(database: Database, panelId: string, newConfig: ContactIdValues | null): void {
  if (newConfig) {
    writeContactIdConfig(database, panelId, newConfig);
  }
  else {
    database.delete(contactIdConfigs).where(eq(contactIdConfigs.panelId, panelId)).run();
  }
}

/** Another phone may have sent the schedules and numbers in `values`, so deleting one here must clear its slot. */
function markSlotsAsPossiblySent(database: Database, panelId: string, values: SetupValues): void {
  const schedulePositions = values.schedules.map(schedule => schedule.position);
  database
    .update(schedules)
    .set({ mayBeOnPanel: true })
    .where(and(eq(schedules.panelId, panelId), ne(schedules.syncStatus, 'confirmed'), inArray(schedules.position, schedulePositions)))
    .run();

  const numberIds = listAlertNumbersWithDeleted(database, panelId)
    .filter(slot => slot.syncStatus !== 'confirmed' && values.alertNumbers.some(({ kind, position }) => kind === slot.kind && position === slot.position))
    .map(slot => slot.id);
  database.update(alertNumbers).set({ mayBeOnPanel: true }).where(inArray(alertNumbers.id, numberIds)).run();
}

/** Makes the validated `values` the whole setup of `panelId`. An unchanged record keeps its status. The caller owns the transaction. */
export function replaceSetupRecords(database: Database, panelId: string, values: SetupValues): void {
  trackSetupChanges(database, panelId, () => {
    replaceZones(database, panelId, values.zones);
    replaceRfidCards(database, panelId, values.rfidCards);
    replaceSchedules(database, panelId, values.schedules);
    replaceAlertNumbers(database, panelId, values.alertNumbers);
    replaceContactIdConfig(database, panelId, values.contactId);
  });
  markSlotsAsPossiblySent(database, panelId, values);
}
