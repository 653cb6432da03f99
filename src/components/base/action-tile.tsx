import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Card, Icon, Text, Touchable } from '@/components/ui';

const tileStyles = tv({
  base: 'grow items-center px-0.5',
  variants: { size: { small: 'min-h-17 pt-3 pb-2', large: 'min-h-25 gap-1 pt-5 pb-3', extraLarge: 'min-h-30 gap-1 pt-6 pb-3' } },
});

const ICON_SIZES = { small: 22, large: 30, extraLarge: 38 };
const LABEL_VARIANTS = { small: 'label', large: 'strong', extraLarge: 'heading' } as const;

/** At a larger scale, a label's words would break in a tile that is a third of the screen. */
const MAX_FONT_SCALE = 1.3;

type ActionTileProps = {
  label: string;
  icon: IconName;
  size: keyof typeof ICON_SIZES;
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A large button. Tiles in a row share its width equally, and their icons stay aligned when a label wraps. */
export function ActionTile({ label, icon, size, isHighlighted = false, ...props }: ActionTileProps): ReactNode {
  const color = isHighlighted ? 'accent' : 'default';

  return (
    <Touchable aria-label={label} className="flex-1" {...props}>
      <Card variant={color} className={tileStyles({ size })}>
        <Icon name={icon} size={ICON_SIZES[size]} color={color} />
        <View className="grow justify-center self-stretch">
          <Text variant={LABEL_VARIANTS[size]} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">{label}</Text>
        </View>
      </Card>
    </Touchable>
  );
}
