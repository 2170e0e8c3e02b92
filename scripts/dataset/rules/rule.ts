import type { Dataset, Figure } from '@/dataset/types';

import type { Scripture } from '../scripture';

/** Returns one message per violation. Each starts with the id of the record at fault. */
export type Rule = (dataset: Dataset, scripture: Scripture) => string[];

/** Returns the record with `id`. Only for rules that run after `checkReferencedIds` has passed. */
export function getRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (record === undefined) {
    throw new Error(`No record has id "${id}"`);
  }
  return record;
}

export function getFigureNames(figure: Figure): string[] {
  return [figure.name, ...figure.alternateNames];
}

export function isParentOf(dataset: Dataset, parentId: string, childId: string): boolean {
  return dataset.relationships.some(
    ({ type, fromId, toId }) => type === 'parent_child' && fromId === parentId && toId === childId,
  );
}

/** Returns every item whose key an earlier item already has. */
export function findDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) < index);
}

/** Returns `[previous, current]` for each item after the first. */
export function getAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
