import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, applyOpacity } from '@/theme';

import { getPathLines, type PathLine, type TreePath } from '../highlight/tree-path';

import { getCenteredStyle } from './node-appearance';

const LINE_WIDTH = 3;
const GLOW_WIDTH = 4;
const MIN_DRAW_DURATION_MS = 700;
const MAX_DRAW_DURATION_MS = 2000;

function getLength({ from, to }: PathLine): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

function getTotalLength(lines: PathLine[]): number {
  return lines.reduce((total, line) => total + getLength(line), 0);
}

/** Draws the gold line from the first figure to the last. Reduce Motion displays it at once. */
export const PathLayer = memo(function PathLayer({ path }: { path: TreePath }): ReactElement[] {
  const lines = getPathLines(path);
  const totalLength = getTotalLength(lines);
  const drawnLength = useSharedValue(0);

  useEffect(() => {
    const duration = Math.min(MIN_DRAW_DURATION_MS + totalLength / 4, MAX_DRAW_DURATION_MS);
    drawnLength.set(0);
    // The slow start covers the part of a long path that is on screen.
    drawnLength.set(withTiming(totalLength, { duration, easing: Easing.in(Easing.cubic) }));
  }, [path, totalLength, drawnLength]);

  return lines.map((line, index) => (
    <GoldLine
      key={index}
      line={line}
      startLength={getTotalLength(lines.slice(0, index))}
      drawnLength={drawnLength}
    />
  ));
});

interface GoldLineProps {
  line: PathLine;
  /** The length of the path before `line`. */
  startLength: number;
  drawnLength: SharedValue<number>;
}

function GoldLine({ line, startLength, drawnLength }: GoldLineProps): ReactElement {
  const { from, to } = line;
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const isVertical = deltaX === 0;
  const endLength = startLength + getLength(line);

  const drawStyle = useAnimatedStyle(() => {
    const progress = interpolate(
      drawnLength.get(),
      [startLength, endLength],
      [0, 1],
      Extrapolation.CLAMP,
    );
    // Scaling is about the center, so the translation holds the line's start in position.
    const shift = (progress - 1) / 2;
    return {
      transform: [
        { translateX: deltaX * shift },
        { translateY: deltaY * shift },
        { scaleX: isVertical ? 1 : progress },
        { scaleY: isVertical ? progress : 1 },
      ],
    };
  });

  const center = { x: from[0] + deltaX / 2, y: from[1] + deltaY / 2 };
  const frameStyle = getCenteredStyle(
    center,
    Math.abs(deltaX) + LINE_WIDTH,
    Math.abs(deltaY) + LINE_WIDTH,
  );
  return (
    <Animated.View testID="tree-path-line" style={[frameStyle, styles.line, drawStyle]}>
      <View style={[styles.glow, isVertical ? styles.verticalGlow : styles.horizontalGlow]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: colors.accent },
  glow: { flex: 1, backgroundColor: applyOpacity(colors.accent, 0.2) },
  verticalGlow: { marginHorizontal: -GLOW_WIDTH },
  horizontalGlow: { marginVertical: -GLOW_WIDTH },
});
