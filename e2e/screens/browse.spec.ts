import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import {
  getVisibleText,
  openApp,
  openFigure,
  openTab,
  searchFor,
  tapButton,
} from '../support/navigation';

test.beforeEach(({ page }) => openApp(page));

test('screens: search', async ({ page }) => {
  await searchFor(page, '');
  await captureScreen(page, 'search-suggestions');
  await page.getByRole('searchbox').fill('ma');
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'search-empty');
});

test('screens: books', async ({ page }) => {
  await openTab(page, 'Books');
  await captureScreen(page, 'books');
  await tapButton(page, /^Exodus, /);
  await captureScreen(page, 'books-figures');
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'New Testament' }).tap();
  await expect(page.getByRole('tab', { name: 'New Testament', selected: true })).toBeVisible();
  const matthewRow = page.getByRole('button', { name: /^Matthew, / });
  await expect(matthewRow).toBeInViewport();
  await captureScreen(page, 'books-new-testament');
  await matthewRow.hover();
  await page.mouse.wheel(0, -760);
  await tapButton(page, /^Joel, /);
  await captureScreen(page, 'books-empty');
});

test('screens: figure detail', async ({ page }) => {
  await openFigure(page, 'Ruth');
  await captureScreen(page, 'figure');
  await page.getByRole('button', { name: 'Husband: Boaz' }).tap();
  await page.getByRole('button', { name: 'Father: Salmon' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'figure-relationships');
  await page.getByRole('heading', { name: 'Books', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'figure-name');
});

test('screens: passage', async ({ page }) => {
  await openFigure(page, 'Mahalalel');
  await captureScreen(page, 'figure-long-name');
  const chips = page.getByRole('button', { name: /^Read / });
  await chips.first().tap();
  await expect(getVisibleText(page, 'World English Bible')).toBeAttached();
  await captureScreen(page, 'passage');
  await tapButton(page, 'Close');

  await page.route('**/verses?*', () => undefined);
  await chips.nth(1).tap();
  await captureScreen(page, 'passage-loading');
  await expect(getVisibleText(page, 'Verse text unavailable offline')).toBeVisible();
  await captureScreen(page, 'passage-offline');
});
