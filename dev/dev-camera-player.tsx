import type { ReactNode } from 'react';
import type { CameraPlayerProps } from '@/types/camera-capabilities';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { SystemPlayer } from '@/lib/device/system-player';
import { captureVideoFrame } from './browser/capture-video-frame';

function BrowserPlayer({ ref, onProgress, ...props }: CameraPlayerProps): ReactNode {
  const positionRef = useRef(0);
  useImperativeHandle(ref, () => ({ captureFrame: () => captureVideoFrame(props.source.url, positionRef.current) }));

  function recordProgress(position: number): void {
    positionRef.current = position;
    onProgress(position);
  }

  return <SystemPlayer {...props} ref={null} onProgress={recordProgress} />;
}

function UnreachablePlayer({ onFailure }: CameraPlayerProps): ReactNode {
  useEffect(() => onFailure('connection'), [onFailure]);
  return null;
}

/** Plays HTTP with the production adapter. A source for libVLC is unreachable, because the fake camera serves none. */
export function DevCameraPlayer(props: CameraPlayerProps): ReactNode {
  if (props.source.player === 'vlc') {
    return <UnreachablePlayer {...props} />;
  }
  return Platform.OS === 'web' ? <BrowserPlayer {...props} /> : <SystemPlayer {...props} />;
}
