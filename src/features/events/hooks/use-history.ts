import type { HistoryCursor, HistoryEntry } from '@/lib/services/event/history-query.service';
import type { HistoryQuery } from '@/lib/services/event/history.service';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useDependencies } from '@/hooks/use-dependencies';
import { readHistoryPage } from '@/lib/services/event/history.service';

type History = {
  /** Undefined until the first page is read. */
  entries: HistoryEntry[] | undefined;
  loadNextPage: () => void;
};

export function useHistory(query: HistoryQuery): History {
  const { database } = useDependencies();
  const isFocused = useIsFocused();
  const { data: entries, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', query],
    queryFn: ({ pageParam, signal }) => readHistoryPage(database, query, { cursor: pageParam, signal }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.entries),
    // The tab stays mounted. Its loaded pages are read again on return, not after each mutation elsewhere.
    enabled: isFocused,
    throwOnError: true,
  });

  function loadNextPage(): void {
    if (hasNextPage) {
      // Cancelling a running refresh would leave the loaded pages out of date.
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  return { entries, loadNextPage };
}
