import type { ReactNode } from 'react';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { Button } from '@/components/ui';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useSmsAvailability } from '@/hooks/use-sms-availability';
import { useSyncPlan } from '@/hooks/use-sync-plan';
import { SyncNotices } from './sync-notices';

type SetupListScreenProps = {
  scope: SyncScope;
  header: ReactNode;
  children: ReactNode;
};

/** A screen with the sync notices of `scope` and, while `scope` has unsent messages, the Sync button. */
export function SetupListScreen({ scope, header, children }: SetupListScreenProps): ReactNode {
  const { t } = useTranslation();
  const { canSendSms } = useSmsAvailability();
  const { sendChanges } = useSendChanges();
  const messageCount = useSyncPlan(scope)?.messages.length ?? 0;
  const syncButton = <Button label={t('sync.button', { count: messageCount })} disabled={!canSendSms} onPress={() => sendChanges(scope)} />;

  return (
    <ScrollScreen header={header} footer={messageCount > 0 && syncButton}>
      <SyncNotices scope={scope} />
      {children}
    </ScrollScreen>
  );
}
