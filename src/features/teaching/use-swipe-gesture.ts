import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;
/** Projects the release velocity this far ahead, so that a short flick also counts. */
const PROJECTION_SECONDS = 0.1;

/** Reports a swipe to the left as 1 and to the right as -1. A vertical drag scrolls the slide. */
export function useSwipeGesture(onSwipe: (offset: 1 | -1) => void): PanGesture {
  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE * 2, ACTIVATION_DISTANCE * 2])
        .onEnd(({ translationX, velocityX }, isSuccessful) => {
          const distance = translationX + velocityX * PROJECTION_SECONDS;
          if (isSuccessful && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
            onSwipe(distance < 0 ? 1 : -1);
          }
        }),
    [onSwipe],
  );
}
