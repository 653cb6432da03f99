import type { ReactNode } from 'react';
import type { Panel } from '@/lib/database/schema';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListGroup, ListRow, Sheet } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useOpenFaults } from '@/hooks/use-open-faults';
import { usePanels } from '@/hooks/use-panels';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { setActivePanel } from '@/lib/services/panel/panel.service';

type PanelRowProps = {
  panel: Panel;
  isSelected: boolean;
  onPress: () => void;
};

function PanelRow({ panel, ...props }: PanelRowProps): ReactNode {
  const { t } = useTranslation();
  const faultCount = useOpenFaults(panel.id).length;

  return (
    <ListRow
      icon="home-outline"
      title={panel.name}
      subtitle={panel.simNumber}
      badge={faultCount > 0 && <Badge tone="danger" label={t('faults.count', { count: faultCount })} />}
      {...props}
    />
  );
}

export function PanelSwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const panels = usePanels();
  const activePanel = useActivePanel();
  const { mutate: selectPanel } = useServiceMutation(setActivePanel, { onSuccess: onClose });

  function openScreen(routeName: 'AddPanel' | 'EditPanel'): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title={t('control.panels')} onClose={onClose}>
      <ListGroup>
        {panels.map(panel => <PanelRow key={panel.id} panel={panel} isSelected={panel.id === activePanel.id} onPress={() => selectPanel(panel.id)} />)}
      </ListGroup>
      <Button variant="secondary" icon="pencil-outline" label={t('panels.editTitle')} onPress={() => openScreen('EditPanel')} />
      <Button icon="plus" label={t('panels.addTitle')} onPress={() => openScreen('AddPanel')} />
    </Sheet>
  );
}
