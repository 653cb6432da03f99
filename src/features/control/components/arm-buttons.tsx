import type { ReactNode } from 'react';
import type { ControlStatus } from '@/lib/services/command/control-status.service';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/base/action-tile';
import { ARM_STATE_ICONS } from '@/components/base/arm-state-icons';
import { useSendCommand } from '@/hooks/use-send-command';

const BUTTONS = [
  { action: 'away', armState: 'away' },
  { action: 'home', armState: 'home' },
  { action: 'disarm', armState: 'disarmed' },
] as const;

export function ArmButtons({ status }: { status: ControlStatus }): ReactNode {
  const { t } = useTranslation();
  const { canSend, sendCommand } = useSendCommand();

  return (
    <View className="flex-row gap-2 xs:gap-3">
      {BUTTONS.map(({ action, armState }) => (
        <ActionTile
          key={action}
          size="large"
          label={t(`commands.actions.${action}`)}
          icon={ARM_STATE_ICONS[armState]}
          isHighlighted={status.isArmStateCurrent && status.armState === armState}
          disabled={!canSend(action)}
          onPress={() => void sendCommand(action)}
        />
      ))}
    </View>
  );
}
