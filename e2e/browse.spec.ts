import { expect, test } from '@playwright/test';

import { dataset } from '@/dataset/dataset';
import type { Figure } from '@/dataset/types';

import {
  getFigureRows,
  getVisibleText,
  openApp,
  openFigure,
  openTab,
  searchFor,
  tapButton,
} from './support/navigation';

function getRowName({ name, disambiguator }: Figure) {
  return new RegExp(`^${name}, ${disambiguator}\\.`);
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 3: searching "salvation" lists every figure with that meaning', async ({
  page,
}) => {
  const expectedFigures = dataset.figures.filter(({ meaning }) => meaning.includes('salvation'));

  await searchFor(page, 'salvation');

  await expect(getFigureRows(page)).toHaveCount(5);
  for (const figure of expectedFigures) {
    await expect(page.getByRole('button', { name: getRowName(figure) })).toBeVisible();
  }
});

test('acceptance 4: the book of Ruth lists only figures that appear in it', async ({ page }) => {
  const expectedFigures = dataset.figures.filter(({ books }) => books.includes('RUT'));
  await openTab(page, 'Books');

  await tapButton(page, 'Ruth, 16 figures');
  // A tall window makes the virtualized list render every row.
  await page.setViewportSize({ width: 390, height: 1800 });

  await expect(getFigureRows(page)).toHaveCount(expectedFigures.length);
  for (const figure of expectedFigures) {
    await expect(page.getByRole('button', { name: getRowName(figure) })).toBeVisible();
  }
});

test('books: the New Testament segment scrolls to Matthew', async ({ page }) => {
  await openTab(page, 'Books');

  await page.getByRole('tab', { name: 'New Testament' }).tap();

  await expect(page.getByRole('button', { name: /^Matthew, / })).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'New Testament', selected: true })).toBeVisible();
});

test('verses: a chip shows Scripture from the server', async ({ page }) => {
  await openFigure(page, 'Obed');

  await page.getByRole('button', { name: 'Read Ruth 4:21', exact: true }).first().tap();

  await expect(getVisibleText(page, /Boaz became the father of Obed/)).toBeVisible();
});

test('verses: a passage that failed offline loads after reconnecting', async ({
  page,
  context,
}) => {
  await openFigure(page, 'Obed');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Read Ruth 4:21', exact: true }).first().tap();
  await expect(getVisibleText(page, 'Verse text unavailable offline')).toBeVisible();

  await context.setOffline(false);

  await expect(getVisibleText(page, /Boaz became the father of Obed/)).toBeVisible();
});
