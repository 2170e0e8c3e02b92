import type { Dataset } from '@/dataset/types';

import { CANON } from '../../translations/canon';

import { listGenealogyEntries, listGenealogyNames } from './record-lists';
import { findDuplicates } from './rule';

const EXPECTED_FIGURE_COUNT = 152;
const OLD_TESTAMENT_BOOK_COUNT = 39;

export function checkFigureCount({ figures }: Dataset): string[] {
  return figures.length === EXPECTED_FIGURE_COUNT
    ? []
    : [`figures: expected ${EXPECTED_FIGURE_COUNT} records, found ${figures.length}`];
}

export function checkUniqueIds(dataset: Dataset): string[] {
  const { figures, relationships, eras, starterLessons, genealogies } = dataset;
  const collections: { id: string }[][] = [
    figures,
    relationships,
    dataset.familyLinks,
    eras,
    starterLessons,
    genealogies.notes,
    listGenealogyEntries(dataset),
  ];
  return collections
    .flatMap((records) => findDuplicates(records, ({ id }) => id))
    .map(({ id }) => `${id}: duplicate id`);
}

export function checkBooks({ books }: Dataset): string[] {
  if (books.length !== CANON.length) {
    return [`books: expected ${CANON.length} records, found ${books.length}`];
  }
  return books.flatMap(({ id, order, testament }, index) => {
    const expectedTestament = index < OLD_TESTAMENT_BOOK_COUNT ? 'old' : 'new';
    const expected = `${CANON[index]?.id}, order ${index + 1}, testament ${expectedTestament}`;
    return `${id}, order ${order}, testament ${testament}` === expected
      ? []
      : [`${id}: expected book ${expected}`];
  });
}

type IdCheck = (recordId: string, referencedIds: (string | null | undefined)[]) => string[];

function createIdCheck(kind: string, records: { id: string }[]): IdCheck {
  const knownIds = new Set(records.map(({ id }) => id));
  return (recordId, referencedIds) =>
    referencedIds
      .filter((id) => typeof id === 'string' && !knownIds.has(id))
      .map((id) => `${recordId}: unknown ${kind} id "${id}"`);
}

export function checkReferencedIds(dataset: Dataset): string[] {
  const { figures, relationships, lineagePaths, starterLessons, lifespans, genealogies } = dataset;
  const checkFigureIds = createIdCheck('figure', figures);
  const checkEraIds = createIdCheck('era', dataset.eras);
  const checkBookIds = createIdCheck('book', dataset.books);
  const checkEntryIds = createIdCheck('genealogy entry', listGenealogyEntries(dataset));
  const checkMatthewIds = createIdCheck('Matthew entry', genealogies.matthew);
  return [
    figures.map(({ id, eraId }) => checkEraIds(id, [eraId])),
    figures.map(({ id, books }) => checkBookIds(id, books)),
    relationships.map(({ id, fromId, toId }) => checkFigureIds(id, [fromId, toId])),
    dataset.familyLinks.map(({ id, fromId, toId }) => checkFigureIds(id, [fromId, toId])),
    lineagePaths.map(({ id, figureIds }) => checkFigureIds(id, figureIds)),
    starterLessons.map(({ id, figureIds }) => checkFigureIds(id, figureIds)),
    lifespans.map(({ figureId }) => checkFigureIds('lifespans', [figureId])),
    listGenealogyNames(dataset).map(({ id, figureId }) => checkFigureIds(id, [figureId])),
    genealogies.luke.map(({ id, matthewEntryId }) => checkMatthewIds(id, [matthewEntryId])),
    genealogies.notes.map(({ id, entryId }) => checkEntryIds(id, [entryId])),
    genealogies.matthewGroups.map(({ title, firstEntryId, lastEntryId }) =>
      checkMatthewIds(title, [firstEntryId, lastEntryId]),
    ),
  ].flat(2);
}
