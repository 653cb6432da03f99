import type { ReactNode } from 'react';
import type { EditedNumber } from './components/alert-number-sheet';
import type { IconName, Tone } from '@/components/ui';
import type { AlertNumber } from '@/lib/database/schema';
import type { SyncScope } from '@/lib/services/setup/sync.service';
import type { AlertNumberKind } from '@/types/setup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSyncStatus } from '@/components/base/setup/record-status';
import { SetupListScreen } from '@/components/base/setup/setup-list-screen';
import { StatusRow } from '@/components/base/setup/status-row';
import { StackHeader } from '@/components/layout/stack-header';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { isListFull } from '@/lib/schemas/alert-number';
import { listAlertNumbers } from '@/lib/services/setup/setup-query.service';
import { ALERT_NUMBER_KINDS } from '@/types/setup';
import { AlertNumberSheet } from './components/alert-number-sheet';

const KIND_ICONS: Record<AlertNumberKind, { icon: IconName; tone: Tone }> = {
  sms: { icon: 'message-text', tone: 'positive' },
  call: { icon: 'phone', tone: 'info' },
  speed: { icon: 'phone-outgoing', tone: 'violet' },
};

type NumberListProps = {
  kind: AlertNumberKind;
  alertNumbers: AlertNumber[];
  onEdit: (editedNumber: EditedNumber) => void;
};

function NumberList({ kind, alertNumbers, onEdit }: NumberListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t(`alertNumbers.lists.${kind}`)} footnote={t(`alertNumbers.footnotes.${kind}`)}>
      <ListGroup>
        {alertNumbers.map(alertNumber => (
          <StatusRow
            key={alertNumber.id}
            {...KIND_ICONS[kind]}
            title={alertNumber.number}
            subtitle={t(`alertNumbers.slots.${kind}`, { position: alertNumber.position })}
            status={describeSyncStatus(alertNumber.syncStatus, t)}
            onPress={() => onEdit({ kind, alertNumber })}
          />
        ))}
        {!isListFull(kind, alertNumbers) && <ListRow icon="plus" title={t(`alertNumbers.add.${kind}`)} onPress={() => onEdit({ kind, alertNumber: null })} />}
      </ListGroup>
    </Section>
  );
}

export function AlertNumbersScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const alertNumbers = useDatabaseQuery(['alert-numbers', panel.id], database => listAlertNumbers(database, panel.id));
  const [editedNumber, setEditedNumber] = useState<EditedNumber | null>(null);
  const scope: SyncScope = { panelId: panel.id, actions: ['numbersSet'] };

  return (
    <SetupListScreen scope={scope} header={<StackHeader title={t('alertNumbers.title')} subtitle={panel.name} />}>
      {ALERT_NUMBER_KINDS.map(kind => (
        <NumberList key={kind} kind={kind} alertNumbers={alertNumbers.filter(alertNumber => alertNumber.kind === kind)} onEdit={setEditedNumber} />
      ))}
      {editedNumber && (
        <AlertNumberSheet
          {...editedNumber}
          otherNumbers={alertNumbers.filter(({ id }) => id !== editedNumber.alertNumber?.id)}
          onClose={() => setEditedNumber(null)}
        />
      )}
    </SetupListScreen>
  );
}
