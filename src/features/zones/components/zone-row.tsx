import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { IconName, Tone } from '@/components/ui';
import type { Zone } from '@/lib/database/schema';
import type { FaultType } from '@/types/event';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SYNC_STATUS_TONES } from '@/components/base/setup/sync-status-tones';
import { Badge, ListRow } from '@/components/ui';
import { SENSOR_ICONS } from '../sensor-types';

type ZoneRowProps = {
  zone: Zone;
  faultType: FaultType | undefined;
  lastContactText: string | null;
  showsSyncStatus: boolean;
  onPress: (zoneCode: string) => void;
};

type ZoneStatus = { label: string; tone: Tone };

/** Most urgent first. */
function listStatuses({ zone, faultType, showsSyncStatus }: ZoneRowProps, t: TFunction): ZoneStatus[] {
  const statuses: ZoneStatus[] = [];
  if (faultType) {
    statuses.push({ label: t(`faults.badges.${faultType}`), tone: 'danger' });
  }
  if (zone.bypass) {
    statuses.push({ label: t('zones.bypassed'), tone: 'neutral' });
  }
  if (zone.doorState !== 'unknown') {
    statuses.push({ label: t(`zones.doorStates.${zone.doorState}`), tone: zone.doorState === 'open' ? 'warning' : 'positive' });
  }
  if (showsSyncStatus && zone.name !== '') {
    statuses.push({ label: t(`sync.statuses.${zone.syncStatus}`), tone: SYNC_STATUS_TONES[zone.syncStatus] });
  }
  return statuses;
}

function getZoneIcon(zone: Zone): { icon: IconName; tone: Tone } {
  if (zone.name === '') {
    return { icon: 'plus', tone: 'neutral' };
  }
  return zone.doorState === 'open' ? { icon: 'door-open', tone: 'info' } : SENSOR_ICONS[zone.sensorType];
}

/** The most urgent status is the badge, and the others follow the sensor type. */
export const ZoneRow = memo((props: ZoneRowProps): ReactNode => {
  const { t } = useTranslation();
  const { zone, lastContactText, onPress } = props;
  const [mainStatus, ...otherStatuses] = listStatuses(props, t);
  const identity = zone.name === '' ? [t('zones.notSetUp')] : [zone.code, t(`zones.sensorTypes.${zone.sensorType}`)];
  const summary = [...identity, ...otherStatuses.map(status => status.label)].join(' · ');

  return (
    <ListRow
      {...getZoneIcon(zone)}
      title={zone.name || zone.code}
      subtitle={lastContactText === null ? summary : `${summary}\n${t('zones.lastContact')} · ${lastContactText}`}
      trailing={mainStatus && <Badge {...mainStatus} />}
      onPress={() => onPress(zone.code)}
    />
  );
});
