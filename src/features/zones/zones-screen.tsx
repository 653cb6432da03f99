import type { ReactNode } from 'react';
import type { ZoneFilter } from './components/zone-filter-bar';
import type { Zone } from '@/lib/database/schema';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotices } from '@/components/base/setup/sync-notices';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { Button, EmptyState, FieldMessage, ListGroup, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useOpenFaults } from '@/hooks/use-open-faults';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useZones } from '@/hooks/use-zones';
import { UnsentChangesCard } from './components/unsent-changes-card';
import { ZoneDetailsSheet } from './components/zone-details-sheet';
import { ZoneFilterBar } from './components/zone-filter-bar';
import { ZoneRow } from './components/zone-row';

const FILTER_PREDICATES: Record<ZoneFilter, (zone: Zone) => boolean> = {
  all: () => true,
  named: zone => zone.name !== '',
  open: zone => zone.doorState === 'open',
  bypassed: zone => zone.bypass,
};

type ZoneSectionProps = {
  title: string;
  zones: Zone[];
  onZonePress: (zoneCode: string) => void;
};

function ZoneSection({ title, zones, onZonePress }: ZoneSectionProps): ReactNode {
  const panel = useActivePanel();
  const faults = useOpenFaults(panel.id);
  const { formatInstant } = useTimeFormat();

  return zones.length > 0 && (
    <Section title={title}>
      <ListGroup>
        {zones.map(zone => (
          <ZoneRow
            key={zone.id}
            zone={zone}
            faultType={faults.find(fault => fault.zoneCode === zone.code)?.type}
            lastContactText={zone.lastSeenAt === null ? null : formatInstant(zone.lastSeenAt)}
            isControlOnly={panel.controlOnly}
            onPress={onZonePress}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ZonesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const panel = useActivePanel();
  const zones = useZones(panel.id);
  const [activeFilter, setActiveFilter] = useState<ZoneFilter>('all');
  const [detailsZoneCode, setDetailsZoneCode] = useState<string | null>(null);
  const openEditor = useCallback((zoneCode: string) => navigation.navigate('ZoneEdit', { zoneCode }), [navigation]);

  const scope: SyncScope = { panelId: panel.id, actions: ['zoneSet'] };
  const openZone = panel.controlOnly ? setDetailsZoneCode : openEditor;
  const visibleZones = zones.filter(FILTER_PREDICATES[activeFilter]);
  const detailsZone = zones.find(zone => zone.code === detailsZoneCode);
  const namedCount = zones.filter(FILTER_PREDICATES.named).length;
  const subtitle = t('zones.subtitle', { name: panel.name, namedCount, zoneCount: zones.length });

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Zones')} subtitle={subtitle} />}>
      <ZoneFilterBar activeFilter={activeFilter} onChange={setActiveFilter} />
      {!panel.controlOnly && (
        <>
          <SyncNotices scope={scope} />
          <UnsentChangesCard scope={scope} />
          {namedCount === 0 && visibleZones.length > 0 && <FieldMessage hint={t('zones.namingHint')} />}
        </>
      )}
      <ZoneSection title={t('zones.wireless')} zones={visibleZones.filter(zone => !zone.wired)} onZonePress={openZone} />
      <ZoneSection title={t('zones.wired')} zones={visibleZones.filter(zone => zone.wired)} onZonePress={openZone} />
      {activeFilter !== 'all' && visibleZones.length === 0 && (
        <EmptyState icon="filter-outline" tone="neutral" title={t('zones.empty.title')} description={t(`zones.empty.${activeFilter}`)}>
          <Button variant="secondary" label={t('zones.empty.showAll')} onPress={() => setActiveFilter('all')} />
        </EmptyState>
      )}
      {detailsZone && <ZoneDetailsSheet zone={detailsZone} onClose={() => setDetailsZoneCode(null)} />}
    </ScrollScreen>
  );
}
