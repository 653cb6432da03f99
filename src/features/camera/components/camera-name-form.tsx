import type { ReactNode } from 'react';
import type { CameraInput } from '@/lib/schemas/camera';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { NoticeCard } from '@/components/ui';
import { cameraSchema } from '@/lib/schemas/camera';
import { useAddCamera } from '../hooks/use-add-camera';
import { ScanHeader } from './scan-header';

/** The last step after a scan. The URLs stay hidden, because a camera can put credentials in them. */
export function CameraNameForm({ connectedCamera }: { connectedCamera: CameraInput }): ReactNode {
  const { t } = useTranslation();
  const addCamera = useAddCamera();
  const form = useAppForm({
    defaultValues: connectedCamera,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: cameraSchema },
    onSubmit: ({ value }) => addCamera(value),
  });

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <ScrollScreen header={<ScanHeader currentStep="name" />} footer={<form.SubmitButton label={t('camera.form.save')} />}>
        <NoticeCard
          icon="check"
          tone="positive"
          title={t('camera.scan.connected', { name: connectedCamera.name })}
          subtitle={t('camera.scan.connectedDescription')}
        />
        <form.AppField name="name">
          {field => <field.TextField label={t('camera.form.name')} placeholder={t('camera.form.namePlaceholder')} selectTextOnFocus />}
        </form.AppField>
      </ScrollScreen>
    </form.AppForm>
  );
}
