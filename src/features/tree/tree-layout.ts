import type { LayoutNode, Point, TreeLayout } from '@/dataset/layout-types';

import layoutJson from '../../../data/tree-layout.json';

import { getItemAt } from './get-item-at';

/** The layout tests validate the file. Its nodes are ordered from top to bottom. */
export const treeLayout = layoutJson as TreeLayout;

export function getNode(figureId: string): LayoutNode {
  const node = treeLayout.nodes.find(({ id }) => id === figureId);
  if (node === undefined) throw new Error(`tree layout has no node with id "${figureId}"`);
  return node;
}

export function getNodes(figureIds: ReadonlySet<string>): LayoutNode[] {
  return treeLayout.nodes.filter(({ id }) => figureIds.has(id));
}

/** Returns the nodes of every row from the first to the last that has one of `figureIds`. */
export function getNodesInRowSpan(figureIds: ReadonlySet<string>): LayoutNode[] {
  const nodes = getNodes(figureIds);
  const [top, bottom] = [getItemAt(nodes, 0).y, getItemAt(nodes, -1).y];
  return treeLayout.nodes.filter(({ y }) => y >= top && y <= bottom);
}

/** Returns the route from the border of the relationship's `fromId` to that of its `toId`. */
export function getEdgePoints(relationshipId: string): Point[] {
  const edge = treeLayout.edges.find((candidate) => candidate.relationshipId === relationshipId);
  if (edge === undefined) throw new Error(`tree layout has no edge with id "${relationshipId}"`);
  return edge.points;
}

/** Returns the era whose band contains `y`, or the nearest one when `y` is outside the tree. */
export function getEraIdAt(y: number): string {
  const { eraBands } = treeLayout;
  return (eraBands.find(({ bottom }) => y < bottom) ?? getItemAt(eraBands, -1)).eraId;
}

/** The x of the column that runs from Adam to Jesus. */
export const LINEAGE_X = getNode('adam').x;
