import {inflateSync, ZipPassThrough} from 'fflate';
import {type Reader, unzipRaw, type ZipEntry} from 'unzipit';
import {AppError} from '../../domain/errors';
import {hasSignature} from '../../domain/geo/byteSignature';
import type {PickedFile} from '../../services/media';
import type {FileStore} from '../../services/storage';
import {ArchiveError} from './ArchiveError';
import {MAX_MANIFEST_BYTES} from './format';

const ZIP_SIGNATURE = 'PK';
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;

/** A damaged header may ask for any range, and nothing exceeds the manifest. */
const MAX_RANGE_BYTES = MAX_MANIFEST_BYTES;

function createRangeReader(files: FileStore, file: PickedFile): Reader {
  return {
    getLength: async () => file.sizeBytes,
    async read(offset, length) {
      const isInside = offset >= 0 && offset + length <= file.sizeBytes;
      if (!isInside || length > MAX_RANGE_BYTES) {
        throw new RangeError(`cannot read ${length} bytes at offset ${offset}`);
      }
      const bytes = await files.readRange(file.path, offset, length);
      return bytes as Uint8Array<ArrayBuffer>;
    },
  };
}

/** An AppError comes from the phone's storage, and says nothing of the ZIP. */
function toReadError(error: unknown): Error {
  return error instanceof AppError
    ? error
    : new ArchiveError('damaged', `invalid ZIP: ${error}`);
}

/**
 * Reads the central directory, and resolves the entries by path. A streaming
 * reader would cut a photo that contains a data descriptor's signature.
 */
export async function readZipEntries(
  files: FileStore,
  file: PickedFile,
): Promise<Map<string, ZipEntry>> {
  const start = await files.readRange(file.path, 0, ZIP_SIGNATURE.length);
  if (!hasSignature(start, ZIP_SIGNATURE)) {
    throw new ArchiveError('foreign', 'file lacks the ZIP signature');
  }
  try {
    const {entries} = await unzipRaw(createRangeReader(files, file));
    // PowerShell writes backslashes.
    return new Map(
      entries.map(entry => [entry.name.replace(/\\/g, '/'), entry]),
    );
  } catch (error) {
    throw toReadError(error);
  }
}

/** Allocates `entry.size` bytes, which the caller must check first. */
export async function readZipEntry(entry: ZipEntry): Promise<Uint8Array> {
  const {name, encrypted, compressionMethod, size} = entry;
  if (encrypted) {
    throw new ArchiveError('passwordProtected', `entry ${name} is encrypted`);
  }
  if (![STORED_METHOD, DEFLATED_METHOD].includes(compressionMethod)) {
    throw new ArchiveError(
      'unsupportedCompression',
      `entry ${name} has compressionMethod ${compressionMethod}`,
    );
  }
  try {
    // unzipit's own inflation needs DecompressionStream, which Hermes lacks.
    const bytes = await entry.compressedBytes();
    return compressionMethod === STORED_METHOD
      ? bytes
      : inflateSync(bytes, {out: new Uint8Array(size)});
  } catch (error) {
    throw toReadError(error);
  }
}

export function assertEntryCrc(entry: ZipEntry, bytes: Uint8Array): void {
  // fflate exposes its CRC-32 only through an entry, as a signed integer.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => {};
  checksum.push(bytes, true);
  if (Uint32Array.of(checksum.crc)[0] !== entry.crc32) {
    throw new ArchiveError('damaged', `entry ${entry.name} fails its CRC-32`);
  }
}
