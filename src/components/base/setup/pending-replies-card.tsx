import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PasteButton } from '@/components/base/paste-button';
import { Button, NoticeCard } from '@/components/ui';
import { useCountdown } from '@/hooks/use-countdown';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePasteReply } from '@/hooks/use-paste-reply';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { getConfirmationDeadline } from '@/lib/protocol/confirmation-window';
import { expireSetupCommands, listOpenSetupCommands } from '@/lib/services/setup/sync.service';
import { useAnnounceWhileFocused } from './use-announce-while-focused';

type CountdownCardProps = {
  panelId: string;
  title: string;
  deadlines: number[];
};

function CountdownCard({ panelId, title, deadlines }: CountdownCardProps): ReactNode {
  const { t } = useTranslation();
  const pasteReply = usePasteReply(panelId);
  const remainingTime = useCountdown(Math.min(...deadlines));
  const { mutate: stopWaiting } = useServiceMutation(expireSetupCommands);

  return (
    <NoticeCard
      icon="timer-sand"
      tone="warning"
      title={title}
      subtitle={t('sync.pending.description', { count: deadlines.length, remainingTime })}
    >
      <View className="-mb-2 gap-1">
        <PasteButton label={t('commands.pasteReply')} onPaste={pasteReply} />
        <Button variant="plain" size="compact" label={t('sync.pending.noReply')} onPress={() => stopWaiting(panelId)} />
      </View>
    </NoticeCard>
  );
}

/** Covers every record type, because a record can depend on the reply to a concurrent message of another type. */
export function PendingRepliesCard({ panelId }: { panelId: string }): ReactNode {
  const { t } = useTranslation();
  const openCommands = useDatabaseQuery(['open-setup-commands', panelId], database => listOpenSetupCommands(database, panelId));
  const deadlines = openCommands.filter(command => command.state === 'sent').map(getConfirmationDeadline);
  const title = deadlines.length > 0 ? t('sync.pending.title', { count: deadlines.length }) : null;
  useAnnounceWhileFocused(title);

  return title !== null && <CountdownCard panelId={panelId} title={title} deadlines={deadlines} />;
}
