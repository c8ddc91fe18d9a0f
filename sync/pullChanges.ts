import type {Checkpoint} from '../persistence/AccountStore';
import {decryptRecord, type RecordVersion} from '../persistence/recordCodec';
import type {Schemas} from './apiClient';
import type {SyncRun} from './syncRun';

async function applyPage(
  {accountKey, crypto, storage}: SyncRun,
  checkpoint: Checkpoint,
  {changes, cursor}: Schemas['PullResponse'],
): Promise<Checkpoint> {
  const results = await Promise.all(
    changes.map(change => decryptRecord(crypto, accountKey, change)),
  );
  const versions: RecordVersion[] = [];
  const unreadableIds = new Set(checkpoint.unreadableRemoteIds);
  results.forEach((result, index) => {
    if (typeof result === 'string') {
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
    }
  } while (page.hasMore);
  run.state.update({unreadableCount: checkpoint.unreadableRemoteIds.length});
  return checkpoint;
}
