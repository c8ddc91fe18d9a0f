import {toBase64} from '@exodus/bytes/base64.js';
import {AppError, hasErrorCode} from '../domain/errors';
import {
  isStoredPhoto,
  type JpegImage,
  type Photo,
  type PhotoDraft,
  THUMBNAIL_JPEG_OPTIONS,
} from '../domain/photos/photo';
import type {
  AppRecord,
  Draft,
  RecordKind,
  RecordOfKind,
  RecordReference,
} from '../domain/records';
import type {Unsubscribe} from '../services/subscription';
import {splitIntoBatches} from './batches';
import {createKey} from './encryption';
import {
  type Entry,
  type EntryResult,
  getNextUpdatedAt,
  getPhotoIds,
  isEntry,
  SYNCED_FLAGS,
} from './entry';
import type {EntryStore, RecordChange} from './EntryStore';
import {createId} from './ids';
import type {PhotoFiles} from './PhotoFiles';
import type {PhotoRepository} from './PhotoRepository';
import {type RecordVersion, toRecordVersion} from './recordCodec';
import type {StorageContext} from './storageContext';

interface LoadResult<Kind extends RecordKind> {
  records: RecordOfKind<Kind>[];
  /** Entries that are corrupt or have a newer format version. */
  unreadableCount: number;
}

export interface MergeResult {
  /** Records that were absent, deleted or corrupt on this phone. */
  added: RecordReference[];
  updated: RecordReference[];
  /** Records of which this phone has the same or a later version. */
  unchanged: RecordReference[];
}

/** Queues `version`, and marks the photos that `previous` lacks for upload. */
function createQueuedEntry(
  version: RecordVersion,
  previous: EntryResult,
): Entry {
  const previousIds = getPhotoIds(previous);
  const flags = isEntry(previous) ? previous : SYNCED_FLAGS;
  const selectIds = (flaggedIds: string[]): string[] =>
    getPhotoIds(version).filter(
      id => flaggedIds.includes(id) || !previousIds.includes(id),
    );
  return {
    ...version,
    isQueued: true,
    pendingUploadIds: selectIds(flags.pendingUploadIds),
    addedPhotoIds: selectIds(flags.addedPhotoIds),
  };
}

/**
 * Every method holds the storage lock, so results and listener calls arrive in
 * the order of the writes: a load never resolves after a newer change.
 */
export class RecordRepository {
  constructor(
    private readonly context: StorageContext,
    private readonly entries: EntryStore,
    private readonly files: PhotoFiles,
    private readonly photos: PhotoRepository,
  ) {}

  /** `listener` is called after each write, before its promise resolves. */
  addListener(listener: (change: RecordChange) => void): Unsubscribe {
    return this.entries.changes.addListener(listener);
  }

  load<Kind extends RecordKind>(kind: Kind): Promise<LoadResult<Kind>> {
    return this.context.runExclusive(async () => {
      const results = await this.entries.readKind(kind);
      return {
        records: results
          .filter(isEntry)
          .flatMap(({record}) =>
            record ? [record as RecordOfKind<Kind>] : [],
          ),
        unreadableCount: results.filter(result => typeof result === 'string')
          .length,
      };
    });
  }

  getUnreadableIds(kind: RecordKind): Promise<string[]> {
    return this.context.runExclusive(async () =>
      (await this.entries.getSummaries())
        .filter(item => item.recordKind === kind && item.unreadableCause)
        .map(({id}) => id),
    );
  }

  /** Rejects with AppError `recordTooLarge`, `storageFull` or `photoPending`. */
  save(draft: Draft): Promise<AppRecord> {
    return this.context.runExclusive(async () => {
      const previous = await this.readWritable(draft);
      const previousIds = getPhotoIds(previous);
      const updatedAt = getNextUpdatedAt(this.context.clock.now(), previous);
      const photos: Photo[] = [];
      try {
        for (const photoDraft of 'photos' in draft ? draft.photos : []) {
          photos.push(await this.storePhoto(photoDraft, previousIds));
        }
        const record: AppRecord =
          'photos' in draft
            ? {...draft, photos, updatedAt}
            : {...draft, updatedAt};
        await this.replace(previous, toRecordVersion(record));
        return record;
      } catch (error) {
        // After any other error, the entry may have been written.
        if (error instanceof AppError) {
          await this.files.remove(
            photos.map(({id}) => id).filter(id => !previousIds.includes(id)),
          );
        }
        throw error;
      }
    });
  }

