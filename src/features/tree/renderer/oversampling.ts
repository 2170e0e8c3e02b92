import type { ViewStyle } from 'react-native';

import { MAX_ZOOM } from '../viewport/viewport';

import { getCenteredStyle } from './node-appearance';

/**
 * iOS rasterizes text at its layout size and then scales the bitmap. Text in the tree is therefore
 * laid out at the largest zoom and scaled down, which keeps it sharp at every zoom.
 */
export function oversampleLength(length: number): number {
  return length * MAX_ZOOM;
}

/** Returns the style of a view that fills a `width` by `height` parent with oversampled content. */
export function getOversampledStyle(width: number, height: number): ViewStyle {
  return {
    ...getCenteredStyle(
      { x: width / 2, y: height / 2 },
      oversampleLength(width),
      oversampleLength(height),
    ),
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ scale: 1 / MAX_ZOOM }],
  };
}
