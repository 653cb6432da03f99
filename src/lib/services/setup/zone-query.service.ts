import type { Database } from '@/lib/database/database';
import type { Zone } from '@/lib/database/schema';
import { and, eq } from 'drizzle-orm';
import { zones } from '@/lib/database/schema';
import { ZONE_CODES } from '@/types/zone';

/** Returns the 32 zones in the order W1 to W30, H1, H2. */
export function listZones(database: Database, panelId: string): Zone[] {
  const panelZones = database.select().from(zones).where(eq(zones.panelId, panelId)).all();
  return panelZones.sort((first, second) => ZONE_CODES.indexOf(first.code) - ZONE_CODES.indexOf(second.code));
}

export function findZone(database: Database, panelId: string, zoneCode: string | null): Zone | null {
  if (zoneCode === null) {
    return null;
  }
  return database.select().from(zones).where(and(eq(zones.panelId, panelId), eq(zones.code, zoneCode))).get() ?? null;
}
