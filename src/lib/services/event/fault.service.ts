import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import type { FaultType } from '@/types/event';
import { sql } from 'drizzle-orm';
import { findZone } from '@/lib/services/setup/zone-query.service';
import { FAULT_TYPES } from '@/types/event';
import { ZONE_CODES } from '@/types/zone';
import { recordEvent } from './event.service';

export type OpenFault = {
  panelId: string;
  type: FaultType;
  zoneCode: string | null;
  /** The time of the first report since the last recovery. */
  startedAt: number;
};

/**
 * Derives the faults from the events, so the order of pasting and deletions cannot leave one stale.
 * Each pair of fault type and zone takes two index searches, whatever the length of the history.
 * Events dated after now predate a clock change and are ignored: such a recovery would hide every new fault.
 */
export function listOpenFaults(database: Database, panelId: string): OpenFault[] {
  const now = Date.now();
  return database.all<OpenFault>(sql`
    SELECT fault.panelId, fault.type, fault.zoneCode, fault.at AS startedAt
    FROM json_each(${JSON.stringify(FAULT_TYPES)}) AS faultType
    CROSS JOIN json_each(${JSON.stringify([null, ...ZONE_CODES])}) AS zone
    LEFT JOIN events AS recovery ON recovery.sequence = (
      SELECT sequence FROM events
      WHERE panelId = ${panelId} AND recoveredFault = faultType.value AND zoneCode IS zone.value AND at <= ${now}
      ORDER BY at DESC, sequence DESC LIMIT 1
    )
    CROSS JOIN events AS fault ON fault.sequence = (
      SELECT sequence FROM events
      WHERE panelId = ${panelId} AND type = faultType.value AND zoneCode IS zone.value AND at <= ${now}
        AND (at, sequence) > (coalesce(recovery.at, 0), coalesce(recovery.sequence, 0))
      ORDER BY at, sequence LIMIT 1
    )
    ORDER BY faultType.key, zone.key
  `);
}

/** Records a recovery event, which keeps the repair in the history. Deleting that event reopens the fault. */
export function markFaultFixed({ database }: AppDependencies, { panelId, type, zoneCode }: OpenFault): void {
  database.transaction((transaction) => {
    const sensorName = findZone(transaction, panelId, zoneCode)?.name || null;
    recordEvent(transaction, { panelId, type: 'other', source: 'app', recoveredFault: type, zoneCode, sensorName, rawText: '', at: Date.now() });
  });
}
