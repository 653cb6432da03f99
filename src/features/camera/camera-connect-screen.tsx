import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { RootStackParamList } from '@/types/routes';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { connectToCamera } from '@/lib/services/camera/camera-discovery.service';
import { CameraNameForm } from './components/camera-name-form';
import { LoginForm } from './components/login-form';
import { ScanHeader } from './components/scan-header';

export function CameraConnectScreen(): ReactNode {
  const { t } = useTranslation();
  const endpoint = useRoute<RouteProp<RootStackParamList, 'CameraConnect'>>().params;
  const connection = useServiceMutation(connectToCamera);

  if (connection.isSuccess) {
    return <CameraNameForm connectedCamera={connection.data} />;
  }
  return (
    <LoginForm
      header={<ScanHeader currentStep="logIn" />}
      host={endpoint.host}
      submitLabel={t(connection.isPending ? 'camera.player.connecting' : 'camera.scan.connect')}
      onSubmit={login => connection.mutateAsync({ ...endpoint, ...login })}
    />
  );
}
