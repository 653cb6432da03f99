import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEventAppearance } from '@/components/base/event-appearance';
import { PasteButton } from '@/components/base/paste-button';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { EmptyState, ListGroup, ListRow, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useTimeFormat } from '@/hooks/use-time-format';
import { listEvents } from '@/lib/services/history.service';
import { enqueueMessageReview } from '@/stores/message-review-store';

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const panel = useActivePanel();
  const events = useDatabaseQuery(['events', panel.id], database => listEvents(database, panel.id));

  return (
    <ScrollScreen
      header={<TabHeader title={t('common.tabs.Events')} subtitle={panel.name} />}
      footer={<PasteButton label={t('events.pasteAlert')} onPaste={text => enqueueMessageReview({ text, source: 'paste', panelId: panel.id })} />}
    >
      {events.length === 0
        ? <EmptyState icon="bell-outline" title={t('events.empty.title')} description={t('events.empty.description')} />
        : (
            <ListGroup>
              {events.map(event => (
                <ListRow
                  key={event.id}
                  {...getEventAppearance(event, t)}
                  subtitle={event.source === 'app' ? t('events.startedHere') : t('common.quotation', { text: event.rawText })}
                  trailing={<Text variant="caption" color="muted">{formatInstant(event.at)}</Text>}
                />
              ))}
            </ListGroup>
          )}
    </ScrollScreen>
  );
}
