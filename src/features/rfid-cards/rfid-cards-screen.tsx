import type { ReactNode } from 'react';
import type { RfidCard } from '@/lib/database/schema';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSyncStatus } from '@/components/base/setup/record-status';
import { SetupListScreen } from '@/components/base/setup/setup-list-screen';
import { StatusRow } from '@/components/base/setup/status-row';
import { StackHeader } from '@/components/layout/stack-header';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listRfidCards } from '@/lib/services/setup/setup-query.service';
import { RFID_SLOTS } from '@/types/setup';
import { RfidCardSheet } from './components/rfid-card-sheet';

type SlotRowProps = {
  slot: number;
  card: RfidCard | undefined;
  onPress: () => void;
};

function SlotRow({ slot, card, onPress }: SlotRowProps): ReactNode {
  const { t } = useTranslation();
  if (!card) {
    return <ListRow icon="plus" title={t('rfidCards.card', { slot })} subtitle={t('rfidCards.emptySlot')} onPress={onPress} />;
  }

  return (
    <StatusRow
      icon="contactless-payment"
      tone="violet"
      title={card.label}
      subtitle={t(card.notify ? 'rfidCards.summaryWithNotice' : 'rfidCards.summary', { slot, zoneIndex: card.zoneIndex })}
      status={describeSyncStatus(card.syncStatus, t)}
      onPress={onPress}
    />
  );
}

export function RfidCardsScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const cards = useDatabaseQuery(['rfid-cards', panel.id], database => listRfidCards(database, panel.id));
  const [editedSlot, setEditedSlot] = useState<number | null>(null);

  const scope: SyncScope = { panelId: panel.id, actions: ['rfidSet'] };
  const subtitle = t('sync.slotUsage', { name: panel.name, usedCount: cards.length, slotCount: RFID_SLOTS.length });
  const findCard = (slot: number): RfidCard | undefined => cards.find(card => card.slot === slot);

  return (
    <SetupListScreen scope={scope} header={<StackHeader title={t('rfidCards.title')} subtitle={subtitle} />}>
      <Section title={t('rfidCards.section')} footnote={t('rfidCards.footnote')}>
        <ListGroup>
          {RFID_SLOTS.map(slot => <SlotRow key={slot} slot={slot} card={findCard(slot)} onPress={() => setEditedSlot(slot)} />)}
        </ListGroup>
      </Section>
      {editedSlot !== null && <RfidCardSheet slot={editedSlot} card={findCard(editedSlot)} onClose={() => setEditedSlot(null)} />}
    </SetupListScreen>
  );
}
