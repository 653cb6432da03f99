import type { ReactNode } from 'react';
import type { FieldMessageProps } from './field-message';
import type { IconName } from './icon';
import type { Option } from './option-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldMessage } from './field-message';
import { Icon } from './icon';
import { OptionSheet } from './option-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

type FieldButtonProps = {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
};

/** Looks like a TextField and opens a picker. */
export function FieldButton({ label, valueText, icon, onPress }: FieldButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      className="min-h-15 flex-row items-center gap-2 rounded-2xl border border-divider bg-surface px-4 py-2 shadow-card"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="caption" color="muted">{label}</Text>
        <Text>{valueText}</Text>
      </View>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}

export type SelectFieldProps<T> = FieldMessageProps & {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  /** Shown while `value` is none of the options. */
  placeholder?: string;
  onChange: (value: T) => void;
};

export function SelectField<T>({ label, options, value, placeholder = '', hint, error, onChange }: SelectFieldProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.title ?? placeholder;

  return (
    <View className="gap-1.5">
      <FieldButton label={label} valueText={valueText} icon="chevron-down" onPress={() => setIsOpen(true)} />
      <FieldMessage hint={hint} error={error} />
      {isOpen && <OptionSheet title={label} options={options} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
