import type { Unsubscribe } from '@/types/capabilities';

type Handler = (value: string) => void;

type BufferedEmitter = {
  emit: Handler;
  subscribe: (handler: Handler) => Unsubscribe;
};

/** Holds the values that are emitted before the app subscribes, as the system does on a cold start. */
export function createBufferedEmitter(): BufferedEmitter {
  const pendingValues: string[] = [];
  let currentHandler: Handler | null = null;

  return {
    emit: value => currentHandler ? currentHandler(value) : void pendingValues.push(value),
    subscribe(handler) {
      currentHandler = handler;
      pendingValues.splice(0).forEach(value => handler(value));
      return () => {
        currentHandler = null;
      };
    },
  };
}
