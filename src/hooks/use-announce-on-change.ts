import { useEffect, useRef } from 'react';
import { announceMessage } from '@/components/ui';

/** Has a screen reader announce `message` each time that it changes, unless it changes to null. */
export function useAnnounceOnChange(message: string | null): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message !== null && message !== previousMessageRef.current) {
      announceMessage(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
