import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/api-types';

import type { FakeNetwork, FakeRequest, FakeResponse } from '../dev/fake-network';

type Note = ApiSchemas['Note'];
type StudySet = ApiSchemas['StudySet'];

/**
 * The sync routes of one account, for component tests. Every write wins: conflict rules and limits
 * belong to the real server, against which the tests in simulation/ run.
 */
export class FakeSyncServer {
  readonly notes = new Map<string, Note>();
  readonly studySets = new Map<string, StudySet>();
  preferences: ApiSchemas['Preferences'] = {};
  /** While set, this is the response to every write. */
  writeError: FakeResponse | null = null;

  constructor(private readonly network: FakeNetwork) {
    network.addRoute('GET', '/sync', () => ({ status: 200, body: this.getChangePage() }));
    this.addWriteRoute('PUT', '/notes/:id', (id, request) => {
      const { body, figureId, createdAt, updatedAt } = request.body as ApiSchemas['NoteInput'];
      return this.putNote({ id, body, figureId, createdAt, updatedAt, deleted: false });
    });
    this.addWriteRoute('DELETE', '/notes/:id', (id, { query }) =>
      this.putNote({ id, body: '', deleted: true, updatedAt: String(query.updatedAt) }),
    );
    this.addWriteRoute('DELETE', '/notes/:id/conflict-versions/:versionId', (id, { path }) => {
      const conflictVersions = (this.notes.get(id)?.conflictVersions ?? []).filter(
        (version) => !path.endsWith(`/${version.id}`),
      );
      return this.putNote({ id, conflictVersions });
    });
    this.addWriteRoute('PUT', '/sets/:id', (id, { body }) =>
      this.putStudySet({ ...(body as ApiSchemas['StudySetInput']), id, deleted: false }),
    );
    this.addWriteRoute('DELETE', '/sets/:id', (id, { query }) =>
      this.putStudySet({ id, deleted: true, updatedAt: String(query.updatedAt) }),
    );
    this.addWriteRoute('PUT', '/preferences', (_, { body }) =>
      Object.assign(this.preferences, body),
    );
  }

  /** Creates or updates a note, as another device would. The app sees it on its next pull. */
  putNote({ id = randomUUID(), ...fields }: Partial<Note> = {}): Note {
    const defaults = { body: 'A note', figureId: null, conflictVersions: [], ...createVersion(id) };
    const note = { ...defaults, ...this.notes.get(id), ...fields };
    this.notes.set(id, note);
    return note;
  }

  /** Creates or updates a set, as another device would. The app sees it on its next pull. */
  putStudySet({ id = randomUUID(), ...fields }: Partial<StudySet> = {}): StudySet {
    const defaults = { title: 'A set', theme: '', figureIds: ['adam'], ...createVersion(id) };
    const studySet = { ...defaults, ...this.studySets.get(id), ...fields };
    this.studySets.set(id, studySet);
    return studySet;
  }

  private getChangePage(): ApiSchemas['ChangePage'] {
    return {
      notes: [...this.notes.values()],
      sets: [...this.studySets.values()],
      preferences: this.preferences,
      cursor: '2027-01-01T00:00:00Z',
      hasMore: false,
    };
  }

  private addWriteRoute(
    method: string,
    path: string,
    write: (id: string, request: FakeRequest) => unknown,
  ): void {
    this.network.addRoute(method, path, (request) => {
      const [, , id = ''] = request.path.split('/');
      return this.writeError ?? { status: 200, body: write(id, request) };
    });
  }
}

function createVersion(id: string): Pick<Note, 'id' | 'createdAt' | 'updatedAt' | 'deleted'> {
  const now = new Date().toISOString();
  return { id, createdAt: now, updatedAt: now, deleted: false };
}
