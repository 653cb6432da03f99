import type { ReactNode } from 'react';
import type { PanelEvent } from '@/lib/database/schema';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getEventText } from '@/lib/i18n/describe-event';
import { useCommand } from '../hooks/use-command';
import { DetailRow } from './detail-row';

function AnsweredCommandRow({ commandId }: { commandId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const command = useCommand(commandId);

  return command && (
    <DetailRow label={t('events.fields.replyTo')} value={`${t(`commands.actions.${command.action}`)} · ${formatInstant(command.createdAt)}`} />
  );
}

export function EventDetails({ event }: { event: PanelEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const isFromPanel = event.source !== 'app';

  return (
    <ListGroup>
      {isFromPanel && <DetailRow label={t('events.fields.originalText')} value={event.rawText} />}
      <DetailRow label={t('events.fields.time')} value={formatInstant(event.at)} />
      {event.zoneCode !== null && <DetailRow label={t('events.fields.zone')} value={event.zoneCode} />}
      {event.commandId !== null && <AnsweredCommandRow commandId={event.commandId} />}
      <DetailRow label={t('events.fields.source')} value={isFromPanel ? t(`events.sources.${event.source}`) : getEventText(event, t)} />
    </ListGroup>
  );
}
