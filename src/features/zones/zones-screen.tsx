import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { ListGroup, ListRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useZones } from '@/hooks/use-zones';

export function ZonesScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const zones = useZones(panel.id);

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Zones')} subtitle={panel.name} />}>
      <ListGroup>
        {zones.map(zone => <ListRow key={zone.id} icon="motion-sensor" title={zone.name || zone.code} />)}
      </ListGroup>
    </ScrollScreen>
  );
}
