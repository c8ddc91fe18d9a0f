import {Injectable} from '@nestjs/common';
import type {Queryable} from '../../database/database.js';
import type {AppleRefreshToken} from './apple.service.js';

@Injectable()
export class AppleTokensRepository {
  async saveToken(
    database: Queryable,
    userId: string,
    {clientId, refreshToken}: AppleRefreshToken,
  ): Promise<void> {
    await database.query(
      `INSERT INTO apple_refresh_tokens (user_id, client_id, refresh_token)
       VALUES ($1, $2, $3)
       ON CONFLICT (user_id, client_id) DO UPDATE SET refresh_token = $3`,
      [userId, clientId, refreshToken],
    );
  }

  async findTokens(
    database: Queryable,
    userId: string,
  ): Promise<AppleRefreshToken[]> {
    const {rows} = await database.query<AppleRefreshToken>(
      `SELECT client_id AS "clientId", refresh_token AS "refreshToken"
       FROM apple_refresh_tokens WHERE user_id = $1`,
      [userId],
    );
    return rows;
  }
}
