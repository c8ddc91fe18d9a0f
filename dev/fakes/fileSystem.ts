import {AppError} from '../../domain/errors';
import type {FileStore, FileSystem} from '../../services/storage';
import {createStorageFaults, type StorageFaults} from './storageFaults';

const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;

export interface FakeFileStore extends FileStore {
  /** Bytes by path. Editing it bypasses the faults and the counters. */
  entries: Map<string, Uint8Array>;
  readCount: number;
  /** Completed writes and removals. */
  writeCount: number;
  dump(): Record<string, Uint8Array>;
}

export interface FakeFileSystem extends FileSystem {
  files: FakeFileStore;
  temporaryFiles: FakeFileStore;
  freeBytes: number;
}

function createFakeFileStore(
  faults: StorageFaults = createStorageFaults(),
): FakeFileStore {
  const entries = new Map<string, Uint8Array>();

  function getBytes(path: string): Uint8Array {
    const bytes = entries.get(path);
    if (!bytes) {
      throw new AppError('fileNotFound', `No file at path ${path}`);
    }
    return bytes;
  }

  function getDescendants(directory: string): string[] {
    const prefix = directory === '' ? '' : `${directory}/`;
    return [...entries.keys()].filter(path => path.startsWith(prefix));
  }

  async function readRange(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    store.readCount += 1;
    return getBytes(path).slice(offset, offset + length);
  }

  const store: FakeFileStore = {
    entries,
    readCount: 0,
    writeCount: 0,
    dump: () => Object.fromEntries(entries),
    read: path => readRange(path, 0, Infinity),
    readRange,
    async write(path, bytes) {
      await faults.checkWrite('store');
      entries.set(path, new Uint8Array(bytes));
      store.writeCount += 1;
    },
    async append(path, bytes) {
      await faults.checkWrite('store');
      const existing = getBytes(path);
      const combined = new Uint8Array(existing.length + bytes.length);
      combined.set(existing);
      combined.set(bytes, existing.length);
      entries.set(path, combined);
      store.writeCount += 1;
    },
    getSize: async path => entries.get(path)?.length ?? null,
    async list(directory) {
      const depth = directory === '' ? 0 : directory.split('/').length;
      const names = getDescendants(directory).map(
        path => path.split('/')[depth],
      );
      return [...new Set(names)];
    },
    async remove(path) {
      await faults.checkWrite('remove');
      [path, ...getDescendants(path)].forEach(key => entries.delete(key));
      store.writeCount += 1;
    },
  };
  return store;
}

export function createFakeFileSystem(
  faults: StorageFaults = createStorageFaults(),
): FakeFileSystem {
  const fileSystem: FakeFileSystem = {
    files: createFakeFileStore(faults),
    temporaryFiles: createFakeFileStore(faults),
    freeBytes: DEFAULT_FREE_BYTES,
    clearTemporaryFiles: async () => fileSystem.temporaryFiles.entries.clear(),
    getFreeBytes: async () => (faults.isDiskFull ? 0 : fileSystem.freeBytes),
  };
  return fileSystem;
}
