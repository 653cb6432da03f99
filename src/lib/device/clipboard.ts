import type { Clipboard } from '@/types/capabilities';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
