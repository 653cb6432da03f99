import type { ReactNode } from 'react';
import type { PresetUrls } from '@/lib/camera/brand-presets';
import type { CameraInput } from '@/lib/schemas/camera';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { ListGroup, Section } from '@/components/ui';
import { cameraSchema } from '@/lib/schemas/camera';
import { BrandPresetButton } from './brand-preset-button';
import { URL_INPUT_PROPS, VERBATIM_INPUT_PROPS } from './input-props';

type CameraFormProps = {
  header: ReactNode;
  defaultValues: CameraInput;
  passwordHint: string;
  /** Shown below the fields. */
  children?: ReactNode;
  onSubmit: (values: CameraInput) => Promise<void>;
};

export function CameraForm({ header, defaultValues, passwordHint, children, onSubmit }: CameraFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: cameraSchema },
    onSubmit: ({ value }) => onSubmit(value),
  });

  function applyPreset({ streamUrl, snapshotUrl }: PresetUrls): void {
    form.setFieldValue('streamUrl', streamUrl);
    form.setFieldValue('snapshotUrl', snapshotUrl);
  }

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <ScrollScreen header={header} footer={<form.SubmitButton label={t('camera.form.save')} />}>
        <form.AppField name="name">
          {field => <field.TextField label={t('camera.form.name')} placeholder={t('camera.form.namePlaceholder')} />}
        </form.AppField>
        <Section title={t('camera.form.addressSection')}>
          <BrandPresetButton onApply={applyPreset} />
          <form.AppField name="streamUrl">
            {field => <field.TextField label={t('camera.form.streamUrl')} hint={t('camera.form.streamUrlHint')} placeholder="rtsp://192.168.1.20/stream1" {...URL_INPUT_PROPS} />}
          </form.AppField>
          <form.AppField name="snapshotUrl">
            {field => <field.TextField label={t('camera.form.snapshotUrl')} hint={t('camera.form.snapshotUrlHint')} {...URL_INPUT_PROPS} />}
          </form.AppField>
        </Section>
        <Section title={t('camera.form.loginSection')}>
          <form.AppField name="username">
            {field => <field.TextField label={t('camera.form.username')} {...VERBATIM_INPUT_PROPS} />}
          </form.AppField>
          <form.AppField name="password">
            {field => <field.TextField label={t('camera.form.password')} hint={passwordHint} secureTextEntry {...VERBATIM_INPUT_PROPS} />}
          </form.AppField>
        </Section>
        <ListGroup>
          <form.AppField name="isShared">{field => <field.SwitchRow title={t('camera.form.isShared')} />}</form.AppField>
        </ListGroup>
        {children}
      </ScrollScreen>
    </form.AppForm>
  );
}
