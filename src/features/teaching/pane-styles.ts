import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import type { Size } from './slide-metrics';

interface PaneStyles {
  container: ViewStyle;
  tree: ViewStyle;
  panel: ViewStyle;
}

/** A small phone gives the tree a smaller share, so that the verse still fits. */
const DEVICE_METRICS = {
  smallPhone: { treeWidth: '37%', treeHeight: '32%', top: 0, side: spacing.lg, bottom: spacing.sm },
  phone: {
    treeWidth: '45%',
    treeHeight: '38%',
    top: spacing.xs,
    side: spacing.xl,
    bottom: spacing.md,
  },
  tablet: { treeWidth: '45%', treeHeight: '38%', top: spacing.xl, side: 40, bottom: 40 },
} as const;

const SMALL_PHONE_MAX_LONG_SIDE = 680;
const TABLET_MIN_SHORT_SIDE = 600;

function getDeviceClass({ width, height }: Size): keyof typeof DEVICE_METRICS {
  if (Math.min(width, height) >= TABLET_MIN_SHORT_SIDE) return 'tablet';
  return Math.max(width, height) <= SMALL_PHONE_MAX_LONG_SIDE ? 'smallPhone' : 'phone';
}

/** Stacks the panes in portrait, because a tablet or a split screen can ignore the landscape lock. */
export function getPaneStyles(windowSize: Size, insets: EdgeInsets): PaneStyles {
  const { treeWidth, treeHeight, top, side, bottom } = DEVICE_METRICS[getDeviceClass(windowSize)];
  const panel = {
    paddingRight: Math.max(side, insets.right),
    paddingBottom: Math.max(bottom, insets.bottom),
  };
  if (windowSize.width > windowSize.height) {
    return {
      container: { flexDirection: 'row' },
      tree: { width: treeWidth, paddingLeft: insets.left, borderRightWidth: 1 },
      panel: { ...panel, paddingLeft: side, paddingTop: Math.max(top, insets.top) },
    };
  }
  return {
    container: { flexDirection: 'column' },
    tree: { height: treeHeight, paddingTop: insets.top, borderBottomWidth: 1 },
    panel: { ...panel, paddingLeft: Math.max(side, insets.left), paddingTop: top },
  };
}
