import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { IconName } from '@/components/ui';
import type { TabParamList } from '@/types/routes';
import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** Below this window width, the German labels need smaller margins and type. */
const COMPACT_WINDOW_WIDTH = 360;

function TabIndicator({ x, width }: LayoutRectangle): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({ left: withTiming(x, { duration: 200 }), width: withTiming(width, { duration: 200 }) }));

  return (
    <Animated.View style={[{ position: 'absolute', height: '100%' }, positionStyle]}>
      <View className="flex-1 rounded-full bg-positive-soft" />
    </Animated.View>
  );
}

/** Tabs have equal widths unless a label needs more, so the indicator follows the measured layout. */
export function TabBar({ state, navigation, disabled }: BottomTabBarProps & { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomMargin();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const focusedLayout = tabLayouts[state.index];

  return (
    <View className="absolute inset-x-0 items-center" style={{ bottom, height: TAB_BAR_HEIGHT, marginHorizontal: isCompact ? 8 : 16 }}>
      <View className="w-full max-w-md flex-1 rounded-full shadow-floating">
        <View className="flex-1 overflow-hidden rounded-full">
          <BlurView intensity={40} style={StyleSheet.absoluteFill} />
          <View className="flex-1 bg-tab-bar p-1">
            <View role="tablist" className="flex-1 flex-row">
              {!disabled && focusedLayout && <TabIndicator {...focusedLayout} />}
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
                    className="shrink grow items-center justify-center gap-0.5"
                    onLayout={({ nativeEvent: { layout } }) => setTabLayouts(layouts => ({ ...layouts, [tabIndex]: layout }))}
                    onPress={() => navigation.navigate(name)}
                  >
                    <Icon name={isFocused ? focusedIcon : icon} size={24} color={color} />
                    <Text
                      variant="small"
                      color={color}
                      numberOfLines={1}
                      maxFontSizeMultiplier={1.1}
                      className="min-w-11 text-center"
                      style={isCompact && { fontSize: 10 }}
                    >
                      {label}
                    </Text>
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
