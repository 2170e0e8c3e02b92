import { z } from 'zod';

import type { NoteInput, StudySetInput } from '../study-data';

import { RecordStore } from './record-store';
import type { ScopedStorage } from './scoped-storage';
import { SnapshotSource } from './snapshot-source';

export const noteDraftSchema: z.ZodType<NoteInput> = z.object({
  id: z.string(),
  body: z.string(),
  figureId: z.string().nullable(),
  baseBody: z.string().nullable(),
});

export const studySetDraftSchema: z.ZodType<StudySetInput> = z.object({
  id: z.string(),
  title: z.string(),
  theme: z.string(),
  figureIds: z.array(z.string()),
});

/** Unsaved editor content. It stays on the device and may break the rules that a save enforces. */
export class DraftStore<T> {
  private readonly snapshots = new SnapshotSource(() => [...this.store.records.values()]);
  readonly subscribe = this.snapshots.subscribe;
  /** Returns every stored draft. */
  readonly getSnapshot = this.snapshots.getSnapshot;

  private readonly store: RecordStore<T>;
  /** The latest content by key, which may not be written yet. Undefined marks a cleared draft. */
  private readonly latestDrafts = new Map<string, T | undefined>();

  constructor(storage: ScopedStorage, name: string, schema: z.ZodType<T>) {
    this.store = new RecordStore(storage, name, schema, this.snapshots.invalidate);
  }

  load(): Promise<void> {
    return this.store.load();
  }

  async read(key: string): Promise<T | null> {
    await this.load();
    const drafts = this.latestDrafts.has(key) ? this.latestDrafts : this.store.records;
    return drafts.get(key) ?? null;
  }

  /** Calls that arrive during a write are coalesced into one write of the latest `draft`. */
  write(key: string, draft: T | undefined): Promise<void> {
    this.latestDrafts.set(key, draft);
    return this.store.update(key, () => this.latestDrafts.get(key));
  }
}
