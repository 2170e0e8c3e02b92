import { expect, test as base, type Page } from '@playwright/test';

import { createSession, openAppAsScholar, openAppWithSession } from './support/account';
import { getVisibleText, openApp, tapButton } from './support/navigation';
import { createNote, getCard, getNoteField, openStudySection } from './support/study';

/** `page` and `secondDevice` are separate browser contexts with the same account's notes open. */
const test = base.extend<{ secondDevice: Page }>({
  secondDevice: async ({ browser, page }, provideFixture) => {
    const { email } = await openAppAsScholar(page);
    const context = await browser.newContext();
    const secondDevice = await context.newPage();
    await openAppWithSession(secondDevice, await createSession(secondDevice, email));
    for (const device of [page, secondDevice]) {
      await openStudySection(device, 'Notes');
      await expect(getVisibleText(device, 'No notes yet.')).toBeVisible();
    }
    await provideFixture(secondDevice);
    await context.close();
  },
});

async function editNote(page: Page, currentBody: string, newBody: string) {
  await getCard(page, currentBody).tap();
  await getNoteField(page).fill(newBody);
}

test('acceptance 8: an offline note is "Not synced", then reaches a second device', async ({
  page,
  secondDevice,
}) => {
  await page.context().setOffline(true);
  await createNote(page, 'Written without a signal');
  await expect(getCard(page, 'Written without a signal')).toContainText('Not synced');
  await expect(getVisibleText(secondDevice, 'No notes yet.')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getCard(secondDevice, 'Written without a signal')).toBeVisible();
  await expect(getCard(page, 'Written without a signal')).not.toContainText('Not synced');
});

test('an edit and a deletion appear in the open list of a second device', async ({
  page,
  secondDevice,
}) => {
  await createNote(page, 'First wording');
  await editNote(page, 'First wording', '<b>רוּת</b> 🌾');
  await tapButton(page, 'Save');
  await expect(getVisibleText(secondDevice, '<b>רוּת</b> 🌾')).toBeVisible();

  await getCard(page, '🌾').tap();
  await tapButton(page, 'Delete note');
  await tapButton(page, 'Delete');

  await expect(getVisibleText(secondDevice, 'No notes yet.')).toBeVisible();
});

test('a live update leaves typed text alone and stays recoverable', async ({
  page,
  secondDevice,
}) => {
  await createNote(page, 'First wording');
  await editNote(page, 'First wording', 'Typed on the phone');

  await editNote(secondDevice, 'First wording', 'Typed on the tablet');
  await tapButton(secondDevice, 'Save');
  await expect(getVisibleText(page, /changed on another device/)).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('Typed on the phone');
  await tapButton(page, 'Save');

  await getCard(secondDevice, 'Typed on the phone').tap();
  await secondDevice.getByRole('tab', { name: 'Other versions (1)' }).tap();
  await expect(getVisibleText(secondDevice, 'Typed on the tablet')).toBeVisible();
});

test('a draft is offered again after a restart', async ({ page }) => {
  await openAppAsScholar(page);
  await openStudySection(page, 'Notes');
  await tapButton(page, 'New note');
  await getNoteField(page).pressSequentially('Half a thought');

  await openApp(page);
  await openStudySection(page, 'Notes');
  await getCard(page, 'Unsaved draft').tap();

  await expect(getNoteField(page)).toHaveValue('Half a thought');
});
