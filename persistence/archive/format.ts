import {toHex} from '@exodus/bytes/hex.js';
import type {AppRecord} from '../../domain/records';
import type {CryptoService} from '../../services/crypto';

export const ARCHIVE_FORMAT = 'morral-archive';
export const ARCHIVE_FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'morral.json';

/** An export stays within classic ZIP, which every system can open. */
export const MAX_EXPORT_BYTES = 4_000_000_000;
export const MAX_EXPORT_ENTRY_COUNT = 65_000;

/** Leaves room for the entries that a system adds when it zips an export again. */
export const MAX_IMPORT_BYTES = 2 ** 32 - 1;
export const MAX_MANIFEST_BYTES = 50_000_000;
/** The server's limit for one file. */
export const MAX_PHOTO_BYTES = 10_000_000;

/** The JPEG of a photo. The photo's key and `remoteKey` are in its record. */
export interface PhotoFile {
  id: string;
  /** Relative to the manifest. */
  path: string;
  sizeBytes: number;
  sha256: string;
}

export interface Manifest {
  records: AppRecord[];
  /** Lacks the photos that were not on the exporting phone. */
  photoFiles: PhotoFile[];
}

export async function hashPhoto(
  crypto: CryptoService,
  jpegBytes: Uint8Array,
): Promise<string> {
  return toHex(await crypto.hashSha256(jpegBytes));
}
