import { t } from 'i18next';
import { useEffect } from 'react';
import { showNotice } from '@/components/ui';
import { useDependencies } from '@/hooks/use-dependencies';

/** Hides the app's preview in the app switcher while `isEnabled`. */
export function useScreenPrivacy(isEnabled: boolean): void {
  const { screenPrivacy } = useDependencies();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    screenPrivacy.setEnabled(true).catch(() => showNotice({ tone: 'warning', message: t('appLock.previewNotHidden') }));
    // Android rejects once its activity is destroyed, and then there is no preview left to restore.
    return () => void screenPrivacy.setEnabled(false).catch(() => {});
  }, [isEnabled, screenPrivacy]);
}
