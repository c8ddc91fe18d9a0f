import type {ZipEntry} from 'unzipit';
import type {PickedFile} from '../../services/media';
import {ArchiveError} from './ArchiveError';
import {
  hashPhoto,
  type Manifest,
  MANIFEST_NAME,
  MAX_MANIFEST_BYTES,
  type PhotoFile,
} from './format';
import {parseManifest} from './manifest';
import type {ArchiveContext} from './task';
import {assertEntryCrc, readZipEntries, readZipEntry} from './zipReader';

export interface Archive extends Manifest {
  /** Resolves the JPEG, after checking its size and SHA-256. */
  readPhoto(file: PhotoFile): Promise<Uint8Array>;
}

/** An export that was zipped again may be inside a directory. */
function findManifest(entries: Map<string, ZipEntry>): [string, ZipEntry] {
  const matches = [...entries].filter(([path]) =>
    `/${path}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (matches.length !== 1) {
    throw new ArchiveError(
      matches.length === 0 ? 'foreign' : 'severalManifests',
      `ZIP has ${matches.length} entries named ${MANIFEST_NAME}`,
    );
  }
  return matches[0];
}

async function readManifestBytes(entry: ZipEntry): Promise<Uint8Array> {
  if (entry.size > MAX_MANIFEST_BYTES) {
    throw new ArchiveError(
      'tooLargeToImport',
      `manifest size ${entry.size} exceeds MAX_MANIFEST_BYTES ${MAX_MANIFEST_BYTES}`,
    );
  }
  const bytes = await readZipEntry(entry);
  assertEntryCrc(entry, bytes);
  return bytes;
}

/** Validates the manifest of a ZIP in `temporaryFiles`. It reads no photo. */
export async function openArchive(
  {crypto, fileSystem}: Pick<ArchiveContext, 'crypto' | 'fileSystem'>,
  file: PickedFile,
): Promise<Archive> {
  const entries = await readZipEntries(fileSystem.temporaryFiles, file);
  const [manifestPath, manifestEntry] = findManifest(entries);
  const pathPrefix = manifestPath.slice(0, -MANIFEST_NAME.length);

  async function readPhoto({
    path,
    sizeBytes,
    sha256,
  }: PhotoFile): Promise<Uint8Array> {
    const entry = entries.get(pathPrefix + path);
    if (!entry) {
      throw new ArchiveError('photoMissing', `no entry at ${path}`, {path});
    }
    const bytes = entry.size === sizeBytes ? await readZipEntry(entry) : null;
    if (!bytes || (await hashPhoto(crypto, bytes)) !== sha256) {
      throw new ArchiveError(
        'photoDamaged',
        `entry ${path} does not match sizeBytes ${sizeBytes} and sha256 ${sha256}`,
        {path},
      );
    }
    return bytes;
  }

  const manifestBytes = await readManifestBytes(manifestEntry);
  return {...(await parseManifest(crypto, manifestBytes)), readPhoto};
}
