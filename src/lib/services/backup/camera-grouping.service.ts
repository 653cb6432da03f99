import type { Database } from '@/lib/database/database';
import type { Camera } from '@/lib/database/schema';
import { cameras } from '@/lib/database/schema';
import { groupBy } from '@/lib/group-by';

/** Reads every camera in one query, oldest first. The key null holds the cameras that have no panel. */
export function groupCamerasByPanelId(database: Database): Map<string | null, Camera[]> {
  return groupBy(database.select().from(cameras).orderBy(cameras.createdAt).all(), camera => camera.panelId);
}
