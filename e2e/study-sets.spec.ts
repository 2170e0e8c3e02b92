import { expect, test } from '@playwright/test';

import datasetJson from '../data/dataset.json';

import { openAppAsScholar } from './support/account';
import { getVisibleText, openApp, tapButton } from './support/navigation';
import {
  createStudySet,
  dragSetFigure,
  getCard,
  getSetFigureNames,
  openStudySection,
  putStudySet,
} from './support/study';
import { dragFingers } from './support/touch';

test('figures are reordered by drag, and the order survives a restart', async ({ page }) => {
  await openAppAsScholar(page);
  await createStudySet(page, { title: 'Harvest', figureNames: ['Naomi', 'Ruth', 'Boaz'] });

  await tapButton(page, 'Edit set');
  await dragSetFigure(page, 'Boaz', 'Naomi');
  await dragSetFigure(page, 'Naomi', 'Ruth');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Present')).toBeVisible();
  await expect(getSetFigureNames(page)).toHaveText(['Boaz', 'Ruth', 'Naomi']);

  await openApp(page);
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Harvest').tap();
  await expect(getSetFigureNames(page)).toHaveText(['Boaz', 'Ruth', 'Naomi']);
});

test('a swipe beside the handles scrolls a set of 60 figures without reordering it', async ({
  page,
}) => {
  const { token } = await openAppAsScholar(page);
  const figures = datasetJson.figures.slice(0, 60);
  await putStudySet(page, token, { title: 'Survey', figureIds: figures.map(({ id }) => id) });
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Survey').tap();
  await tapButton(page, 'Edit set');
  const firstHandle = page.getByRole('button', { name: 'Reorder Adam, 1 of 60' });
  await expect(firstHandle).toBeInViewport();

  await dragFingers(page, [{ from: { x: 160, y: 780 }, to: { x: 160, y: 80 } }]);

  await expect(firstHandle).not.toBeInViewport();
  await expect(getSetFigureNames(page)).toContainText(figures.slice(0, 10).map(({ name }) => name));
});

test('a set from another device appears in the open list', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  await openStudySection(page, 'Study Sets');
  await expect(getVisibleText(page, 'No study sets yet.')).toBeVisible();

  await putStudySet(page, token, { title: 'Made on the tablet', figureIds: ['ruth'] });

  await expect(getCard(page, 'Made on the tablet')).toBeVisible();
});

test('an opened starter lesson is still ready offline after a restart', async ({ page }) => {
  const openLesson = async () => {
    await openStudySection(page, 'Study Sets');
    await getCard(page, 'Ruth’s family').tap();
  };
  await openAppAsScholar(page);
  await openLesson();
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();

  await openApp(page);
  await page.context().setOffline(true);
  await openLesson();

  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
});
