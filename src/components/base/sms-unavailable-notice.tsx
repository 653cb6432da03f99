import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, NoticeCard } from '@/components/ui';
import { useSmsAvailability } from '@/hooks/use-sms-availability';

export function SmsUnavailableNotice(): ReactNode {
  const { t } = useTranslation();
  const { canSendSms, recheckAvailability } = useSmsAvailability();

  return !canSendSms && (
    <NoticeCard icon="message-off-outline" tone="danger" title={t('commands.smsUnavailable')}>
      <Button variant="secondary" size="compact" label={t('common.retry')} onPress={recheckAvailability} />
    </NoticeCard>
  );
}
