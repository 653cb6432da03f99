import type { ReactNode } from 'react';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { Button, EmptyState } from '@/components/ui';

type ErrorScreenProps = {
  cause: 'database' | 'render';
  onRetry: () => void;
};

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t(`common.errorScreen.${cause}.title`)}
        description={t(`common.errorScreen.${cause}.description`)}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}
