import type { Database } from '@/lib/database/database';
import type { Panel } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import dayjs from 'dayjs';
import { and, between, desc, eq, ne } from 'drizzle-orm';
import { events, panels } from '@/lib/database/schema';
import { listNewestCommands } from '@/lib/services/command/command-query.service';
import { authenticateIfAnyPanelIsControlOnly } from '@/lib/services/security/access.service';
import { getPanel } from './panel-query.service';

const SILENCE_LIMIT_DAYS = 30;
const UNANSWERED_QUERY_LIMIT = 2;
const TOP_UP_WARNING_DAYS = 14;

export type SimStatus = {
  /** The time of the newest text from the panel's current SIM. */
  lastHeardAt: number | null;
  /** Counted from when the SIM was added if the panel has never been heard from. */
  silentDayCount: number;
  /** Why the SIM may have stopped working. */
  warningReason: 'silence' | 'unansweredQueries' | null;
  /** Null unless the top-up date is near or past. Negative when it is past. */
  daysUntilTopUp: number | null;
};

function findLastHeardAt(database: Database, panel: Panel): number | null {
  return database
    .select({ at: events.at })
    .from(events)
    .where(and(eq(events.panelId, panel.id), between(events.at, panel.simChangedAt ?? 0, Date.now()), ne(events.source, 'app')))
    .orderBy(desc(events.at))
    .limit(1)
    .get()
    ?.at ?? null;
}

function countUnansweredQueries(database: Database, panelId: string, silentSince: number): number {
  // One more than the limit, because the newest query may still be waiting for its reply.
  const queries = listNewestCommands(database, { panelId, target: 'query', limit: UNANSWERED_QUERY_LIMIT + 1 });
  return queries.filter(query => query.state === 'failed' && query.failureReason !== 'rejected' && query.createdAt >= silentSince).length;
}

function getWarningReason(silentDayCount: number, unansweredQueryCount: number): SimStatus['warningReason'] {
  if (unansweredQueryCount >= UNANSWERED_QUERY_LIMIT) {
    return 'unansweredQueries';
  }
  return silentDayCount >= SILENCE_LIMIT_DAYS ? 'silence' : null;
}

function getDaysUntilTopUp({ simTopUpAt }: Panel): number | null {
  if (simTopUpAt === null) {
    return null;
  }
  const dayCount = dayjs(simTopUpAt).startOf('day').diff(dayjs().startOf('day'), 'day');
  return dayCount <= TOP_UP_WARNING_DAYS ? dayCount : null;
}

export function getSimStatus(database: Database, panelId: string): SimStatus {
  const panel = getPanel(database, panelId);
  const lastHeardAt = findLastHeardAt(database, panel);
  const silentSince = lastHeardAt ?? panel.simChangedAt ?? panel.createdAt;
  const silentDayCount = dayjs().diff(silentSince, 'day');

  return {
    lastHeardAt,
    silentDayCount,
    warningReason: getWarningReason(silentDayCount, countUnansweredQueries(database, panelId, silentSince)),
    daysUntilTopUp: getDaysUntilTopUp(panel),
  };
}

export async function saveTopUpDate(dependencies: AppDependencies, input: { panelId: string; simTopUpAt: number | null }): Promise<void> {
  await authenticateIfAnyPanelIsControlOnly(dependencies);
  dependencies.database.update(panels).set({ simTopUpAt: input.simTopUpAt }).where(eq(panels.id, input.panelId)).run();
}
