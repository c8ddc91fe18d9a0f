import type {SecureStorage} from '../../services/storage';
import {
  createKeystoreError,
  createStorageFaults,
  type StorageFaults,
} from './storageFaults';

export interface FakeSecureStorage extends SecureStorage {
  /** The stored items. Clearing it simulates a lost keystore. */
  entries: Map<string, string>;
  /** Completed writes and removals. */
  writeCount: number;
  dump(): Record<string, string>;
}

export function createFakeSecureStorage(
  faults: StorageFaults = createStorageFaults(),
): FakeSecureStorage {
  const entries = new Map<string, string>();
  const storage: FakeSecureStorage = {
    entries,
    writeCount: 0,
    dump: () => Object.fromEntries(entries),
    async getItem(key) {
      if (faults.isKeystoreUnavailable) {
        throw createKeystoreError();
      }
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      await faults.checkWrite('keystore');
      entries.set(key, value);
      storage.writeCount += 1;
    },
    async removeItem(key) {
      await faults.checkWrite('keystore');
      entries.delete(key);
      storage.writeCount += 1;
    },
  };
  return storage;
}
