import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { type BillingScenario, SCENARIO_STORAGE_KEY } from '@dev/fakes/fakeBilling';

export const SAMPLE_ROUTES = {
  ordino: 'over-coll-d-ordino.gpx',
  madriu: 'madriu-valley.gpx',
  arcalis: 'arcalis-climb.gpx',
} as const;

const FIRST_LOAD_TIMEOUT_MS = 120_000;

export function readSampleRoute(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../../../dev/sample-routes', fileName));
}

/** Opens a fresh install on the empty Routes list. */
export async function openApp(page: Page, billingScenario: BillingScenario = 'succeed') {
  await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    { key: SCENARIO_STORAGE_KEY, value: billingScenario },
  );
  await page.goto('/');
  await expect(page.getByText('No routes yet').first()).toBeVisible({
    timeout: FIRST_LOAD_TIMEOUT_MS,
  });
}

export async function setBillingScenario(page: Page, billingScenario: BillingScenario) {
  await page.evaluate(
    ({ key, value }) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: SCENARIO_STORAGE_KEY, value: billingScenario },
  );
}

/** The preview is offline while its health probe fails. It notices within a second. */
export async function setOnline(page: Page, isOnline: boolean) {
  if (isOnline) await page.unroute('**/healthz');
  else await page.route('**/healthz', (route) => route.abort());
}

export async function disableSharing(page: Page) {
  await page.evaluate(() => localStorage.setItem('sharingUnavailable', 'true'));
}

/** Presses the last matching button, which is the one in the topmost sheet or dialog. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Runs in the page. Resolves to true when no tab pager moves for three frames. */
async function checkPagersAtRest(): Promise<boolean> {
  const readTransforms = () =>
    Array.from(
      document.querySelectorAll<HTMLElement>('[style*="translateX"]'),
      ({ style }) => style.transform,
    ).join();
  const previousTransforms = readTransforms();
  for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  return readTransforms() === previousTransforms;
}

/** Presses a tab and waits until its page has slid in. */
export async function pressTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name }).last();
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => page.evaluate(checkPagersAtRest), { intervals: [50] }).toBe(true);
}

/** From the Routes list, picks a file. Ends on its preview or its error. */
export async function pickFile(page: Page, name: string, content: Buffer | string) {
  const firstButton = page.getByRole('button', { name: /^(New route|Import file)$/ }).first();
  const fileChooser = page.waitForEvent('filechooser');
  const isListEmpty = (await firstButton.innerText()).includes('Import file');
  await firstButton.click();
  if (!isListEmpty) await pressButton(page, /^Import file/);
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** From the Routes list, imports a sample route or `content`. Ends on the Route map. */
export async function importRoute(
  page: Page,
  fileName: string = SAMPLE_ROUTES.ordino,
  content: Buffer | string = readSampleRoute(fileName),
) {
  await pickFile(page, fileName, content);
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('button', { name: 'Search along route' }).first()).toBeVisible();
}
