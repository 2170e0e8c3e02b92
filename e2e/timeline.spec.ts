import { expect, test } from '@playwright/test';

import { openAppAsScholar } from './support/account';
import { openTab, tapButton } from './support/navigation';

test.beforeEach(async ({ page }) => {
  await openAppAsScholar(page);
  await openTab(page, 'Timeline');
});

test('timeline: an era chip scrolls to its figures', async ({ page }) => {
  await page.getByRole('tab', { name: 'United Kingdom' }).tap();

  await expect(
    page.getByRole('button', { name: 'Saul, king of Israel, c. 1040 BC' }),
  ).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'United Kingdom', selected: true })).toBeVisible();
});

test('timeline: a marker opens Figure Detail', async ({ page }) => {
  await tapButton(page, 'Seth, son of Adam, Undated');

  await expect(page.getByRole('heading', { name: 'Seth', exact: true })).toBeVisible();
});
