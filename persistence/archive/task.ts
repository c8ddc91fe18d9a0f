import {type AppRecord, RECORD_KINDS} from '../../domain/records';
import type {Services} from '../../services/services';
import type {AppStorage} from '../storage';
import {ArchiveError} from './ArchiveError';

/** Covers thumbnails, staged writes and the key-value database's journal. */
const FREE_SPACE_MARGIN_BYTES = 50_000_000;

export interface ArchiveContext
  extends Pick<Services, 'clock' | 'crypto' | 'fileSystem'> {
  storage: AppStorage;
}

/** The counts are of photos. */
export interface ArchiveProgress {
  stage: 'exporting' | 'verifying' | 'storing';
  completedCount: number;
  totalCount: number;
}

export interface TaskControl {
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
}

export function assertNotCancelled({signal}: TaskControl): void {
  if (signal.aborted) {
    throw new ArchiveError('cancelled', 'signal is aborted');
  }
}

/** Processes one item at a time, so that one photo at most is in memory. */
export async function runStage<Item>(
  stage: ArchiveProgress['stage'],
  items: Item[],
  control: TaskControl,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const totalCount = items.length;
  for (const [completedCount, item] of items.entries()) {
    assertNotCancelled(control);
    control.onProgress({stage, completedCount, totalCount});
    await processItem(item);
  }
  assertNotCancelled(control);
  control.onProgress({stage, completedCount: totalCount, totalCount});
}

export function sumSizes(files: {sizeBytes: number}[]): number {
  return files.reduce((total, {sizeBytes}) => total + sizeBytes, 0);
}

export async function assertFreeSpace(
  {fileSystem}: ArchiveContext,
  sizeBytes: number,
): Promise<void> {
  const requiredBytes = sizeBytes + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await fileSystem.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new ArchiveError(
      'notEnoughSpace',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
      {missingBytes: requiredBytes - freeBytes},
    );
  }
}

export async function loadAllRecords({
  storage,
}: ArchiveContext): Promise<{records: AppRecord[]; unreadableCount: number}> {
  const results = await Promise.all(
    RECORD_KINDS.map(kind => storage.records.load(kind)),
  );
  return {
    records: results.flatMap(result => result.records),
    unreadableCount: results.reduce(
      (count, result) => count + result.unreadableCount,
      0,
    ),
  };
}
