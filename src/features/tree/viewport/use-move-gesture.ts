import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';

import { FLING_DURATION_MS, type ViewportController } from './use-viewport';
import {
  clampViewport,
  getRestingViewport,
  zoomViewportAbout,
  type CanvasSize,
  type Position,
} from './viewport';

/** A touch that moves this far is a drag, and no longer a tap. */
export const DRAG_THRESHOLD = 10;

const MIN_FLING_SPEED = 80;
/** A cubic ease-out starts at 3 times its mean speed, so the fling starts at the finger's speed. */
const FLING_SECONDS_AT_RELEASE_SPEED = FLING_DURATION_MS / 1000 / 3;

function getCenter(touches: Position[]): Position {
  'worklet';
  return {
    x: touches.reduce((sum, { x }) => sum + x, 0) / touches.length,
    y: touches.reduce((sum, { y }) => sum + y, 0) / touches.length,
  };
}

/** Pans with inertia, and pinches about the fingers. It ends with one of `boundingNodes` in view. */
export function useMoveGesture(
  controller: ViewportController,
  size: CanvasSize,
  boundingNodes: Position[],
): ComposedGesture {
  const activeGestureCount = useSharedValue(0);
  const hasPinched = useSharedValue(false);
  const touchCenter = useSharedValue<Position | null>(null);

  return useMemo(() => {
    const { viewport, motion, animateViewport, commitViewport } = controller;

    const stopAnimation = (): void => {
      'worklet';
      cancelAnimation(viewport);
      motion.set('gesture');
    };

    const startGesture = (): void => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() + 1);
      stopAnimation();
    };

    const releaseIfInactive = (velocity: Position): void => {
      'worklet';
      if (activeGestureCount.get() > 0 || motion.get() !== 'gesture') return;
      // Fingers leave the screen one at a time after a pinch, which the pan reports as velocity.
      const isFling = !hasPinched.get() && Math.hypot(velocity.x, velocity.y) >= MIN_FLING_SPEED;
      hasPinched.set(false);

      const { x, y, zoom } = viewport.get();
      const factor = isFling ? FLING_SECONDS_AT_RELEASE_SPEED / zoom : 0;
      const target = getRestingViewport(
        { x: x - velocity.x * factor, y: y - velocity.y * factor, zoom },
        size,
        boundingNodes,
      );
      if (target.x === x && target.y === y) commitViewport(target);
      else animateViewport(target, isFling ? 'fling' : 'transition');
    };

    const endGesture = (velocity: Position): void => {
      'worklet';
      activeGestureCount.set(activeGestureCount.get() - 1);
      // A control that another finger pressed during the gesture may have started a transition.
      stopAnimation();
      releaseIfInactive(velocity);
    };

    const pan = Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onBegin(() => {
        if (motion.get() === 'fling') stopAnimation();
      })
      .onStart(startGesture)
      .onChange(({ changeX, changeY }) => {
        const { x, y, zoom } = viewport.get();
        viewport.set(clampViewport({ x: x - changeX / zoom, y: y - changeY / zoom, zoom }, size));
      })
      .onEnd(({ velocityX, velocityY }) => endGesture({ x: velocityX, y: velocityY }))
      // A touch that only stopped a fling never starts, so it has no `onEnd`.
      .onFinalize(() => releaseIfInactive({ x: 0, y: 0 }));

    const pinch = Gesture.Pinch()
      // Touches are relative to the canvas on every platform, which `focalX` and `focalY` are not.
      .onTouchesMove(({ allTouches }) => touchCenter.set(getCenter(allTouches)))
      .onStart(() => {
        hasPinched.set(true);
        startGesture();
      })
      .onChange(({ focalX, focalY, scaleChange }) => {
        // A trackpad pinch has no touches.
        const center = touchCenter.get() ?? { x: focalX, y: focalY };
        const zoomed = zoomViewportAbout(center, scaleChange, viewport.get(), size);
        viewport.set(clampViewport(zoomed, size));
      })
      .onEnd(() => endGesture({ x: 0, y: 0 }))
      .onFinalize(() => touchCenter.set(null));

    return Gesture.Simultaneous(pan, pinch);
  }, [controller, size, boundingNodes, activeGestureCount, hasPinched, touchCenter]);
}
