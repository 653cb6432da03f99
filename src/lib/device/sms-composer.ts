import type { SmsComposer } from '@/types/capabilities';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

export const smsComposer: SmsComposer = {
  isAvailable: isAvailableAsync,
  async send(to, text) {
    const { result } = await sendSMSAsync(to, text);
    return result;
  },
};
