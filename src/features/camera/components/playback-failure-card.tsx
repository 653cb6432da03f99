import type { ReactNode } from 'react';
import type { CameraFailure } from '@/lib/camera/camera-error';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, NoticeCard, Text } from '@/components/ui';

type PlaybackFailureCardProps = {
  cameraId: string;
  failure: CameraFailure;
  onRetry: () => void;
};

export function PlaybackFailureCard({ cameraId, failure, onRetry }: PlaybackFailureCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = t(`camera.failures.${failure}`);
  const loginButton = <Button icon="key-outline" label={t('camera.login.button')} onPress={() => navigation.navigate('CameraLogin', { cameraId })} />;

  if (failure === 'missingLogin') {
    return <NoticeCard icon="lock-outline" tone="warning" title={t('camera.login.needed')} subtitle={cause}>{loginButton}</NoticeCard>;
  }

  // On iOS a denied local-network permission looks like any other network failure.
  const mayBePermissionDenial = Platform.OS === 'ios' && (failure === 'connection' || failure === 'timeout');
  return (
    <NoticeCard icon="cctv-off" tone="danger" title={t('camera.player.unreachable')} subtitle={cause}>
      {mayBePermissionDenial && <Text variant="caption" color="muted">{t('camera.player.localNetworkHint')}</Text>}
      {failure === 'login' && loginButton}
      <Button variant={failure === 'login' ? 'secondary' : 'primary'} icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </NoticeCard>
  );
}
