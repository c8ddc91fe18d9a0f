import {Injectable} from '@nestjs/common';
import {AppleTokensRepository} from '../auth/apple/apple-tokens.repository.js';
import {AppleService} from '../auth/apple/apple.service.js';
import {Database} from '../database/database.js';
import type {AccountUpdate, User} from './account.schemas.js';
import {UsersRepository} from './users.repository.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly appleService: AppleService,
    private readonly appleTokens: AppleTokensRepository,
    private readonly users: UsersRepository,
  ) {}

  getAccount(userId: string): Promise<User> {
    return this.users.getUser(this.database, userId);
  }

  updateAccount(userId: string, update: AccountUpdate): Promise<User> {
    return this.users.updateUser(this.database, userId, update);
  }

  async deleteAccount(userId: string): Promise<void> {
    const tokens = await this.database.runTransaction(async transaction => {
      await this.users.lockUser(transaction, userId);
      const storedTokens = await this.appleTokens.findTokens(
        transaction,
        userId,
      );
      await this.users.deleteUser(transaction, userId);
      return storedTokens;
    });
    await Promise.all(
      tokens.map(token => this.appleService.revokeToken(token)),
    );
  }
}
