import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { VerseRef } from '@/dataset/types';
import { useSession } from '@/features/account/session-context';
import { useTranslationId } from '@/features/sync/use-preferences';
import type { TranslationId } from '@/services/api/api-types';
import { useServices } from '@/services/services-context';

import { getPassageKey, loadPassage, type Passage } from './passage-repository';

interface PassageQuery {
  queryKey: string[];
  queryFn: () => Promise<Passage>;
  staleTime: number;
}

function usePassageQueryFactory(): (
  verseRef: VerseRef,
  translationId?: TranslationId,
) => PassageQuery {
  const { http: publicHttp, storage } = useServices();
  const http = useSession((state) => state.session?.http) ?? publicHttp;
  const chosenTranslationId = useTranslationId();
  return useCallback(
    (verseRef, translationId = chosenTranslationId) => ({
      queryKey: [getPassageKey(verseRef, translationId)],
      queryFn: () => loadPassage({ http, storage }, verseRef, translationId),
      staleTime: Infinity,
    }),
    [http, storage, chosenTranslationId],
  );
}

/** Loads a passage in `translationId`, which defaults to the user's translation. */
export function usePassage(
  verseRef: VerseRef,
  translationId?: TranslationId,
): UseQueryResult<Passage> {
  const createPassageQuery = usePassageQueryFactory();
  return useQuery(createPassageQuery(verseRef, translationId));
}

/** Returns a function that caches passages and resolves to whether all of them are available. */
export function usePrefetchPassages(): (verseRefs: VerseRef[]) => Promise<boolean> {
  const queryClient = useQueryClient();
  const createPassageQuery = usePassageQueryFactory();
  return useCallback(
    async (verseRefs) => {
      try {
        // One request at a time: a queue of hundreds would time out and delay the user's own taps.
        for (const verseRef of verseRefs)
          await queryClient.fetchQuery(createPassageQuery(verseRef));
        return true;
      } catch {
        return false;
      }
    },
    [queryClient, createPassageQuery],
  );
}
