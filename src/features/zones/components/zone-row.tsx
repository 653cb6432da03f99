import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RecordStatus } from '@/components/base/setup/record-status';
import type { IconName, Tone } from '@/components/ui';
import type { Zone } from '@/lib/database/schema';
import type { FaultType } from '@/types/event';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSyncStatus } from '@/components/base/setup/record-status';
import { StatusRow } from '@/components/base/setup/status-row';
import { SENSOR_ICONS } from '../sensor-types';

type ZoneRowProps = {
  zone: Zone;
  faultType: FaultType | undefined;
  lastContactText: string | null;
  isControlOnly: boolean;
  onPress: (zoneCode: string) => void;
};

/** Most urgent first. */
function listStatuses({ zone, faultType, isControlOnly }: ZoneRowProps, t: TFunction): RecordStatus[] {
  const statuses: RecordStatus[] = [];
  if (faultType) {
    statuses.push({ label: t(`faults.badges.${faultType}`), tone: 'danger' });
  }
  if (zone.bypass) {
    statuses.push({ label: t('zones.bypassed'), tone: 'neutral' });
  }
  if (zone.doorState !== 'unknown') {
    statuses.push({ label: t(`zones.doorStates.${zone.doorState}`), tone: zone.doorState === 'open' ? 'warning' : 'positive' });
  }
  if (!isControlOnly && zone.name !== '') {
    statuses.push(describeSyncStatus(zone.syncStatus, t));
  }
  return statuses;
}

function getZoneIcon({ zone, isControlOnly }: ZoneRowProps): { icon: IconName; tone: Tone } {
  if (zone.name === '') {
    return { icon: isControlOnly ? 'minus' : 'plus', tone: 'neutral' };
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
    <StatusRow
      {...getZoneIcon(props)}
      title={zone.name || zone.code}
      subtitle={lastContactText === null ? summary : `${summary}\n${t('zones.lastContact')} · ${lastContactText}`}
      status={mainStatus}
      onPress={() => onPress(zone.code)}
    />
  );
});
