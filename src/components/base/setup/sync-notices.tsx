import type { ReactNode } from 'react';
import type { SyncPlan, SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { SmsUnavailableNotice } from '@/components/base/sms-unavailable-notice';
import { NoticeCard, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useProfile } from '@/hooks/use-profile';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { useSyncPlan } from '@/hooks/use-sync-plan';
import { listRecordsOfMessages } from '@/lib/protocol/setup-messages';
import { PendingRepliesCard } from './pending-replies-card';
import { UnclearedSlotNotices } from './uncleared-slot-notices';

function MissingTemplateNotice({ scope }: { scope: SyncScope }): ReactNode {
  const { t } = useTranslation();
  const { templates } = useProfile(useActivePanel().profileId);
  const actionNames = scope.actions.filter(action => templates[action] === '').map(action => t(`commands.actions.${action}`));

  return actionNames.length > 0 && (
    <NoticeCard
      icon="cellphone"
      tone="info"
      title={t('sync.missingTemplate.title')}
      subtitle={t('sync.missingTemplate.description', { actions: actionNames.join(', ') })}
    />
  );
}

function FailureNotice({ plan }: { plan: SyncPlan }): ReactNode {
  const { t } = useTranslation();
  const failureReasons = listRecordsOfMessages(plan.messages).flatMap(record => record.syncAttempt?.failureReason ?? []);
  const outcome = failureReasons.includes('rejected') ? 'rejected' : 'unconfirmed';

  return failureReasons.length > 0 && (
    <NoticeCard
      icon={outcome === 'rejected' ? 'close-octagon-outline' : 'help-circle-outline'}
      tone={outcome === 'rejected' ? 'danger' : 'warning'}
      title={t(`sync.failure.${outcome}`)}
      subtitle={t('sync.failure.ready', { count: failureReasons.length })}
    >
      <Text variant="caption" color="muted">{t(outcome === 'rejected' ? 'sync.failure.rejectionCauses' : 'commands.unconfirmedCauses')}</Text>
    </NoticeCard>
  );
}

function BlockedChangeNotices({ plan }: { plan: SyncPlan }): ReactNode {
  const { t } = useTranslation();
  const { describeRecord } = useSetupLabels();

  return plan.blockedChanges.map(({ record, reason }) => reason !== 'noTemplate' && (
    <NoticeCard key={record.id} icon="message-off-outline" tone="warning" title={describeRecord(record)} subtitle={t(`sync.errors.${reason}`)} />
  ));
}

/** Everything that the owner needs to know about the sync of the records in `scope`. */
export function SyncNotices({ scope }: { scope: SyncScope }): ReactNode {
  const plan = useSyncPlan(scope);

  return (
    <>
      <PendingRepliesCard panelId={scope.panelId} />
      {plan && <FailureNotice plan={plan} />}
      <UnclearedSlotNotices scope={scope} />
      {plan && <BlockedChangeNotices plan={plan} />}
      <MissingTemplateNotice scope={scope} />
      <SmsUnavailableNotice />
    </>
  );
}
