import {RECORD_KINDS} from '../domain/records';
import {FileTransfers} from './FileTransfers';
import type {SyncRun} from './syncRun';

export interface DownloadOptions {
  /** Asks again for lost photos, which another phone may have uploaded since. */
  includeLost: boolean;
  /** True when another sync is queued. That one continues the downloads. */
  shouldYield(): boolean;
}

/** Downloads every photo that this phone lacks, those of documents first. */
export async function downloadPhotos(
  {api, reportError, state, storage}: SyncRun,
  {includeLost, shouldYield}: DownloadOptions,
): Promise<void> {
  const summaries = await storage.syncQueue.getSummaries();
  const photos = RECORD_KINDS.flatMap(recordKind =>
    summaries
      .filter(summary => summary.recordKind === recordKind)
      .flatMap(summary => summary.photos),
  );
  const fileIds = await storage.syncQueue.listPhotoFileIds();
  const lostIds = await storage.photos.getLostIds();
  const lost = photos.filter(({id}) => lostIds.has(id));
  const pending = photos.filter(({id}) => !fileIds.has(id) && !lostIds.has(id));
  const pendingIds = new Set(pending.map(({id}) => id));

  function reportProgress(): void {
    const photoCount = photos.length;
    const downloadedCount = photoCount - pendingIds.size;
    state.update({
      restore:
        pendingIds.size > 0
          ? {stage: 'photos', downloadedCount, photoCount}
          : null,
    });
  }

  reportProgress();
  await new FileTransfers(reportError).run(
    includeLost ? [...pending, ...lost] : pending,
    async photo => {
      if (pendingIds.has(photo.id) && shouldYield()) {
        return;
      }
      const encrypted = await api.getFile(photo.remoteKey);
      if (
        encrypted &&
        (await storage.photos.writeEncrypted(photo, encrypted))
      ) {
        lostIds.delete(photo.id);
      } else {
        await storage.photos.markLost(photo.id);
        lostIds.add(photo.id);
      }
      pendingIds.delete(photo.id);
      reportProgress();
    },
  );
  state.update({
    lostPhotoCount: photos.filter(({id}) => lostIds.has(id)).length,
  });
}
