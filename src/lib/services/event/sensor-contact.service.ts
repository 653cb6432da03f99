import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import type { EventType } from '@/types/event';
import dayjs from 'dayjs';
import { and, desc, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import { events, zones } from '@/lib/database/schema';

/** The panel reports a sensor as lost after this long without contact. */
const SENSOR_LOST_DELAY_HOURS = 4;

const SENSOR_EVENT_TYPES: EventType[] = ['alarm', 'door', 'tamper', 'sensorLowBattery', 'sensorLost'];

function getContactTime(event: PanelEvent): number {
  return event.type === 'sensorLost' ? dayjs(event.at).subtract(SENSOR_LOST_DELAY_HOURS, 'hour').valueOf() : event.at;
}

/** Recomputes `lastSeenAt` for the zone of `changedEvent`, from that zone's newest sensor event. */
export function refreshLastSeenAt(database: Database, changedEvent: PanelEvent): void {
  const { panelId, zoneCode } = changedEvent;
  if (zoneCode === null) {
    return;
  }
  const newestEvent = database
    .select()
    .from(events)
    .where(and(
      eq(events.panelId, panelId),
      eq(events.zoneCode, zoneCode),
      ne(events.source, 'app'),
      or(inArray(events.type, SENSOR_EVENT_TYPES), isNotNull(events.recoveredFault)),
    ))
    .orderBy(desc(events.at), desc(events.sequence))
    .limit(1)
    .get();
  database
    .update(zones)
    .set({ lastSeenAt: newestEvent ? getContactTime(newestEvent) : null })
    .where(and(eq(zones.panelId, panelId), eq(zones.code, zoneCode)))
    .run();
}
