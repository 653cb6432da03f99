import type { ReactNode } from 'react';
import type { AppProps } from './app';
import type { LockTimer } from '@/features/app-lock/lock-timer';
import type { AppDependencies } from '@/lib/dependencies';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { Uniwind } from 'uniwind';
import { FlashNoticeHost } from '@/components/ui';
import { AppLockGuard } from '@/features/app-lock/app-lock-guard';
import { createLockAwareCapabilities } from '@/features/app-lock/lock-aware-capabilities';
import { createLockTimer } from '@/features/app-lock/lock-timer';
import { DependenciesContext } from '@/hooks/use-dependencies';
import { prepareDatabase } from '@/lib/database/prepare-database';
import { applyLanguage } from '@/lib/i18n/language';
import { getDisplayLanguage, getPreferences } from '@/lib/services/settings/preference.service';
import { lockApp } from '@/stores/app-lock-store';
import { AppShell } from './app-shell';
import { ErrorScreen } from './error-screen';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

/** Runs before the first render, so that no frame is unlocked or has the wrong language or theme. */
function restorePreferences(dependencies: AppDependencies): void {
  const { theme, isAppLockEnabled } = getPreferences(dependencies.database);
  applyLanguage(getDisplayLanguage(dependencies));
  Uniwind.setTheme(theme);
  if (isAppLockEnabled) {
    lockApp();
  }
}

async function loadDependencies({ capabilities, openDatabase }: AppProps, lockTimer: LockTimer): Promise<AppDependencies> {
  const database = await openDatabase();
  await prepareDatabase(database);
  const dependencies = { ...createLockAwareCapabilities(capabilities, lockTimer), database };
  restorePreferences(dependencies);
  return dependencies;
}

/** Loads the fonts and the database behind the splash screen. A database that fails to open is never reset. */
export function Startup(props: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [lockTimer] = useState(createLockTimer);
  const { data: dependencies, isError, refetch } = useQuery({
    queryKey: ['dependencies'],
    queryFn: () => loadDependencies(props, lockTimer),
    staleTime: 'static',
  });

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  if (isError) {
    return <ErrorScreen cause="database" onRetry={() => void refetch()} />;
  }
  return dependencies && (
    <DependenciesContext value={dependencies}>
      <AppLockGuard lockTimer={lockTimer}>
        <AppShell />
        <FlashNoticeHost />
      </AppLockGuard>
    </DependenciesContext>
  );
}
