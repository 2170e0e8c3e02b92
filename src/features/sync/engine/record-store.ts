import { z } from 'zod';

import type { LoadState } from '../study-data';

import type { ScopedStorage } from './scoped-storage';

const SCHEMA_VERSION = 1;
/** Records are parsed in batches so that loading 500 notes never blocks the interface for long. */
const LOAD_BATCH_SIZE = 25;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), record: z.unknown() });

/** Returns the record to store: `current` for no change, or undefined to remove it. */
export type RecordUpdate<T> = (current: T | undefined) => T | undefined;

/**
 * Records of one kind, one storage key each, mirrored in memory. Updates run one at a time, and
 * memory changes only after the write succeeds.
 */
export class RecordStore<T> {
  loadState: LoadState = 'loading';
  readonly records = new Map<string, T>();

  private readonly unreadableTextById = new Map<string, string>();
  private backupCount = 0;
  private loading: Promise<void> | undefined;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly name: string,
    private readonly schema: z.ZodType<T>,
    private readonly onChange: (changedIds: string[]) => void = () => {},
  ) {}

  /** The number of stored texts that failed validation, including those moved to backup keys. */
  get unreadableCount(): number {
    return this.unreadableTextById.size + this.backupCount;
  }

  /** Whether an unreadable text occupies the key of a record. */
  get hasUnreadableRecords(): boolean {
    return this.unreadableTextById.size > 0;
  }

  /** Reads the records once. After a failure the next call reads again. */
  load(): Promise<void> {
    this.loading ??= this.readRecords().then(
      () => this.setLoadState('loaded'),
      (error: unknown) => {
        this.loading = undefined;
        this.setLoadState('failed');
        throw error;
      },
    );
    return this.loading;
  }

  update(id: string, getNext: RecordUpdate<T>): Promise<void> {
    return this.updateMany([[id, getNext]]);
  }

  /** Writes records with distinct ids in parallel. Rejects if any write fails; the others stay. */
  updateMany(updates: [id: string, getNext: RecordUpdate<T>][]): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      await this.load();
      const results = await Promise.allSettled(
        updates.map(([id, getNext]) => this.applyUpdate(id, getNext)),
      );
      const changedIds = results.flatMap((result) =>
        result.status === 'fulfilled' ? result.value : [],
      );
      if (changedIds.length > 0) this.onChange(changedIds);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    });
    this.lastUpdate = update.catch(() => {});
    return update;
  }

  /** Returns `[id]` when the record changed, and otherwise an empty list. */
  private async applyUpdate(id: string, getNext: RecordUpdate<T>): Promise<string[]> {
    const current = this.records.get(id);
    const record = getNext(current);
    if (record === current) return [];

    await this.backUpUnreadableText(id);
    const key = `${this.name}/${id}`;
    if (record === undefined) {
      await this.storage.write(key, null);
      this.records.delete(id);
    } else {
      await this.storage.write(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, record }));
      this.records.set(id, record);
    }
    return [id];
  }

  private async backUpUnreadableText(id: string): Promise<void> {
    const text = this.unreadableTextById.get(id);
    if (text === undefined) return;
    await this.storage.write(`unreadable/${this.name}/${id}/${this.backupCount}`, text);
    this.unreadableTextById.delete(id);
    this.backupCount += 1;
  }

  private async readRecords(): Promise<void> {
    const allKeys = await this.storage.listKeys();
    this.backupCount = allKeys.filter((key) => key.startsWith(`unreadable/${this.name}/`)).length;

    const keyPrefix = `${this.name}/`;
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    for (let start = 0; start < keys.length; start += LOAD_BATCH_SIZE) {
      const entries = await this.storage.readEntries(keys.slice(start, start + LOAD_BATCH_SIZE));
      for (const [key, text] of entries) this.parseRecord(key.slice(keyPrefix.length), text);
    }
  }

  private parseRecord(id: string, text: string): void {
    try {
      this.records.set(id, this.schema.parse(envelopeSchema.parse(JSON.parse(text)).record));
    } catch {
      this.unreadableTextById.set(id, text);
    }
  }

  private setLoadState(loadState: LoadState): void {
    this.loadState = loadState;
    this.onChange([...this.records.keys()]);
  }
}
