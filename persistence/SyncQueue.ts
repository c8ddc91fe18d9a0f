import type {Photo} from '../domain/photos/photo';
import type {AppRecord, RecordReference} from '../domain/records';
import {splitIntoBatches} from './batches';
import {
  type Entry,
  type EntryResult,
  getPhotoIds,
  isEntry,
  SYNCED_FLAGS,
  type SyncFlags,
} from './entry';
import type {EntryStore, EntrySummary} from './EntryStore';
import {createId} from './ids';
import type {PhotoFiles} from './PhotoFiles';
import {
  getVersionPhotos,
  type RecordVersion,
  toRecordVersion,
} from './recordCodec';
import type {StorageContext} from './storageContext';

function hasSameContent(local: EntryResult, remote: RecordVersion): boolean {
  const localRecord = isEntry(local) ? local.record : null;
  return (
    local !== 'corrupt' &&
    JSON.stringify(localRecord) === JSON.stringify(remote.record)
  );
}

function hasSameFlags(left: SyncFlags, right: SyncFlags): boolean {
  return (
    left.isQueued === right.isQueued &&
    left.pendingUploadIds.join() === right.pendingUploadIds.join() &&
    left.addedPhotoIds.join() === right.addedPhotoIds.join()
  );
}

function excludeIds(ids: string[], excludedIds: string[]): string[] {
  return ids.filter(id => !excludedIds.includes(id));
}

/** Returns the later version. On a tie, the server's wins. */
function resolveConflict(local: Entry, remote: RecordVersion): Entry {
  const remotePhotoIds = getPhotoIds(remote);
  if (local.updatedAt > remote.updatedAt) {
    return {
      ...local,
      isQueued: true,
      addedPhotoIds: excludeIds(local.addedPhotoIds, remotePhotoIds),
    };
  }
  const isShared = (id: string): boolean => remotePhotoIds.includes(id);
  return {
    ...remote,
    // Only a push reveals whether the server lacks a photo that this phone has.
    isQueued: local.isQueued && getPhotoIds(local).some(isShared),
    pendingUploadIds: local.pendingUploadIds.filter(isShared),
    addedPhotoIds: [],
  };
}

/** The sync engine's access to the entries and their flags. */
export class SyncQueue {
  constructor(
    private readonly context: StorageContext,
    private readonly entries: EntryStore,
    private readonly files: PhotoFiles,
  ) {}

  getSummaries(): Promise<EntrySummary[]> {
    return this.context.runExclusive(() => this.entries.getSummaries());
  }

  listPhotoFileIds(): Promise<Set<string>> {
    return this.files.listIds();
  }

  /** Omits unreadable entries. */
  readEntries(references: RecordReference[]): Promise<Entry[]> {
    return this.context.runExclusive(async () =>
      (await this.entries.read(references)).filter(isEntry),
    );
  }

  /** Queues every entry, and with `includePhotos` every photo too. */
  async queueAll({includePhotos}: {includePhotos: boolean}): Promise<void> {
    await this.updateFlags(await this.getSummaries(), entry => ({
      isQueued: true,
      ...(includePhotos && {pendingUploadIds: getPhotoIds(entry)}),
    }));
  }

  markUploaded(reference: RecordReference, photoId: string): Promise<void> {
    return this.updateFlags([reference], entry => ({
      pendingUploadIds: excludeIds(entry.pendingUploadIds, [photoId]),
    }));
  }

  markMissingOnServer(
    versions: RecordVersion[],
    remoteKeys: string[],
  ): Promise<void> {
    const missingKeys = new Set(remoteKeys);
    const isMissing = (photo: Photo): boolean =>
      missingKeys.has(photo.remoteKey);
    return this.updateFlags(
      versions.filter(version => getVersionPhotos(version).some(isMissing)),
      entry => ({
        pendingUploadIds: getVersionPhotos(entry)
          .filter(
            photo =>
              isMissing(photo) || entry.pendingUploadIds.includes(photo.id),
          )
          .map(({id}) => id),
      }),
    );
  }

  /** An entry that was edited since `versions` were read stays queued. */
  dequeue(versions: RecordVersion[]): Promise<void> {
    const versionsById = new Map(versions.map(item => [item.id, item]));
    return this.updateFlags(versions, entry => {
      const pushed = versionsById.get(entry.id) ?? null;
      return {
        isQueued: entry.isQueued && entry.updatedAt !== pushed?.updatedAt,
        addedPhotoIds: excludeIds(entry.addedPhotoIds, getPhotoIds(pushed)),
      };
    });
  }

  async applyRemote(versions: RecordVersion[]): Promise<void> {
    for (const batch of splitIntoBatches(versions)) {
      await this.applyRemoteBatch(batch);
    }
  }

  /** One atomic write stores the winners together with their conflict copies. */
  private applyRemoteBatch(versions: RecordVersion[]): Promise<void> {
    return this.context.runExclusive(async () => {
      const localResults = await this.entries.read(versions);
      const written: Entry[] = [];
      const changed: Entry[] = [];
      for (const [index, remote] of versions.entries()) {
        const local = localResults[index];
        if (local === 'newerFormat') {
          continue;
        }
        const winner = isEntry(local)
          ? resolveConflict(local, remote)
          : {...remote, ...SYNCED_FLAGS};
        if (!hasSameContent(local, winner)) {
          const replacements = [
            winner,
            ...(await this.preserve(local, winner)),
          ];
          written.push(...replacements);
          changed.push(...replacements);
        } else if (
          !isEntry(local) ||
          local.updatedAt !== winner.updatedAt ||
          !hasSameFlags(local, winner)
        ) {
          written.push(winner);
        }
      }
      await this.entries.write(written);
      this.entries.emitChange(changed, 'remote');
    });
  }

  /**
   * Keeps the files of `loser` for a form that may be open. Resolves a copy of
   * it under a new id if it holds photos that exist only on this phone.
   */
  private async preserve(loser: EntryResult, winner: Entry): Promise<Entry[]> {
    this.files.retain(getPhotoIds(loser));
    if (
      !isEntry(loser) ||
      excludeIds(loser.addedPhotoIds, getPhotoIds(winner)).length === 0
    ) {
      return [];
    }
    const photos: Photo[] = [];
    for (const photo of getVersionPhotos(loser)) {
      photos.push(await this.files.copy(photo));
    }
    const id = createId(this.context.crypto);
    const photoIds = photos.map(photo => photo.id);
    return [
      {
        ...toRecordVersion({...loser.record, id, photos} as AppRecord),
        isQueued: true,
        pendingUploadIds: photoIds,
        addedPhotoIds: photoIds,
      },
    ];
  }

  private async updateFlags(
    references: RecordReference[],
    getUpdate: (entry: Entry) => Partial<SyncFlags>,
  ): Promise<void> {
    for (const batch of splitIntoBatches(references)) {
      await this.context.runExclusive(async () => {
        const results = await this.entries.read(batch);
        await this.entries.write(
          results.filter(isEntry).flatMap(entry => {
            const updated = {...entry, ...getUpdate(entry)};
            return hasSameFlags(entry, updated) ? [] : [updated];
          }),
        );
      });
    }
  }
}
