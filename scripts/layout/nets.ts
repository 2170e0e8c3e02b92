import type { SourceRelationship } from './layout-source';

/**
 * Returns the id of the relationship's net. Edges of one net merge into one connector, and edges
 * of different nets never touch, except to cross. A net is the children of one set of parents,
 * the forerunners of one figure, or the disciples of one teacher. Any other edge is its own net.
 */
export function getNetId(
  relationship: SourceRelationship,
  relationships: SourceRelationship[],
): string {
  const { id, type, fromId, toId } = relationship;
  switch (type) {
    case 'parent_child': {
      const parentIds = relationships
        .filter((other) => other.type === 'parent_child' && other.toId === toId)
        .map((other) => other.fromId);
      return `${type}:${parentIds.sort().join('+')}`;
    }
    case 'forerunner':
      return `${type}:${toId}`;
    case 'teacher_disciple':
      return `${type}:${fromId}`;
    default:
      return `${type}:${id}`;
  }
}
