import { openApp, pressButton, pressTab } from '@tests/browser/support/flows';
import { expect, test } from '@tests/browser/support/test';

import { captureState } from './support/captureState';

test('Settings', async ({ page }) => {
  await openApp(page, 'restorable');
  await pressTab(page, 'Settings');
  await captureState(page, '08-settings-no-region');

  await page.getByRole('slider').getByText('3', { exact: true }).click();
  await expect(page.getByText('3 km')).toBeVisible();
  await pressButton(page, 'Restore purchases');
  await captureState(page, '08-settings-pro');

  await pressButton(page, 'Privacy and terms');
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState(page, '08-privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Map data and licences');
  await captureState(page, '08-credits');
});
