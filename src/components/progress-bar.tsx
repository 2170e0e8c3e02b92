import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the caller states the position to screen readers. */
export function ProgressBar({ fraction, height, style }: ProgressBarProps): ReactElement {
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { height, minWidth: height, width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, backgroundColor: colors.border },
  fill: { borderRadius: radii.full, backgroundColor: colors.accent },
});
