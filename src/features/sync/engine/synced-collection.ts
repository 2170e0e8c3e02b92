import type { z } from 'zod';

import { type ApiError, type ApiErrorCode, toApiError } from '@/services/api/api-error';

import type { SyncState } from '../study-data';

import type { Clock } from './clock';
import { RecordStore } from './record-store';
import type { ScopedStorage } from './scoped-storage';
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
  protected readonly store: RecordStore<R>;

  /** A refusal applies to one record object, so any change to the record requeues it. */
  private readonly refusalById = new Map<string, { record: R; errorCode: ApiErrorCode }>();
  private readonly failedAttemptCounts = new WeakMap<R, number>();
  private readonly listeners = new Set<() => void>();
  private snapshot: Snapshot | undefined;

  constructor(
    protected readonly context: CollectionContext,
    name: string,
    schema: z.ZodType<R>,
  ) {
    this.store = new RecordStore(context.storage, name, schema, () => this.notifyListeners());
  }

  /** Sends the next request for `record` and stores the response. */
  protected abstract uploadRecord(api: SyncApi, record: R): Promise<void>;

  /** Returns the record that holds the server's `version` in place of `current`. */
  protected abstract createCleanRecord(version: R['version'], current: R | undefined): R;

  protected abstract createSnapshot(): Snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the same object until the collection changes. */
  readonly getSnapshot = (): Snapshot => (this.snapshot ??= this.createSnapshot());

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
        this.refusalById.set(record.version.id, { record, errorCode: apiError.code });
        this.notifyListeners();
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
    this.requeue([id]);
  }

  /** Requeues the records that the server refused with `errorCode`. */
  retryRefused(errorCode: ApiErrorCode): void {
    const refusals = [...this.refusalById].filter(([, refusal]) => refusal.errorCode === errorCode);
    if (refusals.length > 0) this.requeue(refusals.map(([id]) => id));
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
    const errorCode = this.getRefusalCode(record);
    if (errorCode !== undefined) return { status: 'failed', errorCode };
    return { status: record.isDirty ? 'pending' : 'synced' };
  }

  private getRefusalCode(record: R): ApiErrorCode | undefined {
    const refusal = this.refusalById.get(record.version.id);
    return refusal?.record === record ? refusal.errorCode : undefined;
  }

  private getFailedAttemptCount(record: R): number {
    return this.failedAttemptCounts.get(record) ?? 0;
  }

  private findNextUpload(): R | undefined {
    return this.listRecords()
      .filter((record) => this.needsUpload(record) && this.getRefusalCode(record) === undefined)
      .sort((a, b) => this.getFailedAttemptCount(a) - this.getFailedAttemptCount(b))[0];
  }

  private requeue(ids: string[]): void {
    for (const id of ids) this.refusalById.delete(id);
    this.notifyListeners();
    this.context.requestSync(0);
  }

  private notifyListeners(): void {
    this.snapshot = undefined;
    for (const listener of this.listeners) listener();
  }
}
