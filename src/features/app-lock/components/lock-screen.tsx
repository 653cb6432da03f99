import type { ReactNode } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { ScrollScreen } from '@/components/layout/screen';
import { Button, EmptyState, FieldMessage } from '@/components/ui';
import { useUnlock } from '../hooks/use-unlock';

/** Handles Android's back button, which would otherwise close a hidden screen or sheet. */
function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Prompts once when it mounts. Prompting at each resume would loop, because a prompt itself causes a resume. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasFailed, requestUnlock } = useUnlock();
  const requestInitialUnlock = useEffectEvent(requestUnlock);

  useEffect(() => {
    Keyboard.dismiss();
    void requestInitialUnlock();
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollScreen
      footer={(
        <>
          {hasFailed && <FieldMessage error={t('appLock.authenticationFailed')} />}
          <Button icon="lock-open-variant-outline" label={t('appLock.unlock')} onPress={() => void requestUnlock()} />
        </>
      )}
    >
      <EmptyState icon="lock" title={t('appLock.title')} description={t('appLock.description')} />
    </ScrollScreen>
  );
}
