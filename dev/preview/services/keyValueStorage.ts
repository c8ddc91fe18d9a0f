import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';
import type {KeyValueStorage} from '../../../services/storage';

/** `assertWritable` runs before each write, and throws to simulate a full disk. */
export function createKeyValueStorage(
  name: string,
  assertWritable: () => void,
): KeyValueStorage {
  const store = createStore(`morral-${name}`, 'entries');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    async setItem(key, value) {
      assertWritable();
      await set(key, value, store);
    },
    removeItem: key => del(key, store),
    async getMany(entryKeys) {
      const values = await getMany<string | undefined>(entryKeys, store);
      return Object.fromEntries(
        entryKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(entries) {
      assertWritable();
      await setMany(Object.entries(entries), store);
    },
    removeMany: entryKeys => delMany(entryKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}
