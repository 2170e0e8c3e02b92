import type { NoteDeletion } from '@/features/sync/study-data';

import type { Device } from './device';
import type { ReferenceModel } from './reference-model';

/** Few records, so that devices often change the same one. */
const NOTE_IDS = createRecordIds('a', 4);
const STUDY_SET_IDS = createRecordIds('b', 2);

function createRecordIds(prefix: string, idCount: number): string[] {
  return Array.from(
    { length: idCount },
    (_, index) => `${prefix}0000000-0000-4000-8000-00000000000${index}`,
  );
}

function selectItem<T>(items: T[], choice: number): T | undefined {
  return items[choice % items.length];
}

/** Acts on one device as the screens allow, and reports each completed action to the model. */
export class SimulatedUser {
  /** The open note editor. It survives a restart, as its draft does. */
  private editor: NoteDeletion | null = null;

  constructor(
    private readonly device: Device,
    private readonly model: ReferenceModel,
  ) {}

  /** Opens an editor, or saves `body` from the one that is open. */
  async editNote(choice: number, body: string): Promise<void> {
    const { editor } = this;
    if (!editor) {
      const id = selectItem(NOTE_IDS, choice)!;
      this.editor = { id, baseBody: this.device.findBody(id) };
      return;
    }
    await this.device.engine.notes.save({ ...editor, body, figureId: null });
    this.editor = null;
    this.model.releaseText(editor.baseBody);
    this.recordNoteText(editor.id, body);
  }

  async deleteOpenNote(): Promise<void> {
    const { editor } = this;
    const note = this.device.notes.find(({ id }) => id === editor?.id);
    if (!editor || !note) return;
    await this.device.engine.notes.delete(editor);
    this.editor = null;
    this.model.releaseText(editor.baseBody);
    this.recordVersion('notes', note.id, null);
  }

  async dismissConflictVersion(choice: number): Promise<void> {
    const conflictedNotes = this.device.notes.filter((note) => note.conflictVersions.length > 0);
    const note = selectItem(conflictedNotes, choice);
    const version = note?.conflictVersions[0];
    if (!note || !version) return;
    await this.device.engine.notes.dismissConflictVersion(note.id, version.id);
    this.model.releaseText(version.body);
  }

  async restoreRecoveredEdit(choice: number): Promise<void> {
    const edit = selectItem(this.device.engine.notes.getSnapshot().recoveredEdits, choice);
    if (!edit) return;
    await this.device.engine.notes.restoreRecoveredEdit(edit);
    this.model.requiredTexts.add(edit.version.body);
  }

  async saveStudySet(choice: number, title: string): Promise<void> {
    const id = selectItem(STUDY_SET_IDS, choice)!;
    await this.device.engine.studySets.save({ id, title, theme: '', figureIds: ['ruth'] });
    this.recordVersion('sets', id, title);
  }

  async deleteStudySet(choice: number): Promise<void> {
    const studySet = selectItem(this.device.engine.studySets.getSnapshot().studySets, choice);
    if (!studySet) return;
    await this.device.engine.studySets.delete(studySet.id);
    this.recordVersion('sets', studySet.id, null);
  }

  private recordNoteText(id: string, body: string): void {
    this.model.requiredTexts.add(body);
    this.recordVersion('notes', id, body);
  }

  /** Reads `updatedAt` from storage, because the engine does not list tombstones. */
  private recordVersion(collection: 'notes' | 'sets', id: string, content: string | null): void {
    const { storage, credentials } = this.device;
    const text = storage.values.get(`user/${credentials.userId}/sync/${collection}/${id}`);
    const { updatedAt } = JSON.parse(String(text)).record.version;
    this.model.recordVersion(id, { updatedAt, content });
  }
}
