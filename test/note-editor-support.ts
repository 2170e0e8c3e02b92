import { screen } from '@testing-library/react-native';

import type { ApiSchemas } from '@/services/api/api-types';

import { renderApp } from './render-app';
import { createStudyAccount, pressButton, type StudyAccount } from './study-support';

export const NOTE_ID = 'note-1';

export async function openNewNote(): Promise<StudyAccount> {
  const account = await createStudyAccount();
  await renderApp({ tab: 'Study', services: account.services });
  await pressButton('New note');
  return account;
}

/** Opens the note NOTE_ID, whose body is "Saved text". */
export async function openSavedNote(
  fields: Partial<ApiSchemas['Note']> = {},
  entitlementStatus: 'active' | 'refunded' = 'active',
): Promise<StudyAccount> {
  const account = await createStudyAccount(entitlementStatus);
  account.server.putNote({ id: NOTE_ID, body: 'Saved text', ...fields });
  await renderApp({ tab: 'Study', services: account.services });
  await pressButton(/Saved text/);
  return account;
}

export function queryBodyField(): ReturnType<typeof screen.queryByLabelText> {
  return screen.queryByLabelText('Note text');
}
