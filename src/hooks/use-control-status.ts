import type { ControlStatus } from '@/lib/services/command/control-status.service';
import { getControlStatus } from '@/lib/services/command/control-status.service';
import { useDatabaseQuery } from './use-database-query';

export function useControlStatus(panelId: string): ControlStatus {
  return useDatabaseQuery(['control-status', panelId], database => getControlStatus(database, panelId));
}
