import type { ReactNode } from 'react';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/base/date-time-field';
import { Button, ListRow, Sheet } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useTimeFormat } from '@/hooks/use-time-format';
import { saveTopUpDate } from '@/lib/services/panel/sim-status.service';

const SUGGESTED_TOP_UP_INTERVAL_MONTHS = 3;

function TopUpSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id: panelId, simTopUpAt } = useActivePanel();
  const [pickedDate, setPickedDate] = useState(() => simTopUpAt ?? dayjs().add(SUGGESTED_TOP_UP_INTERVAL_MONTHS, 'month').valueOf());
  const { mutate: saveDate } = useServiceMutation(saveTopUpDate, { onSuccess: onClose });

  return (
    <Sheet title={t('simStatus.topUp.title')} description={t('simStatus.topUp.description')} onClose={onClose}>
      <DateTimeField parts={[{ mode: 'date', label: t('simStatus.topUp.date') }]} value={pickedDate} onChange={setPickedDate} />
      <Button label={t('common.save')} onPress={() => saveDate({ panelId, simTopUpAt: pickedDate })} />
      {simTopUpAt !== null && (
        <Button variant="secondary" label={t('simStatus.topUp.remove')} onPress={() => saveDate({ panelId, simTopUpAt: null })} />
      )}
    </Sheet>
  );
}

export function TopUpRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const { simTopUpAt } = useActivePanel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="calendar-clock-outline"
        tone="violet"
        title={t('simStatus.topUp.title')}
        subtitle={simTopUpAt === null ? t('simStatus.topUp.none') : formatDate(simTopUpAt)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TopUpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
