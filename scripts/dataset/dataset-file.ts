import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DATASET_PATH = path.resolve(__dirname, '../../data/dataset.json');

/** Parses `filePath` without validating it. `TextDecoder` drops a byte order mark. */
export function readDatasetFile(filePath: string): unknown {
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
}
