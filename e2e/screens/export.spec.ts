import { expect, test, type Page } from '@playwright/test';

import { dataset } from '../../src/dataset/dataset';
import { exportPdf, runPopplerTool } from '../support/pdf';
import { openStoredNote, openStoredSet } from '../support/stored-records';

/** Saves `build/screens/pdf/<name>.pdf` and one image per page, and returns the page count. */
async function capturePdf(page: Page, name: string): Promise<number> {
  const basePath = `build/screens/pdf/${name}`;
  const { path, pageTexts } = await exportPdf(page, `${basePath}.pdf`);
  runPopplerTool('pdftoppm', ['-png', '-r', '80', path, basePath]);
  return pageTexts.length;
}

test.skip(({ viewport }) => viewport?.width !== 390, 'a handout is the same on every device');

test('the handout of 3 figures', async ({ page }) => {
  await openStoredSet(page, {
    title: 'Harvest in Bethlehem',
    theme: 'חֶסֶד (hesed), loyal love, in the book of Ruth.',
    figureIds: ['naomi', 'ruth', 'boaz'],
  });
  expect(await capturePdf(page, 'set-3-figures')).toBe(1);
});

test('the handout of 60 figures', async ({ page }) => {
  const figureIds = dataset.figures.slice(-60).map(({ id }) => id);
  await openStoredSet(page, { title: 'Prophets, kings and apostles', figureIds });
  expect(await capturePdf(page, 'set-60-figures')).toBeLessThanOrEqual(12);
});

test('the handout of a 10,000-character note', async ({ page }) => {
  const stories = dataset.figures.map(({ story }) => story).join('\n\n');
  await openStoredNote(page, stories.slice(0, 10_000));
  expect(await capturePdf(page, 'note')).toBeLessThanOrEqual(6);
});
