import {Injectable} from '@nestjs/common';
import {UsersRepository} from '../account/users.repository.js';
import {Database} from '../database/database.js';
import {FilesRepository} from '../files/files.repository.js';
import {KeysRepository} from '../keys/keys.repository.js';
import {createKeyMismatchError} from '../keys/keys.service.js';
import {formatCursor, parseCursor} from './cursor.js';
import {RecordsRepository, type MergeResult} from './records.repository.js';
import {SyncStateRepository} from './sync-state.repository.js';
import type {
  Change,
  PullResponse,
  PushRequest,
  PushResponse,
} from './sync.schemas.js';

/** Keeps each id's newest change, and drops tombstones' file references. */
function normalizeChanges(changes: Change[]): Change[] {
  const newestById = new Map<string, Change>();
  for (const change of changes) {
    const newest = newestById.get(change.id);
    if (!newest || change.updatedAt > newest.updatedAt) {
      newestById.set(
        change.id,
        change.deleted ? {...change, remoteKeys: []} : change,
      );
    }
  }
  return [...newestById.values()];
}

function getStaleIds(results: MergeResult[]): string[] {
  return results
    .filter(({outcome}) => outcome === 'older' || outcome === 'tied')
    .map(({id}) => id);
}

/** Files of replaced records, which may have lost their last reference. */
function getReplacedRemoteKeys(results: MergeResult[]): string[] {
  return results
    .filter(({outcome}) => outcome === 'newer')
    .flatMap(({storedRemoteKeys}) => storedRemoteKeys);
}

/** Files of the changes that won or tied. */
function getRequiredRemoteKeys(
  changes: Change[],
  results: MergeResult[],
): string[] {
  const outcomeById = new Map(results.map(({id, outcome}) => [id, outcome]));
  return changes
    .filter(({id}) => outcomeById.get(id) !== 'older')
    .flatMap(({remoteKeys}) => remoteKeys);
}

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly files: FilesRepository,
    private readonly keys: KeysRepository,
    private readonly records: RecordsRepository,
    private readonly syncStates: SyncStateRepository,
    private readonly users: UsersRepository,
  ) {}

  pushChanges(userId: string, request: PushRequest): Promise<PushResponse> {
    const changes = normalizeChanges(request.changes);

    return this.database.runTransaction(async transaction => {
      // The lock makes a user's sequence numbers commit in order, so a pull
      // never passes one that is still invisible.
      const {lastSequence} = await this.users.lockUser(transaction, userId);
      const key = await this.keys.findKey(transaction, userId);
      if (key?.keyId !== request.keyId) {
        throw createKeyMismatchError(request.keyId);
      }
      const results = await this.records.mergeChanges(
        transaction,
        userId,
        lastSequence,
        changes,
      );
      await this.files.restartRetention(
        transaction,
        userId,
        getReplacedRemoteKeys(results),
      );
      const missingRemoteKeys = await this.files.findMissingKeys(
        transaction,
        userId,
        getRequiredRemoteKeys(changes, results),
      );
      return {staleIds: getStaleIds(results), missingRemoteKeys};
    });
  }

  async pullChanges(userId: string, since?: string): Promise<PullResponse> {
    const state = await this.syncStates.getState(this.database, userId);
    const sinceSequence = since ? parseCursor(state, since) : 0;
    if (sinceSequence === state.lastSequence) {
      const cursor = formatCursor(state, sinceSequence);
      return {changes: [], cursor, hasMore: false};
    }
    const {changes, lastSequence = sinceSequence} = await this.records.findPage(
      this.database,
      userId,
      sinceSequence,
    );
    return {
      changes,
      cursor: formatCursor(state, lastSequence),
      hasMore: lastSequence < state.lastSequence,
    };
  }
}
