import type { Database } from '@/lib/database/database';
import type { Camera } from '@/lib/database/schema';
import { eq, isNull, or } from 'drizzle-orm';
import { cameras } from '@/lib/database/schema';
import { groupBy } from '@/lib/group-by';

/** Returns the cameras of `panelId` and those that have no panel, oldest first. */
export function listCameras(database: Database, panelId: string): Camera[] {
  return database.select().from(cameras).where(or(eq(cameras.panelId, panelId), isNull(cameras.panelId))).orderBy(cameras.createdAt).all();
}

/** Reads every camera in one query, oldest first. The key null holds the cameras that have no panel. */
export function groupCamerasByPanelId(database: Database): Map<string | null, Camera[]> {
  return groupBy(database.select().from(cameras).orderBy(cameras.createdAt).all(), camera => camera.panelId);
}

export function findCamera(database: Database, cameraId: string): Camera | null {
  return database.select().from(cameras).where(eq(cameras.id, cameraId)).get() ?? null;
}

export function getCamera(database: Database, cameraId: string): Camera {
  const camera = findCamera(database, cameraId);
  if (!camera) {
    throw new Error(`No camera has cameraId ${cameraId}`);
  }
  return camera;
}
