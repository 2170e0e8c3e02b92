import type { z } from 'zod';

import { type ApiError, type ApiErrorCode, toApiError } from '@/services/api/api-error';

import type { SyncState } from '../study-data';

import type { Clock } from './clock';
import { RecordStore, type RecordUpdate } from './record-store';
import type { ScopedStorage } from './scoped-storage';
import { SnapshotSource } from './snapshot-source';
import type { SyncApi } from './sync-api';

export interface Version {
  id: string;
  updatedAt: string;
}

export interface LocalRecord<V extends Version = Version> {
  version: V;
  /** Whether the server has yet to acknowledge `version`. The dirty records are the upload queue. */
  isDirty: boolean;
}

export interface CollectionContext {
  storage: ScopedStorage;
  clock: Clock;
  createId(): string;
  /** Asks for a sync attempt within `delayMs`. */
  requestSync(delayMs: number): void;
}

/** The sync rules that notes, study sets and preferences share. */
export abstract class SyncedCollection<R extends LocalRecord, Snapshot> {
  private readonly snapshots = new SnapshotSource(() => this.createSnapshot());
  readonly subscribe = this.snapshots.subscribe;
  readonly getSnapshot = this.snapshots.getSnapshot;

  protected readonly store: RecordStore<R>;
  /** Not stored, so that the next launch or sign-in tries each refused record once more. */
  private readonly refusalCodeById = new Map<string, ApiErrorCode>();
  private readonly failedAttemptCounts = new WeakMap<R, number>();

  constructor(
    protected readonly context: CollectionContext,
    name: string,
    schema: z.ZodType<R>,
  ) {
    this.store = new RecordStore(context.storage, name, schema, (ids) => this.handleChange(ids));
  }

  /** Sends the next request for `record` and stores the response. */
  protected abstract uploadRecord(api: SyncApi, record: R): Promise<void>;

  /** Returns the record that holds the server's `version` in place of `current`. */
  protected abstract createCleanRecord(version: R['version'], current: R | undefined): R;

  protected abstract createSnapshot(): Snapshot;

  get hasUnreadableRecords(): boolean {
    return this.store.hasUnreadableRecords;
  }

  load(): Promise<void> {
    return this.store.load();
  }

  countUnsent(): number {
    return this.listRecords().filter((record) => record.isDirty).length;
  }

  /**
   * Uploads the queue. A record that the server refuses is marked failed and skipped. A transient
   * error rejects, and moves its record to the end of the queue so that it blocks no other.
   */
  async uploadQueue(api: SyncApi, onRefusal: (error: ApiError) => void): Promise<void> {
    for (let record = this.findNextUpload(); record; record = this.findNextUpload()) {
      try {
        await this.uploadRecord(api, record);
      } catch (error) {
        const apiError = toApiError(error);
        if (apiError.isTransient) {
          this.failedAttemptCounts.set(record, this.getFailedAttemptCount(record) + 1);
          throw error;
        }
        this.markRefused(record, apiError.code);
        onRefusal(apiError);
      }
    }
  }

  storePulledVersions(versions: R['version'][]): Promise<void> {
    return this.store.updateMany(
      versions.map((version) => [version.id, (current) => this.mergeVersion(current, version)]),
    );
  }

  retry(id: string): void {
    this.requeue(id, 0);
  }

  /** Requeues the records that the server refused with `errorCode`. */
  retryRefused(errorCode: ApiErrorCode): void {
    for (const [id, refusalCode] of this.refusalCodeById) {
      if (refusalCode === errorCode) this.retry(id);
    }
  }

  /** Stores a change by the user, which also requeues a refused record. */
  protected async editRecord(
    id: string,
    getNext: RecordUpdate<R>,
    uploadDelayMs = 0,
  ): Promise<void> {
    await this.store.update(id, getNext);
    this.requeue(id, uploadDelayMs);
  }

  /** Runs after a change to the content or the sync state of the records `_changedIds`. */
  protected handleChange(_changedIds: string[]): void {
    this.snapshots.invalidate();
  }

  protected needsUpload(record: R): boolean {
    return record.isDirty;
  }

  /** A server version never replaces a dirty record: the upload's response settles the conflict. */
  protected mergeVersion(current: R | undefined, version: R['version']): R {
    return current?.isDirty ? current : this.createCleanRecord(version, current);
  }

  /** Stores the response to `sent`. A record that was edited during the upload stays dirty. */
  protected acknowledgeUpload(sent: R, response: R['version']): Promise<void> {
    return this.store.update(sent.version.id, (current) =>
      current?.version.updatedAt === sent.version.updatedAt
        ? this.createCleanRecord(response, current)
        : this.mergeVersion(current, response),
    );
  }

  protected listRecords(): R[] {
    return [...this.store.records.values()];
  }

  protected getSyncState(record: R): SyncState {
    const errorCode = this.refusalCodeById.get(record.version.id);
    if (errorCode !== undefined) return { status: 'failed', errorCode };
    return { status: record.isDirty ? 'pending' : 'synced' };
  }

  /** The refusal does not apply to a record that was edited during the upload. */
  private markRefused({ version }: R, errorCode: ApiErrorCode): void {
    if (this.store.records.get(version.id)?.version.updatedAt !== version.updatedAt) return;
    this.refusalCodeById.set(version.id, errorCode);
    this.handleChange([version.id]);
  }

  private getFailedAttemptCount(record: R): number {
    return this.failedAttemptCounts.get(record) ?? 0;
  }

  private findNextUpload(): R | undefined {
    return this.listRecords()
      .filter((record) => this.needsUpload(record) && !this.refusalCodeById.has(record.version.id))
      .sort((a, b) => this.getFailedAttemptCount(a) - this.getFailedAttemptCount(b))[0];
  }

  private requeue(id: string, uploadDelayMs: number): void {
    if (this.refusalCodeById.delete(id)) this.handleChange([id]);
    this.context.requestSync(uploadDelayMs);
  }
}
