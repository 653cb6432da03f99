import type { ReactNode } from 'react';
import { CommandBanner } from '@/components/base/command-banner';
import { SmsUnavailableNotice } from '@/components/base/sms-unavailable-notice';
import { ScrollScreen } from '@/components/layout/screen';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useControlStatus } from '@/hooks/use-control-status';
import { ArmButtons } from './components/arm-buttons';
import { ArmStateCard } from './components/arm-state-card';
import { ArmingNotes } from './components/arming-notes';
import { ControlHeader } from './components/control-header';
import { FaultList } from './components/fault-list';
import { MissingTemplatesNote } from './components/missing-templates-note';
import { NextTimerCard } from './components/next-timer-card';
import { OneKeySection } from './components/one-key-section';
import { OutputSection } from './components/output-section';
import { ProfileNotice } from './components/profile-notice';
import { SecondaryButtons } from './components/secondary-buttons';
import { SimWarnings } from './components/sim-warnings';
import { UnclearedSlotWarnings } from './components/uncleared-slot-warnings';

export function ControlScreen(): ReactNode {
  const panel = useActivePanel();
  const status = useControlStatus(panel.id);
  // One banner at most is above the arm buttons, so that they never need scrolling.
  const [firstCommand, ...remainingCommands] = [status.armCommand, ...status.otherCommands].filter(command => command !== null);

  return (
    // The key scrolls to the arm state and closes open sheets when another panel becomes active.
    <ScrollScreen key={panel.id} header={<ControlHeader />}>
      {firstCommand && <CommandBanner key={firstCommand.id} command={firstCommand} />}
      <ArmStateCard status={status} />
      <ArmButtons status={status} />
      <SmsUnavailableNotice />
      <ArmingNotes />
      {remainingCommands.map(command => <CommandBanner key={command.id} command={command} />)}
      <FaultList />
      <SimWarnings />
      <UnclearedSlotWarnings />
      <ProfileNotice />
      <SecondaryButtons />
      <NextTimerCard />
      <OutputSection />
      <MissingTemplatesNote />
      <OneKeySection />
    </ScrollScreen>
  );
}
