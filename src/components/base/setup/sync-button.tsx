import type { ReactNode } from 'react';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useSmsAvailability } from '@/hooks/use-sms-availability';
import { useSyncPlan } from '@/hooks/use-sync-plan';

/** The footer of a setup screen. Its label states the number of text messages. */
export function SyncButton({ scope }: { scope: SyncScope }): ReactNode {
  const { t } = useTranslation();
  const { canSendSms } = useSmsAvailability();
  const { sendChanges } = useSendChanges();
  const messageCount = useSyncPlan(scope)?.messages.length ?? 0;
  const hasMessages = messageCount > 0;

  return (
    <Button
      variant={hasMessages ? 'primary' : 'secondary'}
      label={hasMessages ? t('sync.button', { count: messageCount }) : t('sync.nothingToSend')}
      disabled={!hasMessages || !canSendSms}
      onPress={() => sendChanges(scope)}
    />
  );
}
