import { z } from 'zod';

import type { LoadState, NoteDeletion, NoteInput, RecoveredEdit, SyncedNote } from '../study-data';
import { MAX_NOTE_COUNT, noteFieldsSchema } from '../study-data-rules';

import { getNextUpdatedAt } from './clock';
import { ListCollection } from './list-collection';
import { noteSchema, type NoteVersion, timestampSchema } from './schemas';
import type { SyncApi } from './sync-api';
import type { CollectionContext } from './synced-collection';

const noteRecordSchema = z.object({
  version: noteSchema,
  isDirty: z.boolean(),
  /** Set when the record becomes dirty, and kept through further edits until it is acknowledged. */
  edit: z.object({ editId: z.string(), baseUpdatedAt: timestampSchema.nullable() }).nullable(),
  /** Conflict versions that the user dismissed and the server still holds. */
  dismissedVersionIds: z.array(z.string()),
});

type NoteRecord = z.infer<typeof noteRecordSchema>;
type NoteContent = Pick<NoteVersion, 'body' | 'figureId' | 'deleted'>;

export interface NotesSnapshot {
  notes: SyncedNote[];
  recoveredEdits: RecoveredEdit[];
  loadState: LoadState;
  unreadableCount: number;
}

export class NoteCollection extends ListCollection<NoteRecord, NotesSnapshot> {
  constructor(context: CollectionContext) {
    super(context, 'notes', noteRecordSchema);
  }

  /** Resolves once the note is stored locally. A conflict version with this body is dismissed. */
  async save({ id, baseBody, ...fields }: NoteInput): Promise<void> {
    const { body, figureId } = noteFieldsSchema.parse(fields);
    await this.editRecord(id, (current) => {
      if (current?.version.body === body && current.version.figureId === figureId) return current;
      this.assertCapacity(current, MAX_NOTE_COUNT, 'note_limit_reached');
      const record = this.createDirtyRecord({ id, baseBody }, current, {
        body,
        figureId,
        deleted: false,
      });
      return dismissVersions(record, (version) => version.body === body);
    });
  }

  /** The note's conflict versions, which the user may not have read, become recovered edits. */
  delete(deletion: NoteDeletion): Promise<void> {
    return this.editRecord(deletion.id, (current) => {
      if (current === undefined || current.version.deleted) return current;
      const content = { body: '', figureId: null, deleted: true };
      return this.createDirtyRecord(deletion, current, content);
    });
  }

  dismissConflictVersion(noteId: string, versionId: string): Promise<void> {
    return this.editRecord(
      noteId,
      (current) => current && dismissVersions(current, (version) => version.id === versionId),
    );
  }

  /**
   * Saves the recovered text as a new note. Under `noteId`, saving a draft of the deleted note
   * would overwrite the text while it is still unsent.
   */
  async restoreRecoveredEdit({ noteId, version }: RecoveredEdit): Promise<void> {
    const { body, figureId } = version;
    await this.save({ id: this.context.createId(), body, figureId, baseBody: null });
    await this.dismissConflictVersion(noteId, version.id);
  }

  protected override needsUpload(record: NoteRecord): boolean {
    return record.isDirty || record.dismissedVersionIds.length > 0;
  }

  /** Dismissals go first, because they free the conflict slots that the edit may need. */
  protected async uploadRecord(api: SyncApi, record: NoteRecord): Promise<void> {
    const { id, body, figureId, createdAt, updatedAt, deleted } = record.version;
    const [versionId] = record.dismissedVersionIds;
    if (versionId !== undefined) return this.uploadDismissal(api, id, versionId);

    const change = { updatedAt, baseUpdatedAt: null, ...record.edit };
    const response = deleted
      ? await api.deleteNote(id, change)
      : await api.putNote(id, { body, figureId, createdAt, ...change });
    await this.acknowledgeUpload(record, response);
  }

  protected createCleanRecord(version: NoteVersion, current: NoteRecord | undefined): NoteRecord {
    const dismissedVersionIds = current?.dismissedVersionIds ?? [];
    return { version, isDirty: false, edit: null, dismissedVersionIds };
  }

  /** A dirty note keeps its text and takes the conflict versions, which only the server creates. */
  protected override mergeVersion(
    current: NoteRecord | undefined,
    version: NoteVersion,
  ): NoteRecord {
    const { conflictVersions } = version;
    return current?.isDirty
      ? { ...current, version: { ...current.version, conflictVersions } }
      : this.createCleanRecord(version, current);
  }

  protected override getVisibleVersion({ version, dismissedVersionIds }: NoteRecord): NoteVersion {
    const conflictVersions = version.conflictVersions.filter(
      ({ id }) => !dismissedVersionIds.includes(id),
    );
    return { ...version, conflictVersions };
  }

  protected createSnapshot(): NotesSnapshot {
    const recoveredEdits = this.listRecords()
      .filter((record) => record.version.deleted)
      .map((record) => this.getVisibleVersion(record))
      .flatMap(({ id, conflictVersions }) =>
        conflictVersions.map((version) => ({ noteId: id, version })),
      );
    const { loadState, unreadableCount } = this.store;
    return { notes: this.items, recoveredEdits, loadState, unreadableCount };
  }

  private async uploadDismissal(api: SyncApi, noteId: string, versionId: string): Promise<void> {
    const response = await api.dismissConflictVersion(noteId, versionId);
    await this.store.update(noteId, (current) => {
      const record = this.mergeVersion(current, response);
      const dismissedVersionIds = record.dismissedVersionIds.filter((id) => id !== versionId);
      return { ...record, dismissedVersionIds };
    });
  }

  private createDirtyRecord(
    { id, baseBody }: NoteDeletion,
    current: NoteRecord | undefined,
    content: NoteContent,
  ): NoteRecord {
    const previous = current?.version;
    const updatedAt = getNextUpdatedAt(this.context.clock, previous?.updatedAt);
    const baseUpdatedAt = previous?.body === baseBody ? previous.updatedAt : null;
    return {
      version: {
        id,
        createdAt: updatedAt,
        conflictVersions: [],
        ...previous,
        ...content,
        updatedAt,
      },
      isDirty: true,
      edit: current?.edit ?? { editId: this.context.createId(), baseUpdatedAt },
      dismissedVersionIds: current?.dismissedVersionIds ?? [],
    };
  }
}

function dismissVersions(
  record: NoteRecord,
  isDismissed: (version: NoteVersion['conflictVersions'][number]) => boolean,
): NoteRecord {
  const ids = record.version.conflictVersions.filter(isDismissed).map(({ id }) => id);
  return { ...record, dismissedVersionIds: [...new Set([...record.dismissedVersionIds, ...ids])] };
}
