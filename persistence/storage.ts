import pLimit from 'p-limit';
import {type AccountStore, createAccountStore} from './AccountStore';
import {EntryStore} from './EntryStore';
import {loadDeviceKey, wipeStorage} from './lifecycle';
import {PhotoFiles} from './PhotoFiles';
import {PhotoRepository} from './PhotoRepository';
import {RecordRepository} from './RecordRepository';
import type {StorageContext, StorageServices} from './storageContext';
import {SyncQueue} from './SyncQueue';

export interface AppStorage {
  /**
   * Loads or creates the device key. Rejects with AppError
   * `keystoreUnavailable` or `deviceKeyMissing`, and may be called again.
   */
  open(): Promise<void>;
  records: RecordRepository;
  photos: PhotoRepository;
  /** For the sync engine only. */
  syncQueue: SyncQueue;
  /** For the sync engine only. */
  account: AccountStore;
  /** Removes nothing while an unreadable record may refer to any file. */
  removeUnreferencedPhotos(): Promise<void>;
  /**
   * Removes every entry, file and keystore item, and closes the storage. It
   * writes no tombstone and calls no listener. Stop the sync engine first.
   */
  wipe(): Promise<void>;
}

export function createStorage(services: StorageServices): AppStorage {
  const lock = pLimit(1);
  let deviceKey: Uint8Array | null = null;

  function getDeviceKey(): Uint8Array {
    if (!deviceKey) {
      throw new Error('storage is not open');
    }
    return deviceKey;
  }

  const context: StorageContext = {
    ...services,
    getDeviceKey,
    runExclusive: task =>
      lock(() => {
        getDeviceKey();
        return task();
      }),
  };
  const entries = new EntryStore(context);
  const files = new PhotoFiles(context);
  const photos = new PhotoRepository(context, files);

  return {
    open: () =>
      lock(async () => {
        deviceKey ??= await loadDeviceKey(services);
      }),
    records: new RecordRepository(context, entries, files, photos),
    photos,
    syncQueue: new SyncQueue(context, entries, files),
    account: createAccountStore(context),
    removeUnreferencedPhotos: () =>
      context.runExclusive(async () => {
        const summaries = await entries.getSummaries();
        if (summaries.every(({unreadableCause}) => unreadableCause === null)) {
          const referencedIds = summaries.flatMap(summary =>
            summary.photos.map(({id}) => id),
          );
          await files.removeAllExcept(new Set(referencedIds));
        }
      }),
    wipe: () =>
      lock(() => {
        deviceKey = null;
        entries.clearCache();
        return wipeStorage(services);
      }),
  };
}
