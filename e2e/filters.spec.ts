import { expect, test } from '@playwright/test';

import { dataset } from '../src/dataset/dataset';

import { openAppAsScholar } from './support/account';
import { tapButton } from './support/navigation';
import { applyFilters, getTreeNode, getTreeNodes } from './support/tree';

test('acceptance 7: filtering to teacher and disciple leaves only those edges', async ({
  page,
}) => {
  await openAppAsScholar(page);
  await expect(getTreeNodes(page)).toHaveCount(152);
  const teacherEdgeCount = await page.getByTestId('tree-edge-teacher_disciple').count();

  await applyFilters(page, ['Teacher and disciple']);

  expect(teacherEdgeCount).toBeGreaterThan(0);
  await expect(page.getByTestId(/^tree-edge-/)).toHaveCount(teacherEdgeCount);
  await expect(page.getByTestId('tree-edge-teacher_disciple')).toHaveCount(teacherEdgeCount);
  await expect(getTreeNode(page, 'Moses')).toBeInViewport({ ratio: 1 });
});

test('Line to Jesus overrides an era filter until it is closed', async ({ page }) => {
  const judgesCount = dataset.figures.filter(({ eraId }) => eraId === 'judges').length;
  await openAppAsScholar(page);
  await applyFilters(page, ['Judges']);
  await expect(getTreeNodes(page)).toHaveCount(judgesCount);

  await tapButton(page, 'Line to Jesus');
  await expect(page.getByTestId('tree-node-highlighted')).toHaveCount(64);
  await expect(getTreeNode(page, 'Adam')).toBeInViewport({ ratio: 1 });

  await tapButton(page, 'Close Line to Jesus');
  await expect(getTreeNodes(page)).toHaveCount(judgesCount);
  await expect(getTreeNode(page, 'Boaz')).toBeInViewport({ ratio: 1 });
});
