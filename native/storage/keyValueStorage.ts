import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../../services/storage';
import {throwWriteError} from '../files/diskSpace';

/** SQLite's limit on the variables of a statement, up to Android 11. */
const MAX_KEYS_PER_STATEMENT = 999;

// A named database is SQLite on both platforms. The default export is not
// transactional on iOS, and there it caches a value whose write failed.
const storage = createAsyncStorage('morral');

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_STATEMENT) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_STATEMENT));
  }
  return batches;
}

export const keyValueStorage: KeyValueStorage = {
  getItem: key => storage.getItem(key),
  setItem: (key, value) => storage.setItem(key, value).catch(throwWriteError),
  removeItem: key => storage.removeItem(key).catch(throwWriteError),
  async getMany(keys) {
    const results = await Promise.all(
      splitIntoBatches(keys).map(batch => storage.getMany(batch)),
    );
    return Object.assign({}, ...results);
  },
  setMany: entries => storage.setMany(entries).catch(throwWriteError),
  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await storage.removeMany(batch).catch(throwWriteError);
    }
  },
  getAllKeys: () => storage.getAllKeys(),
};
