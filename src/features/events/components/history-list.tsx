import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { HistoryEntry } from '@/lib/services/event/history-query.service';
import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '@/hooks/use-time-format';
import { HistoryRow } from './history-row';

type HistoryListProps = {
  entries: HistoryEntry[];
  paddingBottom: number;
  onEndReached: () => void;
  onSelect: (entry: HistoryEntry) => void;
};

function isSameDay(entry: HistoryEntry, adjacentEntry: HistoryEntry | undefined): boolean {
  return adjacentEntry !== undefined && dayjs(entry.at).isSame(adjacentEntry.at, 'day');
}

export function HistoryList({ entries, paddingBottom, onEndReached, onSelect }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormat();

  function renderRow({ item: entry, index }: ListRenderItemInfo<HistoryEntry>): ReactElement {
    return (
      <HistoryRow
        entry={entry}
        timeText={formatTime(entry.at)}
        dayHeading={isSameDay(entry, entries[index - 1]) ? null : formatDay(entry.at)}
        isLastOfDay={!isSameDay(entry, entries[index + 1])}
        onPress={onSelect}
      />
    );
  }

  return (
    <FlashList
      accessibilityLabel={t('events.listLabel')}
      data={entries}
      keyExtractor={entry => String(entry.sequence)}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom }}
      // By default a new first row would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
    />
  );
}
