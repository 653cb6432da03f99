import type { ShareReceiver } from '@/types/capabilities';
import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

export const shareReceiver: ShareReceiver = {
  onText(handler) {
    function deliverSharedTexts(): void {
      const payloads = getSharedPayloads();
      clearSharedPayloads();
      payloads.forEach(payload => handler(payload.value));
    }
    deliverSharedTexts();
    const subscription = addEventListener('url', deliverSharedTexts);
    return () => subscription.remove();
  },
};
