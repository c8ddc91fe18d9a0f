import {
  createStore,
  del,
  delMany,
  get,
  keys,
  promisifyRequest,
  set,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type {KeyValueStorage} from '../../../services/storage';

/** One range read, which is much faster than one request per key. */
async function readKeyRange(
  store: UseStore,
  entryKeys: string[],
): Promise<Map<IDBValidKey, string>> {
  if (entryKeys.length === 0) {
    return new Map();
  }
  const sortedKeys = [...entryKeys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [foundKeys, values] = await store('readonly', objectStore =>
    Promise.all([
      promisifyRequest(objectStore.getAllKeys(range)),
      promisifyRequest<string[]>(objectStore.getAll(range)),
    ]),
  );
  return new Map(foundKeys.map((key, index) => [key, values[index]]));
}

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
      const values = await readKeyRange(store, entryKeys);
      return Object.fromEntries(
        entryKeys.map(key => [key, values.get(key) ?? null]),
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
