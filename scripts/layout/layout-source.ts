import type { Figure, Relationship } from '../../src/dataset/types';

export type SourceRelationship = Pick<Relationship, 'id' | 'fromId' | 'toId' | 'type'>;

/** The part of the dataset that determines the layout. */
export interface LayoutSource {
  figures: Pick<Figure, 'id' | 'eraId'>[];
  relationships: SourceRelationship[];
}
