import type { Database } from '@/lib/database/database';
import type { Camera } from '@/lib/database/schema';
import type { CameraSetup } from '@/lib/schemas/setup-file';
import { eq } from 'drizzle-orm';
import { createId } from '@/lib/database/create-id';
import { cameras } from '@/lib/database/schema';
import { groupBy } from '@/lib/group-by';

export type CameraDiff = {
  added: CameraSetup[];
  matched: { storedCamera: Camera; fileCamera: CameraSetup }[];
  removed: Camera[];
};

/**
 * Matches by `streamUrl`, whose host the schema also requires of `snapshotUrl`. A matched camera keeps
 * its id and so its login, which a file therefore cannot direct to another host.
 */
export function diffCameras(storedCameras: Camera[], fileCameras: CameraSetup[]): CameraDiff {
  const unmatchedCamerasByUrl = groupBy(storedCameras, camera => camera.streamUrl);
  const added: CameraDiff['added'] = [];
  const matched: CameraDiff['matched'] = [];
  for (const fileCamera of fileCameras) {
    const storedCamera = unmatchedCamerasByUrl.get(fileCamera.streamUrl)?.shift();
    if (storedCamera) {
      matched.push({ storedCamera, fileCamera });
    }
    else {
      added.push(fileCamera);
    }
  }
  return { added, matched, removed: [...unmatchedCamerasByUrl.values()].flat() };
}

/** The ids are new, so a secret that survived a reinstall belongs to none of these cameras. */
export function insertCameras(database: Database, panelId: string | null, fileCameras: CameraSetup[]): void {
  for (const fileCamera of fileCameras) {
    database.insert(cameras).values({ ...fileCamera, id: createId(), panelId, createdAt: Date.now() }).run();
  }
}

/** The caller owns the transaction, and deletes the secrets and snapshot files of the removed cameras. */
export function applyCameraDiff(database: Database, panelId: string, { added, matched, removed }: CameraDiff): void {
  insertCameras(database, panelId, added);
  for (const { storedCamera, fileCamera } of matched) {
    const requiresLogin = storedCamera.requiresLogin || fileCamera.requiresLogin;
    database.update(cameras).set({ ...fileCamera, requiresLogin }).where(eq(cameras.id, storedCamera.id)).run();
  }
  for (const camera of removed) {
    database.delete(cameras).where(eq(cameras.id, camera.id)).run();
  }
}
