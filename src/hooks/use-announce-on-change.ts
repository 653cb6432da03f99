import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { runWhenUnlocked } from '@/stores/app-lock-store';

/** Has a screen reader announce `message` each time that it changes. */
export function useAnnounceOnChange(message: string): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message !== previousMessageRef.current) {
      previousMessageRef.current = message;
      runWhenUnlocked(() => AccessibilityInfo.announceForAccessibility(message));
    }
  }, [message]);
}
