import type { ReactNode } from 'react';
import type { Zone } from '@/lib/database/schema';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useZones } from '@/hooks/use-zones';

function joinZoneNames(zones: Zone[]): string {
  return zones.map(zone => zone.name || zone.code).join(', ');
}

/** Lists the zones that arming would leave unprotected. */
export function ArmingNotes(): ReactNode {
  const { t } = useTranslation();
  const zones = useZones(useActivePanel().id);
  const openZoneNames = joinZoneNames(zones.filter(zone => zone.doorState === 'open'));
  const bypassedZoneNames = joinZoneNames(zones.filter(zone => zone.bypass));

  if (openZoneNames === '' && bypassedZoneNames === '') {
    return null;
  }
  return (
    <ListGroup>
      {openZoneNames !== '' && <ListRow icon="door-open" tone="warning" title={t('control.openDoors')} subtitle={openZoneNames} />}
      {bypassedZoneNames !== '' && <ListRow icon="motion-sensor-off" title={t('control.bypassedZones')} subtitle={bypassedZoneNames} />}
    </ListGroup>
  );
}
