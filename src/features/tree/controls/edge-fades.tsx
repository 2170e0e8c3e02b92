import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, applyOpacity } from '@/theme';

const OPAQUE = applyOpacity(colors.background, 0.94);
const TRANSLUCENT = applyOpacity(colors.background, 0.7);
const TRANSPARENT = applyOpacity(colors.background, 0);

/** Fades the tree out under the controls at the top and bottom of the canvas. */
export function EdgeFades(): ReactElement {
  return (
    <>
      <LinearGradient
        colors={[OPAQUE, TRANSLUCENT, TRANSPARENT]}
        style={[styles.fade, styles.top]}
      />
      <LinearGradient
        colors={[TRANSPARENT, TRANSLUCENT, OPAQUE]}
        style={[styles.fade, styles.bottom]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: 68 },
  bottom: { bottom: 0, height: 84 },
});
