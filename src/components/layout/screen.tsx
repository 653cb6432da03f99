import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBackground } from './screen-background';
import { useBottomInset } from './use-bottom-inset';

/** Keeps a focused field and its error above a footer that rests on the keyboard. */
const KEYBOARD_CLEARANCE = 130;

type ScreenProps = {
  header?: ReactNode;
  children: ReactNode;
};

/** The background, the top safe area and a header. For a screen whose content scrolls by itself. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <ScreenBackground />
      <View className="w-full max-w-2xl flex-1 self-center" style={{ paddingTop: insets.top }}>
        {header}
        {children}
      </View>
    </View>
  );
}

type ScrollScreenProps = ScreenProps & {
  /** The main button. It stays visible, also above the keyboard. */
  footer?: ReactNode;
};

export function ScrollScreen({ header, children, footer }: ScrollScreenProps): ReactNode {
  const bottomInset = useBottomInset();

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom: footer ? 16 : bottomInset }}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset - 12 }}>
          <View className="gap-2 bg-background px-4 pt-3" style={{ paddingBottom: bottomInset }}>{footer}</View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
