import {fromBase64} from '@exodus/bytes/base64.js';
import {hasErrorCode} from '../domain/errors';
import type {Photo} from '../domain/photos/photo';
import {decryptBytes, encryptBytes} from './encryption';
import {createId} from './ids';
import type {StorageContext} from './storageContext';

/** The directory of a file, which is also its associated data. */
type PhotoVariant = 'photos' | 'thumbnails';

const VARIANTS: PhotoVariant[] = ['thumbnails', 'photos'];
const FILE_NAME_PATTERN = /^[\w-]+$/;

function getPath(variant: PhotoVariant, photoId: string): string {
  if (!FILE_NAME_PATTERN.test(photoId)) {
    throw new Error(`photoId ${JSON.stringify(photoId)} is not a file name`);
  }
  return `${variant}/${photoId}`;
}

/** The encrypted files of photos and thumbnails. It takes no lock. */
export class PhotoFiles {
  /**
   * Files that no record may refer to, but that an import in progress or an
   * open form still needs. The clean-up of the next launch removes them.
   */
  private readonly retainedIds = new Set<string>();

  constructor(private readonly context: StorageContext) {}

  /** Resolves null when the file does not exist. */
  async readEncrypted(
    variant: PhotoVariant,
    photo: Photo,
  ): Promise<Uint8Array | null> {
    try {
      return await this.context.fileSystem.files.read(
        getPath(variant, photo.id),
      );
    } catch (error) {
      if (hasErrorCode(error, 'fileNotFound')) {
        return null;
      }
      throw error;
    }
  }

  /** Resolves null when authentication fails. */
  decrypt(
    variant: PhotoVariant,
    photo: Photo,
    encrypted: Uint8Array,
  ): Promise<Uint8Array | null> {
    return decryptBytes(this.context.crypto, encrypted, {
      key: fromBase64(photo.key),
      associatedData: variant,
    });
  }

  /** Resolves null when the file is missing or corrupt. */
  async read(variant: PhotoVariant, photo: Photo): Promise<Uint8Array | null> {
    const encrypted = await this.readEncrypted(variant, photo);
    return encrypted && this.decrypt(variant, photo, encrypted);
  }

  writeEncrypted(
    variant: PhotoVariant,
    photo: Photo,
    encrypted: Uint8Array,
  ): Promise<void> {
    return this.context.fileSystem.files.write(
      getPath(variant, photo.id),
      encrypted,
    );
  }

  async write(
    variant: PhotoVariant,
    photo: Photo,
    jpegBytes: Uint8Array,
  ): Promise<void> {
    const encrypted = await encryptBytes(this.context.crypto, jpegBytes, {
      key: fromBase64(photo.key),
      associatedData: variant,
    });
    await this.writeEncrypted(variant, photo, encrypted);
  }

  /**
   * Gives another record its own file, because removing a record removes its
   * files. Without a local file, the copy keeps the `remoteKey` to download.
   */
  async copy(photo: Photo): Promise<Photo> {
    const {crypto} = this.context;
    const encrypted = await this.readEncrypted('photos', photo);
    if (!encrypted) {
      return {...photo, id: createId(crypto)};
    }
    const copy = {...photo, id: createId(crypto), remoteKey: createId(crypto)};
    await this.writeEncrypted('photos', copy, encrypted);
    return copy;
  }

  /** The encrypted size in bytes, or null when the file does not exist. */
  getSize(photo: Photo): Promise<number | null> {
    return this.context.fileSystem.files.getSize(getPath('photos', photo.id));
  }

  async hasFile(photo: Photo): Promise<boolean> {
    return (await this.getSize(photo)) !== null;
  }

  async listIds(): Promise<Set<string>> {
    return new Set(await this.context.fileSystem.files.list('photos'));
  }

  /** Never rejects: a file that stays is left to `removeAllExcept`. */
  async remove(photoIds: string[]): Promise<void> {
    const {files} = this.context.fileSystem;
    await Promise.allSettled(
      photoIds.flatMap(photoId =>
        VARIANTS.map(async variant => files.remove(getPath(variant, photoId))),
      ),
    );
  }

  retain(photoIds: string[]): void {
    photoIds.forEach(photoId => this.retainedIds.add(photoId));
  }

  release(photoIds: string[]): void {
    photoIds.forEach(photoId => this.retainedIds.delete(photoId));
  }

  async removeAllExcept(referencedIds: Set<string>): Promise<void> {
    const {files} = this.context.fileSystem;
    for (const variant of VARIANTS) {
      for (const name of await files.list(variant)) {
        if (!referencedIds.has(name) && !this.retainedIds.has(name)) {
          await files.remove(`${variant}/${name}`);
        }
      }
    }
  }
}
