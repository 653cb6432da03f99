import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/tab-header';
import { useActivePanel } from '@/hooks/use-active-panel';
import { PanelSwitcherSheet } from './panel-switcher-sheet';

export function ControlHeader(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <TabHeader
        title={panel.name}
        subtitle={panel.simNumber}
        titleAction={{ label: t('control.switchPanel', { name: panel.name }), onPress: () => setIsSwitcherOpen(true) }}
      />
      {isSwitcherOpen && <PanelSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
