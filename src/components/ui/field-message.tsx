import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export type FieldMessageProps = {
  hint?: string;
  error?: string;
};

/** The line below a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ hint, error }: FieldMessageProps): ReactNode {
  if (error !== undefined) {
    return (
      <View className="flex-row gap-1.5 px-1">
        <Icon name="alert-circle" size={16} color="danger" />
        <Text role="alert" accessibilityLiveRegion="polite" variant="caption" color="danger" className="flex-1">{error}</Text>
      </View>
    );
  }
  return hint !== undefined && <Text variant="caption" color="muted" className="px-1">{hint}</Text>;
}
