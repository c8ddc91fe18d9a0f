/** With a conflict copy of each record, this stays within `setMany`'s 999. */
const DEFAULT_BATCH_SIZE = 250;

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number = DEFAULT_BATCH_SIZE,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
