import {Injectable} from '@nestjs/common';
import {getUserRow} from '../account/users.repository.js';
import {getOnlyRow, type Queryable} from '../database/database.js';
import type {SyncState} from './cursor.js';

@Injectable()
export class SyncStateRepository {
  async getState(database: Queryable, userId: string): Promise<SyncState> {
    const result = await database.query<SyncState>(
      `SELECT (SELECT epoch FROM sync_epoch),
              id AS "userId",
              last_sequence AS "lastSequence"
       FROM users WHERE id = $1`,
      [userId],
    );
    return getUserRow(result);
  }

  /** Invalidates every cursor, and returns the new epoch. */
  async rotateEpoch(database: Queryable): Promise<string> {
    const result = await database.query<{epoch: string}>(
      'UPDATE sync_epoch SET epoch = gen_random_uuid() RETURNING epoch',
    );
    return getOnlyRow(result).epoch;
  }
}
