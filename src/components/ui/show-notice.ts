import type { MessageOptions } from 'react-native-flash-message';
import { showMessage } from 'react-native-flash-message';
import { runWhenUnlocked } from '@/stores/app-lock-store';
import { announceMessage } from './announce-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export type Notice = {
  message: string;
  tone: 'positive' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
};

/** Shows the result of an action as a flash message, and announces it to a screen reader. */
export function showNotice(notice: Notice): void {
  const duration = notice.tone === 'positive' && !notice.action ? SHORT_DURATION_MS : LONG_DURATION_MS;
  const options: MessageOptions & Notice = { ...notice, duration };
  runWhenUnlocked(() => showMessage(options));
  announceMessage(notice.message);
}
