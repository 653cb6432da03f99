import type { LinkReceiver } from '@/types/capabilities';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export const linkReceiver: LinkReceiver = {
  onUrl(handler) {
    const launchUrl = getLinkingURL();
    clearInitialURL();
    if (launchUrl !== null) {
      handler(launchUrl);
    }
    const subscription = addEventListener('url', event => handler(event.url));
    return () => subscription.remove();
  },
};
