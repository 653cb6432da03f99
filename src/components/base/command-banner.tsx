import type { ReactNode } from 'react';
import type { Command } from '@/lib/database/schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, NoticeCard, Text } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { useCountdown } from '@/hooks/use-countdown';
import { usePasteReply } from '@/hooks/use-paste-reply';
import { useSendCommand } from '@/hooks/use-send-command';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getConfirmationDeadline } from '@/lib/protocol/confirmation-window';
import { dismissCommand } from '@/lib/services/command/command-state.service';
import { CONTROL_ACTIONS } from '@/types/command';
import { PasteButton } from './paste-button';

type BannerProps = {
  command: Command;
  title: string;
};

function PendingBanner({ command, title }: BannerProps): ReactNode {
  const { t } = useTranslation();
  const pasteReply = usePasteReply(command.panelId);
  const remainingTime = useCountdown(getConfirmationDeadline(command));

  return (
    <NoticeCard icon="timer-sand" tone="warning" title={title} subtitle={t('commands.waiting', { remainingTime })}>
      <PasteButton label={t('commands.pasteReply')} onPaste={pasteReply} />
    </NoticeCard>
  );
}

function UnconfirmedBanner({ command, title }: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { canSend, sendCommand } = useSendCommand();
  const { mutate: dismiss } = useServiceMutation(dismissCommand);
  const isRejected = command.failureReason === 'rejected';
  const offeredActions = CONTROL_ACTIONS.filter(action => action === command.action || action === 'query');

  return (
    <NoticeCard
      icon={isRejected ? 'close-octagon-outline' : 'help-circle-outline'}
      tone={isRejected ? 'danger' : 'warning'}
      title={title}
      subtitle={t('commands.sentAt', { time: formatInstant(command.sentAt ?? command.createdAt) })}
      // An unconfirmed arm command stays until the panel reports its state.
      trailing={command.target !== 'arm' && <IconButton icon="close" label={t('common.dismissNotice')} onPress={() => dismiss(command.id)} />}
    >
      <Text variant="caption" color="muted">{t(isRejected ? 'commands.rejectionCauses' : 'commands.unconfirmedCauses')}</Text>
      <View className="flex-row gap-2">
        {offeredActions.map(action => (
          <Button
            key={action}
            variant="secondary"
            size="compact"
            className="flex-1"
            label={t(action === command.action ? 'commands.sendAgain' : 'commands.actions.query')}
            disabled={!canSend(action)}
            onPress={() => void sendCommand(action, command.oneKeyMode ?? undefined)}
          />
        ))}
      </View>
    </NoticeCard>
  );
}

/** A control command of the active panel that has no confirmation yet. */
export function CommandBanner({ command }: { command: Command }): ReactNode {
  const { t } = useTranslation();
  const failureKey = command.failureReason === 'rejected' ? 'commands.rejected' : 'commands.unconfirmed';
  const title = t(command.state === 'failed' ? failureKey : 'commands.sent', { action: t(`commands.actions.${command.action}`) });
  useAnnounceOnChange(command.state === 'draft' ? null : title);

  if (command.state === 'draft') {
    return null;
  }
  return command.state === 'failed' ? <UnconfirmedBanner command={command} title={title} /> : <PendingBanner command={command} title={title} />;
}
