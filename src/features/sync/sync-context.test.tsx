import { act, render, renderHook, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/app/app-providers';
import { createQueryClient } from '@/app/query-client';
import { useSessionStore } from '@/features/account/session-context';
import type { AppServices } from '@/services/app-services';

import { createNoteInput } from '../../../test/create-test-engine';
import { createTestServices } from '../../../test/create-test-services';
import { createFakeSockets } from '../../../test/fake-socket';
import { FakeSyncServer } from '../../../test/fake-sync-server';
import { createSignedInServices } from '../../../test/signed-in-services';

import { SyncBadge } from './sync-badge';
import { useNoteActions, useNotes } from './use-notes';
import { useSaveTranslationId, useTranslationId, useViewportPreference } from './use-preferences';
import { useSyncActions } from './use-sync-status';

function createWrapper(services: AppServices) {
  const queryClient = createQueryClient();
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services} queryClient={queryClient}>
        {children}
      </AppProviders>
    );
  };
}

async function renderSyncHooks(services: AppServices) {
  const useSyncHooks = jest.fn(() => ({
    ...useNotes(),
    ...useNoteActions(),
    ...useSyncActions(),
    ...useViewportPreference(),
    translationId: useTranslationId(),
    saveTranslationId: useSaveTranslationId(),
    sessions: useSessionStore(),
  }));
  const { result, unmount } = renderHook(useSyncHooks, { wrapper: createWrapper(services) });
  await act(async () => {});
  return { result, unmount, getRenderCount: () => useSyncHooks.mock.calls.length };
}

async function createScholarServices() {
  const { sockets, openSocket } = createFakeSockets();
  const services = { ...(await createSignedInServices({ hasPremium: true })), openSocket };
  return { services, sockets, server: new FakeSyncServer(services.network) };
}

async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls.forEach(([type, listener]) => type === 'change' && listener(appState)),
  );
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('uploads at once on reconnect', async () => {
  const { services, server } = await createScholarServices();
  const { result } = await renderSyncHooks(services);
  await act(async () => services.network.setOnline(false));
  await act(() => result.current.saveNote(createNoteInput('text', 'id')));

  await act(async () => services.network.setOnline(true));

  expect(server.notes.get('id')?.body).toBe('text');
});

it('pulls at once on foreground', async () => {
  const { services, server } = await createScholarServices();
  const { result } = await renderSyncHooks(services);
  server.putNote({ body: 'text' });

  await changeAppState('active');

  expect(result.current.notes).toMatchObject([{ body: 'text' }]);
});

it('pulls at once on a live update', async () => {
  const { services, server, sockets } = await createScholarServices();
  const { result } = await renderSyncHooks(services);
  server.putNote({ body: 'text' });

  await act(async () => sockets[0]!.onmessage!());

  expect(result.current.notes).toMatchObject([{ body: 'text' }]);
});

it('closes the socket in the background', async () => {
  const { services, sockets } = await createScholarServices();
  await renderSyncHooks(services);

  await changeAppState('background');

  expect(sockets).toMatchObject([{ isClosed: true }]);
});

it('hides the notes and closes the socket at sign-out', async () => {
  const { services, server, sockets } = await createScholarServices();
  server.putNote();
  const { result } = await renderSyncHooks(services);
  const { sessions } = result.current;

  await act(() => sessions.signOut(sessions.state.getState().session!));

  expect(result.current).toMatchObject({ notes: [], loadState: 'loaded' });
  expect(sockets).toMatchObject([{ isClosed: true }]);
});

it('counts the notes that remain unsent, and not the viewport', async () => {
  const { services } = await createScholarServices();
  const { result } = await renderSyncHooks(services);
  await act(async () => services.network.setOnline(false));
  await act(() => result.current.saveNote(createNoteInput('text')));
  result.current.saveViewport({ x: 0, y: 0, zoom: 1 });

  expect(await act(() => result.current.syncAndCountUnsent())).toBe(1);
});

it('sends a refused note after a purchase', async () => {
  const services = await createSignedInServices({ entitlementStatus: 'refunded' });
  const server = new FakeSyncServer(services.network);
  server.writeError = { status: 403, body: { code: 'entitlement_required' } };
  const { result } = await renderSyncHooks(services);
  await act(() => result.current.saveNote(createNoteInput('text')));
  expect(result.current.notes[0]?.syncState.status).toBe('failed');

  server.writeError = null;
  services.account.entitlementStatus = 'active';
  await changeAppState('active');

  expect(result.current.notes[0]?.syncState.status).toBe('synced');
});

describe('preferences', () => {
  it('uses a translation that was chosen offline', async () => {
    const { services } = await createScholarServices();
    services.network.setOnline(false);
    const { result } = await renderSyncHooks(services);

    await act(() => result.current.saveTranslationId('kjv'));

    expect(result.current.translationId).toBe('kjv');
  });

  it('uses the default translation after a refund', async () => {
    const services = await createSignedInServices({ entitlementStatus: 'refunded' });
    const server = new FakeSyncServer(services.network);
    server.preferences = { translationId: 'kjv', translationUpdatedAt: '2027-01-01T00:00:00Z' };

    const { result } = await renderSyncHooks(services);

    expect(result.current.translationId).toBe('web');
  });

  it('re-renders nothing when the viewport is saved', async () => {
    const { services } = await createScholarServices();
    const { result, getRenderCount } = await renderSyncHooks(services);
    const expectedRenderCount = getRenderCount();

    await act(async () => result.current.saveViewport({ x: 1, y: 2, zoom: 3 }));

    expect(getRenderCount()).toBe(expectedRenderCount);
  });

  it('keeps the viewport across a restart when signed out', async () => {
    const services = createTestServices();
    const firstLaunch = await renderSyncHooks(services);
    await act(async () => firstLaunch.result.current.saveViewport({ x: 1, y: 2, zoom: 3 }));
    firstLaunch.unmount();

    const { result } = await renderSyncHooks(services);

    expect(result.current.isLoaded).toBe(true);
    expect(result.current.getViewport()).toEqual({ x: 1, y: 2, zoom: 3 });
  });
});

describe('SyncBadge', () => {
  async function renderBadge(badge: React.ReactElement, services: AppServices) {
    render(badge, { wrapper: createWrapper(services) });
    await act(async () => {});
  }

  it('shows "Syncing" during the first attempt', async () => {
    const { services } = await createScholarServices();
    services.network.addRoute('GET', '/sync', () => new Promise(() => {}));

    await renderBadge(<SyncBadge syncState={{ status: 'pending' }} />, services);

    expect(screen.getByText('Syncing')).toBeOnTheScreen();
  });

  it('shows "Not synced" while offline', async () => {
    const { services } = await createScholarServices();
    services.network.setOnline(false);

    await renderBadge(<SyncBadge syncState={{ status: 'pending' }} />, services);

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  it('shows the reason of a refusal with a retry button', async () => {
    const onRetry = jest.fn();
    const syncState = { status: 'failed', errorCode: 'note_limit_reached' } as const;
    await renderBadge(<SyncBadge syncState={syncState} onRetry={onRetry} />, createTestServices());

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText(/You have 500 notes/)).toBeOnTheScreen();
    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});
