import type { TranslationKey } from '@/lib/i18n/translation-key';
import { createFormHookContexts } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

export const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** A zod issue, or the result of a field's own validator. */
export type FieldIssue = {
  message: TranslationKey;
  messageValues?: Record<string, string>;
};

/** Returns the translation of the current field's first error. */
export function useFieldError(): string | undefined {
  const { t } = useTranslation();
  const issues: FieldIssue[] = useFieldContext().state.meta.errors;
  return issues[0] && t(issues[0].message, { replace: issues[0].messageValues });
}
