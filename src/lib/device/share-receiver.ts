import type { ShareReceiver } from '@/types/capabilities';
import { addEventListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** Both platforms store the shared payloads and then open `nightlatch://expo-sharing`. */
export const shareReceiver: ShareReceiver = {
  onText(handler) {
    function deliverSharedTexts(): void {
      // Android labels a text as `url` if it looks like a web address. Any other type has a file URI as its value.
      const payloads = getSharedPayloads().filter(({ shareType }) => shareType === 'text' || shareType === 'url');
      clearSharedPayloads();
      payloads.forEach(payload => handler(payload.value));
    }

    deliverSharedTexts();
    const subscription = addEventListener('url', deliverSharedTexts);
    return () => subscription.remove();
  },
};
