import {Injectable} from '@nestjs/common';
import {UsersRepository} from '../account/users.repository.js';
import {Database} from '../database/database.js';
import {FilesRepository} from '../files/files.repository.js';
import {KeysRepository} from '../keys/keys.repository.js';
import {createKeyMismatchError} from '../keys/keys.service.js';
import {formatCursor, parseCursor} from './cursor.js';
import {RecordsRepository} from './records.repository.js';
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

function getRemoteKeys(changes: Change[], excludedIds: string[]): string[] {
  const excluded = new Set(excludedIds);
  const remoteKeys = changes
    .filter(change => !excluded.has(change.id))
    .flatMap(change => change.remoteKeys);
  return [...new Set(remoteKeys)];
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
      const conflicts = await this.records.mergeChanges(
        transaction,
        userId,
        lastSequence,
        changes,
      );
      const olderIds = conflicts
        .filter(conflict => conflict.outcome === 'older')
        .map(conflict => conflict.id);
      const missingRemoteKeys = await this.files.findMissingKeys(
        transaction,
        userId,
        getRemoteKeys(changes, olderIds),
      );
      return {
        staleIds: conflicts.map(conflict => conflict.id),
        missingRemoteKeys,
      };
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
