import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { FULL_GRAPH } from '@/features/filters/filter-graph';

import type { TreeScene } from './renderer/node-appearance';
import { TreeRenderer } from './renderer/tree-renderer';
import { getNode, LINEAGE_X } from './tree-layout';
import { useViewport } from './viewport/use-viewport';
import { clampOrCenter, MAX_ZOOM, MIN_DETAIL_ZOOM, type Viewport } from './viewport/viewport';

/** Most relatives are on the side of the lineage column, so the center shifts this far toward it. */
const MAX_CENTER_SHIFT = 65;
/** The narrowest view of the tree that holds a shifted node and its halo. */
const MIN_VISIBLE_WIDTH = 266;

function frameFigure(figureId: string, zoom: number): Viewport {
  const { x, y } = getNode(figureId);
  return {
    x: clampOrCenter(LINEAGE_X, x - MAX_CENTER_SHIFT, x + MAX_CENTER_SHIFT),
    y,
    zoom,
  };
}

/** Fills its parent with a non-interactive tree that highlights `figureId` and animates to it. */
export function FocusedTree({ figureId }: { figureId: string }): ReactElement {
  const [zoom, setZoom] = useState(MAX_ZOOM);
  const target = useMemo(() => frameFigure(figureId, zoom), [figureId, zoom]);
  const { viewport, animateViewport } = useViewport(target);
  const scene = useMemo<TreeScene>(
    () => ({
      graph: FULL_GRAPH,
      path: null,
      selectedFigureId: figureId,
      isFigureLocked: () => false,
    }),
    [figureId],
  );

  useEffect(() => animateViewport(target, 'transition'), [animateViewport, target]);

  const fitZoom = ({ nativeEvent }: LayoutChangeEvent): void =>
    setZoom(clampOrCenter(nativeEvent.layout.width / MIN_VISIBLE_WIDTH, MIN_DETAIL_ZOOM, MAX_ZOOM));

  return (
    <View aria-hidden style={styles.container} onLayout={fitZoom}>
      <TreeRenderer scene={scene} viewport={viewport} initialViewport={target} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'none' } });
