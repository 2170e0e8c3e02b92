import { getFigureRelationships, getRelationship, lineageFigureIds } from '@/dataset/dataset';
import type { Point } from '@/dataset/layout-types';

import { getItemAt } from '../get-item-at';
import { getEdgePoints } from '../tree-layout';

/** `relationshipIds[i]` joins `figureIds[i]` and `figureIds[i + 1]`. */
export interface TreePath {
  figureIds: string[];
  relationshipIds: string[];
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

/** Returns the lines of `path` in order, merging those that continue straight through a node. */
export function getPathLines({ figureIds, relationshipIds }: TreePath): PathLine[] {
  const edgeLines = relationshipIds.flatMap((relationshipId, index) => {
    const points = [...getEdgePoints(relationshipId)];
    if (getRelationship(relationshipId).fromId !== figureIds[index]) points.reverse();
    return points.slice(1).map((to, pointIndex) => ({ from: getItemAt(points, pointIndex), to }));
  });

  const lines: PathLine[] = [];
  for (const line of edgeLines) {
    const previous = lines.at(-1);
    if (previous && continuesLine(previous, line)) previous.to = line.to;
    else lines.push(line);
  }
  return lines;
}
