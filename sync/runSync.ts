import {fromBase64} from '@exodus/bytes/base64.js';
import type {Checkpoint} from '../persistence/AccountStore';
import type {AppStorage} from '../persistence/storage';
import type {Services} from '../services/services';
import type {Account} from './Account';
import type {AccountSettingsQueue} from './AccountSettingsQueue';
import type {ApiClient} from './apiClient';
import {type DownloadOptions, downloadPhotos} from './downloadPhotos';
import {hasApiErrorCode} from './failures';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';
import type {SyncRun} from './syncRun';
import type {SyncStateStore} from './SyncStateStore';

/** Bounds one sync while another phone keeps writing the same records. */
const MAX_PUSH_ROUNDS = 4;

export interface SyncDependencies {
  services: Services;
  storage: AppStorage;
  state: SyncStateStore;
  account: Account;
  settings: AccountSettingsQueue;
}

function requiresResync(error: unknown): boolean {
  return hasApiErrorCode(error, 'cursor_invalid', 'key_mismatch');
}

async function getCorruptIds(storage: AppStorage): Promise<string[]> {
  return (await storage.syncQueue.getSummaries())
    .filter(({unreadableCause}) => unreadableCause === 'corrupt')
    .map(({id}) => id);
}

/** Resolves null when a full resync is due. */
async function readCheckpoint(storage: AppStorage): Promise<Checkpoint | null> {
  const checkpoint = await storage.account.checkpoint.read();
  const corruptIds = await getCorruptIds(storage);
  if (
    !checkpoint ||
    corruptIds.some(id => !checkpoint.corruptIds.includes(id))
  ) {
    return null;
  }
  const current = {...checkpoint, corruptIds};
  if (corruptIds.length < checkpoint.corruptIds.length) {
    await storage.account.checkpoint.write(current);
  }
  return current;
}

/** Resolves null when the user has to give a passphrase first. */
async function beginResync(
  {account, storage}: SyncDependencies,
  api: ApiClient,
): Promise<Checkpoint | null> {
  await account.checkKey(api);
  if (account.step !== 'ready') {
    return null;
  }
  await storage.syncQueue.queueAll({includePhotos: false});
  const checkpoint: Checkpoint = {
    cursor: null,
    corruptIds: await getCorruptIds(storage),
    unreadableRemoteIds: [],
  };
  await storage.account.checkpoint.write(checkpoint);
  return checkpoint;
}

async function pushUntilSettled(
  run: SyncRun,
  start: Checkpoint,
): Promise<void> {
  let checkpoint = start;
  for (let round = 0; round < MAX_PUSH_ROUNDS; round += 1) {
    const {staleEntries, hasMissingFiles} = await pushChanges(run);
    if (staleEntries.length === 0 && !hasMissingFiles) {
      return;
    }
    if (staleEntries.length > 0) {
      checkpoint = await pullChanges(run, checkpoint);
      // What the pull did not replace was a tie with the same content, unless
      // the server's copy is unreadable: then this version is not on the server.
      const unreadableIds = new Set(checkpoint.unreadableRemoteIds);
      const settled = staleEntries.filter(({id}) => !unreadableIds.has(id));
      await run.storage.syncQueue.dequeue(settled);
      if (settled.length === 0 && !hasMissingFiles) {
        return;
      }
    }
  }
}

async function exchangeChanges(
  {account, services, settings, state, storage}: SyncDependencies,
  api: ApiClient,
  start: Checkpoint,
  downloadOptions: DownloadOptions,
): Promise<void> {
  const errors: unknown[] = [];
  const {keyId, key} = account.getKey();
  const run: SyncRun = {
    api,
    crypto: services.crypto,
    storage,
    state,
    keyId,
    accountKey: fromBase64(key),
    reportError(error) {
      if (
        requiresResync(error) ||
        hasApiErrorCode(error, 'aborted', 'session_invalid')
      ) {
        throw error;
      }
      errors.push(error);
    },
  };
  const checkpoint = await pullChanges(run, start);
  await pushUntilSettled(run, checkpoint).catch(run.reportError);
  await settings.send(api).catch(run.reportError);
  await downloadPhotos(run, downloadOptions);
  if (errors.length > 0) {
    throw errors[0];
  }
}

/**
 * Pulls, pushes and downloads. After an error with one record or file it
 * completes the rest, and then rejects with that error.
 */
export async function runSync(
  dependencies: SyncDependencies,
  api: ApiClient,
  downloadOptions: DownloadOptions,
): Promise<void> {
  const {account, storage} = dependencies;
  const checkpoint =
    account.step === 'ready' ? await readCheckpoint(storage) : null;
  if (checkpoint) {
    try {
      return await exchangeChanges(
        dependencies,
        api,
        checkpoint,
        downloadOptions,
      );
    } catch (error) {
      if (!requiresResync(error)) {
        throw error;
      }
    }
  }
  const start = await beginResync(dependencies, api);
  if (start) {
    await exchangeChanges(dependencies, api, start, {
      ...downloadOptions,
      includeLost: true,
    });
  }
}
