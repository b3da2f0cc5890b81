import type { Page } from '@playwright/test';

import { pressButton } from './flows';
import { expect } from './test';

/** Searches from the Map or the Places tab, and waits for the results. */
export async function searchAlongRoute(page: Page) {
  await pressButton(page, 'Search along route');
  await expect(page.getByRole('heading', { name: /^[\d,]+ places?$/ }).last()).toBeVisible();
}

export async function pressButtonRepeatedly(page: Page, name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressButton(page, name);
}

function centerAndGetLabel(element: Element): string {
  element.scrollIntoView({ block: 'center' });
  return element.ariaLabel!;
}

/** Scrolls the list in the middle of the screen down to a button. Lists render only nearby rows. */
export async function scrollToButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true }).first();
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.6);

  // Rows are recycled, so after further scrolling only the full label finds the same button.
  let label = '';
  await expect(async () => {
    if (await button.isVisible()) {
      label = await button.evaluate(centerAndGetLabel, null, { timeout: 2000 });
    } else {
      await page.mouse.wheel(0, height / 2);
    }
    expect(label).not.toBe('');
    await expect(button).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [150], timeout: 90_000 });
  return page.getByRole('button', { name: label, exact: true }).first();
}

/** On the Places tab, adds the next place whose row label matches `rowLabel` as a stop. */
export async function addListedStop(page: Page, rowLabel: RegExp) {
  const row = (await scrollToButton(page, rowLabel)).locator('..');
  await row.getByRole('button', { name: /as a stop$/ }).click();
  await expect(row.getByRole('button', { name: /from stops$/ })).toBeVisible();
}
