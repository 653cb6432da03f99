import type { CameraPlayerHandle, CameraPlayerProps } from '@/types/camera-capabilities';
import { useEffect, useImperativeHandle } from 'react';

/** The start of a JPEG file. */
export const FAKE_FRAME = Uint8Array.of(0xFF, 0xD8, 0xFF, 0xE0);

export type FakePlayerState = CameraPlayerHandle & {
  /** Null while no player is mounted. A test raises the player's events through these. */
  props: CameraPlayerProps | null;
};

type FakeCameraPlayer = {
  CameraPlayer: (props: CameraPlayerProps) => null;
  playerState: FakePlayerState;
};

export function createFakeCameraPlayer(): FakeCameraPlayer {
  const playerState: FakePlayerState = { props: null, captureFrame: async () => FAKE_FRAME };

  function CameraPlayer(props: CameraPlayerProps): null {
    useImperativeHandle(props.ref, () => playerState, []);
    useEffect(() => {
      playerState.props = props;
      return () => {
        playerState.props = null;
      };
    }, [props]);
    return null;
  }

  return { CameraPlayer, playerState };
}
