import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from './viewport';

type Motion = 'idle' | 'gesture' | 'fling' | 'transition';

export const FLING_DURATION_MS = 1000;

const ANIMATIONS: Record<'fling' | 'transition', WithTimingConfig> = {
  // Inertia continues the user's own movement, so it stays on under Reduce Motion, as in a list.
  fling: {
    duration: FLING_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.Never,
  },
  transition: { duration: 380, easing: Easing.inOut(Easing.cubic) },
};

/** Its functions run on both the UI thread and the JavaScript thread. */
export interface ViewportController {
  viewport: SharedValue<Viewport>;
  motion: SharedValue<Motion>;
  animateViewport: (target: Viewport, animation: keyof typeof ANIMATIONS) => void;
  /** Sets `target` without an animation and reports it to `onRest`. */
  commitViewport: (target: Viewport) => void;
}

/**
 * Holds the viewport on the UI thread, so moving it renders nothing in React. `onRest` runs on the
 * JavaScript thread when a movement ends, and must keep its identity between renders.
 */
export function useViewport(
  initialViewport: Viewport,
  onRest?: (viewport: Viewport) => void,
): ViewportController {
  const viewport = useSharedValue(initialViewport);
  const motion = useSharedValue<Motion>('idle');

  return useMemo(() => {
    const reportRest = (target: Viewport): void => {
      'worklet';
      motion.set('idle');
      if (onRest) scheduleOnRN(onRest, target);
    };

    const animateViewport: ViewportController['animateViewport'] = (target, animation) => {
      'worklet';
      // Otherwise a field whose target is unchanged resumes the previous animation's timeline.
      cancelAnimation(viewport);
      motion.set(animation);
      viewport.set(
        withTiming(target, ANIMATIONS[animation], (isFinished) => {
          if (isFinished) reportRest(target);
        }),
      );
    };

    const commitViewport = (target: Viewport): void => {
      'worklet';
      viewport.set(target);
      reportRest(target);
    };

    return { viewport, motion, animateViewport, commitViewport };
  }, [viewport, motion, onRest]);
}
