import type { AlertNumber, ContactIdConfig, RfidCard, Schedule, Zone } from '@/lib/database/schema';

/** A record whose slot on the panel needs a command to clear it. */
export type SlotRecord = (Schedule & { action: 'schedSet' }) | (AlertNumber & { action: 'numbersSet' });

type SlotState = Pick<SlotRecord, 'position' | 'isDeleted' | 'mayBeOnPanel'>;

/** A row of any of the five setup tables, with the action that sends it. */
export type SetupRecord
  = | SlotRecord
    | (Zone & { action: 'zoneSet' })
    | (RfidCard & { action: 'rfidSet' })
    | (ContactIdConfig & { action: 'cidSet'; id: string });

export function isSlotRecord(record: SetupRecord): record is SlotRecord {
  return record.action === 'schedSet' || record.action === 'numbersSet';
}

/** True for a deleted number, and for a deleted or disabled schedule. */
export function isInactiveSlot(record: SetupRecord): boolean {
  return isSlotRecord(record) && (record.isDeleted || (record.action === 'schedSet' && !record.enabled));
}

export function needsClearing(record: SetupRecord): boolean {
  return isSlotRecord(record) && isInactiveSlot(record) && record.mayBeOnPanel;
}

export function needsSending(record: SetupRecord): boolean {
  const isUnused = record.action === 'zoneSet' ? record.name === '' : isInactiveSlot(record) && !needsClearing(record);
  return record.syncStatus === 'unsent' && !isUnused;
}

/** Returns the zone code or slot number by which a reply can cite `record`. */
export function getRecordSubject(record: SetupRecord): string | null {
  switch (record.action) {
    case 'zoneSet':
      return record.code;
    case 'rfidSet':
      return String(record.slot);
    case 'schedSet':
    case 'numbersSet':
      return String(record.position);
    case 'cidSet':
      return null;
  }
}

/**
 * Returns the position for a new entry, given the `slots` of its list with the deleted ones. A slot that
 * awaits clearing is the last choice, because reusing it ends the warning about its old content.
 */
export function findFreePosition(positions: number[], slots: SlotState[]): number | null {
  const freePositions = positions.filter(position => !slots.some(slot => slot.position === position && !slot.isDeleted));
  const emptyPosition = freePositions.find(position => !slots.some(slot => slot.position === position && slot.mayBeOnPanel));
  return emptyPosition ?? freePositions[0] ?? null;
}
