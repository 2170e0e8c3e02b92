import { getOtherFigureId } from '@/dataset/dataset';
import type { Relationship } from '@/dataset/types';

export const LINE_STYLES = ['child', 'descendant', 'spouse', 'other'] as const;
export type LineStyle = (typeof LINE_STYLES)[number];

export interface DiagramNode {
  figureId: string;
  branches: DiagramBranch[];
  /** The number of nodes in this subtree. */
  size: number;
}

export interface DiagramBranch {
  lineStyle: LineStyle;
  /** The relationship at the upper end. It does not reach `node` on a `descendant` line. */
  relationship: Relationship;
  node: DiagramNode;
}

function getLineStyle({ type, fromId }: Relationship, upperFigureId: string): LineStyle {
  if (type === 'spouse') return 'spouse';
  return type === 'parent_child' && fromId === upperFigureId ? 'child' : 'other';
}

export function isDescent({ lineStyle }: DiagramBranch): boolean {
  return lineStyle === 'child' || lineStyle === 'descendant';
}

function createNode(figureId: string, branches: DiagramBranch[]): DiagramNode {
  return { figureId, branches, size: branches.reduce((sum, { node }) => sum + node.size, 1) };
}

/** Builds the tree of `edges`, which must have no cycle, from the root `figureId`. */
export function buildTree(
  figureId: string,
  edges: Relationship[],
  incomingEdge?: Relationship,
): DiagramNode {
  const branches = edges
    .filter((edge) => edge !== incomingEdge && (edge.fromId === figureId || edge.toId === figureId))
    .map((relationship) => ({
      lineStyle: getLineStyle(relationship, figureId),
      relationship,
      node: buildTree(getOtherFigureId(relationship, figureId), edges, relationship),
    }));
  return createNode(figureId, branches);
}

/** A legal or adoptive parent is not an ancestor by birth, so that edge is never collapsed. */
function isBirthDescent(branch: DiagramBranch): boolean {
  return isDescent(branch) && branch.relationship.qualifier === undefined;
}

/** Replaces each unbranched run of generations outside `memberIds` with one `descendant` line. */
export function collapseGenerations(node: DiagramNode, memberIds: string[]): DiagramNode {
  const branches = node.branches.map((branch): DiagramBranch => {
    const lowerNode = collapseGenerations(branch.node, memberIds);
    const [nextBranch, ...otherBranches] = lowerNode.branches;
    const isCollapsible =
      !memberIds.includes(lowerNode.figureId) &&
      nextBranch !== undefined &&
      otherBranches.length === 0 &&
      isBirthDescent(branch) &&
      isBirthDescent(nextBranch);
    return isCollapsible
      ? { ...branch, lineStyle: 'descendant', node: nextBranch.node }
      : { ...branch, node: lowerNode };
  });
  return createNode(node.figureId, branches);
}
