import type { Figure, Relationship } from '@/dataset/types';

import { DATASET_PATH, readDatasetFile } from '../dataset-file';
import { getRecord } from '../rules/rule';
import { datasetSchema } from '../schema';

export const dataset = datasetSchema.parse(readDatasetFile(DATASET_PATH));

export function getFigure(id: string): Figure {
  return getRecord(dataset.figures, id);
}

/** Returns the edges that join the two figures in either direction. */
export function findEdges(firstId: string, secondId: string): Relationship[] {
  return dataset.relationships.filter(({ fromId, toId }) =>
    [firstId, secondId].every((id) => id === fromId || id === toId),
  );
}
