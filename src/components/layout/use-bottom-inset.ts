import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 66;
const MIN_BOTTOM_MARGIN = 16;

/** The distance from the bottom of the display to the floating tab bar or a footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The space that content leaves free at the bottom: the home indicator and, on a tab, the tab bar. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isInTab ? TAB_BAR_HEIGHT + 12 : 0);
}
