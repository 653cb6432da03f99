import type { TFunction } from 'i18next';
import type { EventIcon } from '@/components/base/event-appearance';
import type { Command } from '@/lib/database/schema';
import type { CommandOutcome } from '@/lib/protocol/command-outcome';
import { getCommandOutcome } from '@/lib/protocol/command-outcome';

const OUTCOME_ICONS: Record<CommandOutcome, EventIcon> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  sent: { icon: 'timer-sand', tone: 'warning' },
  confirmed: { icon: 'check-circle-outline', tone: 'positive' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  timeout: { icon: 'help-circle-outline', tone: 'warning' },
  superseded: { icon: 'help-circle-outline', tone: 'neutral' },
  rejected: { icon: 'close-octagon-outline', tone: 'danger' },
};

export function getCommandAppearance(command: Command, t: TFunction): EventIcon & { title: string; subtitle: string } {
  const outcome = getCommandOutcome(command);
  return { ...OUTCOME_ICONS[outcome], title: t(`commands.actions.${command.action}`), subtitle: t(`events.outcomes.${outcome}`) };
}
