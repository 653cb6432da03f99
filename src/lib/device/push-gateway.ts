import type { PushGateway } from '@/types/capabilities';

/** The app has no push vendor, so this gateway delivers nothing. */
export const pushGateway: PushGateway = {
  register: async () => {},
  onMessage: () => () => {},
};
