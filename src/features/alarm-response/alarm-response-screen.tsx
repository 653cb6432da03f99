import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandBanner } from '@/components/base/command-banner';
import { SmsUnavailableNotice } from '@/components/base/sms-unavailable-notice';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useControlStatus } from '@/hooks/use-control-status';
import { AddressSection } from './components/address-section';
import { AlarmCard } from './components/alarm-card';
import { ResponseButtons } from './components/response-buttons';

export function AlarmResponseScreen(): ReactNode {
  const { t } = useTranslation();
  const { armCommand, otherCommands } = useControlStatus(useActivePanel().id);
  // The banner of an unconfirmed Disarm offers Query Status, whose reply is then pasted here.
  const pendingQuery = otherCommands.find(({ action, state }) => action === 'query' && state !== 'failed');

  return (
    <ScrollScreen header={<StackHeader title={t('alarmResponse.title')} />}>
      <AlarmCard />
      <ResponseButtons />
      <SmsUnavailableNotice />
      {pendingQuery && <CommandBanner command={pendingQuery} />}
      {armCommand?.action === 'disarm' && <CommandBanner command={armCommand} />}
      <AddressSection />
    </ScrollScreen>
  );
}
