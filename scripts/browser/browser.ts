import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

/** The first request waits for Metro to build the bundle. */
const BUNDLE_TIMEOUT_MS = 300_000;

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--disable-quic', '--no-first-run', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
  });
}

/** Opens the dev entry with no data, in a phone-sized viewport. */
export async function openApp(browser: Browser, url: string, options: BrowserContextOptions = {}): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB', ...options });
  // Without its WebSocket, Metro cannot reload the page when a file is saved.
  await page.routeWebSocket(/.*/, () => {});
  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('tablist').waitFor({ timeout: BUNDLE_TIMEOUT_MS });
  return page;
}
