import type { SyncState } from '../study-data';
import { type LimitCode, RecordLimitError } from '../study-data-rules';

import type { RecordUpdate } from './record-store';
import { type LocalRecord, SyncedCollection, type Version } from './synced-collection';

type ListRecord = LocalRecord<Version & { deleted: boolean }>;
type ListItem<R extends ListRecord> = R['version'] & { syncState: SyncState };

/** A collection that the user sees as a list, with a size limit and tombstones. */
export abstract class ListCollection<R extends ListRecord, Snapshot> extends SyncedCollection<
  R,
  Snapshot
> {
  private readonly itemCache = new WeakMap<R, ListItem<R>>();

  protected async editRecord(id: string, getNext: RecordUpdate<R>): Promise<void> {
    await this.store.update(id, getNext);
    this.context.requestSync(0);
  }

  /** Throws when saving over `current` would add a record to a list that holds `maxCount`. */
  protected assertCapacity(current: R | undefined, maxCount: number, code: LimitCode): void {
    const addsRecord = current === undefined || current.version.deleted;
    if (addsRecord && this.listLiveRecords().length >= maxCount) {
      throw new RecordLimitError(code, maxCount);
    }
  }

  /** Returns the items, newest first. An unchanged item keeps its identity between calls. */
  protected listItems(): ListItem<R>[] {
    return this.listLiveRecords()
      .map((record) => this.getItem(record))
      .sort(compareNewestFirst);
  }

  protected getVisibleVersion(record: R): R['version'] {
    return record.version;
  }

  private listLiveRecords(): R[] {
    return this.listRecords().filter((record) => !record.version.deleted);
  }

  private getItem(record: R): ListItem<R> {
    const syncState = this.getSyncState(record);
    const cachedItem = this.itemCache.get(record);
    if (cachedItem?.syncState.status === syncState.status) return cachedItem;

    const item = { ...this.getVisibleVersion(record), syncState };
    this.itemCache.set(record, item);
    return item;
  }
}

function compareNewestFirst(a: Version, b: Version): number {
  if (a.updatedAt === b.updatedAt) return a.id < b.id ? -1 : 1;
  return a.updatedAt > b.updatedAt ? -1 : 1;
}
