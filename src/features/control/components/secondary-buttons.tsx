import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/base/action-tile';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { useSendCommand } from '@/hooks/use-send-command';
import { callPanel } from '@/lib/services/panel/call.service';

export function SecondaryButtons(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const { canSend, sendCommand } = useSendCommand();
  const call = useExclusiveMutation(callPanel);

  return (
    <View className="flex-row gap-2 xs:gap-3">
      <ActionTile
        size="small"
        icon="refresh"
        label={t('commands.actions.query')}
        disabled={!canSend('query')}
        onPress={() => void sendCommand('query')}
      />
      <ActionTile size="small" icon="phone" label={t('control.callPanel')} disabled={call.isPending} onPress={() => call.mutate(panel.id)} />
      <ActionTile
        size="small"
        icon="gesture-tap-button"
        label={t('commands.actions.oneKey')}
        disabled={!canSend('oneKey')}
        onPress={() => void sendCommand('oneKey')}
      />
    </View>
  );
}
