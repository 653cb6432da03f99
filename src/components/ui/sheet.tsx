import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceMessage } from './announce-message';
import { IconButton } from './icon-button';
import { SheetContainer } from './sheet-modality';
import { Text } from './text';

type SheetProps = {
  title: string;
  description?: string;
  children: ReactNode;
  /** Omit it for a question that must be answered. */
  onClose?: () => void;
  /** While true, a swipe or a tap on the backdrop does not close the sheet. */
  hasUnsavedInput?: boolean;
};

// The library's background and handle are focusable, and their labels are not translated.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="pointer-events-none rounded-t-[28px] border border-b-0 border-divider bg-sheet" style={style} />;
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />;
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior="collapse" />;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, description, children, onClose, hasUnsavedInput = false }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library keeps the content for its exit animation. By then, a second tap and `onDismiss` must have no effect.
  const isMountedRef = useRef(false);
  const closesByGesture = onClose !== undefined && !hasUnsavedInput;

  function closeSheet(): void {
    if (isMountedRef.current) {
      onClose?.();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    closeSheet();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      // Without `dismiss`, the library keeps a sheet that unmounts before it starts to open or while the keyboard hides.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => announceMessage(title), [title]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={closesByGesture}
      containerComponent={SheetContainer}
      backdropComponent={closesByGesture ? ClosingBackdrop : StaticBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={closeSheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          className="w-full max-w-2xl gap-3 self-center px-4"
          style={{ paddingBottom: insets.bottom + 20 }}
          onStartShouldSetResponderCapture={() => !isMountedRef.current}
          onAccessibilityEscape={closeSheet}
        >
          <View className="min-h-11 flex-row items-center gap-3 pl-1">
            <Text role="heading" variant="title" className="flex-1">{title}</Text>
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />}
          </View>
          {description !== undefined && <Text color="muted" className="-mt-2 mb-1 px-1">{description}</Text>}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
