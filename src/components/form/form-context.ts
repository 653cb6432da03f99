import type { TranslationKey } from '@/lib/i18n/translation-key';
import { createFormHookContexts } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

export const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** Returns the translation of the current field's first schema error. */
export function useFieldError(): string | undefined {
  const { t } = useTranslation();
  const issues: { message: TranslationKey }[] = useFieldContext().state.meta.errors;
  return issues[0] && t(issues[0].message);
}
