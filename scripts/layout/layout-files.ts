import { readFileSync } from 'node:fs';

import type { TreeLayout } from '../../src/dataset/layout-types';
import type { Dataset } from '../../src/dataset/types';

import { type Grid, gridSchema } from './grid';

/** Paths are relative to the project root, where npm runs scripts and tests. */
const DATASET_PATH = 'data/dataset.json';
const GRID_PATH = 'data/tree-grid.json';
export const LAYOUT_PATH = 'data/tree-layout.json';

export function readDataset(): Dataset {
  return JSON.parse(readFileSync(DATASET_PATH, 'utf8')) as Dataset;
}

export function readLayout(): TreeLayout {
  return JSON.parse(readFileSync(LAYOUT_PATH, 'utf8')) as TreeLayout;
}

export function readGrid(): Grid {
  return gridSchema.parse(JSON.parse(readFileSync(GRID_PATH, 'utf8')));
}
