import type { Database } from '@/lib/database/database';
import type { Command, PanelEvent } from '@/lib/database/schema';
import type { EventType } from '@/types/event';
import { and, desc, eq, sql } from 'drizzle-orm';
import { commands, events } from '@/lib/database/schema';

/** A position in the history. `sequence` orders entries that have the same time. */
export type HistoryCursor = { at: number; sequence: number };

export type HistoryEntry = HistoryCursor & ({ kind: 'event'; event: PanelEvent } | { kind: 'command'; command: Command });

export type HistoryFilter = {
  panelId: string;
  kind: HistoryEntry['kind'];
  /** Null means every type. Applies to events only. */
  type: EventType | null;
  /** Null means every zone. Applies to events only. */
  zoneCode: string | null;
};

type HistoryRange = {
  /** Only older entries are read. Null starts at the newest entry. */
  cursor: HistoryCursor | null;
  limit: number;
};

function listEventEntries(database: Database, { panelId, type, zoneCode }: HistoryFilter, { cursor, limit }: HistoryRange): HistoryEntry[] {
  return database
    .select()
    .from(events)
    .where(and(
      eq(events.panelId, panelId),
      type ? eq(events.type, type) : undefined,
      zoneCode ? eq(events.zoneCode, zoneCode) : undefined,
      cursor ? sql`(${events.at}, ${events.sequence}) < (${cursor.at}, ${cursor.sequence})` : undefined,
    ))
    .orderBy(desc(events.at), desc(events.sequence))
    .limit(limit)
    .all()
    .map(event => ({ kind: 'event', at: event.at, sequence: event.sequence, event }));
}

function listCommandEntries(database: Database, { panelId }: HistoryFilter, { cursor, limit }: HistoryRange): HistoryEntry[] {
  return database
    .select()
    .from(commands)
    .where(and(
      eq(commands.panelId, panelId),
      cursor ? sql`(${commands.createdAt}, ${commands.sequence}) < (${cursor.at}, ${cursor.sequence})` : undefined,
    ))
    .orderBy(desc(commands.createdAt), desc(commands.sequence))
    .limit(limit)
    .all()
    .map(command => ({ kind: 'command', at: command.createdAt, sequence: command.sequence, command }));
}

/** Returns entries newest first. Each filter has an index, so the cost does not depend on the history's size. */
export function listHistoryEntries(database: Database, filter: HistoryFilter, range: HistoryRange): HistoryEntry[] {
  return filter.kind === 'event' ? listEventEntries(database, filter, range) : listCommandEntries(database, filter, range);
}
