import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/tab-header';
import { IconButton } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useSimStatus } from '@/hooks/use-sim-status';
import { useTimeFormat } from '@/hooks/use-time-format';
import { PanelSwitcherSheet } from './panel-switcher-sheet';

export function ControlHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useTimeFormat();
  const panel = useActivePanel();
  const { lastHeardAt } = useSimStatus(panel.id);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <TabHeader
        title={panel.name}
        subtitle={lastHeardAt === null ? t('simStatus.neverHeard') : t('simStatus.lastHeardAt', { time: formatInstant(lastHeardAt) })}
        titleAction={{ label: t('control.switchPanel', { name: panel.name }), onPress: () => setIsSwitcherOpen(true) }}
      >
        <IconButton icon="alarm-light-outline" label={t('alarmResponse.title')} onPress={() => navigation.navigate('AlarmResponse')} />
      </TabHeader>
      {isSwitcherOpen && <PanelSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
