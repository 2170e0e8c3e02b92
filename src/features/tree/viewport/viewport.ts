// The gesture callbacks run these functions on the UI thread. A worklet captures the values that
// it uses when it is defined, so each function follows the ones that it calls.
import type { LayoutNode } from '@/dataset/layout-types';
import { layout } from '@/theme';

import { treeLayout } from '../tree-layout';

/** `x` and `y` are the tree coordinates at the canvas center, so they suit any screen size. */
export type Viewport = { x: number; y: number; zoom: number };

export interface Position {
  x: number;
  y: number;
}

export interface CanvasSize {
  width: number;
  height: number;
}

export const MIN_ZOOM = 0.18;
export const MAX_ZOOM = 1.5;
/** Below this zoom, nodes are drawn as dots. */
export const MIN_DETAIL_ZOOM = 0.5;

/** The heights that the controls and the path card cover at the top and bottom of the canvas. */
export const TOP_INSET = 56;
export const BOTTOM_INSET = 184;

const SIDE_MARGIN = 16;
const MIN_TOUCH_SIZE = layout.minTouchSize;

const { width: treeWidth, height: treeHeight, nodeWidth, nodeHeight } = treeLayout;

/** Returns the midpoint of the range when `min` exceeds `max`. */
export function clampOrCenter(value: number, min: number, max: number): number {
  'worklet';
  return min > max ? (min + max) / 2 : Math.min(Math.max(value, min), max);
}

export function isOverviewZoom(zoom: number): boolean {
  'worklet';
  return zoom < MIN_DETAIL_ZOOM;
}

/** Limits the zoom, and keeps the edges of the tree from moving into the canvas. */
export function clampViewport(viewport: Viewport, size: CanvasSize): Viewport {
  'worklet';
  const zoom = clampOrCenter(viewport.zoom, MIN_ZOOM, MAX_ZOOM);
  const minX = (size.width / 2 - SIDE_MARGIN) / zoom;
  const minY = (size.height / 2 - TOP_INSET) / zoom;
  const maxY = treeHeight - (size.height / 2 - BOTTOM_INSET) / zoom;
  return {
    x: clampOrCenter(viewport.x, minX, treeWidth - minX),
    y: clampOrCenter(viewport.y, minY, maxY),
    zoom,
  };
}

/** Returns the smallest move of `viewport`, in tree coordinates, that displays all of `node`. */
export function getOffsetToReveal(node: Position, viewport: Viewport, size: CanvasSize): Position {
  'worklet';
  const { x, y, zoom } = viewport;
  const maxDistanceX = size.width / 2 / zoom - nodeWidth / 2;
  const maxDistanceY = (size.height / 2 - TOP_INSET) / zoom - nodeHeight / 2;
  return {
    x: clampOrCenter(x, node.x - maxDistanceX, node.x + maxDistanceX) - x,
    y: clampOrCenter(y, node.y - maxDistanceY, node.y + maxDistanceY) - y,
  };
}

/** Clamps `viewport`. Most rows are narrow, so it also moves until one of `nodes` is in view. */
export function getRestingViewport(
  viewport: Viewport,
  size: CanvasSize,
  nodes: Position[],
): Viewport {
  'worklet';
  const clamped = clampViewport(viewport, size);
  const offset = nodes
    .map((node) => getOffsetToReveal(node, clamped, size))
    .reduce((nearest, other) =>
      Math.hypot(other.x, other.y) < Math.hypot(nearest.x, nearest.y) ? other : nearest,
    );
  return { x: clamped.x + offset.x, y: clamped.y + offset.y, zoom: clamped.zoom };
}

export function toTreePosition(
  canvasPosition: Position,
  viewport: Viewport,
  size: CanvasSize,
): Position {
  'worklet';
  return {
    x: viewport.x + (canvasPosition.x - size.width / 2) / viewport.zoom,
    y: viewport.y + (canvasPosition.y - size.height / 2) / viewport.zoom,
  };
}

/** Multiplies the zoom by `factor`, keeping the tree stationary at `canvasPosition`. */
export function zoomViewportAbout(
  canvasPosition: Position,
  factor: number,
  viewport: Viewport,
  size: CanvasSize,
): Viewport {
  'worklet';
  const zoom = clampOrCenter(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const before = toTreePosition(canvasPosition, viewport, size);
  const after = toTreePosition(canvasPosition, { ...viewport, zoom }, size);
  return { x: viewport.x + before.x - after.x, y: viewport.y + before.y - after.y, zoom };
}

/** Finds the nearest of the `nodes` whose touch target, at least 44 pt at `zoom`, has `position`. */
export function findNodeAt(
  position: Position,
  nodes: LayoutNode[],
  zoom: number,
): LayoutNode | null {
  'worklet';
  const halfWidth = Math.max(nodeWidth, MIN_TOUCH_SIZE / zoom) / 2;
  const halfHeight = Math.max(nodeHeight, MIN_TOUCH_SIZE / zoom) / 2;
  const getDistance = (node: LayoutNode): number =>
    Math.hypot(node.x - position.x, node.y - position.y);
  const candidates = nodes
    .filter(
      ({ x, y }) => Math.abs(x - position.x) <= halfWidth && Math.abs(y - position.y) <= halfHeight,
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  return candidates[0] ?? null;
}
