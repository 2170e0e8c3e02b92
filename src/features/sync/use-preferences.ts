import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useHasPremium } from '@/features/purchase/entitlement-context';
import type { TranslationId } from '@/services/api/api-types';

import type { Viewport } from './study-data';
import { useSyncEngine } from './sync-context';

const DEFAULT_TRANSLATION_ID: TranslationId = 'web';

export interface ViewportPreference {
  /** Stays true after the first load, also when the account changes. */
  isLoaded: boolean;
  getViewport(): Viewport | null;
  saveViewport(viewport: Viewport): void;
}

/** Returns the translation to display: the user's choice with premium, otherwise the default. */
export function useTranslationId(): TranslationId {
  const { translation } = useSyncEngine();
  const translationId = useSyncExternalStore(translation.subscribe, translation.getSnapshot);
  const hasPremium = useHasPremium();
  return hasPremium && translationId !== null ? translationId : DEFAULT_TRANSLATION_ID;
}

/** The returned function resolves after the local write, and rejects when that write fails. */
export function useSaveTranslationId(): (translationId: TranslationId) => Promise<void> {
  const { translation } = useSyncEngine();
  return useCallback((translationId) => translation.save(translationId), [translation]);
}

/**
 * Does not subscribe to the viewport, so saving or pulling one re-renders nothing. A storage failure
 * is ignored: the tree then opens at its default viewport.
 */
export function useViewportPreference(): ViewportPreference {
  const { viewport } = useSyncEngine();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const markLoaded = (): void => setIsLoaded(true);
    viewport.load().then(markLoaded, markLoaded);
  }, [viewport]);

  const actions = useMemo(
    () => ({
      getViewport: viewport.getSnapshot,
      saveViewport: (value: Viewport): void => void viewport.save(value).catch(() => {}),
    }),
    [viewport],
  );
  return { isLoaded, ...actions };
}
