import type { ReactNode } from 'react';
import type { CameraCredentials } from '@/lib/camera/url-credentials';
import { revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '@/components/form/use-app-form';
import { ScrollScreen } from '@/components/layout/screen';
import { Text } from '@/components/ui';
import { NO_CREDENTIALS } from '@/lib/camera/url-credentials';
import { cameraLoginSchema } from '@/lib/schemas/camera';
import { VERBATIM_INPUT_PROPS } from './input-props';

type LoginFormProps = {
  header: ReactNode;
  host: string;
  hasTokenField?: boolean;
  submitLabel: string;
  onSubmit: (credentials: CameraCredentials) => Promise<unknown>;
};

export function LoginForm({ header, host, hasTokenField = false, submitLabel, onSubmit }: LoginFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: NO_CREDENTIALS,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: cameraLoginSchema },
    onSubmit: ({ value }) => onSubmit(value),
  });

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <ScrollScreen header={header} footer={<form.SubmitButton label={submitLabel} />}>
        <Text color="muted" className="mb-1 px-1">{t('camera.login.description')}</Text>
        <form.AppField name="username">
          {field => <field.TextField label={t('camera.form.username')} {...VERBATIM_INPUT_PROPS} />}
        </form.AppField>
        <form.AppField name="password">
          {field => <field.TextField label={t('camera.form.password')} hint={t('camera.login.passwordHint', { host })} secureTextEntry {...VERBATIM_INPUT_PROPS} />}
        </form.AppField>
        {hasTokenField && (
          <form.AppField name="token">
            {field => <field.TextField label={t('camera.login.token')} hint={t('camera.login.tokenHint')} secureTextEntry {...VERBATIM_INPUT_PROPS} />}
          </form.AppField>
        )}
      </ScrollScreen>
    </form.AppForm>
  );
}
