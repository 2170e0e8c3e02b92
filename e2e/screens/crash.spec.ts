import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp, searchFor } from '../support/navigation';

test('screens: crash', async ({ page }) => {
  await openApp(page);
  await searchFor(page, '');
  // Search normalizes its query while it renders.
  await page.evaluate('void (String.prototype.normalize = undefined)');
  await page.getByRole('searchbox').fill('ruth');

  await expect(page.getByRole('button', { name: /^Restart/ })).toBeVisible();
  await captureScreen(page, 'crash');
});
