// Usage: tsx scripts/dataset/check.ts [file]. Exits with status 1 when the dataset is invalid.
import path from 'node:path';

import { checkDataset } from './check-dataset';
import { DATASET_PATH, readDatasetFile } from './dataset-file';
import { loadScripture } from './scripture';

function checkFile(filePath: string): string[] {
  let input: unknown;
  try {
    input = readDatasetFile(filePath);
  } catch (error) {
    return [`unreadable as UTF-8 JSON: ${String(error)}`];
  }
  return checkDataset(input, loadScripture());
}

const filePath = process.argv[2] ?? path.relative(process.cwd(), DATASET_PATH);
const violations = checkFile(filePath);

if (violations.length === 0) {
  console.log(`${filePath} is valid`);
} else {
  console.error([`${filePath} is invalid:`, ...violations].join('\n  '));
  process.exitCode = 1;
}
