import type {RecordReference} from '../domain/records';
import {splitIntoBatches} from '../persistence/batches';
import type {Entry} from '../persistence/entry';
import {encryptRecord, getVersionPhotos} from '../persistence/recordCodec';
import type {Schemas} from './apiClient';
import {isRejection} from './failures';
import {FileTransfers} from './FileTransfers';
import {type SyncRun, updatePendingCount} from './syncRun';

const MAX_PAGE_CHANGES = 500;
/** Below the server's 2 MiB, which leaves room for the envelope. */
const MAX_PAGE_BYTES = 2_000_000;
/** Records whose photos upload before the next push, so that progress shows. */
const UPLOAD_BATCH_SIZE = 20;

interface PageItem {
  entry: Entry;
  change: Schemas['Change'];
}

interface PushResult {
  /** Versions that lost or tied. They stay queued until a pull tells which. */
  staleEntries: Entry[];
  /** The server asked for files, which the next push uploads. */
  hasMissingFiles: boolean;
}

async function sendPage(
  run: SyncRun,
  items: PageItem[],
  result: PushResult,
): Promise<void> {
  let response: Schemas['PushResponse'];
  try {
    response = await run.api.push({
      keyId: run.keyId,
      changes: items.map(({change}) => change),
    });
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    if (items.length === 1) {
      run.reportError(error);
      return;
    }
    // The server rejects a whole page, so bisect it to isolate the record.
    for (const half of splitIntoBatches(items, Math.ceil(items.length / 2))) {
      await sendPage(run, half, result);
    }
    return;
  }
  const {syncQueue} = run.storage;
  const entries = items.map(({entry}) => entry);
  const staleIds = new Set(response.staleIds);
  await syncQueue.markMissingOnServer(entries, response.missingRemoteKeys);
  await syncQueue.dequeue(entries.filter(({id}) => !staleIds.has(id)));
  result.staleEntries.push(...entries.filter(({id}) => staleIds.has(id)));
  result.hasMissingFiles ||= response.missingRemoteKeys.length > 0;
  await updatePendingCount(run.storage, run.state);
}

/** Sends the queued entries whose photos are all uploaded. */
async function sendEntries(
  run: SyncRun,
  entries: Entry[],
  result: PushResult,
): Promise<void> {
  const readyEntries = entries.filter(
    entry => entry.isQueued && entry.pendingUploadIds.length === 0,
  );
  let page: PageItem[] = [];
  let pageBytes = 0;
  for (const entry of readyEntries) {
    const change = {
      ...(await encryptRecord(run.crypto, run.accountKey, entry)),
      remoteKeys: getVersionPhotos(entry).map(photo => photo.remoteKey),
    };
    const changeBytes = JSON.stringify(change).length;
    if (pageBytes + changeBytes > MAX_PAGE_BYTES) {
      await sendPage(run, page, result);
      page = [];
      pageBytes = 0;
    }
    page.push({entry, change});
    pageBytes += changeBytes;
  }
  if (page.length > 0) {
    await sendPage(run, page, result);
  }
}

function uploadPhotos(
  {api, storage}: SyncRun,
  transfers: FileTransfers,
  entries: Entry[],
): Promise<void> {
  const uploads = entries.flatMap(entry =>
    getVersionPhotos(entry)
      .filter(photo => entry.pendingUploadIds.includes(photo.id))
      .map(photo => ({entry, photo})),
  );
  return transfers.run(uploads, async ({entry, photo}) => {
    const encrypted = await storage.photos.readEncrypted(photo);
    // A photo that this phone lacks must not hold back its record.
    if (encrypted) {
      await api.putFile(photo.remoteKey, encrypted);
    }
    await storage.syncQueue.markUploaded(entry, photo.id);
  });
}

/** Pushes the records that wait for no photo first. */
export async function pushChanges(run: SyncRun): Promise<PushResult> {
  const {syncQueue} = run.storage;
  const result: PushResult = {staleEntries: [], hasMissingFiles: false};
  const pending = (await syncQueue.getSummaries()).filter(
    summary => summary.isPending,
  );
  const awaitingUpload: RecordReference[] = [];
  for (const batch of splitIntoBatches(pending, MAX_PAGE_CHANGES)) {
    const entries = await syncQueue.readEntries(batch);
    await sendEntries(run, entries, result);
    awaitingUpload.push(
      ...entries.filter(entry => entry.pendingUploadIds.length > 0),
    );
  }
  const transfers = new FileTransfers(run.reportError);
  for (const batch of splitIntoBatches(awaitingUpload, UPLOAD_BATCH_SIZE)) {
    await uploadPhotos(run, transfers, await syncQueue.readEntries(batch));
    await sendEntries(run, await syncQueue.readEntries(batch), result);
  }
  return result;
}
