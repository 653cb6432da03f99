import type { ReactNode } from 'react';
import type { SyncPlan, SyncScope } from '@/lib/services/setup/sync.service';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SmsUnavailableNotice } from '@/components/base/sms-unavailable-notice';
import { ListGroup, ListRow, NoticeCard, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useProfile } from '@/hooks/use-profile';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { useSyncPlan } from '@/hooks/use-sync-plan';
import { groupBy } from '@/lib/group-by';
import { listRecordsOfMessages } from '@/lib/protocol/setup-messages';
import { PendingRepliesCard } from './pending-replies-card';
import { UnclearedSlotNotices } from './uncleared-slot-notices';
import { useAnnounceWhileFocused } from './use-announce-while-focused';

const FAILURE_NOTICES = {
  rejected: { icon: 'close-octagon-outline', tone: 'danger', titleKey: 'sync.failure.rejected', causesKey: 'sync.failure.rejectionCauses' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'warning', titleKey: 'sync.failure.unconfirmed', causesKey: 'commands.unconfirmedCauses' },
} as const;

function MissingTemplateNotice({ scope }: { scope: SyncScope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profileId } = useActivePanel();
  const { templates } = useProfile(profileId);
  const actionNames = scope.actions.filter(action => templates[action] === '').map(action => t(`commands.actions.${action}`));

  return actionNames.length > 0 && (
    <ListGroup>
      <ListRow
        icon="cellphone"
        tone="info"
        title={t('sync.localOnly')}
        subtitle={t('sync.missingTemplate', { actions: actionNames.join(', ') })}
        onPress={() => navigation.navigate('ProfileEditor', { profileId })}
      />
    </ListGroup>
  );
}

function FailureNotice({ plan }: { plan: SyncPlan }): ReactNode {
  const { t } = useTranslation();
  const failureReasons = listRecordsOfMessages(plan.messages).flatMap(record => record.syncAttempt?.failureReason ?? []);
  const hasFailure = failureReasons.length > 0;
  const { icon, tone, titleKey, causesKey } = FAILURE_NOTICES[failureReasons.includes('rejected') ? 'rejected' : 'unconfirmed'];
  useAnnounceWhileFocused(hasFailure ? t(titleKey) : null);

  return hasFailure && (
    <NoticeCard icon={icon} tone={tone} title={t(titleKey)} subtitle={t('sync.failure.ready', { count: failureReasons.length })}>
      <Text variant="caption" color="muted">{t(causesKey)}</Text>
    </NoticeCard>
  );
}

function BlockedChangeNotices({ plan }: { plan: SyncPlan }): ReactNode {
  const { t } = useTranslation();
  const { describeRecord } = useSetupLabels();

  return [...groupBy(plan.blockedChanges, change => change.reason)].map(([reason, changes]) => reason !== 'noTemplate' && (
    <NoticeCard
      key={reason}
      icon="message-off-outline"
      tone="warning"
      title={t('sync.unsendable')}
      subtitle={changes.map(({ record }) => record.action === 'zoneSet' ? record.code : describeRecord(record)).join(', ')}
    >
      <Text variant="caption" color="muted">{t(`sync.errors.${reason}`)}</Text>
    </NoticeCard>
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
