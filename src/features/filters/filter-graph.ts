import { dataset } from '@/dataset/dataset';
import { RELATIONSHIP_TYPES, type RelationshipType } from '@/dataset/types';

/** An empty list does not restrict the graph. */
export interface Filters {
  types: RelationshipType[];
  eraIds: string[];
}

export interface FilteredGraph {
  /** The figures of the selected eras. All others are hidden. */
  visibleFigureIds: ReadonlySet<string>;
  /** The visible figures that are not dimmed. */
  matchingFigureIds: ReadonlySet<string>;
  relationshipIds: ReadonlySet<string>;
}

export const NO_FILTERS: Filters = { types: [], eraIds: [] };

function restrictsTypes({ types }: Filters): boolean {
  return types.length > 0 && types.length < RELATIONSHIP_TYPES.length;
}

function restrictsEras({ eraIds }: Filters): boolean {
  return eraIds.length > 0 && eraIds.length < dataset.eras.length;
}

export function hasActiveFilters(filters: Filters): boolean {
  return restrictsTypes(filters) || restrictsEras(filters);
}

/**
 * `eraIds` hides the figures of other eras with their relationships. `types` hides the other
 * relationships, and a figure left without one no longer matches.
 */
export function filterGraph(filters: Filters): FilteredGraph {
  const visibleFigureIds = new Set(
    dataset.figures
      .filter(({ eraId }) => !restrictsEras(filters) || filters.eraIds.includes(eraId))
      .map(({ id }) => id),
  );
  const relationships = dataset.relationships
    .filter(({ fromId, toId }) => visibleFigureIds.has(fromId) && visibleFigureIds.has(toId))
    .filter(({ type }) => !restrictsTypes(filters) || filters.types.includes(type));
  const relatedFigureIds = new Set(relationships.flatMap(({ fromId, toId }) => [fromId, toId]));
  return {
    visibleFigureIds,
    matchingFigureIds: restrictsTypes(filters) ? relatedFigureIds : visibleFigureIds,
    relationshipIds: new Set(relationships.map(({ id }) => id)),
  };
}

export const FULL_GRAPH = filterGraph(NO_FILTERS);
