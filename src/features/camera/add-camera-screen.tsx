import type { ReactNode } from 'react';
import type { CameraInput } from '@/lib/schemas/camera';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/layout/stack-header';
import { CameraForm } from './components/camera-form';
import { useAddCamera } from './hooks/use-add-camera';

const DEFAULT_VALUES: CameraInput = { name: '', streamUrl: '', snapshotUrl: '', username: '', password: '', isShared: false };

export function AddCameraScreen(): ReactNode {
  const { t } = useTranslation();
  const addCamera = useAddCamera();

  return (
    <CameraForm
      header={<StackHeader title={t('camera.form.addTitle')} />}
      defaultValues={DEFAULT_VALUES}
      passwordHint={t('camera.form.passwordHint')}
      onSubmit={addCamera}
    />
  );
}
