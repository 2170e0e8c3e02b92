import { expect, test } from '@playwright/test';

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

test('figures are reordered by drag, and the order survives a restart', async ({ page }) => {
  await openAppAsScholar(page);
  await createStudySet(page, { title: 'Harvest', figureNames: ['Naomi', 'Ruth', 'Boaz'] });

  await tapButton(page, 'Edit set');
  await dragSetFigure(page, 'Boaz', 'Naomi');
  await dragSetFigure(page, 'Naomi', 'Ruth');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Present')).toBeVisible();

  await openApp(page);
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Harvest').tap();
  await expect(getSetFigureNames(page)).toHaveText(['Boaz', 'Ruth', 'Naomi']);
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
