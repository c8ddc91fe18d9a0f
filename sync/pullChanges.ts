import type {Checkpoint} from '../persistence/AccountStore';
import {decryptRecord, type RecordVersion} from '../persistence/recordCodec';
import type {Schemas} from './apiClient';
import {ApiError} from './failures';
import type {SyncRun} from './syncRun';

async function applyPage(
  {accountKey, crypto, storage}: SyncRun,
  checkpoint: Checkpoint,
  {changes, cursor}: Schemas['PullResponse'],
): Promise<Checkpoint> {
  const results = await Promise.all(
    changes.map(change => decryptRecord(crypto, accountKey, change)),
  );
  // Imported on demand, which keeps yup out of launch.
  const {RECORD_SCHEMAS} = await import('../persistence/recordSchemas');
  // An authentic record may still come from a faulty or a newer release.
  const isValid = ({recordKind, record}: RecordVersion): boolean =>
    record === null ||
    RECORD_SCHEMAS[recordKind].isValidSync(record, {strict: true});
  const versions: RecordVersion[] = [];
  const unreadableIds = new Set(checkpoint.unreadableRemoteIds);
  results.forEach((result, index) => {
    if (typeof result === 'string' || !isValid(result)) {
      unreadableIds.add(changes[index].id);
    } else {
      unreadableIds.delete(result.id);
      versions.push(result);
    }
  });
  await storage.syncQueue.applyRemote(versions);
  const next = {...checkpoint, cursor, unreadableRemoteIds: [...unreadableIds]};
  await storage.account.checkpoint.write(next);
  return next;
}

async function updateRestoreProgress({state, storage}: SyncRun): Promise<void> {
  if (state.get().restore?.stage === 'records') {
    const summaries = await storage.syncQueue.getSummaries();
    const recordCount = summaries.filter(item => item.isLive).length;
    state.update({restore: {stage: 'records', recordCount}});
  }
}

/** Stores every page after `start`, and resolves the new checkpoint. */
export async function pullChanges(
  run: SyncRun,
  start: Checkpoint,
): Promise<Checkpoint> {
  let checkpoint = start;
  let page: Schemas['PullResponse'];
  do {
    page = await run.api.pull(checkpoint.cursor);
    if (page.cursor !== checkpoint.cursor) {
      checkpoint = await applyPage(run, checkpoint, page);
      await updateRestoreProgress(run);
    } else if (page.hasMore) {
      throw new ApiError(
        'unexpected_response',
        'GET /sync/pull returned hasMore with an unchanged cursor',
      );
    }
  } while (page.hasMore);
  run.state.update({unreadableCount: checkpoint.unreadableRemoteIds.length});
  return checkpoint;
}
