import { useSyncExternalStore } from 'react';

function subscribeToSeconds(onTick: () => void): () => void {
  const interval = setInterval(onTick, 1000);
  return () => clearInterval(interval);
}

/** Returns the time until `deadline` as "9:12", and renders again every second. */
export function useCountdown(deadline: number): string {
  const seconds = useSyncExternalStore(subscribeToSeconds, () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
