import {Injectable} from '@nestjs/common';
import type {Queryable} from '../database/database.js';

@Injectable()
export class HealthRepository {
  /** Reads a table, so that it also fails on a database without the schema. */
  async pingDatabase(database: Queryable): Promise<void> {
    await database.query('SELECT FROM sync_epoch');
  }
}
