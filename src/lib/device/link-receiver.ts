import type { LinkReceiver } from '@/types/capabilities';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Relies on `plugins/with-stale-intent-reset.js`, which stops Android from repeating an old launch URL. */
export const linkReceiver: LinkReceiver = {
  onUrl(handler) {
    // expo-linking keeps every URL as the launch URL, which the next subscriber would receive again.
    function deliverUrl(url: string): void {
      clearInitialURL();
      handler(url);
    }

    const launchUrl = getLinkingURL();
    if (launchUrl) {
      deliverUrl(launchUrl);
    }
    const subscription = addEventListener('url', event => deliverUrl(event.url));
    return () => subscription.remove();
  },
};
