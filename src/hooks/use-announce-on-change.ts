import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader announce `message` each time that it changes. */
export function useAnnounceOnChange(message: string): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message !== previousMessageRef.current) {
      previousMessageRef.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
