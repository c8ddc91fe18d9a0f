import {Injectable} from '@nestjs/common';
import {SESSION_IDLE_DAYS} from '../config/limits.js';
import type {Queryable} from '../database/database.js';
import type {Session} from './session.decorators.js';

interface ActiveSession {
  userId: string;
  /** `last_used_at` is rewritten at most hourly, so most requests only read. */
  isRenewalDue: boolean;
}

@Injectable()
export class SessionsRepository {
  async insertSession(
    database: Queryable,
    {userId, tokenHash}: Session,
    deviceName: string,
  ): Promise<void> {
    await database.query(
      `INSERT INTO sessions (user_id, token_hash, device_name)
       VALUES ($1, $2, $3)`,
      [userId, tokenHash, deviceName],
    );
  }

  async findActiveSession(
    database: Queryable,
    tokenHash: Buffer,
  ): Promise<ActiveSession | undefined> {
    const {rows} = await database.query<ActiveSession>(
      `SELECT user_id AS "userId",
              last_used_at < now() - interval '1 hour' AS "isRenewalDue"
       FROM sessions
       WHERE token_hash = $1
         AND last_used_at > now() - make_interval(days => $2)`,
      [tokenHash, SESSION_IDLE_DAYS],
    );
    return rows[0];
  }

  async renewSession(database: Queryable, tokenHash: Buffer): Promise<void> {
    await database.query(
      'UPDATE sessions SET last_used_at = now() WHERE token_hash = $1',
      [tokenHash],
    );
  }

  async deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
    await database.query('DELETE FROM sessions WHERE token_hash = $1', [
      tokenHash,
    ]);
  }

  async deleteExpiredSessions(database: Queryable): Promise<number> {
    const {rowCount} = await database.query(
      `DELETE FROM sessions
       WHERE last_used_at <= now() - make_interval(days => $1)`,
      [SESSION_IDLE_DAYS],
    );
    return rowCount ?? 0;
  }
}
