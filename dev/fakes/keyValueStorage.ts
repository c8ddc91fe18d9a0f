import type {KeyValueStorage} from '../../services/storage';
import {createStorageFaults, type StorageFaults} from './storageFaults';

/** SQLite's limit on bound variables, up to Android 11. */
const MAX_SET_MANY_ENTRIES = 999;

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored data. Editing it bypasses `faults` and `writeCount`. */
  entries: Map<string, string>;
  faults: StorageFaults;
  /** Completed writes and removals. */
  writeCount: number;
  dump(): Record<string, string>;
}

export function createFakeKeyValueStorage(
  faults: StorageFaults = createStorageFaults(),
): FakeKeyValueStorage {
  const entries = new Map<string, string>();

  async function setMany(values: Record<string, string>): Promise<void> {
    const entryCount = Object.keys(values).length;
    if (entryCount > MAX_SET_MANY_ENTRIES) {
      throw new RangeError(
        `entryCount ${entryCount} exceeds MAX_SET_MANY_ENTRIES ${MAX_SET_MANY_ENTRIES}`,
      );
    }
    await faults.checkWrite('store');
    Object.entries(values).forEach(([key, value]) => entries.set(key, value));
    storage.writeCount += 1;
  }

  async function removeMany(keys: string[]): Promise<void> {
    await faults.checkWrite('remove');
    keys.forEach(key => entries.delete(key));
    storage.writeCount += 1;
  }

  const storage: FakeKeyValueStorage = {
    entries,
    faults,
    writeCount: 0,
    dump: () => Object.fromEntries(entries),
    getItem: async key => entries.get(key) ?? null,
    setItem: (key, value) => setMany({[key]: value}),
    removeItem: key => removeMany([key]),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany,
    removeMany,
    getAllKeys: async () => [...entries.keys()],
  };
  return storage;
}
