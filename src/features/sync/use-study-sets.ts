import { useMemo, useSyncExternalStore } from 'react';

import type { StudySetsSnapshot } from './engine/study-set-collection';
import type { StudySetInput, SyncedStudySet } from './study-data';
import { useSyncEngine } from './sync-context';

/** Each promise resolves after the local write, and rejects when that write fails. */
export interface StudySetActions {
  saveStudySet(input: StudySetInput): Promise<void>;
  deleteStudySet(id: string): Promise<void>;
  retryStudySet(id: string): void;
}

/** Returns the user's study sets, newest first. */
export function useStudySets(): StudySetsSnapshot {
  const { studySets } = useSyncEngine();
  return useSyncExternalStore(studySets.subscribe, studySets.getSnapshot);
}

/** Re-renders only when this set changes. */
export function useStudySet(id: string): SyncedStudySet | undefined {
  const { studySets } = useSyncEngine();
  return useSyncExternalStore(studySets.subscribe, () =>
    studySets.getSnapshot().studySets.find((studySet) => studySet.id === id),
  );
}

export function useStudySetActions(): StudySetActions {
  const { studySets } = useSyncEngine();
  return useMemo<StudySetActions>(
    () => ({
      saveStudySet: (input) => studySets.save(input),
      deleteStudySet: (id) => studySets.delete(id),
      retryStudySet: (id) => studySets.retry(id),
    }),
    [studySets],
  );
}
