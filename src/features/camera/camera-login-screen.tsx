import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/layout/stack-header';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { getUrlHost } from '@/lib/camera/camera-url';
import { usesCredential } from '@/lib/camera/url-credentials';
import { saveCameraLogin } from '@/lib/services/camera/camera.service';
import { LoginForm } from './components/login-form';
import { useRouteCamera } from './hooks/use-route-camera';

export function CameraLoginScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const camera = useRouteCamera();
  const { mutateAsync: saveLogin } = useServiceMutation(saveCameraLogin, { onSuccess: () => navigation.goBack() });

  return camera && (
    <LoginForm
      header={<StackHeader title={t('camera.login.title')} subtitle={camera.name} />}
      host={getUrlHost(camera.streamUrl)}
      hasTokenField={usesCredential(camera, 'token')}
      submitLabel={t('camera.login.save')}
      onSubmit={credentials => saveLogin({ ...credentials, cameraId: camera.id })}
    />
  );
}
