import { useCallback, useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFigure } from '@/dataset/dataset';
import type { LayoutNode } from '@/dataset/layout-types';
import { useIsFigureLocked, useOpenFigure } from '@/features/figure/use-open-figure';
import { FULL_GRAPH, type FilteredGraph } from '@/features/filters/filter-graph';
import type { ViewportPreference } from '@/features/sync/use-preferences';
import { spacing } from '@/theme';

import { BottomControls } from './controls/bottom-controls';
import { EdgeFades } from './controls/edge-fades';
import { EraPicker } from './controls/era-picker';
import { StatusChip } from './controls/status-chip';
import { ZoomPill } from './controls/zoom-pill';
import { getItemAt } from './get-item-at';
import { CompareGenealogiesButton } from './highlight/compare-genealogies-button';
import type { Highlight } from './highlight/highlight';
import { PathCard } from './highlight/path-card';
import { LINEAGE_PATH } from './highlight/tree-path';
import { useStepIndex } from './highlight/use-step-index';
import { TreeCanvas } from './tree-canvas';
import { getNode, getNodes, getNodesInRowSpan, LINEAGE_X, treeLayout } from './tree-layout';
import {
  frameEra,
  frameNodes,
  framePosition,
  getEraIdInView,
  getOverviewZoom,
  getReadableZoom,
} from './viewport/framing';
import { useSavedViewport } from './viewport/use-saved-viewport';
import { isOverviewZoom, type CanvasSize } from './viewport/viewport';

interface TreeExplorerProps {
  size: CanvasSize;
  viewportPreference: ViewportPreference;
  /** Null without active filters. */
  filteredGraph: FilteredGraph | null;
  highlight: Highlight | null;
  onHighlight: (highlight: Highlight | null) => void;
  onResetFilters: () => void;
}

/** The canvas and the controls that float over it. */
export function TreeExplorer({
  size,
  viewportPreference,
  filteredGraph,
  highlight,
  onHighlight,
  onResetFilters,
}: TreeExplorerProps): ReactElement {
  const graph = (highlight ? null : filteredGraph) ?? FULL_GRAPH;
  // The span includes hidden eras between two visible ones, so the user can pan across them.
  const boundingNodes = useMemo(() => getNodesInRowSpan(graph.visibleFigureIds), [graph]);
  const { controller, initialViewport, restingViewport, moveViewport } = useSavedViewport(
    viewportPreference,
    size,
    boundingNodes,
  );
  const openFigure = useOpenFigure();
  const openFigureById = useCallback((id: string) => openFigure(getFigure(id)), [openFigure]);
  const isFigureLocked = useIsFigureLocked();

  const path = highlight?.kind === 'path' ? highlight.path : null;
  const [stepIndex, setStepIndex] = useStepIndex(path, restingViewport, size);
  const selectedFigureId =
    highlight?.kind === 'figure' ? highlight.figureId : (path?.figureIds[stepIndex] ?? null);
  const scene = useMemo(
    () => ({ graph, path, selectedFigureId, isFigureLocked }),
    [graph, path, selectedFigureId, isFigureLocked],
  );

  const frameSubject = useEffectEvent(() => {
    const nodes = getSubjectNodes(highlight, filteredGraph);
    if (nodes.length > 0) moveViewport(frameNodes(nodes, size));
  });
  useEffect(() => frameSubject(), [highlight, filteredGraph]);

  const goToStep = (figureIds: string[], index: number): void => {
    setStepIndex(index);
    const zoom = isOverviewZoom(restingViewport.zoom)
      ? getReadableZoom(size)
      : restingViewport.zoom;
    moveViewport(framePosition(getNode(getItemAt(figureIds, index)), zoom));
  };

  const multiplyZoom = (factor: number): void => {
    const current = controller.viewport.get();
    moveViewport({ ...current, zoom: current.zoom * factor });
  };

  const toggleOverview = (): void => {
    const current = controller.viewport.get();
    moveViewport(
      isOverviewZoom(current.zoom)
        ? { ...current, x: LINEAGE_X, zoom: getReadableZoom(size) }
        : { ...current, x: treeLayout.width / 2, zoom: getOverviewZoom(size) },
    );
  };

  const clearHighlight = (): void => onHighlight(null);

  return (
    <>
      <TreeCanvas
        scene={scene}
        controller={controller}
        initialViewport={initialViewport}
        size={size}
        boundingNodes={boundingNodes}
        onOpenFigure={openFigureById}
      />{' '}
      <EdgeFades />
      <View style={styles.topControls}>
        <EraPicker
          currentEraId={getEraIdInView(restingViewport, size)}
          visibleFigureIds={graph.visibleFigureIds}
          onSelect={(eraId) => moveViewport(frameEra(eraId, size))}
        />
        <ZoomPill
          zoom={restingViewport.zoom}
          onZoomBy={multiplyZoom}
          onToggleOverview={toggleOverview}
        />
      </View>
      <View style={styles.bottomControls}>
        <StatusChip
          filteredGraph={filteredGraph}
          highlight={highlight}
          onClearHighlight={clearHighlight}
          onResetFilters={onResetFilters}
        />
        {highlight?.kind === 'path' ? (
          <PathCard
            highlight={highlight}
            stepIndex={stepIndex}
            footer={path === LINEAGE_PATH && <CompareGenealogiesButton />}
            onStep={(index) => goToStep(highlight.path.figureIds, index)}
            onClose={clearHighlight}
          />
        ) : (
          <BottomControls onHighlight={onHighlight} onOpenFigure={openFigure} />
        )}
      </View>
    </>
  );
}

/** Returns the nodes that the viewport moves to when the highlight or the filters change. */
function getSubjectNodes(
  highlight: Highlight | null,
  filteredGraph: FilteredGraph | null,
): LayoutNode[] {
  if (highlight?.kind === 'path') return highlight.path.figureIds.map(getNode);
  if (highlight?.kind === 'figure') return [getNode(highlight.figureId)];
  return filteredGraph ? getNodes(filteredGraph.matchingFigureIds) : [];
}

const overlay = {
  position: 'absolute',
  left: spacing.md,
  right: spacing.md,
  pointerEvents: 'box-none',
} as const;

const styles = StyleSheet.create({
  topControls: {
    ...overlay,
    top: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },

  bottomControls: {
    ...overlay,
    bottom: spacing.md,
    maxHeight: '60%',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
