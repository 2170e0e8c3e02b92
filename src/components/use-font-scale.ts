import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** Returns the factor by which the system text size enlarges `AppText`, at least 1. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
