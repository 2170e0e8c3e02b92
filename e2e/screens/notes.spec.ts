import { expect, test, type Page } from '@playwright/test';

import {
  buyScholar,
  createSession,
  openAppAsScholar,
  openAppWithSession,
  refundScholar,
} from '../support/account';
import { captureScreen } from '../support/capture-screen';
import { getVisibleText, openApp, openFigure, tapButton } from '../support/navigation';
import {
  createNote,
  deleteRecord,
  getCard,
  getNoteField,
  openAppWithPendingPull,
  openStudySection,
  putNote,
} from '../support/study';

const DAY_MS = 24 * 60 * 60 * 1000;

const NOTES = [
  {
    figureId: 'ruth',
    body: 'Loyal love\nRuth has every reason to go home, and Orpah is not blamed for going. The word is חֶסֶד (hesed): kindness that nobody could have demanded.\n\nAsk the class: who has stayed with you when leaving was easier?\n\nRead Ruth 1:16–17 aloud, then 2:11–12.',
  },
  {
    figureId: 'joseph-son-of-jacob',
    body: 'Thirteen years between the dream and the palace. He names both sons after what God did in the waiting.',
  },
  {
    figureId: null,
    body: 'Advent, week two\nFive women in a list of fathers. Start with Tamar, and end with the kindness shown to Mary.',
  },
];

function getTimestamp(daysAgo: number) {
  return new Date(Date.now() - daysAgo * DAY_MS).toISOString();
}

async function openAppWithNotes(page: Page) {
  const { token } = await openAppAsScholar(page);
  const noteIds = [];
  for (const [index, note] of NOTES.entries()) {
    noteIds.push(await putNote(page, token, { ...note, updatedAt: getTimestamp(index ** 2) }));
  }
  await openStudySection(page, 'Notes');
  await expect(getVisibleText(page, '3 notes')).toBeVisible();
  return { token, noteIds };
}

test('notes before there are any', async ({ page }) => {
  await openApp(page);
  await openStudySection(page, 'Notes');
  await captureScreen(page, 'notes-signed-out');

  const failPulls = await openAppWithPendingPull(page);
  await openStudySection(page, 'Notes');
  await expect(getVisibleText(page, 'Syncing your notes')).toBeVisible();
  await captureScreen(page, 'notes-syncing');

  failPulls();
  await expect(getVisibleText(page, 'Your notes haven’t synced yet')).toBeVisible();
  await captureScreen(page, 'notes-first-sync-failed');

  await page.unroute('**/sync*');
  await openApp(page);
  await openStudySection(page, 'Notes');
  await expect(getVisibleText(page, 'No notes yet.')).toBeVisible();
  await captureScreen(page, 'notes-empty');

  await tapButton(page, 'Write a note');
  await captureScreen(page, 'note-editor-new');
  await getNoteField(page).fill('In the beginning. '.repeat(556));
  await expect(getVisibleText(page, 'A note can have up to 10,000 characters.')).toBeVisible();
  await captureScreen(page, 'note-editor-too-long');
  await tapButton(page, 'Close');
  await captureScreen(page, 'note-editor-discard');
});

test('notes when the storage fails', async ({ page }) => {
  await openAppWithNotes(page);
  await tapButton(page, 'New note');
  await getNoteField(page).fill('Boaz tells the reapers to drop grain on purpose.');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, /^We couldn’t save this on your device/)).toBeVisible();
  await captureScreen(page, 'note-editor-save-failed');

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('/sync/')) throw new Error(`cannot read key "${key}"`);
      return getItem.call(this, key);
    };
  });
  await openApp(page);
  await openStudySection(page, 'Notes');
  await expect(getVisibleText(page, 'We couldn’t open your work')).toBeVisible();
  await captureScreen(page, 'notes-load-failed');
});

