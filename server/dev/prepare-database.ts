import {randomBytes} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {describeError} from '../src/http/describe-error.js';
import {loadDevEnvironment} from './environment.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

export class DatabaseUnreachableError extends Error {}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database, since the target may not exist. */
async function runAdminCommand(
  databaseUrl: string,
  command: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: withDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeError(error)})`,
    );
  }
  try {
    await command(client);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runAdminCommand(databaseUrl, async client => {
    // Two processes may start on the same new database at once.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const {rowCount} = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });
}

/** Creates the database if it is missing, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}

/** Returns the URL of a new migrated database beside the dev database. */
export async function createTemporaryDatabase(label: string): Promise<string> {
  const {DATABASE_URL} = loadDevEnvironment();
  const suffix = randomBytes(4).toString('hex');
  const databaseUrl = withDatabaseName(
    DATABASE_URL,
    `${getDatabaseName(DATABASE_URL)}_${label}_${suffix}`,
  );
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runAdminCommand(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${name}`),
  );
}
