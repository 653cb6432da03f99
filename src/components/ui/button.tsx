import type { ReactNode } from 'react';
import type { VariantProps } from 'tailwind-variants/lite';
import type { IconName } from './icon';
import { tv } from 'tailwind-variants/lite';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const buttonStyles = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-2',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'bg-foreground/8',
      danger: 'bg-danger-soft',
      plain: '',
    },
    size: { regular: 'min-h-12 px-5', compact: 'min-h-11 min-w-13 px-3.5' },
  },
});

const LABEL_COLORS = { primary: 'accent', secondary: 'default', danger: 'danger', plain: 'default' } as const;

type ButtonProps = VariantProps<typeof buttonStyles> & {
  label: string;
  /** For a label that needs its context, such as "On". */
  accessibilityLabel?: string;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
};

export function Button({ label, accessibilityLabel, icon, variant = 'primary', size = 'regular', className, ...props }: ButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} className={buttonStyles({ variant, size, className })} {...props}>
      {icon && <Icon name={icon} color={LABEL_COLORS[variant]} />}
      <Text variant="strong" color={LABEL_COLORS[variant]} className="shrink text-center">{label}</Text>
    </Touchable>
  );
}