test('notes list, search and editor', async ({ page }) => {
  await openAppWithNotes(page);
  await captureScreen(page, 'notes-list');

  await page.getByRole('searchbox').fill('kindness');
  await expect(getVisibleText(page, '2 results')).toBeVisible();
  await captureScreen(page, 'notes-search');
  await page.getByRole('searchbox').fill('locusts');
  await captureScreen(page, 'notes-search-empty');
  await tapButton(page, 'Clear text');

  await getCard(page, 'Loyal love').tap();
  await captureScreen(page, 'note-editor');
  await tapButton(page, 'Delete note');
  await captureScreen(page, 'note-editor-delete');
  await tapButton(page, 'Cancel');

  await getNoteField(page).fill('Loyal love\nRuth has every reason to go home, and yet');
  await openApp(page);
  await openFigure(page, 'ruth');
  await getCard(page, 'Ask the class').scrollIntoViewIfNeeded();
  await captureScreen(page, 'figure-notes');

  await getCard(page, 'Unsaved draft').tap();
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.setViewportSize({ width, height: Math.round(height * 0.55) });
  await captureScreen(page, 'note-editor-draft-above-keyboard');
});

test('notes that are not synced', async ({ page }) => {
  await openAppWithNotes(page);
  await page.route('**/notes/*', (route) =>
    route.fulfill({ status: 409, json: { code: 'note_limit_reached', message: '' } }),
  );
  await createNote(page, 'Boaz tells the reapers to drop grain on purpose.');
  await expect(getVisibleText(page, /^You have 500 notes/)).toBeVisible();
  await page.unroute('**/notes/*');
  await page.context().setOffline(true);
  await createNote(page, 'Naomi asks to be called Mara, but nobody ever does.');
  await expect(getCard(page, 'Mara')).toContainText('Not synced');
  await captureScreen(page, 'notes-not-synced');
});

test('notes at the limit, with an unreadable record', async ({ page }) => {
  // The notes are written before the app opens, which would otherwise pull after each one.
  const credentials = await createSession(page);
  const { token, userId } = credentials;
  await buyScholar(page, token);
  for (let day = 1; day <= 500; day += 1) {
    await putNote(page, token, { body: `Reading plan, day ${day}` });
  }
  const unreadableKey = `user/${userId}/sync/notes/note-1`;
  await page.addInitScript((key) => localStorage.setItem(key, '{'), unreadableKey);
  await openAppWithSession(page, credentials);
  await openStudySection(page, 'Notes');
  await expect(getVisibleText(page, '500 notes')).toBeVisible();
  await captureScreen(page, 'notes-limit-and-unreadable');

  await tapButton(page, 'New note');
  await captureScreen(page, 'note-editor-limit');
});

test('notes in conflict, then after a refund', async ({ page }) => {
  const { token, noteIds } = await openAppWithNotes(page);
  const body = 'Loyal love\nCompare Ruth’s vow with Ittai’s words to David in 2 Samuel 15:21.';
  await putNote(page, token, { id: noteIds[0], body, updatedAt: getTimestamp(0.1) });
  await deleteRecord(page, token, `/notes/${noteIds[1]}`);
  await expect(getVisibleText(page, 'Recovered text')).toBeVisible();
  await captureScreen(page, 'notes-recovered');

  await getCard(page, '1 other version').tap();
  await expect(getNoteField(page)).toBeVisible();
  await putNote(page, token, { id: noteIds[0], body: 'Loyal love\nRewritten on the tablet.' });
  await expect(getVisibleText(page, 'Show latest')).toBeVisible();
  await captureScreen(page, 'note-editor-changed-elsewhere');
  await page.getByRole('tab', { name: /^Other versions/ }).tap();
  await captureScreen(page, 'note-editor-versions');
  await page.getByRole('tab', { name: 'Note', exact: true }).tap();
  await getNoteField(page).fill('Loyal love\nA second thought, not yet saved.');

  await refundScholar(page, token);
  await openApp(page);
  await openStudySection(page, 'Notes');
  await expect(getVisibleText(page, 'Your notes are read-only')).toBeVisible();
  await captureScreen(page, 'notes-read-only');
  await getCard(page, 'Rewritten on the tablet').tap();
  await captureScreen(page, 'note-read-only');
});
