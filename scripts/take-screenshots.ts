import type { Page } from 'playwright-core';
import { TEST_PANEL } from '../dev/test-logins';
import { launchBrowser, openApp } from './browser/browser';
import { DEV_SERVER_URL, startDevServer } from './browser/dev-server';
import { fillField, openTab, pasteAlert, pressButton, sendCommand } from './browser/user-actions';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SAMPLE_SETUP_PATH = 'dev/fixtures/setup.json';
const HIDE_OVERLAY_CSS = '[aria-label="Open simulator"] { display: none !important; }';

/** Longer than a flash notice stays on screen. */
const SETTLE_DELAY_MS = 8000;

async function saveScreenshot(page: Page, name: string, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, style: HIDE_OVERLAY_CSS });
}

async function importSampleSetup(page: Page): Promise<void> {
  page.once('filechooser', fileChooser => void fileChooser.setFiles(SAMPLE_SETUP_PATH));
  for (const buttonName of ['Import setup', 'Choose file', 'Import', new RegExp(TEST_PANEL.name)]) {
    await pressButton(page, buttonName);
  }
  await fillField(page, 'Panel password', TEST_PANEL.password);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Done');
}

async function pasteAlertAt(page: Page, localTime: string, text: string): Promise<void> {
  await page.clock.setSystemTime(localTime);
  await pasteAlert(page, text);
}

async function captureScreens(page: Page): Promise<void> {
  await page.clock.setSystemTime('2027-01-03T17:00');
  await importSampleSetup(page);
  await pasteAlertAt(page, '2027-01-03T17:52', 'Disarmed by RFID card 1');
  await pasteAlertAt(page, '2027-01-03T18:40', 'W2 door open');
  await pasteAlertAt(page, '2027-01-03T18:44', 'W2 door closed');
  await pasteAlertAt(page, '2027-01-03T22:30', 'System home armed');
  await pasteAlertAt(page, '2027-01-04T03:07', 'Alarm W3');
  await saveScreenshot(page, 'alarm-response', 'dark');
  await pressButton(page, 'Back');

  await pasteAlertAt(page, '2027-01-04T06:31', 'AC power fail');
  await pasteAlertAt(page, '2027-01-04T06:58', 'AC power recover');
  await page.clock.setSystemTime('2027-01-04T08:14');
  await openTab(page, 'Control');
  for (const buttonName of ['Away Arm', 'Query Status']) {
    await sendCommand(page, buttonName);
    await pressButton(page, 'Paste reply');
  }
  await saveScreenshot(page, 'control', 'light');

  await openTab(page, 'Events');
  await saveScreenshot(page, 'events', 'dark');

  await openTab(page, 'Settings');
  await pressButton(page, /^Schedules/);
  await saveScreenshot(page, 'schedules', 'light');
}

async function takeScreenshots(): Promise<void> {
  const stopDevServer = await startDevServer();
  const browser = await launchBrowser();
  try {
    await captureScreens(await openApp(browser, DEV_SERVER_URL, { deviceScaleFactor: 2 }));
  }
  finally {
    await browser.close();
    stopDevServer();
  }
}

void takeScreenshots();
