import type { ReactNode } from 'react';
import type { LockTimer } from './lock-timer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { usePreferences } from '@/hooks/use-preferences';
import { lockApp, useIsAppLocked } from '@/stores/app-lock-store';
import { LockScreen } from './components/lock-screen';
import { useScreenPrivacy } from './hooks/use-screen-privacy';

type AppLockGuardProps = {
  lockTimer: LockTimer;
  children: ReactNode;
};

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });

/** Hides `children` while the app is locked. They stay mounted, so forms and navigation keep their state. */
export function AppLockGuard({ lockTimer, children }: AppLockGuardProps): ReactNode {
  const { isAppLockEnabled } = usePreferences();
  const isLocked = useIsAppLocked();
  const [isInBackground, setIsInBackground] = useState(false);
  useScreenPrivacy(isAppLockEnabled);

  // `inactive` is ignored: iOS reports it for a Face ID prompt or Control Centre.
  useAppStateChange((status) => {
    if (status === 'background') {
      lockTimer.start();
      setIsInBackground(true);
    }
    else if (status === 'active') {
      const hasTimedOut = lockTimer.stop();
      if (hasTimedOut && isAppLockEnabled) {
        lockApp();
      }
      setIsInBackground(false);
    }
  });

  // Hidden in the background too, because the system shows the last frame before JavaScript handles the resume.
  const isContentHidden = isLocked || (isAppLockEnabled && isInBackground);

  return (
    <View className="flex-1 bg-background">
      <View collapsable={false} aria-hidden={isContentHidden} className="flex-1" style={isContentHidden && styles.hidden}>
        {children}
      </View>
      {isLocked && <View aria-modal style={StyleSheet.absoluteFill}><LockScreen /></View>}
    </View>
  );
}
