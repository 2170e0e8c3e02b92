import { getFigureRelationships, getRelationship, lineageFigureIds } from '@/dataset/dataset';
import type { Point } from '@/dataset/layout-types';

import { getItemAt } from '../get-item-at';
import { getEdgePoints } from '../tree-layout';

export interface TreePath {
  figureIds: string[];
  /** Item `i` joins `figureIds[i]` and `figureIds[i + 1]`. Null when the tree has no such edge. */
  relationshipIds: (string | null)[];
}

/** A horizontal or vertical line, directed along its path. */
export interface PathLine {
  from: Point;
  to: Point;
}

function getParentEdgeId(parentId: string, childId: string): string {
  const edge = getFigureRelationships(childId).find(
    ({ type, fromId }) => type === 'parent_child' && fromId === parentId,
  );
  if (edge === undefined)
    throw new Error(`dataset has no parent_child edge from "${parentId}" to "${childId}"`);
  return edge.id;
}

export const LINEAGE_PATH: TreePath = {
  figureIds: lineageFigureIds,
  relationshipIds: lineageFigureIds
    .slice(1)
    .map((childId, index) => getParentEdgeId(getItemAt(lineageFigureIds, index), childId)),
};

function getDirection({ from, to }: PathLine): string {
  return `${Math.sign(to[0] - from[0])},${Math.sign(to[1] - from[1])}`;
}

function continuesLine(previous: PathLine, next: PathLine): boolean {
  const direction = getDirection(previous);
  return (
    getDirection(next) === direction &&
    getDirection({ from: previous.from, to: next.to }) === direction
  );
}

function getEdgeLines(relationshipId: string, startFigureId: string): PathLine[] {
  const points = [...getEdgePoints(relationshipId)];
  if (getRelationship(relationshipId).fromId !== startFigureId) points.reverse();
  return points.slice(1).map((to, index) => ({ from: getItemAt(points, index), to }));
}

/** Returns the lines of `path` in order, merging those that continue straight through a node. */
export function getPathLines({ figureIds, relationshipIds }: TreePath): PathLine[] {
  const lines: PathLine[] = [];
  let previous: PathLine | null = null;
  for (const [index, relationshipId] of relationshipIds.entries()) {
    if (relationshipId === null) {
      previous = null;
      continue;
    }
    for (const line of getEdgeLines(relationshipId, getItemAt(figureIds, index))) {
      if (previous && continuesLine(previous, line)) {
        previous.to = line.to;
      } else {
        lines.push(line);
        previous = line;
      }
    }
  }
  return lines;
}
