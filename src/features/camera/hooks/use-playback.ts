import type { PlaybackState } from '@/lib/services/camera/camera-playback.service';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useDependencies } from '@/hooks/use-dependencies';
import { startPlayback } from '@/lib/services/camera/camera-playback.service';
import { useIsAppLocked } from '@/stores/app-lock-store';

const INITIAL_STATE: PlaybackState = { status: 'connecting' };

/** `inactive` counts as visible, because iOS reports it during a permission prompt. */
function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppLocked = useIsAppLocked();
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateChange(status => setIsInBackground(status === 'background'));
  return isFocused && !isAppLocked && !isInBackground;
}

/** Plays the camera while the screen is visible, and connects again each time that it becomes visible. */
export function usePlayback(cameraId: string): { playback: PlaybackState; retryPlayback: () => void } {
  const dependencies = useDependencies();
  const isVisible = useIsScreenVisible();
  const [playback, setPlayback] = useState(INITIAL_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const stopPlayback = startPlayback(dependencies, cameraId, setPlayback);
    return () => {
      stopPlayback();
      setPlayback(INITIAL_STATE);
    };
  }, [dependencies, cameraId, isVisible, retryCount]);

  return { playback, retryPlayback: () => setRetryCount(retryCount + 1) };
}
