import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/types/capabilities';
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Uses the imperative API, because the library's component resets the open dialog at every render. */
function AndroidDialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open({
    mode,
    value,
    onDismiss: onClose,
    onValueChange: (_, date) => {
      onClose();
      onChange(date);
    },
  }));

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosWheelPicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps): ReactNode {
  const { i18n } = useTranslation();

  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display="spinner"
      // In time mode a locale would override the phone's 12 or 24-hour setting.
      locale={mode === 'date' ? i18n.language : undefined}
      accessibilityLabel={accessibilityLabel}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDialogPicker : IosWheelPicker;
