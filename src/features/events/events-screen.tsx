import type { ReactNode } from 'react';
import type { HistoryEntry, HistoryFilter } from '@/lib/services/event/history-query.service';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { PasteButton } from '@/components/base/paste-button';
import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { useBottomInset } from '@/components/layout/use-bottom-inset';
import { IconButton } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { enqueueMessageReview } from '@/stores/message-review-store';
import { CommandDetailSheet } from './components/command-detail-sheet';
import { EventDetailSheet } from './components/event-detail-sheet';
import { ExportButton } from './components/export-button';
import { FilterBar } from './components/filter-bar';
import { HistoryEmptyState } from './components/history-empty-state';
import { HistoryList } from './components/history-list';
import { SearchField } from './components/search-field';
import { useHistory } from './hooks/use-history';

/** The height of the floating paste button, which the last row must clear. */
const PASTE_BUTTON_CLEARANCE = 52;

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<HistoryFilter>({ panelId: panel.id, kind: 'event', type: null, zoneCode: null });
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry | null>(null);

  const query = { ...filter, searchText: searchText ?? '' };
  const { entries, loadNextPage } = useHistory(query);
  const hasEntries = entries !== undefined && entries.length > 0;
  const paddingBottom = bottomInset + PASTE_BUTTON_CLEARANCE;

  function clearFilters(): void {
    setFilter({ ...filter, type: null, zoneCode: null });
    setSearchText(null);
  }

  const header = (
    <TabHeader title={t('common.tabs.Events')} subtitle={panel.name}>
      {searchText === null
        ? <IconButton icon="magnify" label={t('events.search.open')} onPress={() => setSearchText('')} />
        : <IconButton icon="close" label={t('events.search.close')} onPress={() => setSearchText(null)} />}
      <ExportButton query={query} disabled={!hasEntries} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {searchText !== null && <SearchField onSearch={setSearchText} />}
      <FilterBar filter={filter} onChange={setFilter} />
      {!entries && query.searchText !== '' && (
        <ActivityIndicator accessible accessibilityLabel={t('events.search.inProgress')} className="mt-12" colorClassName="accent-muted" />
      )}
      {entries?.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
          <HistoryEmptyState query={query} onClearFilters={clearFilters} />
        </ScrollView>
      )}
      {hasEntries && <HistoryList entries={entries} paddingBottom={paddingBottom} onEndReached={loadNextPage} onSelect={setSelectedEntry} />}
      <View className="absolute right-4 min-w-36 rounded-full shadow-floating" style={{ bottom: bottomInset }}>
        <PasteButton label={t('events.pasteAlert')} onPaste={text => enqueueMessageReview({ text, source: 'paste', panelId: panel.id })} />
      </View>
      {isFocused && selectedEntry?.kind === 'event' && <EventDetailSheet eventId={selectedEntry.event.id} onClose={() => setSelectedEntry(null)} />}
      {isFocused && selectedEntry?.kind === 'command' && <CommandDetailSheet commandId={selectedEntry.command.id} onClose={() => setSelectedEntry(null)} />}
    </Screen>
  );
}
