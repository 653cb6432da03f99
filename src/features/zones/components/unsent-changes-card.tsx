import type { ReactNode } from 'react';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { Button, Card, RowContent } from '@/components/ui';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useSmsAvailability } from '@/hooks/use-sms-availability';
import { useSyncPlan } from '@/hooks/use-sync-plan';
import { listRecordsOfMessages } from '@/lib/protocol/setup-messages';

export function UnsentChangesCard({ scope }: { scope: SyncScope }): ReactNode {
  const { t } = useTranslation();
  const { canSendSms } = useSmsAvailability();
  const { sendChanges } = useSendChanges();
  const messages = useSyncPlan(scope)?.messages ?? [];

  return messages.length > 0 && (
    <Card className="px-3.5 py-2.5">
      <RowContent
        icon="message-arrow-right"
        tone="warning"
        title={t('sync.changeCount', { count: listRecordsOfMessages(messages).length })}
        subtitle={t('sync.messageCount', { count: messages.length })}
        trailing={(
          <Button
            size="compact"
            label={t('sync.send')}
            accessibilityLabel={t('sync.title')}
            disabled={!canSendSms}
            onPress={() => sendChanges(scope)}
          />
        )}
      />
    </Card>
  );
}
