import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';
import {AppError} from '../domain/errors';
import type {Photo} from '../domain/photos/photo';
import {
  type AppRecord,
  getRecordPhotos,
  RECORD_KINDS,
  type RecordKind,
  type RecordReference,
} from '../domain/records';
import type {CryptoService} from '../services/crypto';
import {decryptBytes, encryptBytes} from './encryption';

export const FORMAT_VERSION = 1;

/** The server's limit for one record, in base64 characters. */
const MAX_CIPHERTEXT_LENGTH = 1_000_000;

export interface RecordVersion extends RecordReference {
  updatedAt: number;
  /** Null in a tombstone. */
  record: AppRecord | null;
}

/** The same on the phone and on the wire, except for the key that encrypts it. */
export interface EncryptedRecord {
  id: string;
  updatedAt: number;
  deleted: boolean;
  ciphertext: string;
}

export type UnreadableCause = 'corrupt' | 'newerFormat';

interface Payload {
  formatVersion: number;
  recordKind: RecordKind;
  record: AppRecord | null;
}

export function toRecordVersion(record: AppRecord): RecordVersion {
  const {recordKind, id, updatedAt} = record;
  return {recordKind, id, updatedAt, record};
}

export function getVersionPhotos({record}: RecordVersion): Photo[] {
  return record ? getRecordPhotos(record) : [];
}

function getAssociatedData({
  id,
  updatedAt,
  deleted,
}: Omit<EncryptedRecord, 'ciphertext'>): string {
  return `${id}:${updatedAt}:${deleted}`;
}

/** Rejects with AppError `recordTooLarge` above the server's limit. */
export async function encryptRecord(
  crypto: CryptoService,
  key: Uint8Array,
  {recordKind, id, updatedAt, record}: RecordVersion,
): Promise<EncryptedRecord> {
  const header = {id, updatedAt, deleted: record === null};
  const payload: Payload = {formatVersion: FORMAT_VERSION, recordKind, record};
  const ciphertext = toBase64(
    await encryptBytes(crypto, utf8fromStringLoose(JSON.stringify(payload)), {
      key,
      associatedData: getAssociatedData(header),
    }),
  );
  if (ciphertext.length > MAX_CIPHERTEXT_LENGTH) {
    throw new AppError(
      'recordTooLarge',
      `ciphertext length ${ciphertext.length} of record ${id} exceeds MAX_CIPHERTEXT_LENGTH ${MAX_CIPHERTEXT_LENGTH}`,
    );
  }
  return {...header, ciphertext};
}

async function decryptPayload(
  crypto: CryptoService,
  key: Uint8Array,
  encrypted: EncryptedRecord,
): Promise<Payload | null> {
  try {
    const plaintext = await decryptBytes(
      crypto,
      fromBase64(encrypted.ciphertext),
      {key, associatedData: getAssociatedData(encrypted)},
    );
    return plaintext && JSON.parse(utf8toString(plaintext));
  } catch {
    return null;
  }
}

export async function decryptRecord(
  crypto: CryptoService,
  key: Uint8Array,
  encrypted: EncryptedRecord,
): Promise<RecordVersion | UnreadableCause> {
  const payload = await decryptPayload(crypto, key, encrypted);
  if (!payload) {
    return 'corrupt';
  }
  const {formatVersion, recordKind, record} = payload;
  if (formatVersion > FORMAT_VERSION || !RECORD_KINDS.includes(recordKind)) {
    return 'newerFormat';
  }
  return {recordKind, id: encrypted.id, updatedAt: encrypted.updatedAt, record};
}
