import {createStore, promisifyRequest} from 'idb-keyval';
import {AppError} from '../../../domain/errors';
import type {FileStore} from '../../../services/storage';

/** A file is stored in chunks, so `append` and `readRange` touch only a part. */
const MAX_CHUNK_BYTES = 128 * 1024;

type ChunkKey = [path: string, endOffset: number];

interface Chunk {
  startOffset: number;
  bytes: Uint8Array;
}

function getFileRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

function getPrefix(directory: string): string {
  return directory === '' ? '' : `${directory}/`;
}

function getDirectoryRange(directory: string): IDBKeyRange {
  const prefix = getPrefix(directory);
  return IDBKeyRange.bound([prefix], [`${prefix}\uffff`]);
}

async function getFileSize(
  store: IDBObjectStore,
  path: string,
): Promise<number | null> {
  const cursor = await promisifyRequest(
    store.openKeyCursor(getFileRange(path), 'prev'),
  );
  return cursor ? (cursor.key as ChunkKey)[1] : null;
}

async function requireFileSize(
  store: IDBObjectStore,
  path: string,
): Promise<number> {
  const size = await getFileSize(store, path);
  if (size === null) {
    throw new AppError('fileNotFound', `path ${path} does not exist`);
  }
  return size;
}

function putChunks(
  store: IDBObjectStore,
  [path, fileSize]: ChunkKey,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
    const chunk: Chunk = {
      startOffset: fileSize + offset,
      bytes: bytes.slice(offset, offset + MAX_CHUNK_BYTES),
    };
    store.put(chunk, [path, chunk.startOffset + chunk.bytes.length]);
  }
  return promisifyRequest(store.transaction);
}

async function readChunks(
  store: IDBObjectStore,
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const endOffset = Math.min(
    offset + length,
    await requireFileSize(store, path),
  );
  const result = new Uint8Array(Math.max(endOffset - offset, 0));
  const range = IDBKeyRange.bound(
    [path, offset],
    [path, offset + result.length + MAX_CHUNK_BYTES],
  );
  const chunks = await promisifyRequest<Chunk[]>(store.getAll(range));
  for (const {startOffset, bytes} of chunks) {
    if (startOffset < endOffset) {
      result.set(
        bytes.subarray(
          Math.max(offset - startOffset, 0),
          endOffset - startOffset,
        ),
        Math.max(startOffset - offset, 0),
      );
    }
  }
  return result;
}

/** `assertWritable` runs before each write, and throws to simulate a full disk. */
export function createFileStore(
  name: string,
  assertWritable: () => void,
): FileStore {
  const runTransaction = createStore(`morral-${name}`, 'chunks');
  const readRange: FileStore['readRange'] = (path, offset, length) =>
    runTransaction('readonly', store =>
      readChunks(store, path, offset, length),
    );

  return {
    readRange,
    read: path => readRange(path, 0, Infinity),
    write: (path, bytes) =>
      runTransaction('readwrite', store => {
        assertWritable();
        store.delete(getFileRange(path));
        if (bytes.length === 0) {
          store.put({startOffset: 0, bytes: new Uint8Array()}, [path, 0]);
        }
        return putChunks(store, [path, 0], bytes);
      }),
    append: (path, bytes) =>
      runTransaction('readwrite', async store => {
        assertWritable();
        const fileSize = await requireFileSize(store, path);
        await putChunks(store, [path, fileSize], bytes);
      }),
    getSize: path =>
      runTransaction('readonly', store => getFileSize(store, path)),
    async list(directory) {
      const chunkKeys = await runTransaction('readonly', store =>
        promisifyRequest(store.getAllKeys(getDirectoryRange(directory))),
      );
      const names = (chunkKeys as ChunkKey[]).map(
        ([path]) => path.slice(getPrefix(directory).length).split('/')[0],
      );
      return [...new Set(names)];
    },
    remove: path =>
      runTransaction('readwrite', store => {
        store.delete(getFileRange(path));
        store.delete(getDirectoryRange(path));
        return promisifyRequest(store.transaction);
      }),
  };
}
