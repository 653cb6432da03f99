import type { ReactNode } from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ContentBehindSheets, useThemeColor } from '@/components/ui';
import { AlarmListener } from '@/features/alarm-response/alarm-listener';
import { IncomingTextListener } from '@/features/incoming-messages/incoming-text-listener';
import { ActivePanelContext } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { findActivePanel } from '@/lib/services/panel/panel-query.service';
import { AppearanceSync } from './appearance-sync';
import { ClockRefresh } from './clock-refresh';
import { RootNavigator } from './navigation/root-navigator';
import { SharedSheets } from './shared-sheets';

/** The navigator, and the sheets and listeners that every screen shares. */
export function AppShell(): ReactNode {
  const activePanel = useDatabaseQuery(['active-panel'], findActivePanel);
  const background = useThemeColor('background');
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ActivePanelContext value={activePanel}>
      <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }} onReady={() => setIsNavigatorReady(true)}>
        <BottomSheetModalProvider>
          <ContentBehindSheets>
            <RootNavigator />
          </ContentBehindSheets>
          <SharedSheets />
        </BottomSheetModalProvider>
        <AppearanceSync />
        <ClockRefresh />
        <IncomingTextListener />
        {isNavigatorReady && activePanel && <AlarmListener />}
      </NavigationContainer>
    </ActivePanelContext>
  );
}
