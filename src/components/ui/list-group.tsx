import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';

/** A card of rows. Each row draws a divider above itself, and the first divider is clipped. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      <View className="overflow-hidden">
        <View className="-mt-px">{children}</View>
      </View>
    </Card>
  );
}
