import type { LayoutNode, Point } from '../../src/dataset/layout-types';
import type { Relationship } from '../../src/dataset/types';

import { listPairs } from './geometry';
import { readDataset, readLayout } from './layout-files';

export const dataset = readDataset();
export const layout = readLayout();

/** A rectangle. A horizontal or vertical line is a box without height or width. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RoutedRelationship extends Relationship {
  points: Point[];
  lines: Box[];
}

export function getLineBox(start: Point, end: Point): Box {
  return {
    left: Math.min(start[0], end[0]),
    top: Math.min(start[1], end[1]),
    right: Math.max(start[0], end[0]),
    bottom: Math.max(start[1], end[1]),
  };
}

export function getCenteredBox(
  center: { x: number; y: number },
  width: number,
  height: number,
): Box {
  const { x, y } = center;
  return getLineBox([x - width / 2, y - height / 2], [x + width / 2, y + height / 2]);
}

export function getNode(figureId: string): LayoutNode {
  const node = layout.nodes.find(({ id }) => id === figureId);
  if (!node) {
    throw new Error(`The layout has no node "${figureId}"`);
  }
  return node;
}

export function getNodeBox(figureId: string): Box {
  return getCenteredBox(getNode(figureId), layout.nodeWidth, layout.nodeHeight);
}

/** Returns the common part of two boxes, borders included, or null when they do not touch. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.right, second.right);
  const bottom = Math.min(first.bottom, second.bottom);
  return left <= right && top <= bottom ? { left, top, right, bottom } : null;
}

/** Returns the length of a line, and 0 for a point or null. */
export function getLength(line: Box | null): number {
  return line ? line.right - line.left + line.bottom - line.top : 0;
}

/** Lists each unordered pair of items once. */
export function listCombinations<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

export function listParentIds(childId: string): string[] {
  return dataset.relationships
    .filter(({ type, toId }) => type === 'parent_child' && toId === childId)
    .map(({ fromId }) => fromId)
    .sort();
}

export const edges: RoutedRelationship[] = dataset.relationships.map((relationship) => {
  const points = layout.edges.find((edge) => edge.relationshipId === relationship.id)?.points ?? [];
  const lines = listPairs(points).map(([start, end]) => getLineBox(start, end));
  return { ...relationship, points, lines };
});

export function getSharedLength(first: RoutedRelationship, second: RoutedRelationship): number {
  return first.lines
    .flatMap((line) => second.lines.map((other) => getLength(intersectBoxes(line, other))))
    .reduce((sum, length) => sum + length, 0);
}
