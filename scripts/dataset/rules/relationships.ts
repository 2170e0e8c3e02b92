import {
  type Dataset,
  type Relationship,
  RELATIONSHIP_QUALIFIERS,
  type RelationshipType,
} from '@/dataset/types';

import { findDuplicates, getAdjacentPairs, getRecord, isParentOf } from './rule';

const TYPES_REQUIRING_QUALIFIER: RelationshipType[] = ['forerunner', 'in_law'];

export function checkDuplicateEdges({ relationships }: Dataset): string[] {
  const getKey = ({ type, fromId, toId }: Relationship): string =>
    [type, ...[fromId, toId].sort()].join(':');
  return findDuplicates(relationships, getKey).map(
    ({ id, type, fromId, toId }) => `${id}: duplicate ${type} edge between ${fromId} and ${toId}`,
  );
}

export function checkSelfEdges({ relationships }: Dataset): string[] {
  return relationships
    .filter(({ fromId, toId }) => fromId === toId)
    .map(({ id }) => `${id}: fromId equals toId`);
}

export function checkQualifiers({ relationships }: Dataset): string[] {
  return relationships.flatMap(({ id, type, qualifier }) => {
    const acceptedQualifiers: readonly string[] = RELATIONSHIP_QUALIFIERS[type];
    if (qualifier === undefined) {
      return TYPES_REQUIRING_QUALIFIER.includes(type)
        ? [`${id}: ${type} requires a qualifier`]
        : [];
    }
    return acceptedQualifiers.includes(qualifier)
      ? []
      : [`${id}: ${type} does not accept qualifier "${qualifier}"`];
  });
}

function findDescendantIds(parentEdges: Relationship[], ancestorId: string): Set<string> {
  const figureIds = new Set([ancestorId]);
  // A Set's iterator also visits the values added during iteration.
  for (const figureId of figureIds) {
    parentEdges
      .filter(({ fromId }) => fromId === figureId)
      .forEach(({ toId }) => figureIds.add(toId));
  }
  return figureIds;
}

export function checkParentCycles({ relationships }: Dataset): string[] {
  const parentEdges = relationships.filter(({ type }) => type === 'parent_child');
  return parentEdges
    .filter(({ fromId, toId }) => findDescendantIds(parentEdges, toId).has(fromId))
    .map(({ id }) => `${id}: part of a parent cycle`);
}

export function checkParentSiblingConflicts(dataset: Dataset): string[] {
  return dataset.relationships
    .filter(({ type }) => type === 'sibling')
    .filter(
      ({ fromId, toId }) => isParentOf(dataset, fromId, toId) || isParentOf(dataset, toId, fromId),
    )
    .map(({ id, fromId, toId }) => `${id}: ${fromId} and ${toId} are also parent and child`);
}

export function checkLineagePaths(dataset: Dataset): string[] {
  return dataset.lineagePaths.flatMap(({ id, figureIds }) => [
    ...(figureIds[0] === 'adam' && figureIds.at(-1) === 'jesus'
      ? []
      : [`${id}: must start with adam and end with jesus`]),
    ...getAdjacentPairs(figureIds)
      .filter(([parentId, childId]) => !isParentOf(dataset, parentId, childId))
      .map(([parentId, childId]) => `${id}: no parent_child edge from ${parentId} to ${childId}`),
    ...figureIds
      .filter((figureId) => !getRecord(dataset.figures, figureId).isFree)
      .map((figureId) => `${id}: ${figureId} must be free`),
  ]);
}
