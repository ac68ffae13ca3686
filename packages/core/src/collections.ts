/** Groups `items` by key, preserving their order within each group. */
export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function chunkItems<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_item, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function getFirstItem<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error("Expected `items` to be non-empty");
  return item;
}
