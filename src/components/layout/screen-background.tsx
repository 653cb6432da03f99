import type { ReactNode } from 'react';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useThemeColor } from '@/components/ui';

/** A lime-to-sky glow at the top of the screen, faded out by a second gradient. */
export function ScreenBackground(): ReactNode {
  const glowColors = [useThemeColor('glow-start'), useThemeColor('glow-end')] as const;
  const fadeColors = [useThemeColor('background-transparent'), useThemeColor('background')] as const;

  return (
    <View className="absolute inset-x-0 top-0 h-96 dark:h-64">
      <LinearGradient colors={glowColors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={fadeColors} style={StyleSheet.absoluteFill} />
    </View>
  );
}
