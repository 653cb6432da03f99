import type { ControlAction } from '@/types/command';
import type { OneKeyMode } from '@/types/panel';
import { useTranslation } from 'react-i18next';
import { sendControlCommand } from '@/lib/services/command/command.service';
import { requestConfirmation } from '@/stores/confirmation-store';
import { useActivePanel } from './use-active-panel';
import { useComposerMutation } from './use-composer-mutation';
import { useProfile } from './use-profile';
import { useSmsAvailability } from './use-sms-availability';

type CommandSender = {
  hasTemplate: (action: ControlAction) => boolean;
  canSend: (action: ControlAction) => boolean;
  sendCommand: (action: ControlAction, oneKeyMode?: OneKeyMode) => Promise<void>;
};

/** Sends control commands to the active panel. */
export function useSendCommand(): CommandSender {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const { templates } = useProfile(panel.profileId);
  const { canSendSms } = useSmsAvailability();
  const { mutate } = useComposerMutation(sendControlCommand);

  function hasTemplate(action: ControlAction): boolean {
    return templates[action] !== '';
  }

  function confirmSiren(): Promise<boolean> {
    return requestConfirmation({
      title: t('commands.sirenWarning.title'),
      description: t('commands.sirenWarning.description'),
      confirmLabel: t('commands.sirenWarning.confirm'),
      isDestructive: true,
    });
  }

  async function sendCommand(action: ControlAction, oneKeyMode = panel.oneKeyMode): Promise<void> {
    const maySoundSiren = action === 'oneKey' && oneKeyMode === 'outdoorAlarm';
    if (!maySoundSiren || await confirmSiren()) {
      mutate({ panelId: panel.id, action, oneKeyMode });
    }
  }

  return { hasTemplate, canSend: action => canSendSms && hasTemplate(action), sendCommand };
}
