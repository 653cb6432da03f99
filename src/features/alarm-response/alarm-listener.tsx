import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { setActivePanel } from '@/lib/services/panel/panel.service';
import { useAlarmStore } from '@/stores/alarm-store';

function clearAlarm(): void {
  useAlarmStore.setState({ panelId: null });
}

/** Opens the alarm response screen for a new alarm, after making the alarm's panel the active one. */
export function AlarmListener(): ReactNode {
  const navigation = useNavigation();
  const activePanelId = useActivePanel().id;
  const alarmPanelId = useAlarmStore(state => state.panelId);
  const { mutate: selectPanel } = useServiceMutation(setActivePanel, { onError: clearAlarm });

  useEffect(() => {
    if (alarmPanelId === activePanelId) {
      clearAlarm();
      navigation.navigate('AlarmResponse');
    }
    else if (alarmPanelId !== null) {
      selectPanel(alarmPanelId);
    }
  }, [activePanelId, alarmPanelId, navigation, selectPanel]);

  return null;
}
