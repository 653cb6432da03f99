import type { LinkReceiver } from '@/types/capabilities';
import { createBufferedEmitter } from './buffered-emitter';

export type FakeLinkReceiver = LinkReceiver & { openUrl: (url: string) => void };

export function createFakeLinkReceiver(): FakeLinkReceiver {
  const { emit, subscribe } = createBufferedEmitter();
  return { onUrl: subscribe, openUrl: emit };
}
