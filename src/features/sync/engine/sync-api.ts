import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import type { ApiSchemas } from '@/services/api/api-types';

import {
  type ChangePage,
  changePageSchema,
  noteSchema,
  type NoteVersion,
  type Preferences,
  preferencesSchema,
  studySetSchema,
  type StudySetVersion,
} from './schemas';

type NoteDeletionQuery = Pick<ApiSchemas['NoteInput'], 'updatedAt' | 'baseUpdatedAt' | 'editId'>;

export interface SyncApi {
  getChanges(since: string | undefined): Promise<ChangePage>;
  putNote(id: string, input: ApiSchemas['NoteInput']): Promise<NoteVersion>;
  deleteNote(id: string, query: NoteDeletionQuery): Promise<NoteVersion>;
  dismissConflictVersion(noteId: string, versionId: string): Promise<NoteVersion>;
  putStudySet(id: string, input: ApiSchemas['StudySetInput']): Promise<StudySetVersion>;
  deleteStudySet(id: string, updatedAt: string): Promise<StudySetVersion>;
  putPreferences(preferences: Preferences): Promise<Preferences>;
}

/** Responses are validated, so a captive portal's 200 page never counts as an acknowledgement. */
export function createSyncApi(http: AxiosInstance): SyncApi {
  async function sendRequest<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const response = await http.request(config);
    return schema.parse(response.data);
  }

  return {
    getChanges: (since) =>
      sendRequest(changePageSchema, { method: 'GET', url: '/sync', params: { since } }),
    putNote: (id, data) => sendRequest(noteSchema, { method: 'PUT', url: `/notes/${id}`, data }),
    deleteNote: (id, params) =>
      sendRequest(noteSchema, { method: 'DELETE', url: `/notes/${id}`, params }),
    dismissConflictVersion: (noteId, versionId) =>
      sendRequest(noteSchema, {
        method: 'DELETE',
        url: `/notes/${noteId}/conflict-versions/${versionId}`,
      }),
    putStudySet: (id, data) =>
      sendRequest(studySetSchema, { method: 'PUT', url: `/sets/${id}`, data }),
    deleteStudySet: (id, updatedAt) =>
      sendRequest(studySetSchema, { method: 'DELETE', url: `/sets/${id}`, params: { updatedAt } }),
    putPreferences: (data) =>
      sendRequest(preferencesSchema, { method: 'PUT', url: '/preferences', data }),
  };
}
