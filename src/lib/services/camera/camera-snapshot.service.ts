import type { SnapshotImage } from '@/lib/camera/snapshot-image';
import type { Camera } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { CameraPlayerHandle } from '@/types/camera-capabilities';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { resolveWithinTimeout } from '@/lib/camera/promise-timeout';
import { fetchSnapshotImage, parseSnapshotImage } from '@/lib/camera/snapshot-image';
import { createId } from '@/lib/database/create-id';
import { cameras } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { getCameraCredentials } from './camera-credentials.service';
import { getCamera } from './camera-query.service';

const FRAME_CAPTURE_TIMEOUT_MS = 10_000;

export type SnapshotRequest = {
  cameraId: string;
  /** Null unless the stream is playing. */
  player: CameraPlayerHandle | null;
};

/** Call it after the rows no longer refer to the files. It never throws, because that change is already committed. */
export function deleteSnapshotFiles({ snapshotStore }: AppDependencies, cameraRows: Pick<Camera, 'lastSnapshotUri'>[]): void {
  for (const fileName of cameraRows.flatMap(camera => camera.lastSnapshotUri ?? [])) {
    try {
      snapshotStore.deleteFile(fileName);
    }
    catch {
      // An unreferenced file in the app's private directory is never shown.
    }
  }
}

async function capturePlayerFrame(player: CameraPlayerHandle | null): Promise<SnapshotImage> {
  const bytes = player && await resolveWithinTimeout(player.captureFrame(), FRAME_CAPTURE_TIMEOUT_MS).catch(() => null);
  if (!bytes) {
    throw new UserFacingError('camera.errors.frameCapture', `captureFrame gave no frame within ${FRAME_CAPTURE_TIMEOUT_MS} ms`);
  }
  return parseSnapshotImage(bytes);
}

/** Prefers the snapshot URL, whose image has the camera's full resolution. */
async function captureImage(dependencies: AppDependencies, { cameraId, player }: SnapshotRequest): Promise<SnapshotImage> {
  const camera = getCamera(dependencies.database, cameraId);
  if (camera.snapshotUrl === null) {
    return capturePlayerFrame(player);
  }
  try {
    return await fetchSnapshotImage(dependencies, camera.snapshotUrl, await getCameraCredentials(dependencies.secretStore, camera));
  }
  catch (error) {
    if (!player) {
      throw error;
    }
    return capturePlayerFrame(player);
  }
}

/** Captures an image, stores it as the camera's last snapshot, and resolves to its file name. */
async function takeSnapshot(dependencies: AppDependencies, request: SnapshotRequest): Promise<string> {
  const { database, snapshotStore } = dependencies;
  const { bytes, extension } = await captureImage(dependencies, request);
  const camera = getCamera(database, request.cameraId);

  const fileName = `nightlatch-${dayjs().format('YYYYMMDD-HHmmss')}-${createId().slice(0, 8)}.${extension}`;
  const lastSnapshot = { lastSnapshotUri: fileName, lastSnapshotAt: Date.now() };
  try {
    snapshotStore.writeFile(fileName, bytes);
    database.update(cameras).set(lastSnapshot).where(eq(cameras.id, camera.id)).run();
  }
  catch (error) {
    deleteSnapshotFiles(dependencies, [lastSnapshot]);
    throw error;
  }
  deleteSnapshotFiles(dependencies, [camera]);
  return fileName;
}

export async function saveSnapshot(dependencies: AppDependencies, request: SnapshotRequest): Promise<void> {
  const { gallery, snapshotStore } = dependencies;
  // The capture comes first, so that the permission prompt does not delay it.
  const fileName = await takeSnapshot(dependencies, request);
  if (!await gallery.requestPermission()) {
    throw new UserFacingError('camera.errors.galleryPermission', 'Gallery.requestPermission returned false');
  }
  await gallery.saveImage(snapshotStore.getUri(fileName)).catch(() => {
    throw new UserFacingError('camera.errors.gallerySave', `Gallery.saveImage rejected for ${fileName}`);
  });
}

export async function shareSnapshot(dependencies: AppDependencies, request: SnapshotRequest): Promise<void> {
  const fileName = await takeSnapshot(dependencies, request);
  await dependencies.snapshotStore.shareFile(fileName).catch(() => {
    throw new UserFacingError('camera.errors.share', `SnapshotStore.shareFile rejected for ${fileName}`);
  });
}
