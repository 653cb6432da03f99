import type { ReactNode } from 'react';
import type { SetupMessage } from '@/lib/protocol/setup-messages';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { SyncButton } from '@/components/base/setup/sync-button';
import { SyncNotices } from '@/components/base/setup/sync-notices';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, EmptyState, ListGroup, ListRow, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { useSmsAvailability } from '@/hooks/use-sms-availability';
import { useSyncPlan } from '@/hooks/use-sync-plan';
import { PASSWORD_MASK } from '@/lib/protocol/redaction';
import { insertPassword, listRecordsOfMessages } from '@/lib/protocol/setup-messages';
import { SETUP_ACTIONS } from '@/types/command';

function MessageList({ panelId, messages }: { panelId: string; messages: SetupMessage[] }): ReactNode {
  const { t } = useTranslation();
  const { canSendSms } = useSmsAvailability();
  const { describeRecord } = useSetupLabels();
  const { sendChanges } = useSendChanges();

  function renderMessage({ action, records, markedText, partIndex }: SetupMessage): ReactNode {
    const recordIds = records.map(record => record.id);
    const [firstRecord] = records;
    const title = firstRecord && records.length === 1 ? describeRecord(firstRecord) : t(`commands.actions.${action}`);
    const sendButton = (
      <Button
        variant="secondary"
        size="compact"
        label={t('sync.send')}
        accessibilityLabel={`${t('sync.send')}: ${title}`}
        disabled={!canSendSms}
        onPress={() => sendChanges({ panelId, actions: [action], recordIds })}
      />
    );
    return <ListRow key={`${firstRecord?.id}:${partIndex}`} title={title} subtitle={insertPassword(markedText, PASSWORD_MASK)} trailing={sendButton} />;
  }

  return (
    <Section title={t('sync.changeCount', { count: listRecordsOfMessages(messages).length })} footnote={t('sync.footnote')}>
      <ListGroup>{messages.map(renderMessage)}</ListGroup>
    </Section>
  );
}

/** The unsent changes of all five record types, as the messages that will carry them. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const scope: SyncScope = { panelId: panel.id, actions: SETUP_ACTIONS };
  const plan = useSyncPlan(scope);
  const hasMessages = plan !== undefined && plan.messages.length > 0;

  return (
    <ScrollScreen header={<StackHeader title={t('sync.title')} subtitle={panel.name} />} footer={hasMessages && <SyncButton scope={scope} />}>
      <SyncNotices scope={scope} />
      {hasMessages && <MessageList panelId={panel.id} messages={plan.messages} />}
      {plan && !hasMessages && <EmptyState icon="message-check-outline" title={t('sync.nothingToSend')} description={t('sync.emptyDescription')} />}
    </ScrollScreen>
  );
}
