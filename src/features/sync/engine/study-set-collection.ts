import { z } from 'zod';

import type { LoadState, StudySetInput, SyncedStudySet } from '../study-data';
import { MAX_SET_COUNT, studySetFieldsSchema } from '../study-data-rules';

import { getNextUpdatedAt } from './clock';
import { ListCollection } from './list-collection';
import { studySetSchema, type StudySetVersion } from './schemas';
import type { SyncApi } from './sync-api';
import type { CollectionContext } from './synced-collection';

const studySetRecordSchema = z.object({ version: studySetSchema, isDirty: z.boolean() });

type StudySetRecord = z.infer<typeof studySetRecordSchema>;

export interface StudySetsSnapshot {
  studySets: SyncedStudySet[];
  loadState: LoadState;
  unreadableCount: number;
}

export class StudySetCollection extends ListCollection<StudySetRecord, StudySetsSnapshot> {
  constructor(context: CollectionContext) {
    super(context, 'sets', studySetRecordSchema);
  }

  /** Resolves once the set is stored locally. */
  async save({ id, ...input }: StudySetInput): Promise<void> {
    const fields = studySetFieldsSchema.parse(input);
    await this.editRecord(id, (current) => {
      this.assertCapacity(current, MAX_SET_COUNT, 'set_limit_reached');
      const updatedAt = getNextUpdatedAt(this.context.clock, current?.version.updatedAt);
      const createdAt = current?.version.createdAt ?? updatedAt;
      return { version: { id, ...fields, createdAt, updatedAt, deleted: false }, isDirty: true };
    });
  }

  delete(id: string): Promise<void> {
    return this.editRecord(id, (current) => {
      if (current === undefined || current.version.deleted) return current;
      const updatedAt = getNextUpdatedAt(this.context.clock, current.version.updatedAt);
      const content = { title: '', theme: '', figureIds: [], deleted: true };
      return { version: { ...current.version, ...content, updatedAt }, isDirty: true };
    });
  }

  protected async uploadRecord(api: SyncApi, record: StudySetRecord): Promise<void> {
    const { id, deleted, ...input } = record.version;
    const response = deleted
      ? await api.deleteStudySet(id, input.updatedAt)
      : await api.putStudySet(id, input);
    await this.acknowledgeUpload(record, response);
  }

  protected createCleanRecord(version: StudySetVersion): StudySetRecord {
    return { version, isDirty: false };
  }

  protected createSnapshot(): StudySetsSnapshot {
    const { loadState, unreadableCount } = this.store;
    return { studySets: this.items, loadState, unreadableCount };
  }
}
