import type { CameraFailure } from '@/lib/camera/camera-error';
import type { AppDependencies } from '@/lib/dependencies';
import type { CameraPlayerProps } from '@/types/camera-capabilities';
import { CameraError } from '@/lib/camera/camera-error';
import { resolveStreamSource } from '@/lib/camera/stream-source';
import { getCameraCredentials } from './camera-credentials.service';
import { getCamera } from './camera-query.service';

const FIRST_FRAME_TIMEOUT_MS = 10_000;
const STALL_TIMEOUT_MS = 10_000;

export type PlaybackState = {
  status: 'connecting' | 'playing' | 'failed';
  failure?: CameraFailure;
  /** Set while the player must be mounted. */
  playerProps?: Pick<CameraPlayerProps, 'source' | 'onProgress' | 'onFailure'>;
};

/** Runs one attempt to play a camera, and reports each state after the initial `connecting`. Returns a function that stops it. */
export function startPlayback(dependencies: AppDependencies, cameraId: string, onChange: (state: PlaybackState) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let timer = setTimeout(reportFailure, FIRST_FRAME_TIMEOUT_MS, 'timeout');
  let playerProps: PlaybackState['playerProps'];
  let lastPosition: number | undefined;

  function stopPlayback(): void {
    clearTimeout(timer);
    controller.abort();
  }

  function reportFailure(failure: CameraFailure): void {
    if (!signal.aborted) {
      stopPlayback();
      onChange({ status: 'failed', failure });
    }
  }

  function reportProgress(position: number): void {
    if (signal.aborted || position === (lastPosition ?? 0)) {
      return;
    }
    if (lastPosition === undefined) {
      onChange({ status: 'playing', playerProps });
    }
    lastPosition = position;
    clearTimeout(timer);
    timer = setTimeout(reportFailure, STALL_TIMEOUT_MS, 'stall');
  }

  async function connectToStream(): Promise<void> {
    const camera = getCamera(dependencies.database, cameraId);
    const credentials = await getCameraCredentials(dependencies.secretStore, camera);
    const source = await resolveStreamSource(dependencies, { urlTemplate: camera.streamUrl, credentials, signal });
    if (!signal.aborted) {
      playerProps = { source, onProgress: reportProgress, onFailure: reportFailure };
      onChange({ status: 'connecting', playerProps });
    }
  }

  connectToStream().catch(error => reportFailure(error instanceof CameraError ? error.failure : 'playback'));
  return stopPlayback;
}
