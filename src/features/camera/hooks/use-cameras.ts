import type { Camera } from '@/lib/database/schema';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listCameras } from '@/lib/services/camera/camera-query.service';

export function useCameras(): Camera[] {
  const panel = useActivePanel();
  return useDatabaseQuery(['cameras', panel.id], database => listCameras(database, panel.id));
}
