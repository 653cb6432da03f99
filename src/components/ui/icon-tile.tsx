import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './theme';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon } from './icon';
import { TONE_BACKGROUND_CLASSES } from './theme';

const tileStyles = tv({
  base: 'items-center justify-center',
  variants: {
    tone: TONE_BACKGROUND_CLASSES,
    size: { small: 'size-9 rounded-xl', medium: 'size-12 rounded-2xl', large: 'size-16 rounded-[22px]' },
  },
});

const ICON_SIZES = { small: 20, medium: 26, large: 36 };

type IconTileProps = {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
};

export function IconTile({ icon, tone = 'neutral', size = 'small' }: IconTileProps): ReactNode {
  return (
    <View className={tileStyles({ tone, size })}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}
