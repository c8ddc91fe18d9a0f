import {Injectable} from '@nestjs/common';
import {getOnlyRow, type Queryable} from '../database/database.js';

interface DeletedFiles {
  fileCount: number;
  byteCount: number;
}

/**
 * Methods that take a `transaction` need the user's row lock.
 *
 * Set differences use EXCEPT, not an anti-join: the planner underestimates a
 * large account, and would then compare every file with every key.
 */
@Injectable()
export class FilesRepository {
  async findContent(
    database: Queryable,
    userId: string,
    remoteKey: string,
  ): Promise<Buffer | undefined> {
    const {rows} = await database.query<{content: Buffer}>(
      'SELECT content FROM files WHERE user_id = $1 AND remote_key = $2',
      [userId, remoteKey],
    );
    return rows[0]?.content;
  }

  async findMissingKeys(
    database: Queryable,
    userId: string,
    remoteKeys: string[],
  ): Promise<string[]> {
    if (remoteKeys.length === 0) {
      return [];
    }
    const {rows} = await database.query<{remoteKey: string}>(
      `SELECT unnest($2::uuid[]) AS "remoteKey"
       EXCEPT
       SELECT remote_key FROM files
       WHERE user_id = $1 AND remote_key = ANY ($2)`,
      [userId, remoteKeys],
    );
    return rows.map(row => row.remoteKey);
  }

  /** Returns how many of the files exist. */
  async restartRetention(
    transaction: Queryable,
    userId: string,
    remoteKeys: string[],
  ): Promise<number> {
    if (remoteKeys.length === 0) {
      return 0;
    }
    const {rowCount} = await transaction.query(
      `UPDATE files SET retention_started_at = now()
       WHERE user_id = $1 AND remote_key = ANY ($2)`,
      [userId, remoteKeys],
    );
    return rowCount ?? 0;
  }

  async insertFile(
    transaction: Queryable,
    userId: string,
    remoteKey: string,
    content: Buffer,
  ): Promise<void> {
    await transaction.query(
      `WITH inserted AS (
         INSERT INTO files (user_id, remote_key, size_bytes, content)
         VALUES ($1, $2, $3, $4)
       )
       UPDATE users SET file_bytes = file_bytes + $3 WHERE id = $1`,
      [userId, remoteKey, content.length, content],
    );
  }

  async findUsersWithExpiredRetention(
    database: Queryable,
    retentionDays: number,
  ): Promise<string[]> {
    const {rows} = await database.query<{userId: string}>(
      `SELECT DISTINCT user_id AS "userId" FROM files
       WHERE retention_started_at < now() - make_interval(days => $1)`,
      [retentionDays],
    );
    return rows.map(row => row.userId);
  }

  /** Also ends the retention period of files that prove to be referenced. */
  async deleteUnreferencedFiles(
    transaction: Queryable,
    userId: string,
    retentionDays: number,
  ): Promise<DeletedFiles> {
    const {rows} = await transaction.query<{remoteKey: string}>(
      `WITH expired AS (
         UPDATE files SET retention_started_at = NULL
         WHERE user_id = $1
           AND retention_started_at < now() - make_interval(days => $2)
         RETURNING remote_key
       )
       SELECT remote_key AS "remoteKey" FROM expired
       EXCEPT
       SELECT unnest(remote_keys) FROM records WHERE user_id = $1`,
      [userId, retentionDays],
    );
    const result = await transaction.query<DeletedFiles>(
      `WITH deleted AS (
         DELETE FROM files WHERE user_id = $1 AND remote_key = ANY ($2)
         RETURNING size_bytes
       ), totals AS (
         SELECT count(*) AS "fileCount",
                coalesce(sum(size_bytes), 0) AS "byteCount"
         FROM deleted
       )
       UPDATE users SET file_bytes = file_bytes - "byteCount"
       FROM totals WHERE id = $1
       RETURNING totals.*`,
      [userId, rows.map(row => row.remoteKey)],
    );
    return getOnlyRow(result);
  }
}
