import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { OpenFault } from '@/lib/services/event/fault.service';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_TYPE_ICONS } from '@/components/base/event-appearance';
import { Button, ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useExclusiveMutation } from '@/hooks/use-exclusive-mutation';
import { useOpenFaults } from '@/hooks/use-open-faults';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useZones } from '@/hooks/use-zones';
import { markFaultFixed } from '@/lib/services/event/fault.service';

function describeDuration(minuteCount: number, t: TFunction): string {
  const hours = Math.floor(minuteCount / 60);
  if (hours >= 48) {
    return t('faults.duration.days', { days: Math.floor(hours / 24) });
  }
  return t(hours > 0 ? 'faults.duration.hours' : 'faults.duration.minutes', { hours, minutes: minuteCount % 60 });
}

function FaultRow({ fault, zoneName }: { fault: OpenFault; zoneName: string | null }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const now = useCurrentTime('minute');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: markFixed, isPending } = useExclusiveMutation(markFaultFixed);
  const title = [t(`faults.titles.${fault.type}`), zoneName].filter(Boolean).join(' · ');
  const minuteCount = Math.max(1, dayjs(now).diff(dayjs(fault.startedAt).startOf('minute'), 'minute'));

  return (
    <>
      <ListRow
        icon={EVENT_TYPE_ICONS[fault.type].icon}
        tone="danger"
        title={title}
        subtitle={describeDuration(minuteCount, t)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} description={t('faults.reportedAt', { time: formatInstant(fault.startedAt) })} onClose={() => setIsSheetOpen(false)}>
          <Text className="px-1">{t(`faults.advice.${fault.type}`)}</Text>
          <Button icon="check" label={t('faults.markFixed')} disabled={isPending} onPress={() => markFixed(fault)} />
        </Sheet>
      )}
    </>
  );
}

export function FaultList(): ReactNode {
  const panel = useActivePanel();
  const faults = useOpenFaults(panel.id);
  const zones = useZones(panel.id);

  return faults.length > 0 && (
    <ListGroup>
      {faults.map(fault => (
        <FaultRow
          key={`${fault.type}:${fault.zoneCode}`}
          fault={fault}
          zoneName={zones.find(zone => zone.code === fault.zoneCode)?.name || fault.zoneCode}
        />
      ))}
    </ListGroup>
  );
}
