import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants/lite';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { TEXT_COLOR_CLASSES } from './theme';

const textStyles = tv({
  variants: {
    variant: {
      display: 'font-bold text-[26px] leading-8',
      title: 'font-bold text-xl leading-7',
      heading: 'font-semibold text-[17px] leading-6',
      strong: 'font-semibold text-[15px] leading-5',
      body: 'font-regular text-[15px] leading-5.5',
      label: 'font-semibold text-[13px] leading-4.5',
      caption: 'font-regular text-[13px] leading-4.5',
      section: 'font-semibold text-xs tracking-wider uppercase',
      small: 'font-medium text-[11px] leading-3.5',
    },
    color: TEXT_COLOR_CLASSES,
  },
  defaultVariants: { variant: 'body', color: 'default' },
});

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, color, className, ...props }: TextProps): ReactNode {
  return <NativeText className={textStyles({ variant, color, className })} maxFontSizeMultiplier={2} {...props} />;
}
