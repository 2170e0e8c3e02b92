import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LayoutNode } from '@/dataset/layout-types';
import { colors, radii, applyOpacity } from '@/theme';

import { getNodeStyle } from './node-appearance';

/** Lightens the node under the finger. */
export function PressOverlay({
  pressedNode,
}: {
  pressedNode: SharedValue<LayoutNode | null>;
}): ReactElement {
  const pressedStyle = useAnimatedStyle(() => {
    const node = pressedNode.get();
    return {
      opacity: node ? 1 : 0,
      transform: [{ translateX: node?.x ?? 0 }, { translateY: node?.y ?? 0 }],
    };
  });
  return <Animated.View style={[styles.overlay, pressedStyle]} />;
}

const styles = StyleSheet.create({
  overlay: {
    ...getNodeStyle({ x: 0, y: 0 }),
    borderRadius: radii.card,
    backgroundColor: applyOpacity(colors.textPrimary, 0.16),
    pointerEvents: 'none',
  },
});
