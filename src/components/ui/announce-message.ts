import { AccessibilityInfo } from 'react-native';
import { runWhenUnlocked } from '@/stores/app-lock-store';

/** Has a screen reader speak `message`. While the app is locked, it waits for the unlock. */
export function announceMessage(message: string): void {
  runWhenUnlocked(() => AccessibilityInfo.announceForAccessibility(message));
}
