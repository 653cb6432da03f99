import type { ReactNode } from 'react';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, showNotice } from '@/components/ui';
import { useFormContext } from './form-context';

type SubmitButtonProps = {
  label: string;
  variant?: 'primary' | 'secondary';
  /** Passed to the form's `onSubmit`, for a form with several submit buttons. */
  meta?: unknown;
  disabled?: boolean;
};

export function SubmitButton({ label, variant, meta, disabled }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useStore(form.store, state => state.isSubmitting);

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    // `onSubmit` rejects when its mutation fails, and the query client has already shown that error.
    await form.handleSubmit(meta).catch(() => {});
    if (!form.state.isValid) {
      showNotice({ tone: 'warning', message: t('common.errors.invalidForm') });
    }
  }

  return <Button label={label} variant={variant} disabled={disabled || isSubmitting} onPress={() => void submitForm()} />;
}
