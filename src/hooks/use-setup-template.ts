import type { Placeholder } from '@/lib/protocol/template';
import type { SetupAction } from '@/types/command';
import { useTranslation } from 'react-i18next';
import { usesPlaceholder } from '@/lib/protocol/template';
import { useActivePanel } from './use-active-panel';
import { useProfile } from './use-profile';
import { useSmsAvailability } from './use-sms-availability';

type SetupTemplate = {
  template: string;
  canSend: boolean;
  /** "Kept on this phone only" if the template is empty, which applies to the whole form. */
  formHint: string | undefined;
  /** Returns "Kept on this phone only" if a template that is not empty has none of a field's `placeholders`. */
  getLocalOnlyHint: (...placeholders: Placeholder[]) => string | undefined;
};

/** The active panel's template for `action`. */
export function useSetupTemplate(action: SetupAction): SetupTemplate {
  const { t } = useTranslation();
  const template = useProfile(useActivePanel().profileId).templates[action];
  const { canSendSms } = useSmsAvailability();
  const hasTemplate = template !== '';

  function getLocalOnlyHint(...placeholders: Placeholder[]): string | undefined {
    const isOmitted = hasTemplate && !placeholders.some(placeholder => usesPlaceholder(template, placeholder));
    return isOmitted ? t('sync.localOnly') : undefined;
  }

  return { template, canSend: canSendSms && hasTemplate, formHint: hasTemplate ? undefined : t('sync.localOnly'), getLocalOnlyHint };
}
