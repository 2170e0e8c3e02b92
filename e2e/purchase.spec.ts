import { expect, test, type Page } from '@playwright/test';

import {
  completeSignIn,
  createSession,
  deleteAccount,
  dropRequests,
  expectPremium,
  openAppAsScholar,
  openAppWithSession,
  setStoreBehavior,
  signIn,
} from './support/account';
import { getVisibleText, openApp, openFigure, openTab, tapButton } from './support/navigation';

const BUY_LABEL = 'Unlock for $9.99';

async function openPaywallSignedIn(page: Page) {
  await openAppWithSession(page, await createSession(page));
  await openTab(page, 'Account');
  await tapButton(page, 'Unlock Scholar');
}

test('acceptance 6: a purchase opens Filters and unlocks all 152 figures', async ({ page }) => {
  const nodes = page.getByTestId('tree-node');
  const lockedNodes = nodes.and(page.getByLabel(/, locked$/));
  await openApp(page);
  await signIn(page);
  await openTab(page, 'Tree');
  await expect(lockedNodes).not.toHaveCount(0);

  await tapButton(page, 'Filters, locked');
  await tapButton(page, BUY_LABEL);

  await expect(page.getByRole('dialog', { name: 'Filters' })).toBeVisible();
  await tapButton(page, 'Apply');
  await expect(page.getByRole('button', { name: 'Filters', exact: true })).toBeVisible();
  await expect(nodes).toHaveCount(152);
  await expect(lockedNodes).toHaveCount(0);
});

test('a signed-out user signs in, buys and reaches the locked figure with one tap', async ({
  page,
}) => {
  await openApp(page);
  await openFigure(page, 'Elijah');

  await tapButton(page, BUY_LABEL);
  await completeSignIn(page);

  await expect(page.getByRole('heading', { name: 'Elijah', exact: true })).toBeVisible();
});

for (const behavior of ['Cancel', 'Failure'] as const) {
  test(`${behavior} shows "Payment not completed" and unlocks nothing`, async ({ page }) => {
    await openPaywallSignedIn(page);
    await setStoreBehavior(page, behavior);

    await tapButton(page, BUY_LABEL);

    await expect(getVisibleText(page, 'Payment not completed')).toBeVisible();
    await tapButton(page, 'Close');
    await expectPremium(page, false);
  });
}

test('the app killed between payment and verification unlocks on its next start', async ({
  page,
}) => {
  await openPaywallSignedIn(page);
  await dropRequests(page, '/entitlements/verify');
  const verification = page.waitForRequest('**/entitlements/verify');
  await tapButton(page, BUY_LABEL);
  await verification;
  const restartedPage = await page.context().newPage();
  await page.close();

  await openApp(restartedPage);

  await expectPremium(restartedPage, true);
});

test('a refund relocks premium', async ({ page }) => {
  await openAppAsScholar(page);
  await openTab(page, 'Account');

  await page.getByTestId('dev-panel-handle').tap();
  await tapButton(page, 'Refund purchase');

  await expect(getVisibleText(page, /^Your purchase was refunded/)).toBeVisible();
  await expectPremium(page, false);
});

test('a purchase moves to another account only after its owner is deleted', async ({ page }) => {
  const owner = await createSession(page);
  await openAppWithSession(page, owner);
  await openTab(page, 'Account');
  await tapButton(page, 'Unlock Scholar');
  await tapButton(page, BUY_LABEL);
  await tapButton(page, 'Sign out');

  await tapButton(page, 'Restore purchase');
  await completeSignIn(page);
  await expect(getVisibleText(page, /^This purchase belongs to another account/)).toBeVisible();

  await deleteAccount(page, (await createSession(page, owner.email)).token);
  await tapButton(page, 'Restore purchase');
  await expectPremium(page, true);
});
