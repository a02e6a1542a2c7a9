import { clamp } from './scalar';

/** Returns `items[index]`, with `index` clamped to the bounds of the array. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(index, 0, items.length - 1)];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}
