import type { Database } from '@/lib/database/database';
import type { Camera } from '@/lib/database/schema';
import { eq, isNull, or } from 'drizzle-orm';
import { cameras } from '@/lib/database/schema';

/** Returns the cameras of `panelId` and those that have no panel, oldest first. */
export function listCameras(database: Database, panelId: string): Camera[] {
  return database.select().from(cameras).where(or(eq(cameras.panelId, panelId), isNull(cameras.panelId))).orderBy(cameras.createdAt).all();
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
