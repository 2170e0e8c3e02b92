import { expect, test, type Page } from '@playwright/test';

import { dataset } from '../../src/dataset/dataset';
import { captureScreen } from '../support/capture-screen';
import { getVisibleText, tapButton } from '../support/navigation';
import { openStoredSet } from '../support/stored-records';
import { expectSlide, presentSet, rotateDevice } from '../support/teaching';

/** Waits for the tree, which mounts its nodes in batches. */
async function presentWithWholeTree(page: Page): Promise<void> {
  await presentSet(page);
  const nodes = page.getByTestId('presentation').getByTestId(/^tree-node/);
  await expect(nodes).toHaveCount(dataset.figures.length);
}

/** Starts and ends in landscape. */
async function captureBothOrientations(page: Page, name: string): Promise<void> {
  await captureScreen(page, `teaching-${name}-landscape`);
  await rotateDevice(page);
  await captureScreen(page, `teaching-${name}-portrait`);
  await rotateDevice(page);
}

async function expectSlideWithVerse(page: Page, name: string): Promise<void> {
  await expectSlide(page, name);
  await expect(getVisibleText(page, / · WEB$/)).toBeVisible();
}

test('a lesson of 5 figures', async ({ page }) => {
  await openStoredSet(page, {
    title: 'Mothers in the line',
    figureIds: ['rahab', 'ruth', 'tamar-mother-of-perez', 'bathsheba', 'mary-mother-of-jesus'],
  });
  await presentWithWholeTree(page);
  await tapButton(page, 'Next figure');
  await expectSlideWithVerse(page, 'Ruth');
  await captureBothOrientations(page, 'lesson');
});

test('a lesson of 60 figures with the longest title, verse, name and meaning', async ({ page }) => {
  const firstIds = ['esther', 'bartholomew', 'joash-king-of-judah'];
  const figureIds = [...new Set([...firstIds, ...dataset.figures.map(({ id }) => id)])];
  await openStoredSet(page, {
    title: 'Priests, prophets and kings: a long look at those who were anointed before Jesus',
    figureIds: figureIds.slice(0, 60),
  });
  await presentWithWholeTree(page);
  await expectSlideWithVerse(page, 'Esther');
  await captureBothOrientations(page, 'long-verse');

  await tapButton(page, 'Next figure');
  await expectSlideWithVerse(page, 'Bartholomew');
  await captureBothOrientations(page, 'long-name');

  await tapButton(page, 'Next figure');
  await expectSlideWithVerse(page, 'Joash');
  await captureScreen(page, 'teaching-long-meaning-landscape');
});

test('a lesson of 1 figure whose verse is not cached', async ({ page }) => {
  await page.route('**/verses?*', (route) => route.abort());
  await openStoredSet(page, { title: 'The shepherd king', figureIds: ['david'] });
  await presentWithWholeTree(page);
  await expectSlide(page, 'David');
  await expect(getVisibleText(page, 'Verse text unavailable offline')).toBeVisible();
  await captureBothOrientations(page, 'offline');
});
