import type { Locator, Page } from '@playwright/test';

import { buildStraightPolyline } from '@tests/support/fixtures';
import { buildGpx } from '@tests/support/routeFiles';

import { importRoute, openApp, pressButton, pressTab } from './support/flows';
import { expect, test } from './support/test';

async function dragElement(element: Locator, { deltaX = 0, deltaY = 0 }) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await mouse.up();
}

/** Returns the heading of the sheet that the button opens, when the sheet has come to rest. */
async function openSheet(page: Page, buttonName: string | RegExp): Promise<Locator> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  return page.getByRole('dialog').getByRole('heading');
}

test.beforeEach(({ page }) => openApp(page));

test('a downward swipe closes a sheet', async ({ page }) => {
  const heading = await openSheet(page, 'Paste link');

  await dragElement(heading, { deltaY: 220 });

  await expect(page.getByRole('tab', { name: 'Routes' })).toBeVisible();
});

test('a press on the scrim closes a sheet', async ({ page }) => {
  await openSheet(page, 'Paste link');

  await page.mouse.click(200, 200);

  await expect(page.getByRole('tab', { name: 'Routes' })).toBeVisible();
});

test('a swiped sheet returns with its typed text after Keep editing', async ({ page }) => {
  const origin = { lat: 42.507, lon: 1.522 };
  const points = buildStraightPolyline({ origin });
  await importRoute(
    page,
    'route.gpx',
    buildGpx({ points, waypoints: [{ ...origin, name: 'Car park' }] }),
  );
  await pressTab(page, 'Stops');
  const heading = await openSheet(page, /Car park/);
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await noteField.fill('Pay at the machine');

  await dragElement(heading, { deltaY: 380 });
  await pressButton(page, 'Keep editing');

  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(noteField).toHaveValue('Pay at the machine');
});

test('a sheet stays in view when the available height shrinks', async ({ page }) => {
  await openSheet(page, 'Paste link');

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
});

test('a drag moves the corridor slider', async ({ page }) => {
  await pressTab(page, 'Settings');
  await expect(page.getByRole('slider')).toBeInViewport({ ratio: 1 });

  await dragElement(page.getByRole('slider').getByText('1', { exact: true }), { deltaX: -120 });

  await expect(page.getByText('0.2 km')).toBeInViewport();
});
