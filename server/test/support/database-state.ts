import pg from 'pg';
import {expect, onTestFinished} from 'vitest';

const ACCOUNT_QUOTA_BYTES = 20 * 1024 ** 3;

export async function setFreeBytes(
  database: pg.Pool,
  userId: string,
  freeBytes: number,
): Promise<void> {
  await database.query('UPDATE users SET file_bytes = $2 WHERE id = $1', [
    userId,
    ACCOUNT_QUOTA_BYTES - freeBytes,
  ]);
}

/** Moves a user's stored timestamps into the past. */
export async function advanceDays(
  database: pg.Pool,
  userId: string,
  dayCount: number,
): Promise<void> {
  await database.query(
    `WITH aged_files AS (
       UPDATE files SET retention_started_at = retention_started_at - $2::interval
       WHERE user_id = $1
     )
     UPDATE sessions SET last_used_at = last_used_at - $2::interval
     WHERE user_id = $1`,
    [userId, `${dayCount} days`],
  );
}

/** Reads every table in the catalogue, so that a future table is covered too. */
export async function findTablesContaining(
  database: pg.Pool,
  text: string,
): Promise<string[]> {
  const {rows} = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const tableNames = [];
  for (const {tablename} of rows) {
    const {rowCount} = await database.query(
      `SELECT FROM ${pg.escapeIdentifier(tablename)} AS stored
       WHERE strpos(stored::text, $1) > 0`,
      [text],
    );
    if (rowCount) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

/** Holds a user's row lock, so that requests queue in a known order. */
export async function holdUserLock(database: pg.Pool, userId: string) {
  const client = await database.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);

  async function countBlockedQueries(): Promise<number | null> {
    const {rowCount} = await database.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    waitForBlockedQueries: (count: number) =>
      expect.poll(countBlockedQueries).toBe(count),
    release: () => client.query('COMMIT'),
  };
}
