import BlobUtil from 'react-native-blob-util';
import {toByteArray} from 'react-native-quick-base64';
import {AppError} from '../../domain/errors';
import {getErrorField} from '../errors';

// Every function here takes absolute paths.

export function createFileNotFoundError(path: string): AppError {
  return new AppError('fileNotFound', `No file at path ${path}`);
}

export async function readFile(path: string): Promise<Uint8Array> {
  try {
    // Decoded in C++: a JavaScript loop on Hermes would delay every photo.
    return toByteArray(await BlobUtil.fs.readFile(path, 'base64'));
  } catch (error) {
    const isMissing = getErrorField(error, 'code') === 'ENOENT';
    throw isMissing ? createFileNotFoundError(path) : error;
  }
}

export async function getFileSize(path: string): Promise<number | null> {
  return (await BlobUtil.fs.exists(path))
    ? (await BlobUtil.fs.stat(path)).size
    : null;
}

export async function listDirectory(path: string): Promise<string[]> {
  return (await BlobUtil.fs.isDir(path)) ? BlobUtil.fs.ls(path) : [];
}

export async function removePath(path: string): Promise<void> {
  try {
    await BlobUtil.fs.unlink(path);
  } catch (error) {
    // Android rejects for a missing path, with no distinct code.
    if (await BlobUtil.fs.exists(path)) {
      throw error;
    }
  }
}

export async function removeChildren(
  directory: string,
  shouldRemove: (name: string) => boolean,
): Promise<void> {
  const names = (await listDirectory(directory)).filter(shouldRemove);
  await Promise.all(names.map(name => removePath(`${directory}/${name}`)));
}

export async function createDirectory(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    if (!(await BlobUtil.fs.isDir(path))) {
      throw error;
    }
  }
}

/** Creates the destination's parent directories, and replaces its file. */
export async function moveFile(
  source: string,
  destination: string,
): Promise<void> {
  await createDirectory(destination.slice(0, destination.lastIndexOf('/')));
  // iOS refuses to move onto an existing file.
  await removePath(destination);
  await BlobUtil.fs.mv(source, destination);
}
