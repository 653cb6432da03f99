import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';

/** A caption in the top left corner of a video or an image. */
export function MediaLabel({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="absolute top-2.5 left-2.5 max-w-[90%] flex-row items-center gap-1.5 rounded-full bg-media/70 px-2.5 py-1">
      {children}
      <Text variant="label" color="onMedia" className="shrink">{label}</Text>
    </View>
  );
}

type MediaButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
};

export function MediaButton({ icon, label, onPress }: MediaButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} className="size-11 items-center justify-center rounded-full bg-media/70" onPress={onPress}>
      <Icon name={icon} size={22} color="onMedia" />
    </Touchable>
  );
}
