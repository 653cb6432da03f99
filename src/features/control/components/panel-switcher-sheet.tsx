import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, OptionSheet } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useOpenFaults } from '@/hooks/use-open-faults';
import { usePanels } from '@/hooks/use-panels';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { setActivePanel } from '@/lib/services/panel/panel.service';

function FaultBadge({ panelId }: { panelId: string }): ReactNode {
  const { t } = useTranslation();
  const faultCount = useOpenFaults(panelId).length;
  return faultCount > 0 && <Badge tone="danger" label={t('faults.count', { count: faultCount })} />;
}

export function PanelSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activePanel = useActivePanel();
  const { mutate: selectPanel } = useServiceMutation(setActivePanel);
  const options = usePanels().map(panel => ({
    value: panel.id,
    title: panel.name,
    subtitle: panel.simNumber,
    icon: 'home-outline' as const,
    trailing: <FaultBadge panelId={panel.id} />,
  }));

  function openScreen(routeName: 'AddPanel' | 'EditPanel'): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <OptionSheet title={t('control.panels')} options={options} value={activePanel.id} onSelect={selectPanel} onClose={onClose}>
      <Button variant="secondary" icon="pencil-outline" label={t('panels.editTitle')} onPress={() => openScreen('EditPanel')} />
      <Button icon="plus" label={t('panels.addTitle')} onPress={() => openScreen('AddPanel')} />
    </OptionSheet>
  );
}
