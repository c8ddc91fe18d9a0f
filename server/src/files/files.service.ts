import {Injectable} from '@nestjs/common';
import {UsersRepository} from '../account/users.repository.js';
import {
  FILE_RETENTION_DAYS,
  FULL_ACCOUNT_FILE_RETENTION_DAYS,
  MAX_ACCOUNT_FILE_BYTES,
} from '../config/limits.js';
import {Database, type Queryable} from '../database/database.js';
import {ApiError} from '../http/api-error.js';
import {FilesRepository} from './files.repository.js';

@Injectable()
export class FilesService {
  constructor(
    private readonly database: Database,
    private readonly files: FilesRepository,
    private readonly users: UsersRepository,
  ) {}

  async getFile(userId: string, remoteKey: string): Promise<Buffer> {
    const content = await this.files.findContent(
      this.database,
      userId,
      remoteKey,
    );
    if (!content) {
      throw new ApiError(
        'file_not_found',
        `No file has remoteKey ${remoteKey}`,
      );
    }
    return content;
  }

  async putFile(
    userId: string,
    remoteKey: string,
    content: Buffer | undefined,
  ): Promise<void> {
    if (!content?.length) {
      throw new ApiError('invalid_request', 'body must not be empty');
    }
    // Throwing inside the transaction would roll back the space it has freed.
    const isStored = await this.database.runTransaction(transaction =>
      this.storeFile(transaction, userId, remoteKey, content),
    );
    if (!isStored) {
      throw new ApiError(
        'storage_full',
        `A file of ${content.length} bytes exceeds the account's quota of ${MAX_ACCOUNT_FILE_BYTES} bytes`,
      );
    }
  }

  findUsersDueForCleanup(): Promise<string[]> {
    return this.files.findUsersWithExpiredRetention(
      this.database,
      FILE_RETENTION_DAYS,
    );
  }

  /** Returns the number of deleted files. */
  deleteUnreferencedFiles(userId: string): Promise<number> {
    return this.database.runTransaction(async transaction => {
      await this.users.lockUser(transaction, userId);
      const {fileCount} = await this.files.deleteUnreferencedFiles(
        transaction,
        userId,
        FILE_RETENTION_DAYS,
      );
      return fileCount;
    });
  }

  /** Returns false if the file does not fit in the account's quota. */
  private async storeFile(
    transaction: Queryable,
    userId: string,
    remoteKey: string,
    content: Buffer,
  ): Promise<boolean> {
    const {fileBytes} = await this.users.lockUser(transaction, userId);
    const existingCount = await this.files.restartRetention(
      transaction,
      userId,
      [remoteKey],
    );
    if (existingCount > 0) {
      return true;
    }
    const excessBytes = fileBytes + content.length - MAX_ACCOUNT_FILE_BYTES;
    if (excessBytes > 0) {
      const freed = await this.files.deleteUnreferencedFiles(
        transaction,
        userId,
        FULL_ACCOUNT_FILE_RETENTION_DAYS,
      );
      if (freed.byteCount < excessBytes) {
        return false;
      }
    }
    await this.files.insertFile(transaction, userId, remoteKey, content);
    return true;
  }
}
