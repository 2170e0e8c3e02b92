import { expect, test, type Page } from '@playwright/test';

import { openAppAsScholar, refundScholar } from './support/account';
import { getVisibleText, tapButton } from './support/navigation';
import { createStudySet, dragSetFigure, getCard, openStudySection } from './support/study';
import { expectSlide, presentSet } from './support/teaching';
import { dragFingers } from './support/touch';

async function swipeHorizontally(page: Page, fromX: number, toX: number): Promise<void> {
  await dragFingers(page, [{ from: { x: fromX, y: 200 }, to: { x: toX, y: 200 } }]);
}

/** Opens a starter lesson whose first figures are Naomi, Ruth and Boaz, and returns the token. */
async function openRuthLesson(page: Page): Promise<string> {
  const { token } = await openAppAsScholar(page);
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Ruth’s family').tap();
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  return token;
}

test('acceptance 9: a reordered set is presented full screen in landscape, in the new order', async ({
  page,
}) => {
  await openAppAsScholar(page);
  await createStudySet(page, { title: 'Harvest', figureNames: ['Ruth', 'Boaz', 'Naomi'] });
  await tapButton(page, 'Edit set');
  await dragSetFigure(page, 'Naomi', 'Ruth');
  await tapButton(page, 'Save');

  await presentSet(page);

  await expect
    .poll(() => page.getByTestId('presentation').boundingBox())
    .toEqual({ x: 0, y: 0, width: 844, height: 390 });
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectSlide(page, 'Naomi');
  await tapButton(page, 'Next figure');
  await expectSlide(page, 'Ruth');
  await tapButton(page, 'Next figure');
  await expectSlide(page, 'Boaz');

  await tapButton(page, 'Close Teaching Mode');
  await expect(page.locator('html')).not.toHaveAttribute('data-orientation-lock');
  await expect(page.getByRole('button', { name: 'Present' })).toBeVisible();
});

test('a swipe over the text or the tree changes the slide', async ({ page }) => {
  await openRuthLesson(page);
  await presentSet(page);
  await expectSlide(page, 'Naomi');

  await swipeHorizontally(page, 750, 500);
  await expectSlide(page, 'Ruth');

  await swipeHorizontally(page, 80, 320);
  await expectSlide(page, 'Naomi');
});

test('a lesson that was opened online displays its verses offline', async ({ page }) => {
  await openRuthLesson(page);
  await page.context().setOffline(true);

  await presentSet(page);
  await tapButton(page, 'Next figure');

  await expect(getVisibleText(page, /Your people will be my people/)).toBeVisible();
  await expect(getVisibleText(page, 'Ruth 1:16 · WEB')).toBeVisible();
});

test('a refund ends the presentation and releases the orientation lock', async ({ page }) => {
  const token = await openRuthLesson(page);
  await presentSet(page);
  await page.context().setOffline(true);

  await refundScholar(page, token);
  await page.context().setOffline(false);

  await expect(page.getByTestId('presentation')).toBeHidden();
  await expect(page.locator('html')).not.toHaveAttribute('data-orientation-lock');
});
