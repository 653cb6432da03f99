import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

/** A labelled value in a ListGroup. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="border-t border-divider px-3.5 py-2.5">
      <Text variant="caption" color="muted">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
