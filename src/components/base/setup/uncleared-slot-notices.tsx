import type { ReactNode } from 'react';
import type { SlotRecord } from '@/lib/protocol/setup-record';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useTranslation } from 'react-i18next';
import { Button, NoticeCard, Text } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { listUnclearedSlots } from '@/lib/services/setup/setup-query.service';
import { markSlotCleared } from '@/lib/services/setup/sync.service';
import { requestConfirmation } from '@/stores/confirmation-store';

function UnclearedSlotNotice({ slot }: { slot: SlotRecord }): ReactNode {
  const { t } = useTranslation();
  const { describeRecord } = useSetupLabels();
  const { mutate: markCleared } = useServiceMutation(markSlotCleared);

  async function confirmCleared(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.uncleared.question.title'),
      description: t('sync.uncleared.question.description', { record: describeRecord(slot) }),
      confirmLabel: t('sync.uncleared.question.confirm'),
    });
    if (isConfirmed) {
      markCleared(slot);
    }
  }

  return (
    <NoticeCard
      icon="alert-outline"
      tone="danger"
      title={t(`sync.uncleared.${slot.action}.title`, { position: slot.position })}
      subtitle={describeRecord(slot)}
    >
      <Text variant="caption" color="muted">{t(`sync.uncleared.${slot.action}.description`)}</Text>
      <Button variant="secondary" size="compact" label={t('sync.uncleared.clearedAtKeypad')} onPress={() => void confirmCleared()} />
    </NoticeCard>
  );
}

export function UnclearedSlotNotices({ scope: { panelId, actions } }: { scope: SyncScope }): ReactNode {
  const slots = useDatabaseQuery(['uncleared-slots', panelId], database => listUnclearedSlots(database, panelId));
  return slots.filter(slot => actions.includes(slot.action)).map(slot => <UnclearedSlotNotice key={slot.id} slot={slot} />);
}
