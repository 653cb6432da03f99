import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './theme';
import { View } from 'react-native';
import { IconTile } from './icon-tile';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone = 'accent', title, description, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="title" className="mt-3 text-center">{title}</Text>
      <Text color="muted" className="text-center">{description}</Text>
      <View className="mt-4 gap-3 self-stretch">{children}</View>
    </View>
  );
}
