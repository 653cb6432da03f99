import type { TFunction } from 'i18next';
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
import { useAnnounceWhileFocused } from './use-announce-while-focused';

function getNoticeTitle({ action, position }: SlotRecord, t: TFunction): string {
  return t(`sync.uncleared.${action}.title`, { position });
}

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
    <NoticeCard icon="alert-outline" tone="danger" title={getNoticeTitle(slot, t)} subtitle={describeRecord(slot)}>
      <Text variant="caption" color="muted">{t(`sync.uncleared.${slot.action}.description`)}</Text>
      <Button variant="secondary" size="compact" label={t('sync.uncleared.clearedAtKeypad')} onPress={() => void confirmCleared()} />
    </NoticeCard>
  );
}

export function UnclearedSlotNotices({ scope: { panelId, actions } }: { scope: SyncScope }): ReactNode {
  const { t } = useTranslation();
  const panelSlots = useDatabaseQuery(['uncleared-slots', panelId], database => listUnclearedSlots(database, panelId));
  const slots = panelSlots.filter(slot => actions.includes(slot.action));
  useAnnounceWhileFocused(slots.length > 0 ? slots.map(slot => getNoticeTitle(slot, t)).join('. ') : null);

  return slots.map(slot => <UnclearedSlotNotice key={slot.id} slot={slot} />);
}