  /** Replaces the record with a tombstone, and then removes its photos. */
  remove({recordKind, id}: RecordReference): Promise<void> {
    return this.context.runExclusive(async () => {
      const previous = await this.readWritable({recordKind, id});
      const updatedAt = getNextUpdatedAt(this.context.clock.now(), previous);
      await this.replace(previous, {recordKind, id, updatedAt, record: null});
    });
  }

  /**
   * Stores and queues the imported records that are later than the local
   * version. A locally deleted record returns as a new edit. Each batch is one
   * atomic write. Store their photos first, with `photos.write`.
   */
  async merge(records: AppRecord[]): Promise<MergeResult> {
    const result: MergeResult = {added: [], updated: [], unchanged: []};
    for (const batch of splitIntoBatches(records)) {
      await this.context.runExclusive(() => this.mergeBatch(batch, result));
    }
    return result;
  }

  private async mergeBatch(
    records: AppRecord[],
    result: MergeResult,
  ): Promise<void> {
    const localResults = await this.entries.read(records);
    const merged: Entry[] = [];
    records.forEach((record, index) => {
      const local = localResults[index];
      const reference = {recordKind: record.recordKind, id: record.id};
      const isLive = isEntry(local) && local.record !== null;
      if (
        local === 'newerFormat' ||
        (isLive && local.updatedAt >= record.updatedAt)
      ) {
        result.unchanged.push(reference);
        return;
      }
      const updatedAt =
        isEntry(local) && !isLive
          ? Math.max(
              record.updatedAt,
              getNextUpdatedAt(this.context.clock.now(), local),
            )
          : record.updatedAt;
      merged.push({
        ...createQueuedEntry(toRecordVersion({...record, updatedAt}), local),
        // The archive still holds these photos, so a conflict needs no copy.
        addedPhotoIds: [],
      });
      this.files.retain(getPhotoIds(local));
      (isLive ? result.updated : result.added).push(reference);
    });
    await this.entries.write(merged);
    this.entries.emitChange(merged, 'local');
  }

  private async readWritable(reference: RecordReference): Promise<EntryResult> {
    const [result] = await this.entries.read([reference]);
    if (result === 'newerFormat') {
      throw new Error(`record ${reference.id} has a newer format version`);
    }
    return result;
  }

  private async replace(
    previous: EntryResult,
    version: RecordVersion,
  ): Promise<void> {
    const entry = createQueuedEntry(version, previous);
    await this.entries.write([entry]);
    this.entries.emitChange([entry], 'local');
    const keptIds = getPhotoIds(entry);
    await this.files.remove(
      getPhotoIds(previous).filter(id => !keptIds.includes(id)),
    );
  }

  private async storePhoto(
    draft: PhotoDraft,
    previousIds: string[],
  ): Promise<Photo> {
    if (!isStoredPhoto(draft)) {
      return this.createPhoto(draft);
    }
    if ((await this.photos.getAvailability(draft)) === 'pending') {
      throw new AppError('photoPending', `photo ${draft.id} is not downloaded`);
    }
    // Sync may have replaced the record while its form was open.
    return previousIds.includes(draft.id) ? draft : this.files.copy(draft);
  }

  private async createPhoto({bytes, width, height}: JpegImage): Promise<Photo> {
    const {crypto, images} = this.context;
    const photo: Photo = {
      id: createId(crypto),
      key: toBase64(createKey(crypto)),
      remoteKey: createId(crypto),
      width,
      height,
    };
    const thumbnail = await images.transform(bytes, THUMBNAIL_JPEG_OPTIONS);
    try {
      await this.files.write('thumbnails', photo, thumbnail.bytes);
      await this.files.write('photos', photo, bytes);
    } catch (error) {
      if (hasErrorCode(error, 'storageFull')) {
        await this.files.remove([photo.id]);
      }
      throw error;
    }
    return photo;
  }
}
