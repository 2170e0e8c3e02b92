import type { SyncState } from '../study-data';
import { type LimitCode, RecordLimitError } from '../study-data-rules';

import { type LocalRecord, SyncedCollection, type Version } from './synced-collection';

type ListRecord = LocalRecord<Version & { deleted: boolean }>;
type ListItem<R extends ListRecord> = R['version'] & { syncState: SyncState };

/** A collection that the user sees as a list, with a size limit and tombstones. */
export abstract class ListCollection<R extends ListRecord, Snapshot> extends SyncedCollection<
  R,
  Snapshot
> {
  /** Newest first. Only changed items are rebuilt, so a save costs about the same in a full list. */
  protected items: ListItem<R>[] = [];

  protected override handleChange(changedIds: string[]): void {
    const changedIdSet = new Set(changedIds);
    const changedItems = changedIds.flatMap((id) => this.findItem(id) ?? []);
    const unchangedItems = this.items.filter((item) => !changedIdSet.has(item.id));
    this.items = changedItems.concat(unchangedItems).sort(compareNewestFirst);
    super.handleChange(changedIds);
  }

  /** Throws when saving over `current` would add a record to a list that holds `maxCount`. */
  protected assertCapacity(current: R | undefined, maxCount: number, code: LimitCode): void {
    const addsRecord = current === undefined || current.version.deleted;
    if (addsRecord && this.items.length >= maxCount) {
      throw new RecordLimitError(code, maxCount);
    }
  }

  protected getVisibleVersion(record: R): R['version'] {
    return record.version;
  }

  private findItem(id: string): ListItem<R> | undefined {
    const record = this.store.records.get(id);
    if (record === undefined || record.version.deleted) return undefined;
    return { ...this.getVisibleVersion(record), syncState: this.getSyncState(record) };
  }
}

function compareNewestFirst(a: Version, b: Version): number {
  if (a.updatedAt === b.updatedAt) return a.id < b.id ? -1 : 1;
  return a.updatedAt > b.updatedAt ? -1 : 1;
}
