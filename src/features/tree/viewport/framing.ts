import { PixelRatio } from 'react-native';

import { getItemAt } from '../get-item-at';
import { getEraIdAt, LINEAGE_X, treeLayout } from '../tree-layout';

import {
  BOTTOM_INSET,
  clampOrCenter,
  clampViewport,
  getOffsetToReveal,
  isOverviewZoom,
  MAX_ZOOM,
  MIN_ZOOM,
  TOP_INSET,
  type CanvasSize,
  type Position,
  type Viewport,
} from './viewport';

const THREE_COLUMN_WIDTH = 390;
const MAX_OVERVIEW_ZOOM = 0.4;
/** A group that needs a smaller zoom to fit is too small to read, so only its start is framed. */
const MIN_FIT_ZOOM = 0.7;
const GROUP_PADDING = 24;
/** From the top of an era band to the center of its first row, which leaves room for the label. */
const FIRST_ROW_OFFSET = getItemAt(treeLayout.nodes, 0).y;
const MIN_ERA_HEIGHT = Math.min(...treeLayout.eraBands.map(({ top, bottom }) => bottom - top));
/** The distance from the canvas center up to the center of the area that no control covers. */
const FOCUS_OFFSET = (BOTTOM_INSET - TOP_INSET) / 2;

/** Nodes have a fixed size, so the system text size scales the zoom instead of their text. */
export function getReadableZoom(size: CanvasSize): number {
  const threeColumnZoom = Math.min(1, size.width / THREE_COLUMN_WIDTH);
  return Math.min(MAX_ZOOM, threeColumnZoom * Math.max(1, PixelRatio.getFontScale()));
}

/** Returns the zoom at which the width of the tree fits the canvas. */
export function getOverviewZoom(size: CanvasSize): number {
  return clampOrCenter(size.width / treeLayout.width, MIN_ZOOM, MAX_OVERVIEW_ZOOM);
}

/** Centers `position` in the area that no control covers. */
export function framePosition({ x, y }: Position, zoom: number): Viewport {
  return { x, y: y + FOCUS_OFFSET / zoom, zoom };
}

/** Displays the start of the era directly under the top controls. */
export function frameEra(eraId: string, size: CanvasSize): Viewport {
  const band = treeLayout.eraBands.find((candidate) => candidate.eraId === eraId);
  if (band === undefined) throw new Error(`tree layout has no band for era "${eraId}"`);
  const zoom = getReadableZoom(size);
  return { x: LINEAGE_X, y: band.top + (size.height / 2 - TOP_INSET) / zoom, zoom };
}

export function getDefaultViewport(size: CanvasSize): Viewport {
  return clampViewport(frameEra(getItemAt(treeLayout.eraBands, 0).eraId, size), size);
}

/** Returns the era where `framePosition` centers, or higher up on a canvas taller than an era. */
export function getEraIdInView({ y, zoom }: Viewport, size: CanvasSize): string {
  const focusY = y - FOCUS_OFFSET / zoom;
  const topY = y - (size.height / 2 - TOP_INSET) / zoom;
  return getEraIdAt(isOverviewZoom(zoom) ? focusY : Math.min(focusY, topY + MIN_ERA_HEIGHT - 1));
}

function getExtent(values: number[]): { center: number; length: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, length: max - min };
}

/** Fits all `nodes` when they stay readable. Otherwise displays the first, toward the others. */
export function frameNodes(nodes: Position[], size: CanvasSize): Viewport {
  const horizontal = getExtent(nodes.map(({ x }) => x));
  const vertical = getExtent(nodes.map(({ y }) => y));
  const uncoveredHeight = size.height - TOP_INSET - BOTTOM_INSET;
  const readableZoom = getReadableZoom(size);
  const fitZoom = Math.min(
    readableZoom,
    size.width / (horizontal.length + treeLayout.nodeWidth + GROUP_PADDING),
    uncoveredHeight / (vertical.length + treeLayout.nodeHeight + GROUP_PADDING),
  );
  if (fitZoom >= MIN_FIT_ZOOM)
    return framePosition({ x: horizontal.center, y: vertical.center }, fitZoom);

  const first = getItemAt(nodes, 0);
  const maxDistance = uncoveredHeight / readableZoom / 2 - FIRST_ROW_OFFSET;
  const y = clampOrCenter(vertical.center, first.y - maxDistance, first.y + maxDistance);
  return framePosition({ x: first.x, y }, readableZoom);
}

export function isNodeInView(node: Position, viewport: Viewport, size: CanvasSize): boolean {
  const offset = getOffsetToReveal(node, viewport, size);
  return offset.x === 0 && offset.y === 0;
}

/** Returns the index of the node nearest to the position that `framePosition` centers. */
export function findCentralNodeIndex(nodes: Position[], viewport: Viewport): number {
  const centerY = viewport.y - FOCUS_OFFSET / viewport.zoom;
  const distances = nodes.map(({ x, y }) => Math.hypot(x - viewport.x, y - centerY));
  return distances.indexOf(Math.min(...distances));
}
