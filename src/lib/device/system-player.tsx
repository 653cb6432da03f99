import type { VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import type { CameraPlayerProps } from '@/types/camera-capabilities';
import { useEventListener } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle } from 'react';

const PROGRESS_INTERVAL_SECONDS = 0.5;

function configurePlayer(player: VideoPlayer): void {
  // Requests the stream again when the camera ends the response.
  player.loop = true;
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
}

async function captureFrame(player: VideoPlayer): Promise<Uint8Array> {
  const [thumbnail] = await player.generateThumbnailsAsync([player.currentTime]);
  if (!thumbnail) {
    throw new Error('generateThumbnailsAsync returned no thumbnail');
  }
  const image = await ImageManipulator.manipulate(thumbnail).renderAsync();
  const file = new File((await image.saveAsync({ format: SaveFormat.JPEG })).uri);
  return file.bytes().finally(() => file.delete());
}

/** Plays HTTP and HTTPS only. An RTSP source crashes the process on Android. */
export function SystemPlayer({ ref, source, isMuted, onProgress, onFailure }: CameraPlayerProps): ReactNode {
  const player = useVideoPlayer({ uri: source.url, headers: source.headers }, configurePlayer);

  useImperativeHandle(ref, () => ({ captureFrame: () => captureFrame(player) }), [player]);
  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') {
      player.play();
    }
    else if (status === 'error') {
      onFailure('playback');
    }
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // The position of a live stream also moves while it is buffering.
    if (player.playing) {
      onProgress(currentTime);
    }
  });

  // Android's default SurfaceView can be neither rotated nor clipped.
  return <VideoView player={player} nativeControls={false} contentFit="contain" surfaceType="textureView" style={{ width: '100%', height: '100%' }} />;
}
