import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';

/** Contact ID transmits the hexadecimal digit A as 0. */
export function AccountLetterWarning({ account }: { account: string }): ReactNode {
  const { t } = useTranslation();
  const title = /a/i.test(account) ? t('contactId.letterWarning.title') : null;
  useAnnounceOnChange(title);

  return title !== null && <NoticeCard icon="alert-outline" tone="warning" title={title} subtitle={t('contactId.letterWarning.description')} />;
}
