import type { ReactNode } from 'react';
import type { SetupMessage } from '@/lib/protocol/setup-messages';
import type { SetupRecord } from '@/lib/protocol/setup-record';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { SetupListScreen } from '@/components/base/setup/setup-list-screen';
import { StackHeader } from '@/components/layout/stack-header';
import { EmptyState, ListGroup, ListRow, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { useSyncPlan } from '@/hooks/use-sync-plan';
import { listRecordsOfMessages } from '@/lib/protocol/setup-messages';
import { listSetupRecords } from '@/lib/services/setup/setup-query.service';
import { SETUP_ACTIONS } from '@/types/command';
import { MessageRow } from './components/message-row';

function RecordSection({ title, records }: { title: string; records: SetupRecord[] }): ReactNode {
  const { describeRecord } = useSetupLabels();

  return records.length > 0 && (
    <Section title={title}>
      <ListGroup>{records.map(record => <ListRow key={record.id} title={describeRecord(record)} />)}</ListGroup>
    </Section>
  );
}

function UnsentMessageSection({ panelId, messages }: { panelId: string; messages: SetupMessage[] }): ReactNode {
  const { t } = useTranslation();
  const { sendChanges } = useSendChanges();

  function renderMessage(message: SetupMessage): ReactNode {
    const recordIds = message.records.map(record => record.id);
    return <MessageRow key={`${recordIds[0]}:${message.partIndex}`} message={message} onSend={() => sendChanges({ panelId, actions: [message.action], recordIds })} />;
  }

  return messages.length > 0 && (
    <Section title={t('sync.changeCount', { count: listRecordsOfMessages(messages).length })} footnote={t('sync.footnote')}>
      <ListGroup>{messages.map(renderMessage)}</ListGroup>
    </Section>
  );
}

/** The changes of all five record types that the panel has not confirmed. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const scope: SyncScope = { panelId: panel.id, actions: SETUP_ACTIONS };
  const plan = useSyncPlan(scope);
  const records = useDatabaseQuery(['setup-records', panel.id], database => listSetupRecords(database, panel.id, SETUP_ACTIONS));
  const sentRecords = records.filter(record => record.syncStatus === 'sent');
  const blockedRecords = plan?.blockedChanges.map(change => change.record) ?? [];
  const isInSync = plan?.messages.length === 0 && blockedRecords.length === 0 && sentRecords.length === 0;

  return (
    <SetupListScreen scope={scope} header={<StackHeader title={t('sync.title')} subtitle={panel.name} />}>
      <RecordSection title={t('sync.statuses.sent')} records={sentRecords} />
      {plan && <UnsentMessageSection panelId={panel.id} messages={plan.messages} />}
      <RecordSection title={t('sync.unsendable')} records={blockedRecords} />
      {isInSync && <EmptyState icon="message-check-outline" title={t('sync.nothingToSend')} description={t('sync.emptyDescription')} />}
    </SetupListScreen>
  );
}
