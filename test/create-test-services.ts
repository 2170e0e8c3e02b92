import { randomUUID } from 'node:crypto';

import type { AppServices } from '@/services/app-services';

import { FakeBillingService } from '../dev/fake-billing-service';
import { FAKE_SERVER_URL, FakeNetwork } from '../dev/fake-network';
import { FakeStorage } from '../dev/fake-storage';
import { createFakeTokenStorage } from '../dev/fake-token-storage';
import { addFakeVerseRoutes } from '../dev/fake-verse-routes';

import { FakePdfSharer, FakePresentationDisplay } from './fake-teaching-services';

export interface TestServices extends AppServices {
  network: FakeNetwork;
  storage: FakeStorage;
  billing: FakeBillingService;
  pdfSharer: FakePdfSharer;
  presentationDisplay: FakePresentationDisplay;
}

/** A socket that never connects. */
function openIdleSocket(): WebSocket {
  const socket = { send: jest.fn(), close: jest.fn(), addEventListener: jest.fn() };
  return socket as unknown as WebSocket;
}

/** Creates the services of a fresh install: signed out, online, with empty storage. */
export function createTestServices(): TestServices {
  const network = new FakeNetwork();
  addFakeVerseRoutes(network);
  const storage = new FakeStorage();
  return {
    network,
    serverUrl: FAKE_SERVER_URL,
    http: network.http,
    openSocket: openIdleSocket,
    connectivity: network,
    storage,
    tokenStorage: createFakeTokenStorage(new FakeStorage()),
    billing: new FakeBillingService(storage, randomUUID),
    crashReporter: { reportError: jest.fn() },
    pdfSharer: new FakePdfSharer(),
    presentationDisplay: new FakePresentationDisplay(),
    createId: randomUUID,
  };
}
