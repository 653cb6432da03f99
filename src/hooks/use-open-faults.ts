import type { OpenFault } from '@/lib/services/event/fault.service';
import { listOpenFaults } from '@/lib/services/event/fault.service';
import { useDatabaseQuery } from './use-database-query';

export function useOpenFaults(panelId: string): OpenFault[] {
  return useDatabaseQuery(['open-faults', panelId], database => listOpenFaults(database, panelId));
}
