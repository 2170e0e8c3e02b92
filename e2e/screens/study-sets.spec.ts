import { expect, test } from '@playwright/test';

import { openAppAsScholar, refundScholar } from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { getVisibleText, openApp, openFigure, openTab, tapButton } from '../support/navigation';
import {
  deleteRecord,
  fillNewStudySet,
  getCard,
  openAppWithPendingPull,
  openStudySection,
  putStudySet,
} from '../support/study';

test('starter lessons', async ({ page }) => {
  await openApp(page);
  await openStudySection(page, 'Study Sets');
  await captureScreen(page, 'sets-signed-out');

  await openAppAsScholar(page);
  await openStudySection(page, 'Study Sets');
  await expect(getVisibleText(page, 'No study sets yet.')).toBeVisible();
  await captureScreen(page, 'sets-empty');

  await getCard(page, 'The women of Matthew 1').tap();
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  await captureScreen(page, 'set-starter-lesson');
});

test('study sets before the first pull', async ({ page }) => {
  const failPulls = await openAppWithPendingPull(page);
  await openStudySection(page, 'Study Sets');
  await expect(getVisibleText(page, 'Syncing your study sets')).toBeVisible();
  await captureScreen(page, 'sets-syncing');

  failPulls();
  await expect(getVisibleText(page, 'Your sets haven’t synced yet')).toBeVisible();
  await captureScreen(page, 'sets-first-sync-failed');
});

test('a study set that another device deletes', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  const setId = await putStudySet(page, token, { title: 'Harvest Sunday', figureIds: ['ruth'] });
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Harvest Sunday').tap();

  await deleteRecord(page, token, `/sets/${setId}`);
  await expect(getVisibleText(page, 'This study set was deleted')).toBeVisible();
  await captureScreen(page, 'set-deleted-elsewhere');
});

test('creating a study set', async ({ page }) => {
  await openAppAsScholar(page);
  await openStudySection(page, 'Study Sets');
  await tapButton(page, 'New study set');
  await tapButton(page, 'Save');
  await captureScreen(page, 'set-editor-errors');
  await tapButton(page, 'Close');

  await fillNewStudySet(page, {
    title: 'Faith far from home',
    theme: 'Four people who trusted God in a foreign land.',
    figureNames: ['Abraham', 'Ruth', 'Daniel', 'Esther'],
  });
  await captureScreen(page, 'set-editor');
  await tapButton(page, 'Add figures');
  await captureScreen(page, 'set-figure-picker');
  await tapButton(page, 'Done · 4 selected');

  await page.context().setOffline(true);
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Verses not saved offline yet')).toBeVisible();
  await captureScreen(page, 'set-offline');
  await tapButton(page, 'Delete set');
  await captureScreen(page, 'set-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await captureScreen(page, 'sets-not-synced');
});

test('existing study sets and their limit', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  await putStudySet(page, token, { title: 'Harvest Sunday', figureIds: ['ruth', 'boaz'] });
  await putStudySet(page, token, {
    title: 'Priests, prophets and kings: a long look at those who were anointed before Jesus',
    theme: 'Spring term, week 4',
    figureIds: ['aaron', 'figure-of-a-later-dataset', 'samuel', 'david', 'elijah', 'elisha'],
  });
  await openStudySection(page, 'Study Sets');
  await getCard(page, 'Spring term').waitFor();
  await captureScreen(page, 'sets-list');
  await getCard(page, 'Spring term').tap();
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  await captureScreen(page, 'set-long-title');
  await tapButton(page, 'Back');

  await openTab(page, 'Tree');
  await openFigure(page, 'ruth');
  await tapButton(page, 'Add to study set');
  await captureScreen(page, 'add-to-set');

  for (let week = 3; week <= 100; week += 1) {
    await putStudySet(page, token, { title: `Week ${week}`, figureIds: ['adam'] });
  }
  await openApp(page);
  await openStudySection(page, 'Study Sets');
  await expect(getVisibleText(page, /^You have 100 study sets/)).toBeVisible();
  await tapButton(page, 'New study set');
  await captureScreen(page, 'set-editor-limit');

  await refundScholar(page, token);
  await openApp(page);
  await openStudySection(page, 'Study Sets');
  await expect(getVisibleText(page, 'Unlock Scholar')).toBeVisible();
  await captureScreen(page, 'sets-refunded');
});
