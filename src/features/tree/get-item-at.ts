/** Like `items.at(index)`, for an index that must exist. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined)
    throw new RangeError(`index ${index} is outside a list of ${items.length} items`);
  return item;
}
