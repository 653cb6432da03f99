import type { ReactNode } from 'react';
import type { SyncScope } from '@/lib/services/sync.service';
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
  const label = messageCount === 0 ? t('sync.nothingToSend') : t('sync.button', { count: messageCount });

  return <Button variant={messageCount === 0 ? 'secondary' : 'primary'} label={label} disabled={messageCount === 0 || !canSendSms} onPress={() => sendChanges(scope)} />;
}
