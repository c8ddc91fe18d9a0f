import {
  RECORD_KINDS,
  type RecordKind,
  type RecordReference,
} from '../domain/records';

export const KEYSTORE_KEYS = {
  session: 'session',
  accountKey: 'accountKey',
  deviceKey: 'deviceKey',
} as const;

/** Keys of the key-value entries that are not records. */
export const METADATA_KEYS = {
  isInitialized: 'storage:isInitialised',
  isWiping: 'storage:isWiping',
  documentIds: 'storage:documentIds',
  lostPhotoIds: 'storage:lostPhotoIds',
  ownerUserId: 'sync:ownerUserId',
  checkpoint: 'sync:checkpoint',
  lastSyncedAt: 'sync:lastSyncedAt',
  settings: 'sync:settings',
} as const;

export function getRecordKey({recordKind, id}: RecordReference): string {
  return `${recordKind}:${id}`;
}

export function getRecordIds(keys: string[], recordKind: RecordKind): string[] {
  const prefix = getRecordKey({recordKind, id: ''});
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

export function isRecordKey(key: string): boolean {
  return RECORD_KINDS.some(recordKind => key.startsWith(`${recordKind}:`));
}
