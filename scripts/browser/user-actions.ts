import type { Page } from 'playwright-core';
import { TEST_PANEL } from '../../dev/test-logins';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

export async function addTestPanel(page: Page): Promise<void> {
  await fillField(page, 'Panel name', TEST_PANEL.name);
  await fillField(page, 'Panel SIM number', TEST_PANEL.simNumber);
  await fillField(page, 'Panel password', TEST_PANEL.password);
  await pressButton(page, 'Save panel');
}

/** Presses a button that opens the composer, sends the SMS, copies the simulator's reply and answers "Sent". */
export async function sendCommand(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressButton(page, buttonName);
  await pressButton(page, 'Send SMS');
  await pressButton(page, 'Copy');
  await pressButton(page, 'Sent');
}

export async function pasteAlert(page: Page, text: string): Promise<void> {
  await openTab(page, 'Events');
  await pressButton(page, 'Paste alert');
  await fillField(page, 'Message', text);
  await pressButton(page, 'Add to history');
  await page.getByLabel('Message', { exact: true }).waitFor({ state: 'detached' });
}
