import {Injectable} from '@nestjs/common';
import type {QueryResult, QueryResultRow} from 'pg';
import {getOnlyRow, type Queryable} from '../database/database.js';
import {createAccountDeletedError} from '../http/api-error.js';
import type {AccountUpdate, User} from './account.schemas.js';

const USER_COLUMNS = `
  id,
  plan,
  (extract(epoch FROM plan_expires_at) * 1000)::bigint AS "planExpiresAt",
  reminder_hour AS "reminderHour",
  app_lock AS "appLock"`;

interface UserCounters {
  lastSequence: number;
  fileBytes: number;
}

/** A user's row is absent only if the account was deleted mid-request. */
export function getUserRow<Row extends QueryResultRow>({
  rows: [row],
}: QueryResult<Row>): Row {
  if (!row) {
    throw createAccountDeletedError();
  }
  return row;
}

@Injectable()
export class UsersRepository {
  async upsertUser(database: Queryable, appleSubject: string): Promise<User> {
    // DO NOTHING would return no row for an existing user.
    const result = await database.query<User>(
      `INSERT INTO users (apple_subject) VALUES ($1)
       ON CONFLICT (apple_subject) DO UPDATE SET apple_subject = $1
       RETURNING ${USER_COLUMNS}`,
      [appleSubject],
    );
    return getOnlyRow(result);
  }

  async getUser(database: Queryable, userId: string): Promise<User> {
    const result = await database.query<User>(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
      [userId],
    );
    return getUserRow(result);
  }

  async updateUser(
    database: Queryable,
    userId: string,
    {plan, planExpiresAt, reminderHour, appLock}: AccountUpdate,
  ): Promise<User> {
    const result = await database.query<User>(
      `UPDATE users SET
         plan = coalesce($2, plan),
         reminder_hour = coalesce($3, reminder_hour),
         app_lock = coalesce($4, app_lock),
         plan_expires_at = CASE WHEN $5 THEN $6 ELSE plan_expires_at END
       WHERE id = $1
       RETURNING ${USER_COLUMNS}`,
      [
        userId,
        plan,
        reminderHour,
        appLock,
        planExpiresAt !== undefined,
        typeof planExpiresAt === 'number'
          ? new Date(planExpiresAt).toISOString()
          : null,
      ],
    );
    return getUserRow(result);
  }

  /**
   * Every write to a user's key, records or files takes this lock first. It
   * orders them across instances, and against the account's deletion.
   */
  async lockUser(
    transaction: Queryable,
    userId: string,
  ): Promise<UserCounters> {
    const result = await transaction.query<UserCounters>(
      `SELECT last_sequence AS "lastSequence", file_bytes AS "fileBytes"
       FROM users WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    );
    return getUserRow(result);
  }

  /** Cascades to every table that has a `user_id`. */
  async deleteUser(database: Queryable, userId: string): Promise<void> {
    await database.query('DELETE FROM users WHERE id = $1', [userId]);
  }
}
