import type { ShareReceiver } from '@/types/capabilities';
import { createBufferedEmitter } from './buffered-emitter';

export type FakeShareReceiver = ShareReceiver & { shareText: (text: string) => void };

export function createFakeShareReceiver(): FakeShareReceiver {
  const { emit, subscribe } = createBufferedEmitter();
  return { onText: subscribe, shareText: emit };
}
