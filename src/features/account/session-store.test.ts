import { isCancel } from 'axios';

import { createErrorResponse } from '../../../dev/fake-account-routes';
import type { FakeResponse } from '../../../dev/fake-network';
import {
  createSignedInServices,
  createSignedOutServices,
  type AccountTestServices,
} from '../../../test/signed-in-services';

import { SessionStore, type Session } from './session-store';

const NOTE_KEY = 'user/user-1/note';
const OTHER_USER_KEY = 'user/user-10/note';
const OTHER_CREDENTIALS = { userId: 'user-2', email: 'boaz@example.test', token: 'token-2' };

async function restoreStore(services: AccountTestServices) {
  const store = new SessionStore(services);
  await store.restoreSession();
  return store;
}

async function createSignedInStore() {
  const services = await createSignedInServices();
  await services.storage.setItem(NOTE_KEY, 'text');
  await services.storage.setItem(OTHER_USER_KEY, 'text');
  const store = await restoreStore(services);
  return { services, store, session: store.state.getState().session! };
}

/** Starts a request that the server answers only when `respond` is called. */
async function startSlowRequest(services: AccountTestServices, session: Session) {
  let request: Promise<unknown> | undefined;
  const respond = await new Promise<(response: FakeResponse) => void>((resolve) => {
    services.network.addRoute('GET', '/slow', () => new Promise(resolve));
    request = session.http.get('/slow').catch((error) => error);
  });
  return { request, respond };
}

describe('restoring', () => {
  it('opens a session stored by version 1', async () => {
    const services = createSignedOutServices();
    await services.tokenStorage.write(
      '{"schemaVersion":1,"userId":"u","email":"a@b.test","token":"t"}',
    );

    const store = await restoreStore(services);

    expect(store.state.getState().session).toMatchObject({ userId: 'u', email: 'a@b.test' });
  });

  it('starts signed out when the stored session is unreadable', async () => {
    const services = createSignedOutServices();
    await services.tokenStorage.write('{"token":');

    const store = await restoreStore(services);

    expect(store.state.getState()).toMatchObject({ isRestoring: false, session: null });
  });
});

describe('signing in', () => {
  it('survives a restart', async () => {
    const services = createSignedOutServices();
    await (await restoreStore(services)).signIn(OTHER_CREDENTIALS);

    const restartedStore = await restoreStore(services);

    expect(restartedStore.state.getState().session?.getToken()).toBe('token-2');
  });

  it('authorizes the session client and not the shared client', async () => {
    const { services, session } = await createSignedInStore();

    await session.http.get('/entitlement');
    await services.http.post('/auth/request-code');

    expect(services.network.requests.map(({ token }) => token)).toEqual(['token-1', null]);
  });

  it('keeps a request abortable by its own signal', async () => {
    const { session } = await createSignedInStore();
    const controller = new AbortController();
    controller.abort();

    const result = await session.http
      .get('/entitlement', { signal: controller.signal })
      .catch((error) => error);

    expect(isCancel(result)).toBe(true);
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const { services, store, session } = await createSignedInStore();

    await store.signOut(session);
    await new Promise(setImmediate);

    expect(services.account.revocationCode).toBe('session_expired');
  });

  it('deletes the token while offline', async () => {
    const { services, store, session } = await createSignedInStore();
    services.network.setOnline(false);

    await store.signOut(session);

    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('keeps local data', async () => {
    const { services, store, session } = await createSignedInStore();

    await store.signOut(session);

    expect(services.storage.values.has(NOTE_KEY)).toBe(true);
  });

  it('deletes the last exported PDF', async () => {
    const { services, store, session } = await createSignedInStore();

    await store.signOut(session);

    expect(services.pdfSharer.deleteSharedFile).toHaveBeenCalled();
  });

  it('aborts a request in flight', async () => {
    const { services, store, session } = await createSignedInStore();
    const { request, respond } = await startSlowRequest(services, session);

    await store.signOut(session);
    respond({ status: 200, body: {} });

    expect(isCancel(await request)).toBe(true);
  });

  it('sends nothing through the ended session, even with a request signal', async () => {
    const { services, store, session } = await createSignedInStore();
    await store.signOut(session);

    await session.http
      .get('/entitlement', { signal: new AbortController().signal })
      .catch(() => {});

    expect(services.network.requests.map(({ path }) => path)).not.toContain('/entitlement');
  });
});

describe('a 401 response', () => {
  it.each(['session_expired', 'unauthenticated'] as const)(
    'with %s ends the session and keeps local data',
    async (code) => {
      const { services, store, session } = await createSignedInStore();
      services.network.addRoute('GET', '/entitlement', () => createErrorResponse(401, code));

      await expect(session.http.get('/entitlement')).rejects.toThrow();

      expect(store.state.getState()).toMatchObject({
        session: null,
        revocation: { code: 'session_expired' },
      });
      expect(services.storage.values.has(NOTE_KEY)).toBe(true);
    },
  );

  it('with account_deleted erases the data of that user only', async () => {
    const { services, session } = await createSignedInStore();
    services.account.revocationCode = 'account_deleted';

    await expect(session.http.get('/entitlement')).rejects.toThrow();

    expect(await services.storage.getAllKeys()).toEqual([OTHER_USER_KEY]);
    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('keeps the token when erasing fails, so that the next start erases again', async () => {
    const { services, session } = await createSignedInStore();
    services.account.revocationCode = 'account_deleted';
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('disk error'));

    await expect(session.http.get('/entitlement')).rejects.toThrow();

    expect(await services.tokenStorage.read()).not.toBeNull();
  });

  it('to the previous session leaves the current one signed in', async () => {
    const { services, store, session } = await createSignedInStore();
    const { request, respond } = await startSlowRequest(services, session);
    await store.signOut(session);
    await store.signIn(OTHER_CREDENTIALS);

    respond(createErrorResponse(401, 'session_expired'));
    await request;

    expect(store.state.getState().session?.userId).toBe('user-2');
  });
});
