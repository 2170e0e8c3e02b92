import { expect, test } from '@playwright/test';

import { openAppAsScholar } from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { changeFigure, openKinship, refundWhileOpen } from '../support/kinship';
import { getVisibleText, tapButton } from '../support/navigation';
import { DIMMED_NODES } from '../support/tree';

test('screens: kinship answers', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  await openKinship(page, 'Sarah', 'Abraham');
  await captureScreen(page, 'kinship-two-ties');

  await changeFigure(page, 'Sarah', 'Lot');
  await page
    .getByRole('button', { name: 'Abraham, son of Terah', exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'kinship-family-link');

  await changeFigure(page, 'Lot', 'Jesus');
  await captureScreen(page, 'kinship-legal-step');

  await changeFigure(page, 'Jesus', 'Timothy');
  await captureScreen(page, 'kinship-other-connection');

  await changeFigure(page, 'Abraham', 'Job');
  await captureScreen(page, 'kinship-no-chain');

  await refundWhileOpen(page, token);
  await expect(getVisibleText(page, 'Unlock Scholar')).toBeVisible();
  await captureScreen(page, 'kinship-locked');
});

test('screens: kinship chain', async ({ page }) => {
  await openAppAsScholar(page);
  await openKinship(page, 'Ruth', 'David');
  await captureScreen(page, 'kinship-chain');

  await tapButton(page, 'Show in tree');
  await captureScreen(page, 'kinship-in-tree', DIMMED_NODES);
});
