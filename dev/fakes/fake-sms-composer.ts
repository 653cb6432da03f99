import type { SmsComposer, SmsResult } from '@/types/capabilities';

export type FakeSmsComposer = SmsComposer & {
  /** Every message that the composer was opened with, oldest first. */
  messages: { to: string; text: string }[];
};

export function createFakeSmsComposer(result: SmsResult): FakeSmsComposer {
  const messages: FakeSmsComposer['messages'] = [];
  return {
    messages,
    isAvailable: async () => true,
    async send(to, text) {
      messages.push({ to, text });
      return result;
    },
  };
}
