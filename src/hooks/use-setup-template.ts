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
  /** Returns "Kept on this phone only" if the template has none of a field's `placeholders`. */
  getLocalOnlyHint: (...placeholders: Placeholder[]) => string | undefined;
};

/** The active panel's template for `action`. */
export function useSetupTemplate(action: SetupAction): SetupTemplate {
  const { t } = useTranslation();
  const template = useProfile(useActivePanel().profileId).templates[action];
  const { canSendSms } = useSmsAvailability();

  function getLocalOnlyHint(...placeholders: Placeholder[]): string | undefined {
    return placeholders.some(placeholder => usesPlaceholder(template, placeholder)) ? undefined : t('sync.localOnly');
  }

  return { template, canSend: canSendSms && template !== '', getLocalOnlyHint };
}
