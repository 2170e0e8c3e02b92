import { expect, test, type Page } from '@playwright/test';

import {
  createEmail,
  enterCode,
  expectPremium,
  openAppAsScholar,
  readSignInCode,
  signIn,
  submitEmail,
} from './support/account';
import { SERVER_URL } from './support/environment';
import { getVisibleText, openApp, openFigure, openTab, tapButton } from './support/navigation';

async function listUserKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('user/')));
}

async function reinstallApp(page: Page) {
  await page.evaluate(() => localStorage.clear());
  await openApp(page);
}

test('signs in with a pasted code after a wrong one, and stays signed in', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await openTab(page, 'Account');
  await tapButton(page, 'Sign in');
  await submitEmail(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(page, email);

  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(getVisibleText(page, /^That code is not right/)).toBeVisible();
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getVisibleText(page, 'Signed in')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Account');
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('signing out relocks premium and revokes the token', async ({ page }) => {
  const { token } = await openAppAsScholar(page);
  await openTab(page, 'Account');

  await tapButton(page, 'Sign out');

  await expectPremium(page, false);
  const headers = { Authorization: `Bearer ${token}` };
  await expect
    .poll(async () => (await page.request.get(`${SERVER_URL}/entitlement`, { headers })).status())
    .toBe(401);
});

test('deleting the account erases its data on every device', async ({ page, browser }) => {
  const { email } = await openAppAsScholar(page);
  const secondDevice = await browser.newPage();
  await openAppAsScholar(secondDevice, email);
  expect(await listUserKeys(secondDevice)).not.toEqual([]);

  await openTab(page, 'Account');
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete forever');
  await openApp(secondDevice);

  for (const device of [page, secondDevice]) {
    await expectPremium(device, false);
    await expect.poll(() => listUserKeys(device)).toEqual([]);
  }
  await secondDevice.close();
});

test('acceptance 11: premium is active after a reinstall, without paying again', async ({
  page,
}) => {
  const { email } = await openAppAsScholar(page);
  await reinstallApp(page);
  await expectPremium(page, false);

  await signIn(page, email);

  await expectPremium(page, true);
  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('acceptance 12: a verse chip shows the newly chosen translation', async ({ page }) => {
  await openAppAsScholar(page);
  await openTab(page, 'Account');
  await tapButton(page, /^Bible translation/);

  await page.getByRole('radio', { name: /King James Version/ }).tap();
  await expect(page.getByRole('radio', { name: /King James Version/ })).toBeChecked();
  await tapButton(page, 'Back');
  await openTab(page, 'Tree');
  await openFigure(page, 'Ruth');
  await page
    .getByRole('button', { name: /^Read Ruth 1:/ })
    .first()
    .tap();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('King James Version');
  await expect(sheet).toContainText('whither thou goest, I will go');
});
