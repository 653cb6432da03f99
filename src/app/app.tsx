import type { ReactNode } from 'react';
import type { Database } from '@/lib/database/database';
import type { Capabilities } from '@/types/capabilities';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { initializeI18n } from '@/lib/i18n/initialize-i18n';
import { resolveLanguage } from '@/lib/i18n/language';
import { ErrorScreen } from './error-screen';
import { createQueryClient } from './query-client';
import { Startup } from './startup';

export type AppProps = {
  capabilities: Capabilities;
  openDatabase: () => Promise<Database>;
};

export function App(props: AppProps): ReactNode {
  // The stored language replaces this one once the database is open. The error screen may come first.
  const [i18n] = useState(() => initializeI18n(resolveLanguage('system', props.capabilities.deviceLocale.getLanguageCodes())));
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => <ErrorScreen cause="render" onRetry={resetErrorBoundary} />}
                onReset={() => queryClient.clear()}
              >
                <Startup {...props} />
              </ErrorBoundary>
              <StatusBar style="auto" />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
