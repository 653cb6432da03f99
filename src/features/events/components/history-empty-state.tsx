import type { ReactNode } from 'react';
import type { HistoryQuery } from '@/lib/services/event/history.service';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';

const KIND_ICONS = { event: 'bell-outline', command: 'send-outline' } as const;

type HistoryEmptyStateProps = {
  query: HistoryQuery;
  onClearFilters: () => void;
};

export function HistoryEmptyState({ query, onClearFilters }: HistoryEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { kind, type, zoneCode, searchText } = query;

  if (type === null && zoneCode === null && searchText === '') {
    return <EmptyState icon={KIND_ICONS[kind]} title={t(`events.empty.${kind}.title`)} description={t(`events.empty.${kind}.description`)} />;
  }
  return (
    <EmptyState icon="magnify" tone="info" title={t('events.noMatches.title')} description={t('events.noMatches.description')}>
      <Button variant="secondary" label={t('events.filters.clear')} onPress={onClearFilters} />
    </EmptyState>
  );
}
