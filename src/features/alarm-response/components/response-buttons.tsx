import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/base/action-tile';
import { ARM_STATE_ICONS } from '@/components/base/arm-state-icons';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useCameras } from '@/hooks/use-cameras';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { useSendCommand } from '@/hooks/use-send-command';
import { callPanel, dialNumber } from '@/lib/services/panel/call.service';

function CameraTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstCamera, secondCamera] = useCameras();

  function openCamera(): void {
    if (firstCamera && !secondCamera) {
      navigation.navigate('CameraView', { cameraId: firstCamera.id });
    }
    else {
      navigation.navigate('Tabs', { screen: 'Camera' }, { pop: true });
    }
  }

  return <ActionTile size="extraLarge" icon="cctv" label={t('common.tabs.Camera')} onPress={openCamera} />;
}

function KeyholderTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keyholderName, keyholderNumber } = useActivePanel();
  const { mutate: dial, isPending } = useExclusiveMutation(dialNumber);

  if (keyholderNumber === '') {
    const label = t('alarmResponse.addKeyholder');
    return <ActionTile size="extraLarge" icon="account-plus-outline" label={label} onPress={() => navigation.navigate('EmergencyDetails')} />;
  }
  const label = t('alarmResponse.callKeyholder', { name: keyholderName || keyholderNumber });
  return <ActionTile size="extraLarge" icon="account-key" label={label} disabled={isPending} onPress={() => dial(keyholderNumber)} />;
}

export function ResponseButtons(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const { canSend, sendCommand } = useSendCommand();
  const call = useExclusiveMutation(callPanel);

  return (
    <>
      <View className="flex-row gap-3">
        <ActionTile
          isHighlighted
          size="extraLarge"
          icon="phone-in-talk"
          label={t('alarmResponse.listenIn')}
          disabled={call.isPending}
          onPress={() => call.mutate(panel.id)}
        />
        <CameraTile />
      </View>
      <View className="flex-row gap-3">
        <ActionTile
          size="extraLarge"
          icon={ARM_STATE_ICONS.disarmed}
          label={t('commands.actions.disarm')}
          disabled={!canSend('disarm')}
          onPress={() => void sendCommand('disarm')}
        />
        <KeyholderTile />
      </View>
    </>
  );
}
