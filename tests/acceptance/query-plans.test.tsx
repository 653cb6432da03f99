import { drizzle } from 'drizzle-orm/sql-js';
import { launchApp, openTab, pasteAlert, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

/** The open-fault query names the events table `fault` and `recovery`. */
const EVENTS_STEP_PATTERN = /^(?:SCAN|SEARCH) (?:events|fault|recovery)\b/;

it('never scans the events table from launch to a confirmed command and an alarm', async () => {
  const { dependencies } = await createPanelFixture();
  const { connection } = dependencies;
  const logQuery = jest.fn();

  await launchApp({ ...dependencies, database: drizzle(connection, { logger: { logQuery } }) });
  await pressButton('Away Arm');
  await dependencies.clipboard.writeText('System armed');
  await pressButton('Sent, paste reply');
  await openTab('Zones');
  await pasteAlert(dependencies, 'Alarm W3');

  const eventsSteps = [...new Map(logQuery.mock.calls)]
    .flatMap(([query, parameters]) => connection.exec(`EXPLAIN QUERY PLAN ${query}`, parameters)[0]?.values ?? [])
    .map(row => row.at(-1))
    .filter(step => EVENTS_STEP_PATTERN.test(step));
  expect(eventsSteps).not.toHaveLength(0);
  expect(eventsSteps.filter(step => step.startsWith('SCAN'))).toEqual([]);
});
