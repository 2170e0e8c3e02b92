import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { LayoutNode } from '@/dataset/layout-types';
import { colors, applyOpacity } from '@/theme';

import { treeLayout } from '../tree-layout';
import { isOverviewZoom, MIN_DETAIL_ZOOM, type Viewport } from '../viewport/viewport';

import { DetailLayer } from './detail-layer';
import { EdgeLayer } from './edge-layer';
import { EraBands } from './era-bands';
import { EraLabels } from './era-labels';
import { DIMMED_OPACITY, type TreeScene } from './node-appearance';
import { OverviewLayer } from './overview-layer';
import { PathLayer } from './path-layer';
import { PressOverlay } from './press-overlay';
import { useMountedElements } from './use-mounted-elements';

const { width: treeWidth, height: treeHeight } = treeLayout;

interface TreeRendererProps {
  scene: TreeScene;
  viewport: SharedValue<Viewport>;
  /** The value of `viewport` at mount. */
  initialViewport: Viewport;
  pressedNode?: SharedValue<LayoutNode | null>;
  onOpenFigure?: (figureId: string) => void;
}

/**
 * Fills its parent with the tree. The transformed view is far larger than a texture, so it must
 * never get a hardware layer, a shadow, a border radius or an opacity between 0 and 1.
 */
export const TreeRenderer = memo(function TreeRenderer({
  scene,
  viewport,
  initialViewport,
  pressedNode,
  onOpenFigure,
}: TreeRendererProps): ReactElement {
  const { nodes, segments } = useMountedElements(scene.graph, initialViewport);
  // The overview is rarely the visible layer, so its update does not delay the detail layer's.
  const overviewScene = useDeferredValue(scene);

  // A derived value notifies only when it changes, so a pan updates none of these styles.
  const isOverview = useDerivedValue(() => isOverviewZoom(viewport.get().zoom));
  const inverseZoom = useDerivedValue(() => 1 / Math.min(viewport.get().zoom, MIN_DETAIL_ZOOM));
  const detailStyle = useAnimatedStyle(() => ({ opacity: isOverview.get() ? 0 : 1 }));
  const overviewStyle = useAnimatedStyle(() => ({ opacity: isOverview.get() ? 1 : 0 }));

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return {
      transform: [
        { translateX: (treeWidth / 2 - x) * zoom },
        { translateY: (treeHeight / 2 - y) * zoom },
        { scale: zoom },
      ],
    };
  });

  return (
    <View style={styles.canvas}>
      <Animated.View testID="tree-content" style={[styles.content, transformStyle]}>
        <EdgeLayer segments={segments} />
        {scene.path && <View style={[StyleSheet.absoluteFill, styles.edgeScrim]} />}
        <EraBands />
        {scene.path && <PathLayer path={scene.path} />}
        <Animated.View testID="tree-detail" style={[StyleSheet.absoluteFill, detailStyle]}>
          <DetailLayer nodes={nodes} scene={scene} onOpenFigure={onOpenFigure} />
          {pressedNode && <PressOverlay pressedNode={pressedNode} />}
        </Animated.View>
        <Animated.View
          testID="tree-overview"
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.overview, overviewStyle]}
        >
          <OverviewLayer nodes={nodes} scene={overviewScene} inverseZoom={inverseZoom} />
        </Animated.View>
      </Animated.View>
      <EraLabels viewport={viewport} />
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  // The center of the tree is at the center of the canvas, so the transform needs no canvas size.
  content: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: treeWidth,
    height: treeHeight,
    marginLeft: -treeWidth / 2,
    marginTop: -treeHeight / 2,
  },
  // Dims every edge without redrawing an Svg.
  edgeScrim: { backgroundColor: applyOpacity(colors.background, 1 - DIMMED_OPACITY) },
  overview: { pointerEvents: 'none' },
});
