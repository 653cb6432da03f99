import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { EmergencyDetails } from '@/lib/schemas/panel';
import type { Ingestion } from '@/lib/services/message/message.service';
import type { EventType } from '@/types/event';
import { and, desc, eq, lte } from 'drizzle-orm';
import { events, panels } from '@/lib/database/schema';
import { emergencyDetailsSchema } from '@/lib/schemas/panel';
import { authenticateIfAnyPanelIsControlOnly } from '@/lib/services/security/access.service';

/** The panel's tamper switch raises an alarm too. */
const ALARM_EVENT_TYPES: EventType[] = ['alarm', 'tamper'];

/** Long enough for an alarm in the night that is read in the morning. */
const RECENT_ALARM_MS = 12 * 60 * 60 * 1000;

export function findNewestAlarm(database: Database, panelId: string): PanelEvent | null {
  // One query for each type: with `IN`, SQLite could not read the index in time order.
  const alarms = ALARM_EVENT_TYPES.flatMap(type => database
    .select()
    .from(events)
    .where(and(eq(events.panelId, panelId), eq(events.type, type), lte(events.at, Date.now())))
    .orderBy(desc(events.at), desc(events.sequence))
    .limit(1)
    .all());
  return alarms.sort((first, second) => second.at - first.at || second.sequence - first.sequence)[0] ?? null;
}

export function isRecentAlarm(event: PanelEvent, now: number): boolean {
  return ALARM_EVENT_TYPES.includes(event.type) && now - event.at < RECENT_ALARM_MS;
}

/** False for an old alarm, and for one that the user's own command started. */
export function needsAlarmResponse({ event, answeredCommand }: Ingestion): boolean {
  return isRecentAlarm(event, Date.now()) && answeredCommand?.oneKeyMode !== 'outdoorAlarm';
}

export async function saveEmergencyDetails(dependencies: AppDependencies, input: EmergencyDetails & { panelId: string }): Promise<void> {
  const details = emergencyDetailsSchema.parse(input);
  await authenticateIfAnyPanelIsControlOnly(dependencies);
  dependencies.database.update(panels).set(details).where(eq(panels.id, input.panelId)).run();
}
