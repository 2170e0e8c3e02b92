import { test } from '@playwright/test';

import { openAppAsScholar } from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { openApp, openTab, tapButton } from '../support/navigation';

test('screens: locked timeline', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Timeline');
  await captureScreen(page, 'timeline-locked');
});

test('screens: timeline', async ({ page }) => {
  await openAppAsScholar(page);
  await openTab(page, 'Timeline');
  await captureScreen(page, 'timeline-undated');
  await page.getByRole('tab', { name: 'Patriarchs' }).tap();
  await captureScreen(page, 'timeline-patriarchs');
  await page.getByRole('tab', { name: 'Divided Kingdom' }).tap();
  await captureScreen(page, 'timeline-kings');
  await page.getByRole('button', { name: /^Thomas, .*AD 30$/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timeline-apostles');

  await page.getByRole('tab', { name: 'Lifespans' }).tap();
  await captureScreen(page, 'timeline-lifespans');
  await tapButton(page, 'Abraham, 175 years');
  await page.getByRole('button', { name: 'Read about Abraham' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timeline-lifespans-derivation');
  await tapButton(page, 'About the dates');
  await captureScreen(page, 'timeline-chronology');
});
