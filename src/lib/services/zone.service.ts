import type { Database } from '@/lib/database/database';
import type { Zone } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { ZoneValues } from '@/lib/schemas/zone';
import { and, eq } from 'drizzle-orm';
import { zones } from '@/lib/database/schema';
import { zoneSchema } from '@/lib/schemas/zone';
import { editSetup } from './sync-state.service';

/** Call it inside `editSetup` or `trackSetupChanges`. */
export function writeZone(database: Database, panelId: string, values: ZoneValues): Zone {
  return database.update(zones).set(values).where(and(eq(zones.panelId, panelId), eq(zones.code, values.code))).returning().get();
}

export function saveZone({ database }: AppDependencies, input: ZoneValues & { panelId: string }): Zone {
  return editSetup(database, input.panelId, transaction => writeZone(transaction, input.panelId, zoneSchema.parse(input)));
}
