import type { Panel } from '@/lib/database/schema';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { useDatabaseQuery } from './use-database-query';

export function usePanels(): Panel[] {
  return useDatabaseQuery(['panels'], listPanels);
}
