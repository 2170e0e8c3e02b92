import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { DraftStore } from './engine/draft-store';
import type { NoteInput, StudySetInput } from './study-data';
import { useSyncEngine } from './sync-context';

export interface Draft<T> {
  isLoading: boolean;
  /** The draft that was stored when the editor opened. Later writes do not change it. */
  draft: T | null;
  saveDraft(input: T): void;
  /** Never rejects: a draft that cannot be removed is offered again. */
  clearDraft(): Promise<void>;
}

/** `key` is the id of the note, which need not exist yet. */
export function useNoteDraft(key: string): Draft<NoteInput> {
  return useDraft(useSyncEngine().noteDrafts, key);
}

export function useStudySetDraft(key: string): Draft<StudySetInput> {
  return useDraft(useSyncEngine().studySetDrafts, key);
}

/** Returns every stored note draft of the user, or none while they load. */
export function useNoteDrafts(): NoteInput[] {
  return useAllDrafts(useSyncEngine().noteDrafts);
}

export function useStudySetDrafts(): StudySetInput[] {
  return useAllDrafts(useSyncEngine().studySetDrafts);
}

function useAllDrafts<T>(store: DraftStore<T>): T[] {
  useEffect(() => {
    store.load().catch(() => {});
  }, [store]);
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

// A draft is a second copy of what the editor holds, so a storage failure here does not interrupt
// typing. The same failure is reported when the user saves.
function useDraft<T>(store: DraftStore<T>, key: string): Draft<T> {
  const [result, setResult] = useState<{ store: DraftStore<T>; key: string; draft: T | null }>();

  useEffect(() => {
    let isCurrent = true;
    void store
      .read(key)
      .catch(() => null)
      .then((draft) => isCurrent && setResult({ store, key, draft }));
    return () => {
      isCurrent = false;
    };
  }, [store, key]);

  const actions = useMemo(
    () => ({
      saveDraft: (input: T): void => void store.write(key, input).catch(() => {}),
      clearDraft: (): Promise<void> => store.write(key, undefined).catch(() => {}),
    }),
    [store, key],
  );

  const isLoaded = result?.store === store && result.key === key;
  return { isLoading: !isLoaded, draft: isLoaded ? result.draft : null, ...actions };
}
