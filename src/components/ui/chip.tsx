import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { tv } from 'tailwind-variants/lite';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const chipStyles = tv({
  base: 'min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5',
  variants: { isSelected: { true: 'border-foreground bg-foreground', false: 'border-card-border bg-surface shadow-card' } },
});

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  trailingIcon?: IconName;
  disabled?: boolean;
  onPress: () => void;
};

export function Chip({ label, accessibilityLabel, role = 'button', isSelected = false, trailingIcon, ...props }: ChipProps): ReactNode {
  const color = isSelected ? 'inverse' : 'default';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      className={chipStyles({ isSelected })}
      {...props}
    >
      <Text variant="label" color={color} numberOfLines={1} className="shrink">{label}</Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
