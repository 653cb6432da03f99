import type { Dialer } from '@/types/capabilities';
import { canOpenURL, openURL } from 'expo-linking';

export const dialer: Dialer = {
  isAvailable: () => canOpenURL('tel:0'),
  async dial(phoneNumber) {
    await openURL(`tel:${phoneNumber}`);
  },
};
