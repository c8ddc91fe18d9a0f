import {AppError} from '../domain/errors';
import {type Photo, THUMBNAIL_JPEG_OPTIONS} from '../domain/photos/photo';
import {createEmitter} from '../services/emitter';
import type {Unsubscribe} from '../services/subscription';
import {parseIdList} from './json';
import type {PhotoFiles} from './PhotoFiles';
import type {StorageContext} from './storageContext';
import {METADATA_KEYS} from './storageKeys';

/** `pending`: not downloaded yet. `lost`: neither here nor on the server. */
type PhotoAvailability = 'available' | 'pending' | 'lost';

export class PhotoRepository {
  private readonly availabilityChanges = createEmitter<string>();

  constructor(
    private readonly context: StorageContext,
    private readonly files: PhotoFiles,
  ) {}

  /** `listener` is called when a photo arrives or turns out to be lost. */
  addListener(listener: (photoId: string) => void): Unsubscribe {
    return this.availabilityChanges.addListener(listener);
  }

  /** Resolves the JPEG. Rejects with AppError `photoPending` or `photoLost`. */
  async read(photo: Photo): Promise<Uint8Array> {
    const encrypted = await this.files.readEncrypted('photos', photo);
    if (!encrypted) {
      const availability = await this.getMissingFileAvailability(photo);
      throw new AppError(
        availability === 'lost' ? 'photoLost' : 'photoPending',
        `photo ${photo.id} has no local file`,
      );
    }
    const jpegBytes = await this.files.decrypt('photos', photo, encrypted);
    if (!jpegBytes) {
      // Sync downloads lost photos again. A failed write must not hide the cause.
      await this.markLost(photo.id).catch(() => undefined);
      throw new AppError('photoLost', `photo ${photo.id} fails authentication`);
    }
    return jpegBytes;
  }

  /** Like `read`. Derives the thumbnail when it is missing. */
  async readThumbnail(photo: Photo): Promise<Uint8Array> {
    const stored = await this.files.read('thumbnails', photo);
    if (stored) {
      return stored;
    }
    const {bytes} = await this.context.images.transform(
      await this.read(photo),
      THUMBNAIL_JPEG_OPTIONS,
    );
    // The file is only a cache, so a full disk must not hide the image.
    await this.context
      .runExclusive(() => this.files.write('thumbnails', photo, bytes))
      .catch(() => undefined);
    return bytes;
  }

  async getAvailability(photo: Photo): Promise<PhotoAvailability> {
    return (await this.files.hasFile(photo))
      ? 'available'
      : this.getMissingFileAvailability(photo);
  }

  /**
   * Stores an imported JPEG under the id and key of `photo`, unless an intact
   * file exists. Call it before `records.merge`.
   */
  write(photo: Photo, jpegBytes: Uint8Array): Promise<void> {
    return this.context.runExclusive(async () => {
      this.files.retain([photo.id]);
      if (!(await this.files.read('photos', photo))) {
        await this.files.write('photos', photo, jpegBytes);
        await this.markAvailable(photo.id);
      }
    });
  }

  /** Lets `removeUnreferencedPhotos` remove what `write` stored. */
  release(photoIds: string[]): void {
    this.files.release(photoIds);
  }

  /** Slightly more than the JPEG's size. Null when there is no local file. */
  getFileSize(photo: Photo): Promise<number | null> {
    return this.files.getSize(photo);
  }

  /** Resolves the file to upload, or null when it is missing or corrupt. */
  async readEncrypted(photo: Photo): Promise<Uint8Array | null> {
    const encrypted = await this.files.readEncrypted('photos', photo);
    const isIntact =
      encrypted && (await this.files.decrypt('photos', photo, encrypted));
    return isIntact ? encrypted : null;
  }

  /** Stores a download. Resolves false, storing nothing, if it is not authentic. */
  async writeEncrypted(photo: Photo, encrypted: Uint8Array): Promise<boolean> {
    if (!(await this.files.decrypt('photos', photo, encrypted))) {
      return false;
    }
    await this.context.runExclusive(async () => {
      await this.files.writeEncrypted('photos', photo, encrypted);
      await this.markAvailable(photo.id);
    });
    return true;
  }

  async getLostIds(): Promise<Set<string>> {
    const {keyValueStorage} = this.context;
    return new Set(
      parseIdList(await keyValueStorage.getItem(METADATA_KEYS.lostPhotoIds)),
    );
  }

  markLost(photoId: string): Promise<void> {
    return this.context.runExclusive(async () => {
      const lostIds = await this.getLostIds();
      if (!lostIds.has(photoId)) {
        await this.writeLostIds([...lostIds, photoId]);
        this.availabilityChanges.emit(photoId);
      }
    });
  }

  private async markAvailable(photoId: string): Promise<void> {
    this.availabilityChanges.emit(photoId);
    const lostIds = await this.getLostIds();
    if (lostIds.delete(photoId)) {
      await this.writeLostIds([...lostIds]);
    }
  }

  private writeLostIds(photoIds: string[]): Promise<void> {
    return this.context.keyValueStorage.setItem(
      METADATA_KEYS.lostPhotoIds,
      JSON.stringify(photoIds),
    );
  }

  private async getMissingFileAvailability(
    photo: Photo,
  ): Promise<'pending' | 'lost'> {
    const {keyValueStorage} = this.context;
    const hasSynced =
      (await keyValueStorage.getItem(METADATA_KEYS.ownerUserId)) !== null;
    return hasSynced && !(await this.getLostIds()).has(photo.id)
      ? 'pending'
      : 'lost';
  }
}
