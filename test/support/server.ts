import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** The tables with users' data, each after the tables that it refers to. */
const TABLES = [
  'users',
  'sessions',
  'apple_refresh_tokens',
  'account_keys',
  'records',
  'files',
];

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/**
 * Starts the real server on a free port and a database of its own, beside the
 * one in DATABASE_URL or server/.env.example. `stop` drops that database.
 */
export async function startServer() {
  const child = fork(path.join(__dirname, 'serverProcess.mjs'), {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const exit = once(child, 'exit');
  const [{url}] = await Promise.race([
    once(child, 'message'),
    exit.then(([exitCode]) => {
      throw new Error(
        `The server exited with code ${exitCode}. It needs PostgreSQL and "npm ci --prefix server".`,
      );
    }),
  ]);
  let requestCount = 0;
  let backupCount = 0;

  function runAction(action: string, ...parameters: unknown[]) {
    requestCount += 1;
    const requestId = requestCount;
    return new Promise<any>((resolve, reject) => {
      child.on('message', function handleReply(reply: any) {
        if (reply.requestId === requestId) {
          child.off('message', handleReply);
          if (reply.error) {
            reject(new Error(reply.error));
          } else {
            resolve(reply.result);
          }
        }
      });
      child.send({requestId, action, parameters});
    });
  }

  function query(text: string, values?: unknown[]): Promise<any[]> {
    return runAction('query', text, values ?? []);
  }

  function runStatements(statements: string[]) {
    return query(statements.join(';'));
  }

  return {
    /** The value for `buildSettings.apiBaseUrl`. */
    url: url as string,
    query,
    /** Every row as text, with `bytea` values in hexadecimal. */
    async dumpDatabase() {
      const rows = await query(
        TABLES.map(
          table => `SELECT stored::text AS text FROM ${table} stored`,
        ).join(' UNION ALL '),
      );
      return rows.map(row => row.text).join('\n');
    },
    async clearDatabase() {
      const schemas = Array.from(
        {length: backupCount},
        (_, index) => `DROP SCHEMA backup_${index} CASCADE`,
      );
      backupCount = 0;
      await runStatements([...schemas, 'DELETE FROM users']);
    },
    /** Resolves a function that restores this backup and rotates the epoch. */
    async createBackup() {
      const schema = `backup_${backupCount}`;
      backupCount += 1;
      await runStatements([
        `CREATE SCHEMA ${schema}`,
        ...TABLES.map(
          table => `CREATE UNLOGGED TABLE ${schema}.${table} AS TABLE ${table}`,
        ),
      ]);
      return async function restoreBackup() {
        await runStatements([
          'DELETE FROM users',
          ...TABLES.map(
            table => `INSERT INTO ${table} TABLE ${schema}.${table}`,
          ),
        ]);
        await runAction('rotateEpoch');
      };
    },
    /** Runs the clean-up as if the retention period of every file had passed. */
    async deleteUnreferencedFiles() {
      await query(
        "UPDATE files SET retention_started_at = retention_started_at - interval '31 days'",
      );
      await runAction('runCleanup');
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

/** Gives a test file one server, whose database is empty at each test. */
export function setUpServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  beforeEach(() => server.clearDatabase());
  afterAll(() => server.stop?.());
  return server;
}
