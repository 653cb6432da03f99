import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants/lite';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';

const cardStyles = tv({
  base: 'rounded-2xl border shadow-card',
  variants: {
    variant: {
      default: 'border-card-border bg-surface',
      warning: 'border-warning-border bg-surface',
      danger: 'border-danger/40 bg-surface',
      accent: 'border-accent bg-accent',
    },
  },
  defaultVariants: { variant: 'default' },
});

export function Card({ variant, className, ...props }: ViewProps & VariantProps<typeof cardStyles>): ReactNode {
  return <View className={cardStyles({ variant, className })} {...props} />;
}
