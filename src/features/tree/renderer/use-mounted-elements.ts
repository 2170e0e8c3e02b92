import { useDeferredValue, useMemo, useState } from 'react';
import { Dimensions } from 'react-native';

import type { LayoutNode, LayoutSegment } from '@/dataset/layout-types';
import type { FilteredGraph } from '@/features/filters/filter-graph';

import { getNodes, treeLayout } from '../tree-layout';
import type { Viewport } from '../viewport/viewport';

interface VerticalRange {
  top: number;
  bottom: number;
}

interface MountedElements {
  nodes: LayoutNode[];
  segments: LayoutSegment[];
}

const FULL_RANGE: VerticalRange = { top: 0, bottom: treeLayout.height };

function getRangeOnScreen({ y, zoom }: Viewport): VerticalRange {
  const halfHeight = Dimensions.get('window').height / 2 / zoom + treeLayout.nodeHeight;
  return { top: y - halfHeight, bottom: y + halfHeight };
}

/**
 * Returns the nodes and segments of `graph`. The first render has only those on screen at
 * `initialViewport`, and React mounts the rest in one background render directly after it.
 */
export function useMountedElements(
  graph: FilteredGraph,
  initialViewport: Viewport,
): MountedElements {
  const [initialRange] = useState(() => getRangeOnScreen(initialViewport));
  const { top, bottom } = useDeferredValue(FULL_RANGE, initialRange);

  return useMemo(
    () => ({
      nodes: getNodes(graph.visibleFigureIds).filter(({ y }) => y >= top && y <= bottom),
      segments: treeLayout.segments
        .filter(({ start, end }) => end[1] >= top && start[1] <= bottom)
        .filter(({ relationshipIds }) =>
          relationshipIds.some((id) => graph.relationshipIds.has(id)),
        ),
    }),
    [graph, top, bottom],
  );
}
