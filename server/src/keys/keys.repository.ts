import {Injectable} from '@nestjs/common';
import type {Queryable} from '../database/database.js';
import type {AccountKey} from './keys.schemas.js';

@Injectable()
export class KeysRepository {
  async findKey(
    database: Queryable,
    userId: string,
  ): Promise<AccountKey | undefined> {
    const {rows} = await database.query<AccountKey>(
      `SELECT key_id AS "keyId", wrapped_key AS "wrappedKey", kdf
       FROM account_keys WHERE user_id = $1`,
      [userId],
    );
    return rows[0];
  }

  /** Returns false, and writes nothing, if another `keyId` is stored. */
  async saveKey(
    database: Queryable,
    userId: string,
    {keyId, wrappedKey, kdf}: AccountKey,
  ): Promise<boolean> {
    const {rowCount} = await database.query(
      `INSERT INTO account_keys (user_id, key_id, wrapped_key, kdf)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id) DO UPDATE SET wrapped_key = $3, kdf = $4
       WHERE account_keys.key_id = $2`,
      [userId, keyId, wrappedKey, kdf],
    );
    return rowCount === 1;
  }
}
