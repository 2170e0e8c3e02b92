import type { ApiErrorCode } from '@/services/api/api-error';
import type { ApiSchemas } from '@/services/api/api-types';

export type Viewport = ApiSchemas['Viewport'];

/** Note text that lost a conflict. It stays until the user dismisses it. */
export type ConflictVersion = ApiSchemas['ConflictVersion'];
export type Note = Omit<ApiSchemas['Note'], 'deleted'>;
export type StudySet = Omit<ApiSchemas['StudySet'], 'deleted'>;

export type SyncState =
  { status: 'synced' } | { status: 'pending' } | { status: 'failed'; errorCode: ApiErrorCode };

export type SyncedNote = Note & { syncState: SyncState };
export type SyncedStudySet = StudySet & { syncState: SyncState };

export type LoadState = 'loading' | 'loaded' | 'failed';

export interface NoteDeletion {
  id: string;
  /**
   * The body that the editor opened with, or null for a new note. When the note has another body
   * by now, the user never saw it, and the server keeps it as a conflict version.
   */
  baseBody: string | null;
}

export interface NoteInput extends NoteDeletion {
  body: string;
  figureId: string | null;
}

export type StudySetInput = Pick<StudySet, 'id' | 'title' | 'theme' | 'figureIds'>;

/** A conflict version of a deleted note: text that the user who deleted it may never have seen. */
export interface RecoveredEdit {
  noteId: string;
  version: ConflictVersion;
}
