import type { Camera } from '@/lib/database/schema';
import { listCameras } from '@/lib/services/camera/camera-query.service';
import { useActivePanel } from './use-active-panel';
import { useDatabaseQuery } from './use-database-query';

export function useCameras(): Camera[] {
  const panel = useActivePanel();
  return useDatabaseQuery(['cameras', panel.id], database => listCameras(database, panel.id));
}
