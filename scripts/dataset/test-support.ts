import type { Dataset, VerseRef } from '@/dataset/types';

import { checkDataset } from './check-dataset';
import { DATASET_PATH, readDatasetFile } from './dataset-file';
import { getRecord } from './rules/rule';
import { loadScripture } from './scripture';

const scripture = loadScripture();

/** Returns the violations in a copy of the bundled dataset after `edit` has mutated it. */
export function checkEditedDataset(edit: (dataset: Dataset) => unknown): string[] {
  const dataset = readDatasetFile(DATASET_PATH) as Dataset;
  edit(dataset);
  return checkDataset(dataset, scripture);
}

type ListName = 'figures' | 'relationships' | 'familyLinks' | 'eras' | 'books' | 'starterLessons';

/** Returns the violations after assigning `fields` to the record of `listName` that has `id`. */
export function checkEditedRecord(listName: ListName, id: string, fields: object): string[] {
  return checkEditedDataset((dataset) =>
    Object.assign(getRecord<{ id: string }>(dataset[listName], id), fields),
  );
}

export function createVerseRef(
  book: string,
  chapter: number,
  verseStart: number,
  verseEnd: number | null = null,
): VerseRef {
  return { book, chapter, verseStart, verseEnd };
}
