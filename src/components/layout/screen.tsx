import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBackground } from './screen-background';
import { useBottomInset } from './use-bottom-inset';

/** The space below the caret that shows the rest of a focused field, and its error. */
const FIELD_MESSAGE_CLEARANCE = 64;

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
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
        // The number pads of iOS have no key that closes them.
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom: footer ? 16 : bottomInset }}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset - 12 }}>
          <View
            className="gap-2 bg-background px-4 pt-3"
            style={{ paddingBottom: bottomInset }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
