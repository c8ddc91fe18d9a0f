import {randomUUID} from 'node:crypto';
import type {LoggerService} from '@nestjs/common';
import type {NestExpressApplication} from '@nestjs/platform-express';
import pg from 'pg';
import supertest, {type Test} from 'supertest';
import {afterAll, onTestFinished} from 'vitest';
import {FakeApple} from '../../dev/fake-apple.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/prepare-database.js';
import {AppModule} from '../../src/app.module.js';
import {DEFAULT_RATE_LIMITS} from '../../src/config/limits.js';
import type {ServerOptions} from '../../src/config/server-options.js';
import {createApp} from '../../src/create-app.js';
import {ApiClient} from './api-client.js';
import {buildKey} from './builders.js';

export const NONCE = 'raw-nonce';

export const fakeApple = await FakeApple.create();

/** Nest's logger is process-wide, so every server in a test file shares this. */
export const logLines: string[] = [];

function appendLogLine(...values: unknown[]): void {
  logLines.push(JSON.stringify(values));
}

const logger: LoggerService = {
  log: appendLogLine,
  warn: appendLogLine,
  error: appendLogLine,
};

class TestServer {
  private constructor(
    readonly app: NestExpressApplication,
    readonly baseUrl: string,
  ) {}

  static async start(
    databaseUrl: string,
    overrides: Partial<ServerOptions> = {},
  ): Promise<TestServer> {
    const appModule = AppModule.register({
      databaseUrl,
      trustedProxyCount: 0,
      rateLimits: {...DEFAULT_RATE_LIMITS, anonymous: 10_000},
      apple: fakeApple,
      ...overrides,
    });
    const app = await createApp(appModule, logger);
    await app.listen(0, '127.0.0.1');
    return new TestServer(app, await app.getUrl());
  }

  postSignIn(identityToken: string, fields: object = {}): Test {
    return supertest(this.baseUrl)
      .post('/auth/apple')
      .send({identityToken, nonce: NONCE, deviceName: 'Pixel 9', ...fields});
  }

  async signIn(
    subject: string = randomUUID(),
    fields: object = {},
  ): Promise<ApiClient> {
    const identityToken = await fakeApple.signIdentityToken(subject, NONCE);
    const {body} = await this.postSignIn(identityToken, fields).expect(200);
    return new ApiClient(this.baseUrl, body.sessionToken, body.user.id);
  }

  async signInWithKey(subject?: string, fields?: object): Promise<ApiClient> {
    const client = await this.signIn(subject, fields);
    await client.putKey(buildKey()).expect(204);
    return client;
  }
}

/** Gives the calling test file a database and a server of its own. */
export async function setUpServer() {
  const databaseUrl = await createTemporaryDatabase('test');
  const database = new pg.Pool({connectionString: databaseUrl, max: 3});
  const server = await TestServer.start(databaseUrl);

  afterAll(async () => {
    await server.app.close();
    await database.end();
    await dropDatabase(databaseUrl);
  });

  /** Starts another instance on the same database, for the current test. */
  async function startInstance(
    overrides: Partial<ServerOptions> = {},
  ): Promise<TestServer> {
    const instance = await TestServer.start(databaseUrl, overrides);
    onTestFinished(() => instance.app.close());
    return instance;
  }

  return {server, database, databaseUrl, startInstance};
}
