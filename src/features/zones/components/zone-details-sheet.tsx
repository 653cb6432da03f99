import type { ReactNode } from 'react';
import type { Zone } from '@/lib/database/schema';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';

function DetailRow({ title, value }: { title: string; value: string }): ReactNode {
  return <ListRow title={title} trailing={<Text color="muted" className="max-w-40 text-right">{value}</Text>} />;
}

/** The read-only view of a zone, for control-only mode. It omits the default settings of a zone that is not set up. */
export function ZoneDetailsSheet({ zone, onClose }: { zone: Zone; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const formatSwitch = (isOn: boolean): string => t(isOn ? 'common.on' : 'common.off');
  const title = `${zone.code} · ${zone.name || t('zones.notSetUp')}`;

  return (
    <Sheet title={title} description={t('zones.readOnly')} onClose={onClose}>
      <ListGroup>
        {zone.name !== '' && (
          <>
            <DetailRow title={t('zones.sensorType')} value={t(`zones.sensorTypes.${zone.sensorType}`)} />
            <DetailRow title={t('zones.attribute')} value={t(`zones.attributes.${zone.attribute}.title`)} />
            <DetailRow title={t('zones.bypass.title')} value={formatSwitch(zone.bypass)} />
            <DetailRow title={t('zones.delayAlarm.title')} value={formatSwitch(zone.delayAlarm)} />
            <DetailRow title={t('zones.siren.title')} value={formatSwitch(zone.siren)} />
          </>
        )}
        {zone.doorState !== 'unknown' && <DetailRow title={t('zones.doorState')} value={t(`zones.doorStates.${zone.doorState}`)} />}
        <DetailRow title={t('zones.lastContact')} value={zone.lastSeenAt === null ? t('common.unknown') : formatInstant(zone.lastSeenAt)} />
      </ListGroup>
    </Sheet>
  );
}
