import type {Photo} from '../../domain/photos/photo';
import {type AppRecord, getRecordPhotos} from '../../domain/records';
import type {PickedFile} from '../../services/media';
import type {MergeResult} from '../RecordRepository';
import {ArchiveError} from './ArchiveError';
import {type Archive, openArchive} from './openArchive';
import {
  type ArchiveContext,
  assertFreeSpace,
  loadAllRecords,
  runStage,
  sumSizes,
  type TaskControl,
} from './task';

export interface ImportResult extends MergeResult {
  addedPhotoCount: number;
  /** Photos of the merged records that are neither in the archive nor here. */
  missingPhotoCount: number;
}

interface OwnedPhoto {
  photo: Photo;
  recordId: string;
}

type PhotoIndex = Map<string, OwnedPhoto>;

function indexPhotos(records: AppRecord[]): PhotoIndex {
  return new Map(
    records.flatMap(record =>
      getRecordPhotos(record).map(photo => [
        photo.id,
        {photo, recordId: record.id},
      ]),
    ),
  );
}

/** An id names one file, so an edited archive could replace a local photo. */
function assertNoPhotoConflict(photos: PhotoIndex, local: PhotoIndex): void {
  for (const [id, {photo, recordId}] of photos) {
    const existing = local.get(id);
    if (
      existing &&
      (existing.recordId !== recordId || existing.photo.key !== photo.key)
    ) {
      throw new ArchiveError(
        'invalidManifest',
        `photo ${id} has another key or record on this phone`,
      );
    }
  }
}

async function findAbsentIds(
  {storage}: ArchiveContext,
  photos: PhotoIndex,
): Promise<Set<string>> {
  const absentIds = new Set<string>();
  for (const [id, {photo}] of photos) {
    if ((await storage.photos.getFileSize(photo)) === null) {
      absentIds.add(id);
    }
  }
  return absentIds;
}

/** Photos go first, so that an interruption leaves no record without them. */
async function storeArchive(
  {storage}: ArchiveContext,
  archive: Archive,
  photos: PhotoIndex,
  control: TaskControl,
): Promise<MergeResult> {
  try {
    await runStage('storing', archive.photoFiles, control, async file => {
      const {photo} = photos.get(file.id)!;
      await storage.photos.write(photo, await archive.readPhoto(file));
    });
    return await storage.records.merge(archive.records);
  } finally {
    // Frees the photos of a failed import, and of versions that lost the merge.
    storage.photos.release([...photos.keys()]);
    await storage.removeUnreferencedPhotos().catch(() => {
      // The next launch tries again.
    });
  }
}

/**
 * Verifies the whole of a ZIP in `temporaryFiles`, and then merges it. After an
 * ArchiveError no record has changed.
 */
export async function importArchive(
  context: ArchiveContext,
  file: PickedFile,
  control: TaskControl,
): Promise<ImportResult> {
  const archive = await openArchive(context, file);
  const photos = indexPhotos(archive.records);
  const localPhotos = indexPhotos((await loadAllRecords(context)).records);
  assertNoPhotoConflict(photos, localPhotos);
  const absentIds = await findAbsentIds(context, photos);
  const newFiles = archive.photoFiles.filter(({id}) => absentIds.has(id));
  await assertFreeSpace(context, sumSizes(newFiles));
  await runStage('verifying', archive.photoFiles, control, archive.readPhoto);

  const result = await storeArchive(context, archive, photos, control);

  const mergedIds = new Set(
    [...result.added, ...result.updated].map(({id}) => id),
  );
  const isInUse = (id: string): boolean =>
    localPhotos.has(id) || mergedIds.has(photos.get(id)!.recordId);
  const addedPhotoCount = newFiles.filter(({id}) => isInUse(id)).length;
  return {
    ...result,
    addedPhotoCount,
    missingPhotoCount: [...absentIds].filter(isInUse).length - addedPhotoCount,
  };
}
