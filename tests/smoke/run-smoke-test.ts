import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { launchBrowser, openApp } from '../../scripts/browser/browser';
import { DEV_SERVER_URL, startDevServer } from '../../scripts/browser/dev-server';

let browser;
let stopDevServer;

before(async () => {
  stopDevServer = await startDevServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  stopDevServer?.();
});

/** Runs `testPage` on a fresh install of the dev entry. An uncaught error in the page fails the test. */
export function runSmokeTest(name: string, testPage) {
  it(name, async () => {
    const page = await openApp(browser, DEV_SERVER_URL);
    await testPage(page);
    assert.deepEqual(await page.pageErrors(), []);
    await page.close();
  });
}
