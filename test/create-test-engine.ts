import { randomUUID } from 'node:crypto';

import { SyncEngine } from '@/features/sync/engine/sync-engine';
import type { NoteInput } from '@/features/sync/study-data';

import { FakeNetwork } from '../dev/fake-network';
import { FakeStorage } from '../dev/fake-storage';

import { FakeClock } from './fake-clock';
import { FakeSyncServer } from './fake-sync-server';

export interface TestEngine {
  engine: SyncEngine;
  storage: FakeStorage;
  network: FakeNetwork;
  server: FakeSyncServer;
  clock: FakeClock;
}

/** Creates an engine that has not started, for the user "user-1". Reusing `storage` is a restart. */
export function createTestEngine(storage = new FakeStorage()): TestEngine {
  const network = new FakeNetwork();
  const clock = new FakeClock();
  const session = { userId: 'user-1', http: network.http };
  const engine = new SyncEngine({ session, storage, clock, createId: randomUUID });
  return { engine, storage, network, server: new FakeSyncServer(network), clock };
}

export async function startTestEngine(storage?: FakeStorage): Promise<TestEngine> {
  const testEngine = createTestEngine(storage);
  await testEngine.engine.start();
  return testEngine;
}

export function createNoteInput(body: string, id: string = randomUUID()): NoteInput {
  return { id, body, figureId: null, baseBody: null };
}
