import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createErrorResponse } from '../../../dev/fake-account-routes';
import { renderApp } from '../../../test/render-app';
import {
  createStudyAccount,
  fillField,
  pressButton,
  triggerSync,
} from '../../../test/study-support';

jest.useFakeTimers();

const RECOVERED_VERSION = {
  id: 'version-1',
  body: 'Written on the train',
  figureId: null,
  updatedAt: '2026-03-01T10:00:00Z',
};

describe('the notes list', () => {
  it('offers sign-in and the purchase to a signed-out user', async () => {
    await renderApp({ tab: 'Study' });

    expect(screen.getByRole('button', { name: 'Unlock Scholar' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Have Scholar? Sign in' })).toBeVisible();
  });

  it('opens the Paywall when a free user starts a note', async () => {
    const { services } = await createStudyAccount('none');
    await renderApp({ tab: 'Study', services });

    await pressButton('New note, locked');

    expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeVisible();
  });

  it('says "No notes yet." for an empty account', async () => {
    const { services } = await createStudyAccount();
    await renderApp({ tab: 'Study', services });

    expect(await screen.findByText('No notes yet.')).toBeVisible();
  });

  it('says that it is syncing until the first pull ends', async () => {
    const { services } = await createStudyAccount();
    services.network.addRoute('GET', '/sync', () => new Promise(() => {}));
    await renderApp({ tab: 'Study', services });

    expect(await screen.findByText('Syncing your notes')).toBeVisible();
  });

  it('does not report an empty account when the first pull fails', async () => {
    const { services } = await createStudyAccount();
    services.network.setOnline(false);
    await renderApp({ tab: 'Study', services });

    expect(await screen.findByText('Your notes haven’t synced yet')).toBeVisible();
    expect(screen.queryByText('No notes yet.')).toBeNull();
  });

  it('lists notes newest first', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({ body: 'Older text', updatedAt: '2026-01-01T00:00:00Z' });
    server.putNote({ body: 'Newer text', updatedAt: '2026-02-01T00:00:00Z' });
    await renderApp({ tab: 'Study', services });

    const [first, second] = await screen.findAllByText(/er text$/);

    expect(first).toHaveTextContent('Newer text');
    expect(second).toHaveTextContent('Older text');
  });

  it.each([
    ['ruth', 'Ruth'],
    ['joseph-son-of-jacob', /^Joseph, son of Jacob/],
    ['figure-of-a-later-dataset', 'Figure not in this version'],
  ])('names the linked figure %s', async (figureId, expectedName) => {
    const { services, server } = await createStudyAccount();
    server.putNote({ figureId });
    await renderApp({ tab: 'Study', services });

    expect(await screen.findByText(expectedName)).toBeVisible();
  });

  it('lists only the notes that match the search', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({ body: 'Noémi returns' });
    server.putNote({ body: 'Noah builds' });
    await renderApp({ tab: 'Study', services });

    await fillField('Search your notes', 'NOEMI');

    expect(screen.getByText('Noémi returns')).toBeVisible();
    expect(screen.queryByText('Noah builds')).toBeNull();
  });

  it('hides the keyboard when a search result is opened', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({ body: 'Noah builds' });
    await renderApp({ tab: 'Study', services });
    await fillField('Search your notes', 'noah');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton(/Noah builds/);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('says when no note matches', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({ body: 'Noah builds' });
    await renderApp({ tab: 'Study', services });

    await fillField('Search your notes', 'barley');

    expect(screen.getByText('No notes match.')).toBeVisible();
  });

  it('marks a note "Not synced" until the device reconnects', async () => {
    const { services } = await createStudyAccount();
    await renderApp({ route: { name: 'NoteEditor', params: {} }, tab: 'Study', services });
    act(() => services.network.setOnline(false));
    await fillField('Note text', 'Written offline');
    await pressButton('Save');
    expect(await screen.findByText('Not synced')).toBeVisible();

    await triggerSync(services);

    expect(screen.queryByText('Not synced')).toBeNull();
  });

  it('gives the reason for a refusal and uploads on retry', async () => {
    const { services, server } = await createStudyAccount();
    server.writeError = createErrorResponse(413, 'request_too_large');
    await renderApp({ route: { name: 'NoteEditor', params: {} }, tab: 'Study', services });
    await fillField('Note text', 'Refused once');
    await pressButton('Save');
    expect(await screen.findByText('This is too long to save.')).toBeVisible();

    server.writeError = null;
    await pressButton('Try again');

    expect([...server.notes.values()]).toMatchObject([{ body: 'Refused once' }]);
  });

  it('reports a stored note that it cannot read', async () => {
    const { services } = await createStudyAccount();
    await services.storage.setItem('user/user-1/sync/notes/note-1', '{"schemaVersion":');
    await renderApp({ tab: 'Study', services });

    expect(await screen.findByText(/^1 item on this device can’t be opened/)).toBeVisible();
  });

  it('offers a retry when the device’s storage cannot be read', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({ body: 'Still mine' });
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');
    getAllKeys.mockRejectedValue(new Error('storage is unavailable'));
    await renderApp({ tab: 'Study', services });
    expect(await screen.findByText('We couldn’t open your work')).toBeVisible();

    getAllKeys.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByText('Still mine')).toBeVisible();
  });

  it('turns the recovered text of a deleted note into a new note', async () => {
    const { services, server } = await createStudyAccount();
    server.putNote({
      id: 'note-1',
      body: '',
      deleted: true,
      conflictVersions: [RECOVERED_VERSION],
    });
    await renderApp({ tab: 'Study', services });

    await pressButton('Restore');

    expect([...server.notes.values()]).toMatchObject([
      { id: 'note-1', deleted: true, conflictVersions: [] },
      { body: 'Written on the train', deleted: false },
    ]);
  });

  it('keeps notes readable after a refund', async () => {
    const { services, server } = await createStudyAccount('refunded');
    server.putNote({ body: 'Still mine' });
    await renderApp({ tab: 'Study', services });

    expect(await screen.findByText('Still mine')).toBeVisible();
    expect(screen.getByText('Your notes are read-only')).toBeVisible();
  });
});
