/** Keeps the first item for each key. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemsByKey.has(getKey(item))) {
      itemsByKey.set(getKey(item), item);
    }
  }
  return [...itemsByKey.values()];
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({length: chunkCount}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
