import {Injectable} from '@nestjs/common';
import {UsersRepository} from '../account/users.repository.js';
import {Database} from '../database/database.js';
import {ApiError} from '../http/api-error.js';
import {KeysRepository} from './keys.repository.js';
import type {AccountKey} from './keys.schemas.js';

export function createKeyMismatchError(keyId: string): ApiError {
  return new ApiError('key_mismatch', `keyId ${keyId} is not the stored keyId`);
}

@Injectable()
export class KeysService {
  constructor(
    private readonly database: Database,
    private readonly keys: KeysRepository,
    private readonly users: UsersRepository,
  ) {}

  async getKey(userId: string): Promise<AccountKey> {
    const key = await this.keys.findKey(this.database, userId);
    if (!key) {
      throw new ApiError('key_not_found', 'The account has no key');
    }
    return key;
  }

  putKey(userId: string, key: AccountKey): Promise<void> {
    return this.database.runTransaction(async transaction => {
      await this.users.lockUser(transaction, userId);
      const isSaved = await this.keys.saveKey(transaction, userId, key);
      if (!isSaved) {
        throw createKeyMismatchError(key.keyId);
      }
    });
  }
}
