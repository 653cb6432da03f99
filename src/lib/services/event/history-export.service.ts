import type { HistoryEntry } from './history-query.service';
import type { HistoryQuery } from './history.service';
import type { AppDependencies } from '@/lib/dependencies';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { unparse } from 'papaparse';
import { UserFacingError } from '@/lib/errors';
import { getEventSubject, getEventTitle } from '@/lib/i18n/describe-event';
import { getCommandOutcome } from '@/lib/protocol/command-outcome';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { readHistoryPage } from './history.service';

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The default pattern of papaparse misses a formula that follows a space or contains a line break. */
const FORMULA_PATTERN = /^(?:\s*[=+\-@]|[\t\r])/;

const COMMON_COLUMNS = ['time', 'timeZone', 'panel'] as const;
const COLUMNS = {
  event: [...COMMON_COLUMNS, 'event', 'zone', 'subject', 'originalText', 'source'],
  command: [...COMMON_COLUMNS, 'command', 'commandText', 'outcome'],
} as const;

function createRow(entry: HistoryEntry, panelName: string): (string | null)[] {
  const time = dayjs(entry.at);
  // A spreadsheet reads the time as a date only if its offset is in another column.
  const commonCells = [time.format('YYYY-MM-DD HH:mm:ss'), time.format('[UTC]Z'), panelName];
  if (entry.kind === 'command') {
    const { command } = entry;
    return [...commonCells, t(`commands.actions.${command.action}`), command.text, t(`events.outcomes.${getCommandOutcome(command)}`)];
  }
  const { event } = entry;
  return [...commonCells, getEventTitle(event, t), event.zoneCode, getEventSubject(event, t), event.rawText, t(`events.sources.${event.source}`)];
}

/** Hands every entry that matches `query` to the share sheet, as a CSV file. */
export async function exportHistory({ database, fileTransfer }: AppDependencies, query: HistoryQuery): Promise<void> {
  const panel = getPanel(database, query.panelId);
  const { entries } = await readHistoryPage(database, query, { pageSize: Infinity });
  const header = COLUMNS[query.kind].map(column => t(`events.fields.${column}`));
  const csv = unparse([header, ...entries.map(entry => createRow(entry, panel.name))], {
    // Spreadsheets expect a semicolon in languages that have a decimal comma.
    delimiter: t('events.csv.delimiter'),
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });

  const name = `nightlatch-${query.kind}s-${dayjs().format('YYYY-MM-DD')}.csv`;
  await fileTransfer.shareFile({ name, mimeType: 'text/csv', text: BYTE_ORDER_MARK + csv }).catch(() => {
    throw new UserFacingError('events.csv.failed', `FileTransfer.shareFile rejected for ${name}`);
  });
}
