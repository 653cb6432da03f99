import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { Icon } from './icon';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
};

export function IconButton({ icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} className="size-11 items-center justify-center rounded-full bg-surface-translucent" {...props}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}
