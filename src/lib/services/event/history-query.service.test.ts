import { createTestDependencies } from '@@/tests/support/test-dependencies';
import { drizzle } from 'drizzle-orm/sql-js';
import { listHistoryEntries } from './history-query.service';

/** Returns the steps of the query plan for a later page of `filter`. */
async function explainQuery(filter) {
  const { connection } = await createTestDependencies();
  const logQuery = jest.fn();
  const database = drizzle(connection, { logger: { logQuery } });

  listHistoryEntries(database, { panelId: 'panel', kind: 'event', ...filter }, { cursor: { at: 1, sequence: 1 }, limit: 25 });
  const [query, parameters] = logQuery.mock.lastCall;
  return connection.exec(`EXPLAIN QUERY PLAN ${query}`, parameters)[0].values.map(row => row.at(-1));
}

describe('listHistoryEntries', () => {
  it.each([
    [{}, 'SEARCH events USING INDEX events_by_time (panelId=? AND at<?)'],
    [{ type: 'alarm' }, 'SEARCH events USING INDEX events_by_type (panelId=? AND type=? AND at<?)'],
    [{ zoneCode: 'W3' }, 'SEARCH events USING INDEX events_by_zone (panelId=? AND zoneCode=? AND at<?)'],
    [{ type: 'alarm', zoneCode: 'W3' }, 'SEARCH events USING INDEX events_by_type_and_zone (panelId=? AND type=? AND zoneCode=? AND at<?)'],
    [{ kind: 'command' }, 'SEARCH commands USING INDEX commands_by_time (panelId=? AND createdAt<?)'],
  ])('reads %j from one index range, without a scan or a sort', async (filter, expectedStep) => {
    expect(await explainQuery(filter)).toEqual([expectedStep]);
  });
});
