import { expect, test } from '@playwright/test';

import {
  createEmail,
  dropRequests,
  enterCode,
  openAppAsScholar,
  readSignInCode,
  refuseRequests,
  revokeSession,
  submitEmail,
} from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { getVisibleText, openApp, openTab, tapButton } from '../support/navigation';
import { createNote } from '../support/study';

test('signed-out account and every sign-in state', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await openTab(page, 'Account');
  await captureScreen(page, 'account-signed-out');

  await tapButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('textbox', { name: 'Email address' }).fill('ruth@example');
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, /^Enter an email address/)).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-email');

  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await refuseRequests(page, '/auth/request-code', {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 720,
  });
  await tapButton(page, 'Send code');
  await expect(getVisibleText(page, /Try again in 12 minutes/)).toBeVisible();
  await captureScreen(page, 'sign-in-rate-limited');

  await page.unrouteAll();
  await submitEmail(page, email);
  const code = await readSignInCode(page, email);
  await enterCode(page, code.slice(0, 3));
  await captureScreen(page, 'sign-in-code');

  await refuseRequests(page, '/auth/verify', { status: 400, code: 'code_incorrect' });
  await enterCode(page, code);
  await expect(getVisibleText(page, /^That code is not right/)).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await refuseRequests(page, '/auth/verify', { status: 400, code: 'code_expired' });
  await enterCode(page, code);
  await expect(getVisibleText(page, /^That code has expired/)).toBeVisible();
  await captureScreen(page, 'sign-in-expired-code');

  await dropRequests(page, '/auth/verify');
  await enterCode(page, code);
  await expect(getVisibleText(page, /^We can’t reach the server/)).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await page.unrouteAll();
  await tapButton(page, 'Continue');
  await expect(getVisibleText(page, 'Signed in')).toBeVisible();
  await captureScreen(page, 'account-free');
});

test('purchased account and its screens', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  await openTab(page, 'Account');
  await captureScreen(page, 'account-scholar');

  await dropRequests(page, '/verses?*');
  await tapButton(page, /^Bible translation/);
  await expect(getVisibleText(page, 'Verse text unavailable offline')).toHaveCount(3);
  await captureScreen(page, 'account-translation-offline');
  await tapButton(page, 'Back');

  await page.unrouteAll();
  await tapButton(page, /^Bible translation/);
  await expect(getVisibleText(page, /is my shepherd/)).toHaveCount(3);
  await captureScreen(page, 'account-translation');
  await tapButton(page, 'Back');

  await tapButton(page, 'Sources and credits');
  await captureScreen(page, 'account-credits');
  await tapButton(page, 'Back');

  await getVisibleText(page, /Dataset /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-scholar-end');

  await tapButton(page, 'Delete account');
  await expect(page.getByRole('dialog', { name: 'Delete your account?' })).toBeVisible();
  await captureScreen(page, 'account-deletion');
  await tapButton(page, 'Cancel');

  await revokeSession(page, token);
  await openApp(page);
  await openTab(page, 'Account');
  await expect(getVisibleText(page, 'You were signed out')).toBeVisible();
  await captureScreen(page, 'account-session-expired');
});

test('sign-out with an unsent note', async ({ page }) => {
  await openAppAsScholar(page);
  await dropRequests(page, '/notes/*');
  await createNote(page, 'Boaz is a kinsman-redeemer.');
  await openTab(page, 'Account');

  await tapButton(page, 'Sign out');

  await expect(page.getByRole('dialog', { name: '1 change is not synced' })).toBeVisible();
  await captureScreen(page, 'account-sign-out-unsent');
});
