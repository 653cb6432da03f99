import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';

/** A longer title, which is a panel's name, gets smaller type. */
const MAX_DISPLAY_TITLE_LENGTH = 20;

type TabHeaderProps = {
  title: string;
  subtitle: string;
  /** Makes the title a button with a caret. */
  titleAction?: { label: string; onPress: () => void };
  /** IconButtons. */
  children?: ReactNode;
};

export function TabHeader({ title, subtitle, titleAction, children }: TabHeaderProps): ReactNode {
  const variant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'heading' : 'display';
  const heading = <Text role="heading" variant={variant} numberOfLines={2} className="shrink">{title}</Text>;

  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1">
        {titleAction
          ? (
              <Touchable aria-label={titleAction.label} hitSlop={12} className="flex-row items-center gap-1" onPress={titleAction.onPress}>
                {heading}
                <Icon name="chevron-down" size={24} />
              </Touchable>
            )
          : heading}
        <Text variant="caption" color="muted" numberOfLines={1}>{subtitle}</Text>
      </View>
      {children}
    </View>
  );
}
