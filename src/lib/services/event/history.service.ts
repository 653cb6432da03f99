import type { HistoryCursor, HistoryEntry, HistoryFilter } from './history-query.service';
import type { Database } from '@/lib/database/database';
import { t } from 'i18next';
import { getEventText, getEventTitle } from '@/lib/i18n/describe-event';
import { getCommandOutcome } from '@/lib/protocol/command-outcome';
import { normalizeText } from '@/lib/protocol/text-normalization';
import { listHistoryEntries } from './history-query.service';

const PAGE_SIZE = 25;
const MAX_BATCH_SIZE = 400;

export type HistoryQuery = HistoryFilter & {
  /** An entry matches if its row shows every word of this text. */
  searchText: string;
};

type HistoryPage = {
  entries: HistoryEntry[];
  /** Null on the last page. */
  nextCursor: HistoryCursor | null;
};

function getSearchableText(entry: HistoryEntry): string {
  if (entry.kind === 'event') {
    return `${getEventTitle(entry.event, t)} ${getEventText(entry.event, t)}`;
  }
  return `${t(`commands.actions.${entry.command.action}`)} ${t(`events.outcomes.${getCommandOutcome(entry.command)}`)}`;
}

/** Not in SQL: the titles are translated, and SQLite ignores neither accents nor case outside ASCII. */
function filterBySearchText(entries: HistoryEntry[], searchText: string): HistoryEntry[] {
  const words = normalizeText(searchText).split(' ').filter(word => word !== '');
  if (words.length === 0) {
    return entries;
  }
  return entries.filter((entry) => {
    const text = normalizeText(getSearchableText(entry));
    return words.every(word => text.includes(word));
  });
}

/** Lets the UI respond between batches, because SQLite is read on the JavaScript thread. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

type PageOptions = {
  cursor?: HistoryCursor | null;
  pageSize?: number;
  /** Stops a search whose result is no longer needed. */
  signal?: AbortSignal;
};

/** Returns the next entries that match `query`, newest first. A search reads growing batches until the page is full. */
export async function readHistoryPage(database: Database, query: HistoryQuery, options: PageOptions = {}): Promise<HistoryPage> {
  const { pageSize = PAGE_SIZE, signal } = options;
  const matches: HistoryEntry[] = [];
  let range = { cursor: options.cursor ?? null, limit: Math.min(pageSize, MAX_BATCH_SIZE) };

  while (!signal?.aborted) {
    const batch = listHistoryEntries(database, query, range);
    matches.push(...filterBySearchText(batch, query.searchText));
    const lastEntryOfFullBatch = batch[range.limit - 1];
    if (!lastEntryOfFullBatch || matches.length >= pageSize) {
      break;
    }
    range = { cursor: lastEntryOfFullBatch, limit: Math.min(range.limit * 4, MAX_BATCH_SIZE) };
    await yieldToEventLoop();
  }
  return { entries: matches.slice(0, pageSize), nextCursor: matches[pageSize - 1] ?? null };
}
