/** The number of entries that one key-value call reads or writes. */
const DEFAULT_BATCH_SIZE = 500;

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number = DEFAULT_BATCH_SIZE,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
