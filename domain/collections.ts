export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function findById<Item extends { id: string }>(items: readonly Item[], id: string): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Replaces the item that has the id of `newItem`, keeping its index, or appends `newItem`. */
export function upsertById<Item extends { id: string }>(items: readonly Item[], newItem: Item): Item[] {
  return findById(items, newItem.id)
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

export function removeById<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function listUnique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Sorts a copy by descending score. Ties keep their order. */
export function rankByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ item }) => item);
}

/** Compares by code unit, so that the order does not depend on the device's locale. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Adds `value` if it is absent, and removes it if it is present. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
