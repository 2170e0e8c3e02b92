import datasetJson from '../../data/dataset.json';

import type { Book, Dataset, Era, Figure, Relationship } from './types';

/** The dataset check validates the file against `Dataset` before every build. */
export const dataset = datasetJson as Dataset;

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function getRequired<Item>(itemsById: Map<string, Item>, kind: string, id: string): Item {
  const item = itemsById.get(id);
  if (item === undefined) throw new Error(`dataset has no ${kind} with id "${id}"`);
  return item;
}

const figuresById = indexById(dataset.figures);
const relationshipsById = indexById(dataset.relationships);
const erasById = indexById(dataset.eras);
const booksById = indexById(dataset.books);

export const lineageFigureIds = getRequired(
  indexById(dataset.lineagePaths),
  'lineage path',
  'adam_to_jesus',
).figureIds;

export function getFigure(id: string): Figure {
  return getRequired(figuresById, 'figure', id);
}

/** For ids in user data, which a device with another dataset version may have written. */
export function findFigure(id: string): Figure | undefined {
  return figuresById.get(id);
}

/** Skips the ids that this dataset version does not contain. */
export function getKnownFigures(figureIds: string[]): Figure[] {
  return figureIds.flatMap((id) => findFigure(id) ?? []);
}

export function getRelationship(id: string): Relationship {
  return getRequired(relationshipsById, 'relationship', id);
}

export function getEra(id: string): Era {
  return getRequired(erasById, 'era', id);
}

export function getBook(id: string): Book {
  return getRequired(booksById, 'book', id);
}

export function getFigureRelationships(figureId: string): Relationship[] {
  return dataset.relationships.filter(
    ({ fromId, toId }) => fromId === figureId || toId === figureId,
  );
}

export function getOtherFigureId(relationship: Relationship, figureId: string): string {
  return relationship.fromId === figureId ? relationship.toId : relationship.fromId;
}

export function hasNamesake(figure: Figure): boolean {
  return dataset.figures.some((other) => other.name === figure.name && other.id !== figure.id);
}
