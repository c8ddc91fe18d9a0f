import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
} from '@nestjs/common';
import pg from 'pg';
import {SERVER_OPTIONS, type ServerOptions} from '../config/server-options.js';
import {ApiError} from '../http/api-error.js';

/** What a repository sends SQL to: the pool, or one transaction. */
export interface Queryable {
  query<Row extends pg.QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

// Every bigint column holds a safe integer.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** SQLSTATE classes: connection, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

function throwUnavailable(cause: unknown): never {
  throw new ApiError('database_unavailable', 'PostgreSQL is unavailable', {
    cause,
  });
}

function throwQueryError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (isStatementError) {
    throw error;
  }
  throwUnavailable(error);
}

@Injectable()
export class Database implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: pg.Pool;

  constructor(
    @Inject(SERVER_OPTIONS) options: Pick<ServerOptions, 'databaseUrl'>,
  ) {
    this.pool = new pg.Pool({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: 8000,
      // Releases a user's row lock if this instance disappears while holding it.
      idle_in_transaction_session_timeout: 60_000,
      keepAlive: true,
    });
    // An 'error' event without a listener ends the process. The pool listens
    // only to idle clients, and re-emits what the client listener has logged.
    this.pool.on('connect', client => {
      client.on('error', error => {
        this.logger.warn(`PostgreSQL connection lost: ${error.message}`);
      });
    });
    this.pool.on('error', () => {});
  }

  query<Row extends pg.QueryResultRow>(
    text: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(text, values).catch(throwQueryError);
  }

  async runTransaction<Result>(
    execute: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch(throwUnavailable);
    const transaction: Queryable = {
      query: (text, values) =>
        client.query(text, values).catch(throwQueryError),
    };
    let isConnectionBroken = false;
    try {
      await transaction.query('BEGIN');
      const result = await execute(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

/** For statements that always return a row, such as an upsert. */
export function getOnlyRow<Row extends pg.QueryResultRow>({
  rows,
}: pg.QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) {
    throw new Error('Expected one row, received none');
  }
  return row;
}
