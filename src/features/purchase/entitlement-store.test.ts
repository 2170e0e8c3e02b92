import { SessionStore } from '@/features/account/session-store';

import { createEntitlementResponse, createErrorResponse } from '../../../dev/fake-account-routes';
import type { FakeResponse } from '../../../dev/fake-network';
import { createSignedInServices, type AccountTestServices } from '../../../test/signed-in-services';

import { readEntitlement, writeEntitlement } from './entitlement-storage';
import { EntitlementStore } from './entitlement-store';

const RECEIPT = { billingProvider: 'dev', receipt: 'success:1' };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startStore(services: AccountTestServices) {
  const sessionStore = new SessionStore(services);
  await sessionStore.restoreSession();
  const store = new EntitlementStore(sessionStore.state.getState().session, services.storage);
  store.start();
  await store.refresh();
  return store;
}

function countRequests({ network }: AccountTestServices, path: string) {
  return network.requests.filter((request) => request.path === path).length;
}

describe('the cache', () => {
  it('opens a record stored by version 1 while offline', async () => {
    const services = await createSignedInServices();
    await services.storage.setItem(
      'user/user-1/entitlement',
      '{"schemaVersion":1,"status":"active","pendingReceipt":null}',
    );
    services.network.setOnline(false);

    const store = await startStore(services);

    expect(store.state.getState().status).toBe('active');
  });

  it('stores a refund', async () => {
    const services = await createSignedInServices({ hasPremium: true });
    services.account.entitlementStatus = 'refunded';

    await startStore(services);

    expect(await readEntitlement(services.storage, 'user-1')).toMatchObject({ status: 'refunded' });
  });

  it('is not replaced by the page of a captive portal', async () => {
    const services = await createSignedInServices({ hasPremium: true });
    services.network.addRoute('GET', '/entitlement', () => ({ status: 200, body: '<html>' }));

    const store = await startStore(services);

    expect(store.state.getState().status).toBe('active');
  });

  it('is refetched when unreadable', async () => {
    const services = await createSignedInServices({ hasPremium: true });
    await services.storage.setItem('user/user-1/entitlement', '{');

    const store = await startStore(services);

    expect(store.state.getState().status).toBe('active');
  });
});

describe('a receipt', () => {
  it('is stored before it is sent', async () => {
    const services = await createSignedInServices();
    const store = await startStore(services);
    let recordAtRequest;
    services.network.addRoute('POST', '/entitlements/verify', async () => {
      recordAtRequest = await readEntitlement(services.storage, 'user-1');
      return createEntitlementResponse('active');
    });

    await store.submitReceipt(RECEIPT);

    expect(recordAtRequest).toMatchObject({ pendingReceipt: RECEIPT });
  });

  it('is verified after a restart', async () => {
    const services = await createSignedInServices();
    const store = await startStore(services);
    services.network.setOnline(false);
    await store.submitReceipt(RECEIPT);
    store.stop();
    services.network.setOnline(true);

    const restartedStore = await startStore(services);

    expect(restartedStore.state.getState()).toMatchObject({
      status: 'active',
      pendingReceipt: null,
    });
  });

  it('is verified once storage recovers from a failed read at launch', async () => {
    const services = await createSignedInServices();
    await writeEntitlement(services.storage, 'user-1', { status: 'none', pendingReceipt: RECEIPT });
    const { getItem } = services.storage;
    services.storage.getItem = (key) =>
      key === 'user/user-1/entitlement' ? Promise.reject(new Error('read failed')) : getItem(key);
    const store = await startStore(services);
    services.storage.getItem = getItem;

    await store.refresh();

    expect(store.state.getState().status).toBe('active');
  });

  it('is verified when storage is full', async () => {
    const services = await createSignedInServices();
    const store = await startStore(services);
    services.storage.isFull = true;

    await store.submitReceipt(RECEIPT);

    expect(store.state.getState().status).toBe('active');
  });

  it.each<[string, FakeResponse]>([
    ['pending', createEntitlementResponse('pending')],
    ['429', createErrorResponse(429, 'rate_limited')],
    ['503', createErrorResponse(503, 'store_unavailable')],
  ])('is resubmitted after 2 and 4 seconds on %s', async (_, response) => {
    const services = await createSignedInServices();
    services.network.addRoute('POST', '/entitlements/verify', () => response);
    const store = await startStore(services);

    await store.submitReceipt(RECEIPT);
    await jest.advanceTimersByTimeAsync(6_000);

    expect(countRequests(services, '/entitlements/verify')).toBe(3);
  });

  it('is kept when the session expires', async () => {
    const services = await createSignedInServices();
    const store = await startStore(services);
    services.account.revocationCode = 'session_expired';

    await store.submitReceipt(RECEIPT);

    expect(await readEntitlement(services.storage, 'user-1')).toMatchObject({
      pendingReceipt: RECEIPT,
    });
  });

  it('is dropped with the reason when the server rejects it', async () => {
    const services = await createSignedInServices();
    services.network.addRoute('POST', '/entitlements/verify', () =>
      createErrorResponse(422, 'receipt_invalid'),
    );
    const store = await startStore(services);

    await store.submitReceipt(RECEIPT);

    expect(store.state.getState()).toMatchObject({
      status: 'none',
      pendingReceipt: null,
      rejectionCode: 'receipt_invalid',
    });
  });
});

describe('refreshing', () => {
  it('does not let a slow earlier response undo a purchase', async () => {
    const services = await createSignedInServices();
    const store = await startStore(services);
    const respond = await new Promise<(response: FakeResponse) => void>((resolve) => {
      services.network.addRoute('GET', '/entitlement', () => new Promise(resolve));
      void store.refresh();
    });

    const submission = store.submitReceipt(RECEIPT);
    await jest.advanceTimersByTimeAsync(0);
    respond(createEntitlementResponse('none'));
    await submission;
    await jest.advanceTimersByTimeAsync(0);

    expect(store.state.getState().status).toBe('active');
  });

  it('sends one request for simultaneous calls', async () => {
    const services = await createSignedInServices();
    const store = await startStore(services);

    await Promise.all(Array.from({ length: 50 }, () => store.refresh()));

    expect(countRequests(services, '/entitlement')).toBe(2);
  });

  it('retries a failed request', async () => {
    const services = await createSignedInServices();
    services.account.entitlementStatus = 'active';
    services.network.setOnline(false);
    const store = await startStore(services);
    services.network.setOnline(true);

    await jest.advanceTimersByTimeAsync(2_000);

    expect(store.state.getState().status).toBe('active');
  });

  it('does not poll after a final status', async () => {
    const services = await createSignedInServices({ hasPremium: true });
    await startStore(services);

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(countRequests(services, '/entitlement')).toBe(1);
  });
});
