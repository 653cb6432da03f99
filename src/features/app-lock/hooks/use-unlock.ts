import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';
import { unlockApp } from '@/stores/app-lock-store';

type Unlock = {
  /** True if the authenticator rejected at the last attempt. A cancelled prompt is not a failure. */
  hasFailed: boolean;
  requestUnlock: () => Promise<void>;
};

/** Not a mutation: the query client would report its error in a notice, which the lock screen hides. */
export function useUnlock(): Unlock {
  const { t } = useTranslation();
  const { authenticator } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);

  async function requestUnlock(): Promise<void> {
    const result = await authenticator.authenticate(t('appLock.prompt')).catch(() => 'failed' as const);
    setHasFailed(result === 'failed');
    if (result === 'success' || result === 'unavailable') {
      unlockApp();
    }
    if (result === 'unavailable') {
      showNotice({ tone: 'warning', message: t('appLock.passcodeRemoved') });
    }
  }

  return { hasFailed, requestUnlock };
}
