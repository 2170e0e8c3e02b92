import { expect, test } from '@playwright/test';

import { openAppAsScholar } from './support/account';
import { changeFigure, openKinship } from './support/kinship';
import { getVisibleText, tapButton } from './support/navigation';

test('kinship: explains a pair offline, and highlights its chain in the tree', async ({ page }) => {
  await openAppAsScholar(page);
  await page.context().setOffline(true);

  await openKinship(page, 'Ruth', 'David');
  await expect(getVisibleText(page, 'Ruth is David’s great-grandmother.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Read Matthew 1:5' })).toBeVisible();
  await tapButton(page, 'Show in tree');

  await expect(page.getByTestId('tree-node-highlighted')).toHaveText([
    /Ruth/,
    /Obed/,
    /Jesse/,
    /David/,
  ]);
});

test('kinship: answers again after a swap and after a change of person', async ({ page }) => {
  await openAppAsScholar(page);
  await openKinship(page, 'Sarah', 'Abraham');
  await expect(getVisibleText(page, 'Sarah is Abraham’s wife and half-sister.')).toBeVisible();

  await tapButton(page, 'Swap the two people');
  await expect(getVisibleText(page, 'Abraham is Sarah’s husband and half-brother.')).toBeVisible();

  await changeFigure(page, 'Sarah', 'Job');
  await expect(
    getVisibleText(page, 'This tree records no chain between Abraham and Job.'),
  ).toBeVisible();
});

test('kinship: shows a chain in the tree when a step has no line there', async ({ page }) => {
  await openAppAsScholar(page);
  await openKinship(page, 'Lot', 'Abraham');

  await tapButton(page, 'Show in tree');
  await tapButton(page, 'Next figure');

  await expect(page.getByTestId('tree-node-highlighted')).toHaveCount(3);
  await expect(getVisibleText(page, /2 of 3/)).toBeVisible();
});
