import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { getUserKeyPrefix } from '@/features/account/user-storage';
import { type ApiError, type ApiErrorCode, toApiError } from '@/services/api/api-error';
import type { TranslationId } from '@/services/api/api-types';
import type { KeyValueStorage } from '@/services/key-value-storage';

import type { NoteInput, StudySetInput, Viewport } from '../study-data';

import { getBackoffDelayMs } from './backoff';
import type { CancelTimer, Clock } from './clock';
import { DraftStore, noteDraftSchema, studySetDraftSchema } from './draft-store';
import { NoteCollection } from './note-collection';
import { Preference, TRANSLATION, VIEWPORT } from './preference';
import { RecordStore } from './record-store';
import type { ChangePage } from './schemas';
import { ScopedStorage } from './scoped-storage';
import { StudySetCollection } from './study-set-collection';
import { createSyncApi, type SyncApi } from './sync-api';
import { SyncScheduler } from './sync-scheduler';
import type { LocalRecord, SyncedCollection } from './synced-collection';

const CURSOR_ID = 'current';

export interface SyncEngineOptions {
  /** The user, and a client whose requests abort when the session ends. When null, data stays local. */
  session: { userId: string; http: AxiosInstance } | null;
  storage: KeyValueStorage;
  clock: Clock;
  createId(): string;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** False until this device has pulled the account's records for the first time. */
  hasPulled: boolean;
  /** Why the last attempt failed, or null after a successful one. */
  errorCode: ApiErrorCode | null;
}

/** One user's records on one device, and their synchronization with the server. */
export class SyncEngine {
  readonly notes: NoteCollection;
  readonly studySets: StudySetCollection;
  readonly translation: Preference<TranslationId>;
  readonly viewport: Preference<Viewport>;
  readonly noteDrafts: DraftStore<NoteInput>;
  readonly studySetDrafts: DraftStore<StudySetInput>;
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    hasPulled: false,
    errorCode: null,
  }));

  private readonly storage: ScopedStorage;
  private readonly cursors: RecordStore<string>;
  /** In load order: the tree waits for the viewport, which must not queue behind the notes. */
  private readonly collections: Pick<
    SyncedCollection<LocalRecord, unknown>,
    'load' | 'uploadQueue' | 'retryRefused' | 'hasUnreadableRecords'
  >[];
  private loading: Promise<void> | undefined;
  private scheduler: SyncScheduler | undefined;
  private cancelRateLimitTimer: CancelTimer | undefined;

  constructor(private readonly options: SyncEngineOptions) {
    const { session, clock, createId } = options;
    const storage = new ScopedStorage(
      options.storage,
      session ? `${getUserKeyPrefix(session.userId)}sync/` : 'signed-out/sync/',
    );
    const requestSync = (delayMs: number): void => this.scheduler?.runWithin(delayMs);
    const context = { storage, clock, createId, requestSync };

    this.storage = storage;
    this.cursors = new RecordStore(storage, 'cursor', z.string());
    this.notes = new NoteCollection(context);
    this.studySets = new StudySetCollection(context);
    this.translation = new Preference(context, TRANSLATION);
    this.viewport = new Preference(context, VIEWPORT);
    this.noteDrafts = new DraftStore(storage, 'note-drafts', noteDraftSchema);
    this.studySetDrafts = new DraftStore(storage, 'set-drafts', studySetDraftSchema);
    this.collections = [this.viewport, this.translation, this.studySets, this.notes];
  }

  /** Loads the local records and starts syncing. Resolves when the first attempt has ended. */
  start(): Promise<void> {
    const { session, clock } = this.options;
    this.storage.isWritable = true;
    const api = session && createSyncApi(session.http);
    this.scheduler = new SyncScheduler(clock, () => (api ? this.attemptSync(api) : this.load()));
    return this.syncNow();
  }

  /** Cancels timers and rejects further writes. Unsent records stay stored. */
  stop(): void {
    this.storage.isWritable = false;
    this.scheduler?.stop();
    this.cancelRateLimitTimer?.();
  }

  /** Resolves when a full attempt has ended, whether or not it succeeded. */
  async syncNow(): Promise<void> {
    await this.scheduler?.runNow();
  }

  /** Counts the notes and study sets that the server has not acknowledged. */
  countUnsent(): number {
    return this.notes.countUnsent() + this.studySets.countUnsent();
  }

  /** Requeues every record that the server refused with `errorCode`. */
  retryRefused(errorCode: ApiErrorCode): void {
    for (const collection of this.collections) collection.retryRefused(errorCode);
  }

  private load(): Promise<void> {
    this.loading ??= this.loadStores().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  private async loadStores(): Promise<void> {
    // Every collection is tried, so that each reports its own load state.
    const errors: unknown[] = [];
    for (const store of [...this.collections, this.cursors]) {
      await store.load().catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];

    this.status.setState({ hasPulled: this.cursors.records.has(CURSOR_ID) });
    if (this.collections.some((collection) => collection.hasUnreadableRecords)) {
      // A pull from the start restores the server's copy of each unreadable record.
      this.cursors.records.delete(CURSOR_ID);
    }
  }

  private async attemptSync(api: SyncApi): Promise<void> {
    this.status.setState({ isSyncing: true });
    try {
      await this.load();
      const serverErrors = await this.uploadQueues(api);
      await this.pullChanges(api);
      if (serverErrors.length > 0) throw serverErrors[0];
      this.status.setState({ isSyncing: false, errorCode: null });
    } catch (error) {
      this.status.setState({ isSyncing: false, errorCode: toApiError(error).code });
      throw error;
    }
  }

  /** Returns the 5xx errors, which may concern one record and so do not end the attempt. */
  private async uploadQueues(api: SyncApi): Promise<unknown[]> {
    const serverErrors: unknown[] = [];
    for (const collection of this.collections) {
      try {
        await collection.uploadQueue(api, (refusal) => this.handleRefusal(refusal));
      } catch (error) {
        if (toApiError(error).status === null) throw error;
        serverErrors.push(error);
      }
    }
    return serverErrors;
  }

  private handleRefusal({ status, code, retryAfterSeconds }: ApiError): void {
    if (status !== 429) return;
    const delayMs = retryAfterSeconds ? retryAfterSeconds * 1000 : getBackoffDelayMs(1);
    this.cancelRateLimitTimer?.();
    this.cancelRateLimitTimer = this.options.clock.startTimer(
      () => this.retryRefused(code),
      delayMs,
    );
  }

  private async pullChanges(api: SyncApi): Promise<void> {
    let page: ChangePage;
    do {
      page = await api.getChanges(this.cursors.records.get(CURSOR_ID));
      await this.storePage(page);
    } while (page.hasMore);
    this.status.setState({ hasPulled: true });
  }

  /** The cursor is stored last, so an interrupted page is pulled again. */
  private async storePage({ notes, sets, preferences, cursor }: ChangePage): Promise<void> {
    await this.notes.storePulledVersions(notes);
    await this.studySets.storePulledVersions(sets);
    if (preferences) {
      await this.translation.storePulledPreferences(preferences);
      await this.viewport.storePulledPreferences(preferences);
    }
    await this.cursors.update(CURSOR_ID, () => cursor);

    if (notes.some((note) => note.deleted)) this.retryRefused('note_limit_reached');
    if (sets.some((set) => set.deleted)) this.retryRefused('set_limit_reached');
  }
}
