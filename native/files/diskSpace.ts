import BlobUtil from 'react-native-blob-util';
import {AppError} from '../../domain/errors';
import {getErrorField} from '../errors';

const DISK_FULL_PATTERN = /ENOSPC|No space left|Code=640|disk is full/;
const LOW_FREE_BYTES = 16 * 1024 * 1024;

export async function getFreeBytes(): Promise<number> {
  const usage = await BlobUtil.fs.df();
  // A number on iOS, and a string under another name on Android.
  return Number(usage.free ?? usage.internal_free);
}

/**
 * Throws `storageFull` if a full disk caused `error`, or else `otherError`.
 * Some libraries localise or discard the cause, so free space also decides.
 */
export async function throwWriteError(
  error: unknown,
  otherError: unknown = error,
): Promise<never> {
  const message = getErrorField(error, 'message');
  if (
    DISK_FULL_PATTERN.test(message) ||
    (await getFreeBytes()) < LOW_FREE_BYTES
  ) {
    throw new AppError('storageFull', `Write failed: ${message}`, {
      cause: error,
    });
  }
  throw otherError;
}
