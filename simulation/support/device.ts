import { randomUUID } from 'node:crypto';

import type { Credentials } from '@/features/account/credentials';
import { SessionStore } from '@/features/account/session-store';
import { SyncEngine } from '@/features/sync/engine/sync-engine';
import type { SyncedNote } from '@/features/sync/study-data';

import { FakeStorage } from '../../dev/fake-storage';
import { createFakeTokenStorage } from '../../dev/fake-token-storage';
import { FakeClock } from '../../test/fake-clock';
import { FakePdfSharer } from '../../test/fake-teaching-services';

import { SimulatedNetwork, waitForIdle } from './simulated-network';
import type { TestAccount } from './test-account';

/** The app's session store and sync engine, connected as `SyncProvider` connects them. */
export class Device {
  readonly storage = new FakeStorage();
  readonly clock = new FakeClock();
  readonly network: SimulatedNetwork;
  sessions!: SessionStore;
  engine!: SyncEngine;
  credentials!: Credentials;

  private readonly tokenStorage = createFakeTokenStorage(new FakeStorage());

  private constructor(serverUrl: string) {
    this.network = new SimulatedNetwork(serverUrl);
  }

  /** Returns a device that is signed in to `account` and has synced. */
  static async create(account: TestAccount): Promise<Device> {
    const device = new Device(account.serverUrl);
    await device.launch();
    await device.signIn(account);
    await device.sync();
    return device;
  }

  get notes(): SyncedNote[] {
    return this.engine.notes.getSnapshot().notes;
  }

  get noteBodies(): string[] {
    return this.notes.map((note) => note.body);
  }

  /** The conflict versions of every note, deleted ones included. */
  get conflictBodies(): string[] {
    const { notes, recoveredEdits } = this.engine.notes.getSnapshot();
    return [
      ...notes.flatMap((note) => note.conflictVersions),
      ...recoveredEdits.map((edit) => edit.version),
    ].map((version) => version.body);
  }

  async signIn(account: TestAccount): Promise<void> {
    this.credentials = await account.createSession();
    await this.sessions.signIn(this.credentials);
    await waitForIdle();
  }

  /** Kills the app and launches it again. Only storage survives. */
  async restart(): Promise<void> {
    this.engine.stop();
    await this.network.dropAll();
    await this.launch();
  }

  /** Starts an attempt and delivers every request until the engine is idle. */
  async sync(): Promise<void> {
    void this.engine.syncNow();
    await this.network.deliverAll();
  }

  /** Saves as an editor that opened just now. The upload then waits in the network. */
  async saveNote(body: string, id: string = randomUUID()): Promise<string> {
    await this.engine.notes.save({ id, body, figureId: null, baseBody: this.findBody(id) });
    await waitForIdle();
    return id;
  }

  async deleteNote(id: string): Promise<void> {
    await this.engine.notes.delete({ id, baseBody: this.findBody(id) });
    await waitForIdle();
  }

  findBody(id: string): string | null {
    return this.notes.find((note) => note.id === id)?.body ?? null;
  }

  private async launch(): Promise<void> {
    const { storage, tokenStorage, clock } = this;
    const pdfSharer = new FakePdfSharer();
    this.sessions = new SessionStore({ http: this.network.http, storage, tokenStorage, pdfSharer });
    this.sessions.state.subscribe(({ session }, previous) => {
      if (!previous.isRestoring) this.engine.stop();
      this.engine = new SyncEngine({ session, storage, clock, createId: randomUUID });
      void this.engine.start();
    });
    await this.sessions.restoreSession();
    await waitForIdle();
  }
}

/** Syncs the devices in order, twice, so that each receives the others' changes. */
export async function syncDevices(...devices: Device[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}
