import { dataset, getFigure, getFigureRelationships, getOtherFigureId } from '@/dataset/dataset';
import type { Relationship } from '@/dataset/types';

/** Where relationships form a cycle, the diagram draws those that come first in this list. */
const EDGE_PRIORITY = [
  'father',
  'spouse',
  'mother',
  'forerunner',
  'teacher_disciple',
  'sibling',
  'in_law',
  'companion',
] as const;

function getPriority({ type, fromId }: Relationship): number {
  if (type !== 'parent_child') return EDGE_PRIORITY.indexOf(type);
  return EDGE_PRIORITY.indexOf(getFigure(fromId).sex === 'male' ? 'father' : 'mother');
}

function sortByPriority(edges: Relationship[]): Relationship[] {
  return [...edges].sort((first, second) => getPriority(first) - getPriority(second));
}

function getEndpointIds(edges: Relationship[]): string[] {
  return edges.flatMap(({ fromId, toId }) => [fromId, toId]);
}

function isBetween(edge: Relationship, figureIds: string[]): boolean {
  return figureIds.includes(edge.fromId) && figureIds.includes(edge.toId);
}

/** Kruskal's algorithm: keeps each edge that closes no cycle with the edges before it. */
function removeCycles(edges: Relationship[]): Relationship[] {
  const parentIds = new Map<string, string>();
  const findRootId = (id: string): string => {
    const parentId = parentIds.get(id);
    return parentId === undefined ? id : findRootId(parentId);
  };
  return edges.filter(({ fromId, toId }) => {
    const [fromRootId, toRootId] = [findRootId(fromId), findRootId(toId)];
    if (fromRootId === toRootId) return false;
    parentIds.set(toRootId, fromRootId);
    return true;
  });
}

/** Removes the edges that are on no path between two of `requiredIds`. */
function pruneLeaves(edges: Relationship[], requiredIds: string[]): Relationship[] {
  const endpointIds = getEndpointIds(edges);
  const isRemovable = (id: string): boolean =>
    !requiredIds.includes(id) && endpointIds.indexOf(id) === endpointIds.lastIndexOf(id);
  const remaining = edges.filter(({ fromId, toId }) => !isRemovable(fromId) && !isRemovable(toId));
  return remaining.length === edges.length ? edges : pruneLeaves(remaining, requiredIds);
}

/** Finds the figures on the paths between `memberIds`, such as Jesus between two apostles. */
function findConnectingIds(memberIds: string[]): string[] {
  // A forerunner can precede by centuries, so that edge never leads to a connecting figure.
  const edges = sortByPriority(dataset.relationships).filter(
    (edge) => edge.type !== 'forerunner' || isBetween(edge, memberIds),
  );
  // A direct edge makes connecting figures unnecessary, unless it would hide a family line.
  const directEdges = edges.filter(
    (edge) => edge.type !== 'forerunner' && edge.type !== 'in_law' && isBetween(edge, memberIds),
  );
  return getEndpointIds(pruneLeaves(removeCycles([...directEdges, ...edges]), memberIds));
}

function spanFigures(figureIds: string[]): Relationship[] {
  const edges = dataset.relationships.filter((edge) => isBetween(edge, figureIds));
  return removeCycles(sortByPriority(edges));
}

/**
 * Selects relationships without a cycle that connect `memberIds` wherever the dataset allows.
 * A single member is connected to its direct relatives instead.
 */
export function findSpanningForest(memberIds: string[]): Relationship[] {
  const [firstId] = memberIds;
  if (firstId !== undefined && memberIds.length === 1) {
    const edges = getFigureRelationships(firstId);
    return spanFigures([firstId, ...edges.map((edge) => getOtherFigureId(edge, firstId))]);
  }
  return pruneLeaves(spanFigures([...memberIds, ...findConnectingIds(memberIds)]), memberIds);
}
