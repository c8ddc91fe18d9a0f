import BlobUtil from 'react-native-blob-util';
import {fromByteArray} from 'react-native-quick-base64';
import {AppError} from '../../domain/errors';
import type {FileStore} from '../../services/storage';
import {throwWriteError} from './diskSpace';
import {
  createDirectory,
  createFileNotFoundError,
  getFileSize,
  listDirectory,
  moveFile,
  readFile,
  removeChildren,
  removePath,
} from './fileOperations';
import {createUniqueFileName, isFromCurrentLaunch, toFileUrl} from './paths';

export interface NativeFileStore extends FileStore {
  getAbsolutePath(path: string): string;
  /** A percent-encoded `file://` URL. */
  getUrl(path: string): string;
  /** Removes what earlier launches left of interrupted operations. */
  clearStaging(): Promise<void>;
}

export function createFileStore(rootDirectory: string): NativeFileStore {
  // A sibling, so that `list` never shows it and a move never changes volume.
  const stagingDirectory = `${rootDirectory}.staging`;

  function getAbsolutePath(path: string): string {
    if (path.split('/').includes('..')) {
      throw new Error(`path ${path} must not contain a ".." segment`);
    }
    return path ? `${rootDirectory}/${path}` : rootDirectory;
  }

  function createStagingPath(): string {
    return `${stagingDirectory}/${createUniqueFileName('part')}`;
  }

  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const destination = getAbsolutePath(path);
    const stagingPath = createStagingPath();
    try {
      await BlobUtil.fs.writeFile(stagingPath, fromByteArray(bytes), 'base64');
      await moveFile(stagingPath, destination);
    } catch (error) {
      // Free space is measured before the partial file is removed.
      await throwWriteError(error).finally(() => removePath(stagingPath));
    }
  }

  /** The library reads a range only by copying it into another file. */
  async function readRange(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const source = getAbsolutePath(path);
    const size = await getFileSize(source);
    if (size === null) {
      throw createFileNotFoundError(source);
    }
    const end = Math.min(size, offset + length);
    if (end <= offset) {
      return new Uint8Array(0);
    }
    const stagingPath = createStagingPath();
    try {
      await createDirectory(stagingDirectory).catch(throwWriteError);
      await BlobUtil.fs
        .slice(source, stagingPath, offset, end)
        .catch(throwWriteError);
      const bytes = await readFile(stagingPath);
      // iOS ignores write failures while it copies.
      if (bytes.length !== end - offset) {
        throw new AppError(
          'storageFull',
          `slice copied ${bytes.length} of ${end - offset} bytes`,
        );
      }
      return bytes;
    } finally {
      await removePath(stagingPath);
    }
  }

  return {
    getAbsolutePath,
    getUrl: path => toFileUrl(getAbsolutePath(path)),
    clearStaging: () =>
      removeChildren(stagingDirectory, name => !isFromCurrentLaunch(name)),
    read: async path => readFile(getAbsolutePath(path)),
    readRange,
    write: writeFile,
    async append(path, bytes) {
      await BlobUtil.fs
        .appendFile(getAbsolutePath(path), fromByteArray(bytes), 'base64')
        .catch(throwWriteError);
    },
    getSize: async path => getFileSize(getAbsolutePath(path)),
    list: async directory => listDirectory(getAbsolutePath(directory)),
    remove: async path => removePath(getAbsolutePath(path)),
  };
}
