import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/types/capabilities';
import dayjs from 'dayjs';
import { useState } from 'react';
import { TextField } from '@/components/ui';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A text field that stands in for the system picker. It closes once its text is a complete date or time. */
export function FakeDateTimePicker({ mode, value, accessibilityLabel, onChange, onClose }: DateTimePickerProps): ReactNode {
  const currentParts = { date: dayjs(value).format(FORMATS.date), time: dayjs(value).format(FORMATS.time) };
  const [text, setText] = useState(currentParts[mode]);

  function changeText(newText: string): void {
    setText(newText);
    const parts = { ...currentParts, [mode]: newText };
    const instant = dayjs(`${parts.date}T${parts.time}`);
    if (instant.format(FORMATS[mode]) === newText) {
      onClose();
      onChange(instant.toDate());
    }
  }

  return <TextField label={`${accessibilityLabel} picker`} hint={FORMATS[mode]} value={text} onChangeText={changeText} />;
}
