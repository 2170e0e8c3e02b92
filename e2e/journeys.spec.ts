import { expect, test } from '@playwright/test';

import { completeSignIn, openAppAsScholar } from './support/account';
import {
  getFigureRows,
  getVisibleText,
  openApp,
  openFigure,
  searchFor,
  tapButton,
} from './support/navigation';
import { getCard, getNoteField, openStudySection } from './support/study';
import { expectSlide, presentSet } from './support/teaching';
import { getTreeNode } from './support/tree';

test('journey: a new user prepares a sermon on Matthew 1', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Line to Jesus');
  await tapButton(page, 'Compare Matthew and Luke, locked');
  await tapButton(page, 'Unlock for $9.99');
  await completeSignIn(page);
  await expect(page.getByRole('heading', { name: 'Matthew and Luke', exact: true })).toBeVisible();
  await tapButton(page, 'Back');

  await openFigure(page, 'Rahab');
  await tapButton(page, 'Add note');
  await getNoteField(page).fill('An outsider in the family line');
  await tapButton(page, 'Save');

  await expect(getCard(page, 'An outsider in the family line')).toBeVisible();
});

test('journey: a teacher presents a lesson on Ruth without Wi-Fi', async ({ page, context }) => {
  await openAppAsScholar(page);
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Ruth’s family').tap();
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  await context.setOffline(true);

  await presentSet(page);
  await expectSlide(page, 'Naomi');
  await tapButton(page, 'Next figure');

  await expectSlide(page, 'Ruth');
  await expect(getVisibleText(page, /Your people will be my people/)).toBeVisible();
});

test('journey: a student traces a meaning to the verse that explains it', async ({ page }) => {
  await openApp(page);
  await searchFor(page, 'laugh');
  await getFigureRows(page).first().tap();

  await page
    .getByRole('button', { name: /^Read Genesis 21:/ })
    .last()
    .tap();

  await expect(getVisibleText(page, /God has made me laugh/)).toBeVisible();
});

test('journey: a child finds Noah in the tree', async ({ page }) => {
  await openApp(page);
  await searchFor(page, '');
  await tapButton(page, 'Noah');
  await getFigureRows(page).first().tap();

  await tapButton(page, 'Show in tree');

  await expect(getTreeNode(page, 'Noah')).toBeInViewport();
});
