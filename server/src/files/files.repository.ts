import {Injectable} from '@nestjs/common';
import {getOnlyRow, type Queryable} from '../database/database.js';

interface DeletedFiles {
  fileCount: number;
  byteCount: number;
}

/** Methods that take a `transaction` need the user's row lock. */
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
    const {rows} = await database.query<{remoteKey: string}>(
      `SELECT requested.remote_key AS "remoteKey"
       FROM unnest($2::uuid[]) AS requested (remote_key)
       WHERE NOT EXISTS (
         SELECT FROM files
         WHERE user_id = $1 AND files.remote_key = requested.remote_key
       )`,
      [userId, remoteKeys],
    );
    return rows.map(row => row.remoteKey);
  }

  /** Returns false if there is no such file. */
  async restartRetention(
    transaction: Queryable,
    userId: string,
    remoteKey: string,
  ): Promise<boolean> {
    const {rowCount} = await transaction.query(
      `UPDATE files SET retention_started_at = now()
       WHERE user_id = $1 AND remote_key = $2`,
      [userId, remoteKey],
    );
    return rowCount === 1;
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
    await transaction.query(
      `UPDATE files SET retention_started_at = NULL
       WHERE user_id = $1
         AND retention_started_at < now() - make_interval(days => $2)
         AND remote_key IN (
           SELECT unnest(remote_keys) FROM records WHERE user_id = $1
         )`,
      [userId, retentionDays],
    );
    const result = await transaction.query<DeletedFiles>(
      `WITH deleted AS (
         DELETE FROM files
         WHERE user_id = $1
           AND retention_started_at < now() - make_interval(days => $2)
         RETURNING size_bytes
       ), totals AS (
         SELECT count(*) AS "fileCount",
                coalesce(sum(size_bytes), 0) AS "byteCount"
         FROM deleted
       )
       UPDATE users SET file_bytes = file_bytes - "byteCount"
       FROM totals WHERE id = $1
       RETURNING totals.*`,
      [userId, retentionDays],
    );
    return getOnlyRow(result);
  }
}
