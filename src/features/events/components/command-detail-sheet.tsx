import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, Sheet } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getCommandAppearance } from '../command-appearance';
import { useCommand } from '../hooks/use-command';
import { DetailRow } from './detail-row';

export function CommandDetailSheet({ commandId, onClose }: { commandId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const command = useCommand(commandId);

  if (!command) {
    return null;
  }
  const { title, subtitle: outcome } = getCommandAppearance(command, t);

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        <DetailRow label={t('events.fields.outcome')} value={outcome} />
        <DetailRow label={t('events.fields.commandText')} value={command.text} />
        <DetailRow label={t('events.fields.time')} value={formatInstant(command.createdAt)} />
        {command.confirmedAt !== null && <DetailRow label={t('events.fields.confirmedAt')} value={formatInstant(command.confirmedAt)} />}
      </ListGroup>
    </Sheet>
  );
}
