import type {LimitFunction} from 'p-limit';
import {getUsableBytes} from '../../domain/geo/downloadPlan';
import type {TileArea} from '../../domain/geo/tileArea';
import {
  buildTileUrl,
  countTiles,
  estimateRegionBytes,
  iterateTiles,
  MAX_TILE_AREA_BYTES,
  type Tile,
} from '../../domain/geo/tiles';
import type {FileSystem} from '../../services/storage';
import {fetchTile, type TileRequestContext} from './fetchTile';
import {TileDownloadError} from './TileDownloadError';
import {getAreaDirectory, getTilePath} from './tilePaths';

// While one worker writes its tile, another uses the request slot.
const WORKERS_PER_REQUEST = 2;

interface TileProgress {
  percent: number;
  sizeBytes: number;
}

interface DownloadContext extends TileRequestContext {
  fileSystem: FileSystem;
  /** Shared by all downloads. A request keeps its slot during its backoff. */
  limitRequests: LimitFunction;
  urlTemplate: string;
  /** Called each time that the whole percentage changes. */
  onProgress(progress: TileProgress): Promise<void>;
}

async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const usableBytes = getUsableBytes(await fileSystem.getFreeBytes());
  if (requiredBytes > usableBytes) {
    throw new TileDownloadError(
      'storageFull',
      `requiredBytes ${requiredBytes} exceeds usableBytes ${usableBytes}`,
    );
  }
}

function assertWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_TILE_AREA_BYTES) {
    throw new TileDownloadError(
      'tooLarge',
      `sizeBytes ${sizeBytes} exceeds MAX_TILE_AREA_BYTES ${MAX_TILE_AREA_BYTES}`,
    );
  }
}

/**
 * Stores the area's missing tiles, and resolves with the size of all of them.
 * Rejects with the first failure. No write is pending once it settles.
 */
export async function downloadTiles(
  context: DownloadContext,
  area: TileArea,
): Promise<number> {
  const {fileSystem, limitRequests, urlTemplate, onProgress} = context;
  const {files} = fileSystem;
  const estimatedBytes = estimateRegionBytes(area);
  assertWithinLimit(estimatedBytes);
  await assertFreeSpace(
    fileSystem,
    Math.max(0, estimatedBytes - area.sizeBytes),
  );

  const isResuming = (await files.list(getAreaDirectory(area.id))).length > 0;
  const tiles = iterateTiles(area);
  const tileCount = countTiles(area);
  let storedCount = 0;
  let sizeBytes = 0;
  let reportedPercent = 0;

  // Aborts the other workers' requests after a failure, or with the caller's signal.
  const controller = new AbortController();
  const {signal} = controller;
  let firstError: unknown = null;
  function stopWorkers(error: unknown): void {
    firstError ??= error;
    controller.abort();
  }
  function cancelWorkers(): void {
    stopWorkers(new TileDownloadError('interrupted', 'signal was aborted'));
  }
  context.signal.addEventListener('abort', cancelWorkers);
  if (context.signal.aborted) {
    cancelWorkers();
  }

  function addBytes(byteCount: number): void {
    sizeBytes += byteCount;
    assertWithinLimit(sizeBytes);
  }

  async function storeTile(tile: Tile): Promise<void> {
    const path = getTilePath(area.id, tile);
    // A write is atomic and follows the image check, so any file is a whole tile.
    const storedSize = isResuming ? await files.getSize(path) : null;
    if (storedSize) {
      addBytes(storedSize);
      return;
    }
    const url = buildTileUrl(urlTemplate, tile);
    const bytes = await limitRequests(fetchTile, {...context, signal}, url);
    addBytes(bytes.length);
    await files.write(path, bytes);
  }

  async function runWorker(): Promise<void> {
    while (!signal.aborted) {
      const {done, value: tile} = tiles.next();
      if (done) {
        return;
      }
      await storeTile(tile);
      storedCount += 1;
      const percent = Math.floor((100 * storedCount) / tileCount);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        // Real tiles can exceed the estimate.
        await assertFreeSpace(fileSystem, 0);
        await onProgress({percent: reportedPercent, sizeBytes});
      }
    }
  }

  await Promise.all(
    Array.from({length: WORKERS_PER_REQUEST * limitRequests.concurrency}, () =>
      runWorker().catch(stopWorkers),
    ),
  );
  if (signal.aborted) {
    throw firstError;
  }
  return sizeBytes;
}
