import type { Zone } from '@/lib/database/schema';
import { listZones } from '@/lib/services/setup/zone-query.service';
import { useDatabaseQuery } from './use-database-query';

export function useZones(panelId: string): Zone[] {
  return useDatabaseQuery(['zones', panelId], database => listZones(database, panelId));
}
