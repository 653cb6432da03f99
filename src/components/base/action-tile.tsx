import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui';
import { tv } from 'tailwind-variants/lite';
import { Card, Icon, Text, Touchable } from '@/components/ui';

const tileStyles = tv({
  base: 'grow items-center justify-center px-1.5 py-2.5',
  variants: { size: { large: 'min-h-25 gap-2', small: 'min-h-17 gap-1' } },
});

type ActionTileProps = {
  label: string;
  icon: IconName;
  size: 'large' | 'small';
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A large button. Tiles in a row share its width equally. */
export function ActionTile({ label, icon, size, isHighlighted = false, ...props }: ActionTileProps): ReactNode {
  const color = isHighlighted ? 'accent' : 'default';

  return (
    <Touchable aria-label={label} className="flex-1" {...props}>
      <Card variant={color} className={tileStyles({ size })}>
        <Icon name={icon} size={size === 'large' ? 30 : 22} color={color} />
        <Text variant={size === 'large' ? 'strong' : 'label'} color={color} className="text-center">{label}</Text>
      </Card>
    </Touchable>
  );
}
