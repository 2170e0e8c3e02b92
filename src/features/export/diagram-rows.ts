import type { Relationship } from '@/dataset/types';

import {
  buildTree,
  collapseGenerations,
  isDescent,
  type DiagramBranch,
  type DiagramNode,
  type LineStyle,
} from './diagram-tree';
import { findSpanningForest } from './spanning-forest';

/** One figure of the diagram, which is an indented tree with one figure per row. */
export interface DiagramRow {
  figureId: string;
  /** One entry per column left of the figure: the vertical line that continues below, if any. */
  passingLines: (LineStyle | null)[];
  /** The line that arrives from an earlier row. Null for a root. */
  incoming: (Omit<DiagramBranch, 'node'> & { isIndented: boolean }) | null;
  /** The line that leaves the figure downward. */
  outgoingLine: LineStyle | null;
}

/** Finds the branch that continues straight down, so that a long family line needs no indent. */
function findMainBranch({ branches }: DiagramNode): DiagramBranch | undefined {
  const [largest, secondLargest] = branches
    .filter(isDescent)
    .sort((first, second) => second.node.size - first.node.size);
  return secondLargest !== undefined && largest?.node.size === 1 ? undefined : largest;
}

/** Orders spouses, other relatives, then children, each in the order of `memberIds`. */
function sortBranches(branches: DiagramBranch[], memberIds: string[]): DiagramBranch[] {
  const getGroup = (branch: DiagramBranch): number => {
    if (branch.lineStyle === 'spouse') return 0;
    return isDescent(branch) ? 2 : 1;
  };
  const getIndex = ({ node }: DiagramBranch): number => memberIds.indexOf(node.figureId);
  return [...branches].sort(
    (first, second) => getGroup(first) - getGroup(second) || getIndex(first) - getIndex(second),
  );
}

function flattenTree(
  node: DiagramNode,
  memberIds: string[],
  passingLines: DiagramRow['passingLines'] = [],
  incoming: DiagramRow['incoming'] = null,
): DiagramRow[] {
  const mainBranch = findMainBranch(node);
  const branches = sortBranches(node.branches, memberIds).filter((branch) => branch !== mainBranch);
  if (mainBranch) branches.push(mainBranch);
  const outgoingLine = branches.at(-1)?.lineStyle ?? null;

  const lowerRows = branches.flatMap((branch, index) => {
    const { lineStyle, relationship } = branch;
    const isIndented = branch !== mainBranch;
    const passingLine = index < branches.length - 1 ? outgoingLine : null;
    const lines = isIndented ? [...passingLines, passingLine] : passingLines;
    return flattenTree(branch.node, memberIds, lines, { lineStyle, relationship, isIndented });
  });
  return [{ figureId: node.figureId, passingLines, incoming, outgoingLine }, ...lowerRows];
}

/** Exceeds any total indentation, because a parent drawn below a child is the harder to read. */
const INVERTED_PARENT_COST = 10_000;

function getLayoutCost(root: DiagramNode): number {
  return flattenTree(root, []).reduce((cost, { passingLines, incoming }) => {
    const isInvertedParent =
      incoming?.relationship.type === 'parent_child' && incoming.lineStyle === 'other';
    return cost + passingLines.length + (isInvertedParent ? INVERTED_PARENT_COST : 0);
  }, 0);
}

/** Roots the tree where it costs least, which is at the earliest ancestor or at a teacher. */
function buildBestTree(connectedIds: string[], edges: Relationship[]): DiagramNode {
  const childIds = edges.filter(({ type }) => type === 'parent_child').map(({ toId }) => toId);
  return connectedIds
    .filter((id) => !childIds.includes(id))
    .map((id) => buildTree(id, edges))
    .map((root) => ({ root, cost: getLayoutCost(root) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).root;
}

/** Lays out `memberIds` and the figures that connect them. Larger trees come first. */
export function createDiagramRows(memberIds: string[]): DiagramRow[] {
  const edges = findSpanningForest(memberIds);
  const roots: DiagramNode[] = [];
  const visitedIds = new Set<string>();

  for (const memberId of memberIds) {
    if (visitedIds.has(memberId)) continue;
    const connectedIds = flattenTree(buildTree(memberId, edges), []).map((row) => row.figureId);
    connectedIds.forEach((id) => visitedIds.add(id));
    roots.push(collapseGenerations(buildBestTree(connectedIds, edges), memberIds));
  }

  return roots
    .sort((first, second) => second.size - first.size)
    .flatMap((root) => flattenTree(root, memberIds));
}
