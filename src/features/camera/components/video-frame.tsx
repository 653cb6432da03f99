import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tv } from 'tailwind-variants/lite';

const frameStyles = tv({
  slots: { backdrop: 'items-center justify-center overflow-hidden bg-media', content: '' },
  variants: {
    isFullScreen: {
      true: { backdrop: 'absolute top-0 self-center' },
      false: { backdrop: 'mx-4 mt-1 mb-2 rounded-2xl', content: 'aspect-video w-full' },
    },
  },
});

/** The app is locked to portrait on phones, so full screen rotates the content instead of the window. */
function useLandscapeStyle(): ViewStyle {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - 2 * Math.max(insets.top, insets.bottom);
  return height > width ? { width: safeHeight, height: width, transform: [{ rotate: '90deg' }] } : { width, height: safeHeight };
}

/** Both modes render the same native views, so that the player keeps its connection. */
export function VideoFrame({ isFullScreen, children }: { isFullScreen: boolean; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const landscapeStyle = useLandscapeStyle();
  const styles = frameStyles({ isFullScreen });

  return (
    <View className={styles.backdrop()} style={isFullScreen && { width, height }}>
      <View collapsable={false} className={styles.content()} style={isFullScreen && landscapeStyle}>{children}</View>
      {isFullScreen && <StatusBar hidden />}
    </View>
  );
}
