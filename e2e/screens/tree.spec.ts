import { expect, test } from '@playwright/test';

import { openAppAsScholar } from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { getVisibleText, openApp, openFigure, tapButton } from '../support/navigation';
import { DIMMED_NODES, getTreeNodes, jumpToEra } from '../support/tree';

test('tree screens', async ({ page }) => {
  await openApp(page);
  await expect(getTreeNodes(page)).toHaveCount(152);
  await captureScreen(page, 'tree-start');

  await jumpToEra(page, 'Patriarchs');
  await captureScreen(page, 'tree-patriarchs');

  await tapButton(page, /Jump to an era$/);
  await captureScreen(page, 'tree-eras');
  await tapButton(page, 'Close');

  await tapButton(page, 'Legend');
  await captureScreen(page, 'tree-legend');
  await tapButton(page, 'Close');

  await tapButton(page, 'Show the overview');
  await expect(page.getByRole('button', { name: 'Show names' })).toBeVisible();
  await captureScreen(page, 'tree-overview');

  await openFigure(page, 'Ruth');
  await tapButton(page, 'Show in tree');
  await captureScreen(page, 'tree-show-in-tree');
});

test('Line to Jesus screens', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Line to Jesus');
  await captureScreen(page, 'tree-lineage-start', DIMMED_NODES);

  await jumpToEra(page, 'Judges');
  await tapButton(page, 'Previous figure');
  await captureScreen(page, 'tree-lineage-judges', DIMMED_NODES);

  await jumpToEra(page, 'New Testament');
  const nextButton = page.getByRole('button', { name: 'Next figure' });
  if (await nextButton.isEnabled()) await nextButton.tap();
  await expect(getVisibleText(page, 'Jesus, legal son of Joseph')).toBeVisible();
  await captureScreen(page, 'tree-lineage-end', DIMMED_NODES);

  await tapButton(page, 'Show the overview');
  await captureScreen(page, 'tree-lineage-overview', DIMMED_NODES);
});

test('unlocked tree screens', async ({ page }) => {
  await openAppAsScholar(page);
  await jumpToEra(page, 'New Testament');
  await captureScreen(page, 'tree-new-testament');

  await tapButton(page, 'Zoom out');
  await captureScreen(page, 'tree-zoomed-out');
});
