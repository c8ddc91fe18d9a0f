import {execSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import supertest from 'supertest';
import {beforeAll, describe, expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../dev/prepare-database.js';
import {ApiClient} from './support/api-client.js';
import {REMOTE_KEY} from './support/builders.js';
import {findFreePort, spawnNode} from './support/node-process.js';
import {PRODUCTION_VARIABLES} from './support/production-variables.js';
import {startDatabaseProxy} from './support/tcp-proxy.js';
import {setUpServer} from './support/test-server.js';

const {server, databaseUrl} = await setUpServer();
const DEV_ARGS = ['--import', '@swc-node/register/esm-register', 'dev/main.ts'];
const PREVIEW_ORIGIN = 'http://localhost:5173';

async function startEntryPoint(
  args: string[],
  readyText: string,
  variables: Record<string, string>,
) {
  const port = await findFreePort();
  const child = spawnNode(args, {...variables, PORT: String(port)});
  await child.waitForOutput(readyText);
  return {child, baseUrl: `http://127.0.0.1:${port}`};
}

describe('the production build', () => {
  function startProductionServer() {
    return startEntryPoint(['dist/main.js'], 'Listening on', {
      ...PRODUCTION_VARIABLES,
      DATABASE_URL: databaseUrl,
      NODE_ENV: 'development',
    });
  }

  beforeAll(() => {
    execSync('npm run build');
  });

  it('contains no stand-in', () => {
    const sources = readdirSync('dist', {recursive: true, encoding: 'utf8'})
      .filter(path => path.endsWith('.js'))
      .map(path => readFileSync(`dist/${path}`, 'utf8'));

    expect(sources.join()).not.toMatch(
      /FakeApple|apple-identity-token|enableCors|\.env\.example/,
    );
  });

  it('exits with 1 and names a missing variable', async () => {
    const {exit} = spawnNode(['dist/main.js'], {
      ...PRODUCTION_VARIABLES,
      DATABASE_URL: '',
    });

    expect(await exit).toEqual({
      code: 1,
      output: 'Invalid configuration: DATABASE_URL is missing\n',
    });
  });

  it('has no dev token route', async () => {
    const {baseUrl} = await startProductionServer();

    const {body} = await supertest(baseUrl).post('/dev/apple-identity-token');

    expect(body.code).toBe('route_not_found');
  });

  it('finishes an open upload on SIGTERM, then exits with 0', async () => {
    const {child, baseUrl} = await startProductionServer();
    const {sessionToken, userId} = await server.signIn();
    const client = new ApiClient(baseUrl, sessionToken, userId);
    const upload = await client.startUpload(REMOTE_KEY);

    child.sendSigterm();
    await expect
      .poll(() =>
        client.request('get', '/health').then(({text}) => text, String),
      )
      .toMatch(/ECONNREFUSED/);

    expect([await upload.finish(), (await child.exit).code]).toEqual([204, 0]);
  });

  it('invalidates cursors with the epoch command', async () => {
    const client = await server.signIn();
    const {cursor} = (await client.pull()).body;

    await spawnNode(['dist/commands/rotate-epoch.js'], {
      DATABASE_URL: databaseUrl,
    }).exit;

    expect((await client.pull(cursor)).body.code).toBe('cursor_invalid');
  });
});

describe('the dev entry point', () => {
  function startDevServer(url = databaseUrl) {
    return startEntryPoint(DEV_ARGS, 'listening on', {DATABASE_URL: url});
  }

  it('signs in with a dev token on a database that it creates', async () => {
    const newDatabaseUrl = new URL(databaseUrl);
    newDatabaseUrl.pathname += '_new';
    onTestFinished(() => dropDatabase(newDatabaseUrl.href));
    const {baseUrl} = await startDevServer(newDatabaseUrl.href);
    const {body} = await supertest(baseUrl)
      .post('/dev/apple-identity-token')
      .send({subject: 'subject', nonce: 'nonce'});

    const response = await supertest(baseUrl)
      .post('/auth/apple')
      .send({...body, nonce: 'nonce', deviceName: 'Pixel 9'});

    expect(response.status).toBe(200);
  });

  it("allows the preview's origin", async () => {
    const {baseUrl} = await startDevServer();

    const {headers} = await supertest(baseUrl)
      .options('/sync/push')
      .set('Origin', PREVIEW_ORIGIN);

    expect(headers['access-control-allow-origin']).toBe(PREVIEW_ORIGIN);
  });

  it('prints one line and exits with 0 without PostgreSQL', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.stop();

    const {exit} = spawnNode(DEV_ARGS, {DATABASE_URL: proxy.databaseUrl});

    expect(await exit).toEqual({
      code: 0,
      output: expect.stringMatching(/^Cannot connect to PostgreSQL at .*\n$/),
    });
  });
});
