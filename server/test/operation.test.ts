import supertest from 'supertest';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {startRequest} from './support/api-client.js';
import {buildChange, REMOTE_KEY} from './support/builders.js';
import {holdUserLock} from './support/database-state.js';
import {startDatabaseProxy} from './support/tcp-proxy.js';
import {
  fakeApple,
  logLines,
  NONCE,
  setUpServer,
} from './support/test-server.js';

const {server, database, databaseUrl, startInstance} = await setUpServer();
const DATABASE_UNAVAILABLE = {statusCode: 503, code: 'database_unavailable'};

async function signInThroughProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const instance = await startInstance({databaseUrl: proxy.databaseUrl});
  return {proxy, client: await instance.signInWithKey()};
}

describe('GET /health', () => {
  it('reports a reachable database', async () => {
    const {body} = await supertest(server.baseUrl).get('/health');

    expect(body).toEqual({status: 'ok'});
  });

  it('answers 503 during a database outage', async () => {
    const {proxy, client} = await signInThroughProxy();
    proxy.stop();

    const {body} = await client.request('get', '/health');

    expect(body).toMatchObject(DATABASE_UNAVAILABLE);
  });
});

describe('a database restart', () => {
  it('gives a valid session 503, not 401', async () => {
    const {proxy, client} = await signInThroughProxy();
    proxy.stop();

    const {body} = await client.pull();

    expect(body).toMatchObject(DATABASE_UNAVAILABLE);
  });

  it('gives 503 to a transaction that PostgreSQL terminates', async () => {
    const client = await server.signInWithKey();
    const lock = await holdUserLock(database, client.userId);
    const push = startRequest(client.push([buildChange()]));
    await lock.waitForBlockedQueries(1);

    await database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );

    expect((await push).body).toMatchObject(DATABASE_UNAVAILABLE);
  });

  it('accepts the retry of a push that lost its connection', async () => {
    const {proxy, client} = await signInThroughProxy();
    const lock = await holdUserLock(database, client.userId);
    const interruptedPush = startRequest(
      client.push([buildChange()]).expect(503),
    );
    await lock.waitForBlockedQueries(1);
    proxy.stop();
    await Promise.all([interruptedPush, lock.release()]);
    proxy.resume();

    await client.push([buildChange()]);

    expect(await client.pullChanges()).toEqual([buildChange()]);
  });
});

describe('shutdown', () => {
  it('drops a stalled upload after 20 seconds', async () => {
    const instance = await startInstance();
    const client = await instance.signIn();
    const upload = await client.startUpload(REMOTE_KEY);
    vi.useFakeTimers({toFake: ['setTimeout']});
    onTestFinished(() => void vi.useRealTimers());

    const shutdown = instance.app.close();
    await vi.waitUntil(() => !instance.app.getHttpServer().listening);
    vi.advanceTimersByTime(20_000);

    await expect(upload.finish()).rejects.toThrow(/ECONNRESET|socket hang up/);
    await shutdown;
  });
});

describe('responses', () => {
  it('carry security headers and forbid caching', async () => {
    const client = await server.signIn();

    const {headers} = await client.pull();

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('the log', () => {
  it('records the route pattern, status and error code', async () => {
    const client = await server.signIn();

    await client.getFile(REMOTE_KEY);

    await expect
      .poll(() => logLines.at(-1))
      .toContain(
        '"method":"GET","route":"/files/:remoteKey","statusCode":404,"errorCode":"file_not_found"',
      );
  });

  it('holds no token, body or Apple subject', async () => {
    const client = await server.signInWithKey('SECRET-subject', {
      authorizationCode: 'SECRET-code',
    });

    await client.push([buildChange({ciphertext: 'SECRETAA'})]);
    await client.request('put', '/keys').type('json').send('{"a": SECRET}');
    await client.pull('SECRET');

    expect(logLines.join()).not.toMatch(
      new RegExp(`SECRET|eyJ|${client.sessionToken}`),
    );
  });

  it('omits the row that a failed statement quotes', async () => {
    await database.query(
      "ALTER TABLE users ADD CONSTRAINT fault CHECK (apple_subject <> 'SECRET')",
    );
    onTestFinished(async () => {
      await database.query('ALTER TABLE users DROP CONSTRAINT fault');
    });
    const identityToken = await fakeApple.signIdentityToken('SECRET', NONCE);

    await server.postSignIn(identityToken).expect(500);

    expect(logLines.join()).not.toContain('SECRET');
  });
});
