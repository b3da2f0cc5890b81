import { expect, type Page, test } from '@playwright/test';

// Longer than the slowest transition, which is the camera's.
const TRANSITION_TIMEOUT_MS = 600;

const UNLABELLED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|link|menuitem|radio|slider|switch|tab|textbox)\b(?! "[^"]*[\p{L}\p{N}])/u;

async function findUnlabelledControls(page: Page): Promise<string[]> {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.split('\n').filter((line) => UNLABELLED_CONTROL_PATTERN.test(line));
}

/** Lists text and controls that cross a side of the screen, except in a horizontal scroll view. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isInScrollView = (element: Element | null): boolean =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInScrollView(element.parentElement));

    return Array.from(document.querySelectorAll('[dir="auto"], [role="button"], input, textarea'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const crossesEdge = [0, window.innerWidth].some((x) => left < x - 1 && right > x + 1);
        return crossesEdge && !element.closest('[aria-hidden="true"]') && !isInScrollView(element);
      })
      .map((element) => element.getAttribute('aria-label') ?? element.textContent ?? '');
  });
}

/** Saves .cache/screenshots/PROJECT/NAME.png, and checks the layout and labels of the state. */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  // A tab that is still sliding in crosses the side of the screen too, so this check is repeated.
  await expect
    .poll(() => findHorizontalOverflow(page), `horizontal overflow in ${name}`)
    .toEqual([]);
  await page.screenshot({ path: `.cache/screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await findUnlabelledControls(page), `unlabelled controls in ${name}`).toEqual([]);
}
