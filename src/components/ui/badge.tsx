import type { ReactNode } from 'react';
import type { Tone } from './theme';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Text } from './text';
import { TONE_BACKGROUND_CLASSES } from './theme';

const badgeStyles = tv({
  base: 'max-w-32 rounded-xl px-2.5 py-1',
  variants: { tone: TONE_BACKGROUND_CLASSES },
});

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={badgeStyles({ tone })}>
      <Text variant="small" color={tone} className="text-center">{label}</Text>
    </View>
  );
}
