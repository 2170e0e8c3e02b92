import type { Dataset, GenealogyEntry, VerseRef } from '@/dataset/types';

import { containsName, formatVerseRef, getPassageText, type Scripture } from '../scripture';

import { CITATION_EXCEPTIONS } from './citation-exceptions';
import { listGenealogyNames } from './record-lists';
import { getAdjacentPairs, getFigureNames, getRecord, isParentOf } from './rule';

const MATTHEW_PASSAGE: VerseRef = { book: 'MAT', chapter: 1, verseStart: 2, verseEnd: 16 };
const MATTHEW_NAME_PATTERN = /(?<=^|father of (?:King )?|was born )(?!King)[A-Z]\w+/g;
const LUKE_PASSAGE: VerseRef = { book: 'LUK', chapter: 3, verseStart: 23, verseEnd: 38 };
const LUKE_NAME_PATTERN = /(?<=^| of )(?!God)[A-Z]\w+/g;
const GROUP_GENERATION_COUNT = 14;

function compareNames(
  listName: string,
  entries: GenealogyEntry[],
  expectedNames: string[],
): string[] {
  const index = entries.findIndex(({ name }, entryIndex) => name !== expectedNames[entryIndex]);
  if (index >= 0) {
    return [
      `${entries[index]?.id}: the passage has ${expectedNames[index] ?? 'no name'} at index ${index}`,
    ];
  }
  return entries.length === expectedNames.length
    ? []
    : [`${listName}: expected ${expectedNames.length} entries, found ${entries.length}`];
}

/** Each list must have exactly the names of its passage, from the earliest generation. */
export function checkGenealogySequences({ genealogies }: Dataset, scripture: Scripture): string[] {
  const extractNames = (passage: VerseRef, pattern: RegExp): string[] =>
    getPassageText(scripture, 'web', [passage]).match(pattern) ?? [];
  return [
    ...compareNames(
      'matthew',
      genealogies.matthew,
      extractNames(MATTHEW_PASSAGE, MATTHEW_NAME_PATTERN),
    ),
    ...compareNames(
      'luke',
      genealogies.luke,
      extractNames(LUKE_PASSAGE, LUKE_NAME_PATTERN).reverse(),
    ),
  ];
}

export function checkGenealogyVerses(dataset: Dataset, scripture: Scripture): string[] {
  return listGenealogyNames(dataset)
    .filter(
      ({ name, verseRef }) => !containsName(getPassageText(scripture, 'web', [verseRef]), name),
    )
    .map(({ id, name, verseRef }) => `${id}: ${formatVerseRef(verseRef)} does not name ${name}`);
}

/** A linked figure must bear the entry's name and appear in the entry's book. */
export function checkGenealogyLinks(dataset: Dataset): string[] {
  return listGenealogyNames(dataset).flatMap(({ id, name, verseRef, figureId }) => {
    if (figureId === null) {
      return [];
    }
    const figure = getRecord(dataset.figures, figureId);
    const hasName =
      getFigureNames(figure).includes(name) ||
      CITATION_EXCEPTIONS.some(
        (exception) => exception.figureId === figureId && exception.wording === name,
      );
    return hasName && figure.books.includes(verseRef.book)
      ? []
      : [`${id}: ${figureId} is not the ${name} of ${formatVerseRef(verseRef)}`];
  });
}

/** Linked figures must follow the lineage path in order, which rejects a link to a namesake. */
export function checkGenealogyLinkOrder({ genealogies, lineagePaths }: Dataset): string[] {
  const pathIds = lineagePaths.flatMap(({ figureIds }) => figureIds);
  return [genealogies.matthew, genealogies.luke].flatMap((entries) => {
    const links = entries.flatMap((entry) =>
      [...(entry.omittedBefore ?? []), entry].flatMap(({ figureId }) =>
        figureId === null ? [] : [{ id: entry.id, figureId, pathIndex: pathIds.indexOf(figureId) }],
      ),
    );
    return getAdjacentPairs(links)
      .filter(([previous, link]) => link.pathIndex <= previous.pathIndex)
      .map(
        ([previous, link]) =>
          `${link.id}: ${link.figureId} is not after ${previous.figureId} in the path`,
      );
  });
}

export function checkGenealogyMothers(dataset: Dataset): string[] {
  return dataset.genealogies.matthew.flatMap(({ id, figureId, mother }) =>
    figureId && mother?.figureId && !isParentOf(dataset, mother.figureId, figureId)
      ? [`${id}: no parent_child edge from ${mother.figureId} to ${figureId}`]
      : [],
  );
}

export function checkGenealogyAlignment({ genealogies }: Dataset): string[] {
  return genealogies.luke.flatMap(({ id, name, figureId, matthewEntryId }) => {
    if (matthewEntryId === undefined) {
      return [];
    }
    const matthewEntry = getRecord(genealogies.matthew, matthewEntryId);
    const isMatch =
      figureId === null ? name === matthewEntry.name : figureId === matthewEntry.figureId;
    return isMatch ? [] : [`${id}: does not correspond to ${matthewEntryId}`];
  });
}

export function checkMatthewGroups({ genealogies }: Dataset): string[] {
  const entryIds = genealogies.matthew.map(({ id }) => id);
  return genealogies.matthewGroups.flatMap(({ title, firstEntryId, lastEntryId }) => {
    const entryCount = entryIds.indexOf(lastEntryId) - entryIds.indexOf(firstEntryId) + 1;
    return entryCount === GROUP_GENERATION_COUNT
      ? []
      : [`${title}: expected ${GROUP_GENERATION_COUNT} entries, found ${entryCount}`];
  });
}
