import {toCalendarDate} from '../../domain/calendarDate';
import {hasErrorCode} from '../../domain/errors';
import {ArchiveError} from './ArchiveError';
import {
  hashPhoto,
  MANIFEST_NAME,
  MAX_EXPORT_BYTES,
  MAX_EXPORT_ENTRY_COUNT,
  MAX_MANIFEST_BYTES,
  type PhotoFile,
} from './format';
import {encodeManifest} from './manifest';
import type {ExportPlan, OmittedPhoto, PlannedPhoto} from './planExport';
import {
  type ArchiveContext,
  assertFreeSpace,
  assertNotCancelled,
  runStage,
  type TaskControl,
} from './task';
import {ZipWriter} from './ZipWriter';

const EXPORT_DIRECTORY = 'export';

export interface ExportResult {
  /** In `temporaryFiles`. */
  path: string;
  fileName: string;
  sizeBytes: number;
  /** Those of the plan, and those that turned out to be unreadable. */
  omittedPhotos: OmittedPhoto[];
  unreadableCount: number;
}

/** Throws ArchiveError `tooLargeToExport` for a ZIP that could not be imported. */
export function assertWithinLimits(plan: ExportPlan): void {
  const {sizeBytes, manifestBytes, photos, groundFiles} = plan;
  const entryCount = photos.length + groundFiles.length + 1;
  if (
    sizeBytes > MAX_EXPORT_BYTES ||
    entryCount > MAX_EXPORT_ENTRY_COUNT ||
    manifestBytes > MAX_MANIFEST_BYTES
  ) {
    throw new ArchiveError(
      'tooLargeToExport',
      `sizeBytes ${sizeBytes}, entryCount ${entryCount} or manifestBytes ${manifestBytes} exceeds its limit`,
    );
  }
}

export function removeExport({fileSystem}: ArchiveContext): Promise<void> {
  return fileSystem.temporaryFiles.remove(EXPORT_DIRECTORY).catch(() => {
    // The next launch clears every temporary file.
  });
}

async function readPhoto(
  {storage}: ArchiveContext,
  {photo}: PlannedPhoto,
): Promise<Uint8Array | OmittedPhoto['cause']> {
  try {
    return await storage.photos.read(photo);
  } catch (error) {
    if (hasErrorCode(error, 'photoLost')) {
      return 'lost';
    }
    if (hasErrorCode(error, 'photoPending')) {
      return 'pending';
    }
    throw error;
  }
}

/** Resolves the omitted photos. The manifest is last: it holds the hashes. */
async function writeEntries(
  context: ArchiveContext,
  plan: ExportPlan,
  writer: ZipWriter,
  control: TaskControl,
): Promise<OmittedPhoto[]> {
  const photoFiles: PhotoFile[] = [];
  const omittedPhotos = [...plan.omittedPhotos];
  for (const {path, bytes} of plan.groundFiles) {
    await writer.addEntry(path, bytes);
  }
  await runStage('exporting', plan.photos, control, async planned => {
    const {photo, path, recordName} = planned;
    const bytes = await readPhoto(context, planned);
    if (typeof bytes === 'string') {
      omittedPhotos.push({cause: bytes, recordName});
      return;
    }
    const sha256 = await hashPhoto(context.crypto, bytes);
    await writer.addEntry(path, bytes);
    photoFiles.push({id: photo.id, path, sizeBytes: bytes.length, sha256});
  });
  await writer.addEntry(
    MANIFEST_NAME,
    encodeManifest({records: plan.records, photoFiles}, context.clock.now()),
  );
  await writer.finish();
  assertNotCancelled(control);
  return omittedPhotos;
}

/** Writes the unencrypted ZIP, replacing an earlier one. A failure leaves none. */
export async function exportArchive(
  context: ArchiveContext,
  plan: ExportPlan,
  control: TaskControl,
): Promise<ExportResult> {
  assertWithinLimits(plan);
  await removeExport(context);
  await assertFreeSpace(context, plan.sizeBytes);

  const now = context.clock.now();
  const fileName = `morral-${toCalendarDate(now)}.zip`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const {temporaryFiles} = context.fileSystem;
  const writer = new ZipWriter(temporaryFiles, path, now);
  try {
    const omittedPhotos = await writeEntries(context, plan, writer, control);
    const {sizeBytes} = writer;
    const {unreadableCount} = plan;
    return {path, fileName, sizeBytes, omittedPhotos, unreadableCount};
  } catch (error) {
    await removeExport(context);
    throw error;
  }
}
