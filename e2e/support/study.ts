import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { ApiSchemas } from '../../src/services/api/api-types';

import { openAppAsScholar } from './account';
import { SERVER_URL } from './environment';
import { openTab, tapButton } from './navigation';
import { dragFingers } from './touch';

interface StudySetContent {
  title: string;
  theme?: string;
  /** Each name selects the first result of a search for it. */
  figureNames: string[];
}

export async function openStudySection(page: Page, name: 'Notes' | 'Study Sets'): Promise<void> {
  await openTab(page, 'Study');
  await page.getByRole('tab', { name, exact: true }).tap();
}

export function getNoteField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Note text' });
}

/** Returns the card of the note, study set or starter lesson that contains `text`. */
export function getCard(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}

/** Starts from any tab and ends on the notes list. */
export async function createNote(page: Page, body: string): Promise<void> {
  await openStudySection(page, 'Notes');
  await tapButton(page, 'New note');
  await getNoteField(page).fill(body);
  await tapButton(page, 'Save');
  await expect(getNoteField(page)).toBeHidden();
}

/** Starts from any tab and ends in the editor, with the set unsaved. */
export async function fillNewStudySet(
  page: Page,
  { title, theme = '', figureNames }: StudySetContent,
): Promise<void> {
  await openStudySection(page, 'Study Sets');
  await tapButton(page, 'New study set');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Theme' }).fill(theme);
  await tapButton(page, 'Add figures');
  for (const name of figureNames) {
    await page.getByRole('searchbox').fill(name);
    await page
      .getByRole('checkbox', { name: new RegExp(`^${name}, `) })
      .first()
      .tap();
  }
  await tapButton(page, `Done · ${figureNames.length} selected`);
}

/** Starts from any tab and ends on the saved set's screen, which has "Present" and "Export PDF". */
export async function createStudySet(page: Page, content: StudySetContent): Promise<void> {
  await fillNewStudySet(page, content);
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Present' })).toBeVisible();
}

/** Returns the names in the open set or set editor, in display order. */
export function getSetFigureNames(page: Page): Locator {
  return page.getByTestId('set-figure-name').filter({ visible: true });
}

/** In the set editor, drags the figure `name` to the position of the figure `targetName`. */
export async function dragSetFigure(page: Page, name: string, targetName: string): Promise<void> {
  const from = await getHandleCenter(page, name);
  const to = await getHandleCenter(page, targetName);
  const targetLabel = await getHandle(page, targetName).getAttribute('aria-label');
  await dragFingers(page, [{ from, to }], 30);
  const [targetPosition] = targetLabel?.match(/\d+ of \d+$/) ?? [];
  await expect(getHandle(page, name)).toHaveAccessibleName(new RegExp(`, ${targetPosition}$`));
}

function getHandle(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^Reorder ${name}, `) });
}

async function getHandleCenter(page: Page, name: string): Promise<{ x: number; y: number }> {
  const handle = getHandle(page, name);
  await handle.tap({ trial: true });
  const box = await handle.boundingBox();
  if (box === null) throw new Error(`the drag handle of "${name}" is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function putRecord(page: Page, token: string, path: string, fields: object): Promise<void> {
  const now = new Date().toISOString();
  const response = await page.request.put(SERVER_URL + path, {
    data: { createdAt: now, updatedAt: now, ...fields },
    headers: { Authorization: `Bearer ${token}` },
  });
  await expect(response).toBeOK();
}

/** Writes a note through the server's API, as another device would, and returns its id. */
export async function putNote(
  page: Page,
  token: string,
  { id = randomUUID(), ...fields }: Partial<ApiSchemas['NoteInput']> & { id?: string },
): Promise<string> {
  await putRecord(page, token, `/notes/${id}`, { figureId: null, baseUpdatedAt: null, ...fields });
  return id;
}

/** Writes a new set through the server's API, as another device would, and returns its id. */
export async function putStudySet(
  page: Page,
  token: string,
  fields: Partial<ApiSchemas['StudySetInput']>,
): Promise<string> {
  const id = randomUUID();
  await putRecord(page, token, `/sets/${id}`, { theme: '', ...fields });
  return id;
}

/** Deletes the record at `path` through the server's API, as another device would. */
export async function deleteRecord(page: Page, token: string, path: string): Promise<void> {
  const response = await page.request.delete(SERVER_URL + path, {
    params: { updatedAt: new Date().toISOString() },
    headers: { Authorization: `Bearer ${token}` },
  });
  await expect(response).toBeOK();
}

/** Opens a purchased account whose pulls stay pending. The returned function makes them fail. */
export async function openAppWithPendingPull(page: Page): Promise<() => void> {
  let failPulls = (): void => {};
  const failure = new Promise<void>((resolve) => (failPulls = resolve));
  await page.route('**/sync*', (route) => failure.then(() => route.abort()));
  await openAppAsScholar(page);
  return failPulls;
}
