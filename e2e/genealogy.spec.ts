import { expect, test } from '@playwright/test';

import { openAppAsScholar } from './support/account';
import { jumpToSection, openGenealogyComparison, scrollToText } from './support/kinship';
import { getVisibleText, tapButton } from './support/navigation';

test('genealogy comparison: jumps offline to where the lists part and meet', async ({ page }) => {
  await openAppAsScholar(page);
  await page.context().setOffline(true);
  await openGenealogyComparison(page);

  await jumpToSection(page, 'They meet');
  await expect(getVisibleText(page, 'They meet at Joseph')).toBeInViewport();

  await jumpToSection(page, 'They part');
  await expect(getVisibleText(page, 'They part after David')).toBeInViewport();
  await expect(getVisibleText(page, 'Nathan')).toBeInViewport();
});

test('genealogy comparison: the jump bar follows the scroll position', async ({ page }) => {
  await openAppAsScholar(page);
  await openGenealogyComparison(page);

  await scrollToText(page, 'Rahab');

  await expect(page.getByRole('tab', { name: 'They agree', selected: true })).toBeInViewport();
});

test('genealogy comparison: opens a verse, and the figure behind a name', async ({ page }) => {
  await openAppAsScholar(page);
  await openGenealogyComparison(page);
  await jumpToSection(page, 'They part');

  await page.getByRole('button', { name: 'Read Matthew 1:7' }).first().tap();
  await expect(getVisibleText(page, /^Solomon became the father of Rehoboam/)).toBeVisible();
  await tapButton(page, 'Close');

  await tapButton(page, /^Uriah’s wife/);
  await expect(page.getByRole('heading', { name: 'Bathsheba', exact: true })).toBeVisible();
});
