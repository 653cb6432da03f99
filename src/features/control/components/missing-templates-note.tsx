import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '@/components/ui';
import { useSendCommand } from '@/hooks/use-send-command';
import { CONTROL_ACTIONS } from '@/types/command';

/** Explains the buttons that are disabled because the profile has no template for them. */
export function MissingTemplatesNote(): ReactNode {
  const { t } = useTranslation();
  const { hasTemplate } = useSendCommand();

  return !CONTROL_ACTIONS.every(hasTemplate) && <FieldMessage hint={t('control.missingTemplates')} />;
}
