import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

type SectionProps = {
  title: string;
  footnote?: string;
  children: ReactNode;
};

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View className="mt-2 gap-2">
      <Text role="heading" variant="section" color="muted" className="px-1">{title}</Text>
      {children}
      {footnote !== undefined && <Text variant="caption" color="muted" className="px-1">{footnote}</Text>}
    </View>
  );
}
