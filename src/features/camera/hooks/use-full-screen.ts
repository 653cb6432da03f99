import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** Full screen ends on Android's back button, and as soon as `isPlaying` is false. */
export function useFullScreen(isPlaying: boolean): { isFullScreen: boolean; toggleFullScreen: () => void } {
  const [isFullScreen, setIsFullScreen] = useState(false);
  if (isFullScreen && !isPlaying) {
    setIsFullScreen(false);
  }

  useEffect(() => {
    if (!isFullScreen) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsFullScreen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isFullScreen]);

  return { isFullScreen, toggleFullScreen: () => setIsFullScreen(!isFullScreen) };
}
