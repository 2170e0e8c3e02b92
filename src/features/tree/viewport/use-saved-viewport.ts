import { useCallback, useState } from 'react';

import type { ViewportPreference } from '@/features/sync/use-preferences';

import { getDefaultViewport } from './framing';
import { useViewport, type ViewportController } from './use-viewport';
import { getRestingViewport, type CanvasSize, type Position, type Viewport } from './viewport';

export interface SavedViewport {
  controller: ViewportController;
  initialViewport: Viewport;
  /** The viewport after the last movement. It does not change during one. */
  restingViewport: Viewport;
  /** Animates to the viewport nearest to `target` that is within the bounds. */
  moveViewport: (target: Viewport) => void;
}

/** A viewport that starts at the loaded `preference` and saves to it after each movement. */
export function useSavedViewport(
  { getViewport, saveViewport }: ViewportPreference,
  size: CanvasSize,
  boundingNodes: Position[],
): SavedViewport {
  const [initialViewport] = useState(() =>
    getRestingViewport(getViewport() ?? getDefaultViewport(size), size, boundingNodes),
  );
  const [restingViewport, setRestingViewport] = useState(initialViewport);

  const handleRest = useCallback(
    (viewport: Viewport) => {
      setRestingViewport(viewport);
      saveViewport(viewport);
    },
    [saveViewport],
  );
  const controller = useViewport(initialViewport, handleRest);
  const moveViewport = (target: Viewport): void =>
    controller.animateViewport(getRestingViewport(target, size, boundingNodes), 'transition');

  return { controller, initialViewport, restingViewport, moveViewport };
}
