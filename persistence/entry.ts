import type {RecordReference} from '../domain/records';
import {parseJson} from './json';
import {
  decryptRecord,
  type EncryptedRecord,
  encryptRecord,
  FORMAT_VERSION,
  getVersionPhotos,
  type RecordVersion,
  type UnreadableCause,
} from './recordCodec';
import type {StorageContext} from './storageContext';

export interface SyncFlags {
  /** The server has not acknowledged this version. */
  isQueued: boolean;
  /** Photos that the server lacks. */
  pendingUploadIds: string[];
  /** Photos added on this phone that no acknowledged version refers to. */
  addedPhotoIds: string[];
}

/** One key-value entry, decrypted. */
export interface Entry extends RecordVersion, SyncFlags {}

/** An unreadable entry is its cause, and a missing one is null. */
export type EntryResult = Entry | UnreadableCause | null;

interface SerializedEntry extends Omit<EncryptedRecord, 'id'>, SyncFlags {
  formatVersion: number;
}

export const SYNCED_FLAGS: SyncFlags = {
  isQueued: false,
  pendingUploadIds: [],
  addedPhotoIds: [],
};

export function isEntry(result: EntryResult): result is Entry {
  return result !== null && typeof result === 'object';
}

export function getPhotoIds(version: RecordVersion | EntryResult): string[] {
  return version === null || typeof version === 'string'
    ? []
    : getVersionPhotos(version).map(photo => photo.id);
}

/** Exceeds the previous value even when the clock is behind it. */
export function getNextUpdatedAt(now: number, previous: EntryResult): number {
  return Math.max(now, isEntry(previous) ? previous.updatedAt + 1 : 0);
}

export async function serializeEntry(
  {crypto, getDeviceKey}: StorageContext,
  entry: Entry,
): Promise<string> {
  const {updatedAt, deleted, ciphertext} = await encryptRecord(
    crypto,
    getDeviceKey(),
    entry,
  );
  const serialized: SerializedEntry = {
    formatVersion: FORMAT_VERSION,
    updatedAt,
    deleted,
    isQueued: entry.isQueued,
    pendingUploadIds: entry.pendingUploadIds,
    addedPhotoIds: entry.addedPhotoIds,
    ciphertext,
  };
  return JSON.stringify(serialized);
}

export async function parseEntry(
  {crypto, getDeviceKey}: StorageContext,
  {id, recordKind}: RecordReference,
  text: string,
): Promise<Entry | UnreadableCause> {
  const serialized = parseJson<SerializedEntry>(text);
  if (!serialized) {
    return 'corrupt';
  }
  if (serialized.formatVersion > FORMAT_VERSION) {
    return 'newerFormat';
  }
  const version = await decryptRecord(crypto, getDeviceKey(), {
    ...serialized,
    id,
  });
  if (typeof version === 'string') {
    return version;
  }
  const {isQueued, pendingUploadIds, addedPhotoIds} = serialized;
  const isValid =
    version.recordKind === recordKind &&
    typeof isQueued === 'boolean' &&
    Array.isArray(pendingUploadIds) &&
    Array.isArray(addedPhotoIds);
  return isValid
    ? {...version, isQueued, pendingUploadIds, addedPhotoIds}
    : 'corrupt';
}
