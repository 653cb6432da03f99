import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, Pressable } from 'react-native';
import { tv } from 'tailwind-variants/lite';

const touchableStyles = tv({
  variants: { disabled: { true: 'opacity-40', false: 'active:opacity-60' } },
});

type TouchableProps = Omit<PressableProps, 'onPress' | 'disabled'> & {
  disabled?: boolean;
  onPress: () => void;
};

/** On Android, `selectionAsync` is a 50 ms vibration that ignores the phone's touch feedback setting. */
function playHaptic(): Promise<void> {
  return Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Context_Click) : selectionAsync();
}

/** The base of every control: a role, a pressed and a disabled look, and a light haptic. */
export function Touchable({ disabled = false, className, onPress, ...props }: TouchableProps): ReactNode {
  function handlePress(): void {
    // A phone without a vibrator rejects, which must not affect the press.
    playHaptic().catch(() => {});
    onPress();
  }

  return <Pressable role="button" disabled={disabled} className={touchableStyles({ disabled, className })} onPress={handlePress} {...props} />;
}
