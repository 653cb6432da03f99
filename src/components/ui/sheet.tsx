import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useThemeColor } from './theme';

type SheetProps = {
  title: string;
  description?: string;
  children: ReactNode;
  /** Omit it for a question that must be answered. */
  onClose?: () => void;
  /** While true, a swipe or a tap on the backdrop does not close the sheet. */
  hasUnsavedInput?: boolean;
};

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
  const backgroundColor = useThemeColor('sheet');
  const handleColor = useThemeColor('outline');
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef(onClose);
  const closesByGesture = onClose !== undefined && !hasUnsavedInput;

  // The library reports a dismissal after the exit animation of an unmounted sheet too. Ignore that one.
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = undefined;
    };
  }, [onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={closesByGesture}
      backdropComponent={closesByGesture ? ClosingBackdrop : StaticBackdrop}
      backgroundStyle={{ backgroundColor, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
      handleIndicatorStyle={{ backgroundColor: handleColor, width: 40 }}
      onDismiss={() => onCloseRef.current?.()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View aria-modal className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 20 }}>
          <View className="min-h-11 flex-row items-center gap-3 pl-1">
            <Text role="heading" variant="title" className="flex-1">{title}</Text>
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </View>
          {description !== undefined && <Text color="muted" className="-mt-2 mb-1 px-1">{description}</Text>}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
