import type { Page } from '@playwright/test';

import { openAppAsScholar } from './account';
import { getCard, openStudySection, putNote, putStudySet } from './study';

/** Signs in with a purchase, stores the set on the server and opens it. */
export async function openStoredSet(
  page: Page,
  studySet: { title: string; theme?: string; figureIds: string[] },
): Promise<void> {
  const { token } = await openAppAsScholar(page);
  await putStudySet(page, token, studySet);
  await openStudySection(page, 'Study Sets');
  await getCard(page, studySet.title).tap();
}

/** Signs in with a purchase, stores a note on Ruth on the server and opens it. */
export async function openStoredNote(page: Page, body: string): Promise<void> {
  const { token } = await openAppAsScholar(page);
  await putNote(page, token, { body, figureId: 'ruth' });
  await openStudySection(page, 'Notes');
  await getCard(page, 'Ruth').tap();
}
