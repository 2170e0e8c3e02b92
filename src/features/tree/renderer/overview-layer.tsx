import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getFigure } from '@/dataset/dataset';
import type { LayoutNode } from '@/dataset/layout-types';
import { colors, fonts, padOverhang, spacing } from '@/theme';
import { nodeStyles } from '@/theme/node-styles';

import { treeLayout } from '../tree-layout';

import {
  DIMMED_OPACITY,
  getCenteredStyle,
  getNodeEmphasis,
  getNodeVariant,
  type TreeScene,
} from './node-appearance';

/** Edges end at a node's top and bottom, so they also touch a dot of this size. */
const DOT_DIAMETER = treeLayout.nodeHeight;
const LABEL_WIDTH = 120;
const LABEL_HEIGHT = 20;

interface OverviewLayerProps {
  nodes: LayoutNode[];
  scene: TreeScene;
  /** The scale that displays a view in the tree at its layout size. */
  inverseZoom: SharedValue<number>;
}

/** The zoomed-out tree: a dot for each figure, and the prominent names at a constant size. */
export const OverviewLayer = memo(function OverviewLayer({
  nodes,
  scene,
  inverseZoom,
}: OverviewLayerProps): ReactElement {
  const labelScaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: inverseZoom.get() }] }));
  const dots = nodes.map((node) => {
    const figure = getFigure(node.id);
    const emphasis = getNodeEmphasis(node.id, scene);
    const color = nodeStyles[getNodeVariant(figure, emphasis, scene.isFigureLocked(figure))].border;
    return { node, name: figure.name, color, isDimmed: emphasis === 'dimmed' };
  });

  return (
    <>
      {dots.map(({ node, color, isDimmed }) => (
        <View
          key={node.id}
          style={[
            getCenteredStyle(node, DOT_DIAMETER, DOT_DIAMETER),
            styles.dot,
            { backgroundColor: color },
            isDimmed && styles.dimmed,
          ]}
        />
      ))}
      {dots
        .filter(({ node, isDimmed }) => node.isProminent && !isDimmed)
        .map(({ node, name, color }) => (
          <Animated.View
            key={node.id}
            style={[
              getCenteredStyle(node, LABEL_WIDTH, LABEL_HEIGHT),
              styles.label,
              labelScaleStyle,
            ]}
          >
            <View style={[styles.pill, { borderColor: color }]}>
              <Text allowFontScaling={false} style={styles.name}>
                {padOverhang(name)}
              </Text>
            </View>
          </Animated.View>
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  dot: { borderRadius: DOT_DIAMETER / 2 },
  dimmed: { opacity: DIMMED_OPACITY },
  label: { alignItems: 'center' },
  pill: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: 6,
    backgroundColor: colors.surfaceLow,
  },
  name: {
    color: colors.textPrimary,
    fontFamily: fonts.serifBold,
    fontSize: 13,
    lineHeight: LABEL_HEIGHT - 2,
  },
});
