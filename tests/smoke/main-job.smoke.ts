import assert from 'node:assert/strict';
import { addTestPanel, pressButton, sendCommand } from '../../scripts/browser/user-actions';
import { runSmokeTest } from './run-smoke-test';

runSmokeTest('arms the simulated panel and confirms its reply', async (page) => {
  await addTestPanel(page);
  await sendCommand(page, 'Away Arm');
  await pressButton(page, 'Paste reply');

  await page.getByText('Armed away').waitFor();
  assert.match(await page.getByText(/^Confirmed by the panel/).textContent(), /\d\d:\d\d$/);
});
