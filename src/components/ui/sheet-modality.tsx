import type { PropsWithChildren, ReactNode } from 'react';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetStore = create(() => ({ openSheetCount: 0 }));

const styles = StyleSheet.create({ container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' } });

/** The outermost view of a sheet. `aria-modal` hides its siblings from VoiceOver. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
    return () => useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, []);

  return <View aria-modal collapsable={false} style={styles.container}>{children}</View>;
}

/** Hides `children` from TalkBack while a sheet is open, because Android ignores `aria-modal`. */
export function ContentBehindSheets({ children }: PropsWithChildren): ReactNode {
  const isSheetOpen = useSheetStore(state => state.openSheetCount > 0);
  return <View collapsable={false} importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'} className="flex-1">{children}</View>;
}
