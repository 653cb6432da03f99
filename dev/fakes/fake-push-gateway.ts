import type { PushGateway } from '@/types/capabilities';
import { createBufferedEmitter } from './buffered-emitter';

export type FakePushGateway = PushGateway & { pushText: (text: string) => void };

export function createFakePushGateway(): FakePushGateway {
  const { emit, subscribe } = createBufferedEmitter();
  return { register: async () => {}, onMessage: subscribe, pushText: emit };
}
