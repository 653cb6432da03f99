import type { Zone } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { ZoneValues } from '@/lib/schemas/zone';
import { and, eq } from 'drizzle-orm';
import { zones } from '@/lib/database/schema';
import { zoneSchema } from '@/lib/schemas/zone';
import { editSetup } from './sync-state.service';

export function saveZone({ database }: AppDependencies, input: ZoneValues & { panelId: string }): Zone {
  const values = zoneSchema.parse(input);
  const isEditedZone = and(eq(zones.panelId, input.panelId), eq(zones.code, values.code));
  return editSetup(database, input.panelId, transaction => transaction.update(zones).set(values).where(isEditedZone).returning().get());
}
