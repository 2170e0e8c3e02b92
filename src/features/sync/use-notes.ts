import { useMemo, useSyncExternalStore } from 'react';

import type { NotesSnapshot } from './engine/note-collection';
import type { NoteDeletion, NoteInput, RecoveredEdit, SyncedNote } from './study-data';
import { useSyncEngine } from './sync-context';

/** Each promise resolves after the local write, and rejects when that write fails. */
export interface NoteActions {
  saveNote(input: NoteInput): Promise<void>;
  deleteNote(deletion: NoteDeletion): Promise<void>;
  retryNote(id: string): void;
  dismissConflictVersion(noteId: string, versionId: string): Promise<void>;
  restoreRecoveredEdit(edit: RecoveredEdit): Promise<void>;
}

/** Returns the user's notes, newest first. */
export function useNotes(): NotesSnapshot {
  const { notes } = useSyncEngine();
  return useSyncExternalStore(notes.subscribe, notes.getSnapshot);
}

/** Re-renders only when this note changes. */
export function useNote(id: string): SyncedNote | undefined {
  const { notes } = useSyncEngine();
  return useSyncExternalStore(notes.subscribe, () =>
    notes.getSnapshot().notes.find((note) => note.id === id),
  );
}

export function useNoteActions(): NoteActions {
  const { notes } = useSyncEngine();
  return useMemo<NoteActions>(
    () => ({
      saveNote: (input) => notes.save(input),
      deleteNote: (deletion) => notes.delete(deletion),
      retryNote: (id) => notes.retry(id),
      dismissConflictVersion: (noteId, versionId) =>
        notes.dismissConflictVersion(noteId, versionId),
      restoreRecoveredEdit: (edit) => notes.restoreRecoveredEdit(edit),
    }),
    [notes],
  );
}
