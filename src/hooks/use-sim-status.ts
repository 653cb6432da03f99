import type { SimStatus } from '@/lib/services/panel/sim-status.service';
import { getSimStatus } from '@/lib/services/panel/sim-status.service';
import { useDatabaseQuery } from './use-database-query';

export function useSimStatus(panelId: string): SimStatus {
  return useDatabaseQuery(['sim-status', panelId], database => getSimStatus(database, panelId));
}
