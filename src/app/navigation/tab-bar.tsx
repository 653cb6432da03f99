import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui';
import type { TabParamList } from '@/types/routes';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TAB_BAR_HEIGHT, useBottomMargin } from '@/components/layout/use-bottom-inset';
import { Icon, Text, Touchable } from '@/components/ui';

const TABS: { name: keyof TabParamList; icon: IconName; focusedIcon: IconName }[] = [
  { name: 'Control', icon: 'shield-home-outline', focusedIcon: 'shield-home' },
  { name: 'Zones', icon: 'view-grid-outline', focusedIcon: 'view-grid' },
  { name: 'Events', icon: 'bell-outline', focusedIcon: 'bell' },
  { name: 'Camera', icon: 'video-outline', focusedIcon: 'video' },
  { name: 'Settings', icon: 'cog-outline', focusedIcon: 'cog' },
];

const TAB_WIDTH_PERCENT = 100 / TABS.length;

function TabIndicator({ tabIndex }: { tabIndex: number }): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({ left: withTiming(`${tabIndex * TAB_WIDTH_PERCENT}%` as const, { duration: 200 }) }));

  return (
    <Animated.View style={[{ position: 'absolute', height: '100%', width: `${TAB_WIDTH_PERCENT}%` }, positionStyle]}>
      <View className="flex-1 rounded-full bg-positive-soft" />
    </Animated.View>
  );
}

export function TabBar({ state, navigation, disabled }: BottomTabBarProps & { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomMargin();

  return (
    <View className="absolute inset-x-4 items-center" style={{ bottom, height: TAB_BAR_HEIGHT }}>
      <View className="w-full max-w-md flex-1 rounded-full shadow-floating">
        <View className="flex-1 overflow-hidden rounded-full">
          <BlurView intensity={40} style={StyleSheet.absoluteFill} />
          <View className="flex-1 bg-tab-bar p-1">
            <View role="tablist" className="flex-1 flex-row">
              {!disabled && <TabIndicator tabIndex={state.index} />}
              {TABS.map(({ name, icon, focusedIcon }, tabIndex) => {
                const isFocused = !disabled && tabIndex === state.index;
                const color = isFocused ? 'positive' : 'default';
                const label = t(`common.tabs.${name}`);
                return (
                  <Touchable
                    key={name}
                    role="tab"
                    aria-label={label}
                    aria-selected={isFocused}
                    disabled={disabled}
                    className="flex-1 items-center justify-center gap-0.5"
                    onPress={() => navigation.navigate(name)}
                  >
                    <Icon name={isFocused ? focusedIcon : icon} size={24} color={color} />
                    <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>{label}</Text>
                  </Touchable>
                );
              })}
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}
