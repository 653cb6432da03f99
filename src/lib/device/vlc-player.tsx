import type { Directory } from 'expo-file-system';
import type { Dialog, LibVlcPlayerViewRef } from 'expo-libvlc-player';
import type { ReactNode } from 'react';
import type { CameraPlayerProps } from '@/types/camera-capabilities';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { LibVlcPlayerView } from 'expo-libvlc-player';
import { useImperativeHandle, useRef } from 'react';
import { createEmptyCacheDirectory } from './cache-directory';

/** The native view creates no player if its options are empty, and a new one whenever they change. */
const VLC_OPTIONS = ['--rtsp-tcp'];
const SNAPSHOT_POLL_INTERVAL_MS = 200;
const SNAPSHOT_POLL_COUNT = 25;

/** iOS reports a snapshot before its file exists, so this waits for a file whose size has stopped changing. */
async function waitForFile(directory: Directory): Promise<File> {
  let previousSize = 0;
  for (let pollIndex = 0; pollIndex < SNAPSHOT_POLL_COUNT; pollIndex += 1) {
    await new Promise(resolve => setTimeout(resolve, SNAPSHOT_POLL_INTERVAL_MS));
    const file = directory.list().find(entry => entry instanceof File);
    if (file && file.size > 0 && file.size === previousSize) {
      return file;
    }
    previousSize = file?.size ?? 0;
  }
  throw new Error(`libVLC wrote no snapshot within ${SNAPSHOT_POLL_COUNT * SNAPSHOT_POLL_INTERVAL_MS} ms`);
}

async function captureFrame(view: LibVlcPlayerViewRef | null): Promise<Uint8Array> {
  const directory = createEmptyCacheDirectory('vlc-snapshot');
  // Android crashes unless this is the plain path of an existing directory.
  await view?.snapshot(decodeURIComponent(new URL(directory.uri).pathname));
  const file = await waitForFile(directory);
  return file.bytes().finally(() => file.delete());
}

export function VlcPlayer({ ref, source, isMuted, onProgress, onFailure }: CameraPlayerProps): ReactNode {
  const viewRef = useRef<LibVlcPlayerViewRef>(null);
  useImperativeHandle(ref, () => ({ captureFrame: () => captureFrame(viewRef.current) }), []);
  // Unlike expo-video, this library lets the screen turn off during playback.
  useKeepAwake();

  function handleError({ error }: { error: string }): void {
    // A failed snapshot raises the same event, while playback continues.
    if (!error.includes('snapshot')) {
      onFailure('connection');
    }
  }

  // Login and error dialogs raise the same event. After a 401 response, the title is "RTSP authentication".
  function handleDialog({ title }: Dialog): void {
    onFailure(/authentication/i.test(title) ? 'login' : 'connection');
  }

  return (
    <LibVlcPlayerView
      ref={viewRef}
      source={source.url}
      options={VLC_OPTIONS}
      mute={isMuted}
      style={{ flex: 1 }}
      onTimeChanged={({ time }) => onProgress(time)}
      onEncounteredError={handleError}
      onDialogDisplay={handleDialog}
    />
  );
}
