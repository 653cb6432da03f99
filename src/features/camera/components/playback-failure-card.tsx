import type { ReactNode } from 'react';
import type { CameraFailure } from '@/lib/camera/camera-error';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { announceMessage, Button, FieldMessage, Icon, Text } from '@/components/ui';

type PlaybackFailureCardProps = {
  cameraId: string;
  failure: CameraFailure;
  onRetry: () => void;
};

/** Replaces the video with the cause of `failure` and the buttons that can resolve it. */
export function PlaybackFailureCard({ cameraId, failure, onRetry }: PlaybackFailureCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoginMissing = failure === 'missingLogin';
  const needsLogin = isLoginMissing || failure === 'login';
  // On iOS a denied local-network permission looks like any other network failure.
  const mayBePermissionDenial = Platform.OS === 'ios' && (failure === 'connection' || failure === 'timeout');

  const title = t(isLoginMissing ? 'camera.login.needed' : 'camera.player.unreachable');
  const cause = t(`camera.failures.${failure}`);
  useEffect(() => announceMessage(`${title}. ${cause}`), [title, cause]);

  return (
    <>
      <View className="min-h-50 items-center justify-center gap-1.5 rounded-2xl border border-card-border bg-media p-5">
        <Icon name={isLoginMissing ? 'lock-outline' : 'cctv-off'} size={36} color="onMedia" />
        <Text role="heading" variant="heading" color="onMedia" className="text-center">{title}</Text>
        <Text variant="caption" color="onMedia" className="text-center">{cause}</Text>
      </View>
      {mayBePermissionDenial && <FieldMessage hint={t('camera.player.localNetworkHint')} />}
      {needsLogin && <Button icon="key-outline" label={t('camera.login.button')} onPress={() => navigation.navigate('CameraLogin', { cameraId })} />}
      {!isLoginMissing && <Button variant={needsLogin ? 'secondary' : 'primary'} icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </>
  );
}
