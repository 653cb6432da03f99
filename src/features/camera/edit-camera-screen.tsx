import type { ReactNode } from 'react';
import type { Camera } from '@/lib/database/schema';
import type { CameraInput } from '@/lib/schemas/camera';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/base/delete-button';
import { StackHeader } from '@/components/layout/stack-header';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteCamera, updateCamera } from '@/lib/services/camera/camera.service';
import { CameraForm } from './components/camera-form';
import { useRouteCamera } from './hooks/use-route-camera';

function EditCameraForm({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reference = { cameraId: camera.id, panelId: useActivePanel().id };
  const { name, streamUrl, snapshotUrl } = camera;
  const { mutateAsync: saveCamera } = useServiceMutation(updateCamera);
  const deletion = useServiceMutation(deleteCamera);

  async function submitCamera(values: CameraInput): Promise<void> {
    await saveCamera({ ...values, ...reference });
    navigation.goBack();
  }

  return (
    <CameraForm
      header={<StackHeader title={t('camera.form.editTitle')} subtitle={name} />}
      defaultValues={{ name, streamUrl, snapshotUrl: snapshotUrl ?? '', username: '', password: '', isShared: camera.panelId === null }}
      passwordHint={t(camera.requiresLogin ? 'camera.form.keepPasswordHint' : 'camera.form.passwordHint')}
      onSubmit={submitCamera}
    >
      <DeleteButton
        className="mt-3"
        label={t('camera.deletion.button')}
        question={t('camera.deletion.title', { name })}
        consequence={t('camera.deletion.description')}
        disabled={deletion.isPending}
        onConfirm={() => deletion.mutate(reference)}
      />
    </CameraForm>
  );
}

export function EditCameraScreen(): ReactNode {
  const navigation = useNavigation();
  const camera = useRouteCamera();

  // Runs after a deletion has unmounted the form, whose DiscardGuard would otherwise ask about unsaved edits.
  useEffect(() => {
    if (!camera) {
      navigation.navigate('Tabs', { screen: 'Camera' }, { pop: true });
    }
  }, [camera, navigation]);

  return camera && <EditCameraForm camera={camera} />;
}
