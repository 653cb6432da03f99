import type { ReactNode } from 'react';
import type { FieldMessageProps } from '@/components/ui';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { FieldButton, FieldMessage } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTimeFormat } from '@/hooks/use-time-format';

type PickerMode = 'date' | 'time';

type DateTimeFieldProps = FieldMessageProps & {
  /** The field edits the date, the time or both: one button for each entry. */
  parts: { mode: PickerMode; label: string; valueText?: string }[];
  /** Epoch milliseconds. */
  value: number;
  onChange: (value: number) => void;
};

const MODE_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;

/** Edits an instant with the system's date and time pickers. */
export function DateTimeField({ parts, value, hint, error, onChange }: DateTimeFieldProps): ReactNode {
  const dependencies = useDependencies();
  const { formatDay, formatTime } = useTimeFormat();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const openPart = parts.find(part => part.mode === openMode);

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        {parts.map(({ mode, label, valueText }) => (
          <View key={mode} className="shrink grow">
            <FieldButton
              label={label}
              valueText={valueText ?? (mode === 'date' ? formatDay(value) : formatTime(value))}
              icon={MODE_ICONS[mode]}
              onPress={() => togglePicker(mode)}
            />
          </View>
        ))}
      </View>
      {openPart && (
        <dependencies.DateTimePicker
          key={openPart.mode}
          mode={openPart.mode}
          value={new Date(value)}
          accessibilityLabel={openPart.label}
          onChange={date => onChange(date.getTime())}
          onClose={() => setOpenMode(null)}
        />
      )}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}
