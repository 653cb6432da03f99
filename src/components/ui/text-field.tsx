import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldMessageProps } from './field-message';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { withUniwind } from 'uniwind';
import { FieldMessage } from './field-message';
import { Icon } from './icon';
import { Text } from './text';
import { useThemeColor } from './theme';
import { Touchable } from './touchable';

const SheetTextInput = withUniwind(BottomSheetTextInput);

const fieldStyles = tv({
  slots: {
    frame: 'flex-row items-center rounded-2xl border bg-surface shadow-card',
    label: 'pointer-events-none absolute right-4 left-4',
    input: 'min-w-0 flex-1 px-4 pt-6.5 pb-2 font-regular text-[16px] text-foreground outline-0',
  },
  variants: {
    state: {
      idle: { frame: 'border-divider' },
      focused: { frame: 'border-positive' },
      invalid: { frame: 'border-danger' },
    },
    isLabelRaised: { true: { label: 'top-2' }, false: { label: 'top-4.5' } },
    multiline: { true: { input: 'max-h-44 min-h-24' }, false: { input: 'min-h-14.5' } },
  },
});

export type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & FieldMessageProps & {
  label: string;
  value: string;
  /** Set it inside a Sheet, so that the sheet moves above the keyboard. */
  isInSheet?: boolean;
};

/** A text input with a floating label. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({ label, hint, error, isInSheet, placeholder, secureTextEntry, ...inputProps }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const placeholderColor = useThemeColor('muted');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const Input = isInSheet ? SheetTextInput : TextInput;
  const isLabelRaised = isFocused || inputProps.value !== '';
  const focusState = isFocused ? 'focused' : 'idle';
  const styles = fieldStyles({ state: error ? 'invalid' : focusState, isLabelRaised, multiline: inputProps.multiline ?? false });

  return (
    <View className="gap-1.5">
      <View className={styles.frame()}>
        <View aria-hidden className={styles.label()}>
          <Text variant={isLabelRaised ? 'caption' : 'body'} color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>{label}</Text>
        </View>
        <Input
          aria-label={label}
          accessibilityHint={error}
          className={styles.input()}
          placeholder={isFocused ? placeholder : undefined}
          placeholderTextColor={placeholderColor}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical="top"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {secureTextEntry && (
          <Touchable
            aria-label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            className="size-12 items-center justify-center"
            onPress={() => setIsRevealed(!isRevealed)}
          >
            <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="muted" />
          </Touchable>
        )}
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}
