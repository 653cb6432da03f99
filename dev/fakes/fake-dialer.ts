import type { Dialer } from '@/types/capabilities';

export type FakeDialer = Dialer & { dialedNumbers: string[] };

export function createFakeDialer(): FakeDialer {
  const dialedNumbers: string[] = [];
  return {
    dialedNumbers,
    isAvailable: async () => true,
    async dial(phoneNumber) {
      dialedNumbers.push(phoneNumber);
    },
  };
}
