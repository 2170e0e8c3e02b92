import { getKnownFigures } from '@/dataset/dataset';
import { usePrefetchPassages } from '@/features/verse/use-passage';

/** Returns a function that caches the figures' passages and resolves to whether it got all. */
export function useLessonPrefetch(): (figureIds: string[]) => Promise<boolean> {
  const prefetchPassages = usePrefetchPassages();
  return (figureIds) => {
    const figures = getKnownFigures(figureIds);
    // Key verses come first because Teaching Mode displays them.
    return prefetchPassages([
      ...figures.map((figure) => figure.keyVerse),
      ...figures.flatMap((figure) => figure.verseRefs),
    ]);
  };
}
