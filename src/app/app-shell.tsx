import type { ReactNode } from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ConfirmationSheet } from '@/components/base/confirmation-sheet';
import { useThemeColor } from '@/components/ui';
import { SentQuestionSheet } from '@/features/control/sent-question-sheet';
import { IncomingTextListener } from '@/features/incoming-messages/incoming-text-listener';
import { PasteSheet } from '@/features/incoming-messages/paste-sheet';
import { PasswordSheet } from '@/features/panels/password-sheet';
import { ActivePanelContext } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { findActivePanel } from '@/lib/services/panel-query.service';
import { AppearanceSync } from './appearance-sync';
import { ClockRefresh } from './clock-refresh';
import { RootNavigator } from './navigation/root-navigator';

/** The navigator, and the sheets and listeners that every screen shares. */
export function AppShell(): ReactNode {
  const activePanel = useDatabaseQuery(['active-panel'], findActivePanel);
  const background = useThemeColor('background');
  useEffect(() => hideSplashScreen(), []);

  return (
    <ActivePanelContext value={activePanel}>
      <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <BottomSheetModalProvider>
          <RootNavigator />
          <SentQuestionSheet />
          {activePanel && <PasteSheet />}
          <PasswordSheet />
          <ConfirmationSheet />
        </BottomSheetModalProvider>
        <AppearanceSync />
        <ClockRefresh />
        <IncomingTextListener />
      </NavigationContainer>
    </ActivePanelContext>
  );
}
