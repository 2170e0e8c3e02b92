import { expect, test } from '@playwright/test';

import {
  buyScholar,
  createSession,
  dropRequests,
  openAppWithSession,
  refundScholar,
  refuseRequests,
  setStoreBehavior,
} from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { getVisibleText, openApp, openFigure, openTab, tapButton } from '../support/navigation';

const BUY_LABEL = 'Unlock for $9.99';

test('every state of the Paywall', async ({ page }) => {
  const credentials = await createSession(page);
  await openAppWithSession(page, credentials);
  await openFigure(page, 'Elijah');
  await expect(page.getByRole('button', { name: BUY_LABEL })).toBeVisible();
  await captureScreen(page, 'paywall');

  await tapButton(page, 'Restore purchase');
  await expect(getVisibleText(page, 'No purchase to restore')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await setStoreBehavior(page, 'Failure');
  await tapButton(page, BUY_LABEL);
  await expect(getVisibleText(page, 'Payment not completed')).toBeVisible();
  await captureScreen(page, 'paywall-not-completed');

  await setStoreBehavior(page, 'Store unavailable');
  await tapButton(page, 'Try again');
  await expect(getVisibleText(page, 'The store is unavailable')).toBeVisible();
  await captureScreen(page, 'paywall-store-unavailable');

  await setStoreBehavior(page, 'Success');
  await dropRequests(page, '/entitlement');
  await tapButton(page, BUY_LABEL);
  await expect(getVisibleText(page, 'We couldn’t check your account')).toBeVisible();
  await captureScreen(page, 'paywall-unreachable');

  await page.unrouteAll();
  await dropRequests(page, '/entitlements/verify');
  await tapButton(page, BUY_LABEL);
  await expect(page.getByRole('button', { name: 'Check again' })).toBeEnabled();
  await captureScreen(page, 'paywall-confirming');

  await refuseRequests(page, '/entitlements/verify', {
    status: 409,
    code: 'receipt_already_claimed',
  });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'We couldn’t unlock Scholar')).toBeVisible();
  await captureScreen(page, 'paywall-rejected');

  await buyScholar(page, credentials.token);
  await tapButton(page, BUY_LABEL);
  await expect(getVisibleText(page, 'You already own Scholar')).toBeVisible();
  await captureScreen(page, 'paywall-already-owned');

  await refundScholar(page, credentials.token);
  await openApp(page);
  await openTab(page, 'Account');
  await expect(getVisibleText(page, /^Your purchase was refunded/)).toBeVisible();
  await captureScreen(page, 'account-refunded');

  await tapButton(page, /^Bible translation/);
  await captureScreen(page, 'paywall-translations');

  await page.getByTestId('dev-panel-handle').tap();
  await expect(page.getByRole('dialog', { name: 'Dev store' })).toBeVisible();
  await captureScreen(page, 'dev-panel');
});
