/** The number of entries that one key-value call reads or writes. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    {length: Math.ceil(items.length / BATCH_SIZE)},
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
