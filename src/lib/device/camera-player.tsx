import type { ReactNode } from 'react';
import type { CameraPlayerProps } from '@/types/camera-capabilities';
import { SystemPlayer } from './system-player';
import { VlcPlayer } from './vlc-player';

export function CameraPlayer(props: CameraPlayerProps): ReactNode {
  return props.source.player === 'system' ? <SystemPlayer {...props} /> : <VlcPlayer {...props} />;
}
