import { test } from '@playwright/test';

import { openAppAsScholar } from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { tapButton } from '../support/navigation';
import { applyFilters, DIMMED_NODES, toggleFilters } from '../support/tree';

test('filters screens', async ({ page }) => {
  await openAppAsScholar(page);
  await tapButton(page, 'Filters');
  await captureScreen(page, 'filters-sheet');

  await toggleFilters(page, ['Teacher and disciple', 'New Testament']);
  await captureScreen(page, 'filters-selected');

  await tapButton(page, 'Apply');
  await captureScreen(page, 'filters-applied', DIMMED_NODES);

  await tapButton(page, 'Line to Jesus');
  await captureScreen(page, 'filters-paused', DIMMED_NODES);

  await applyFilters(page, ['New Testament', 'Beginnings']);
  await captureScreen(page, 'filters-empty', DIMMED_NODES);
});
