import type { ReactNode } from 'react';
import { CommandBanner } from '@/components/base/command-banner';
import { SmsUnavailableNotice } from '@/components/base/sms-unavailable-notice';
import { ScrollScreen } from '@/components/layout/screen';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getControlStatus } from '@/lib/services/control-status.service';
import { ArmButtons } from './components/arm-buttons';
import { ArmStateCard } from './components/arm-state-card';
import { ControlHeader } from './components/control-header';
import { MissingTemplatesNote } from './components/missing-templates-note';
import { OneKeySection } from './components/one-key-section';
import { OutputSection } from './components/output-section';
import { ProfileNotice } from './components/profile-notice';
import { SecondaryButtons } from './components/secondary-buttons';

export function ControlScreen(): ReactNode {
  const panel = useActivePanel();
  const status = useDatabaseQuery(['control-status', panel.id], database => getControlStatus(database, panel.id));
  // One banner at most is above the arm buttons, so that they never need scrolling.
  const [firstCommand, ...remainingCommands] = [status.armCommand, ...status.otherCommands].filter(command => command !== null);

  return (
    <ScrollScreen header={<ControlHeader />}>
      {firstCommand && <CommandBanner command={firstCommand} />}
      <ArmStateCard status={status} />
      <ArmButtons status={status} />
      <SmsUnavailableNotice />
      {remainingCommands.map(command => <CommandBanner key={command.id} command={command} />)}
      <SecondaryButtons />
      <OutputSection />
      <MissingTemplatesNote />
      <ProfileNotice />
      <OneKeySection />
    </ScrollScreen>
  );
}
