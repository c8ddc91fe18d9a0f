import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {REMOTE_KEY} from './support/builders.js';
import {setUpServer} from './support/test-server.js';

const {server, startInstance} = await setUpServer();
const rateLimits = {anonymous: 2, authenticated: 1, files: 1};

/** Uses up the sign-in limit of the client that `forwardedFor` describes. */
async function startExhaustedServer(
  trustedProxyCount: number,
  forwardedFor: string,
) {
  const instance = await startInstance({rateLimits, trustedProxyCount});
  await instance.postSignIn('token').set('X-Forwarded-For', forwardedFor);
  await instance.postSignIn('token').set('X-Forwarded-For', forwardedFor);
  return instance;
}

describe('the sign-in rate limit', () => {
  it.each([
    ['limits the same client behind a proxy', 1, '192.0.2.1', 429],
    ['admits another client behind a proxy', 1, '192.0.2.2', 401],
    [
      'ignores addresses that a client prepends',
      1,
      '192.0.2.2, 192.0.2.1',
      429,
    ],
    ['ignores X-Forwarded-For without a proxy', 0, '192.0.2.2', 429],
  ])('%s', async (_description, trustedProxyCount, forwardedFor, status) => {
    const instance = await startExhaustedServer(trustedProxyCount, '192.0.2.1');

    const response = await instance
      .postSignIn('token')
      .set('X-Forwarded-For', forwardedFor);

    expect(response.status).toBe(status);
  });

  it('names the limit and when to retry', async () => {
    const instance = await startExhaustedServer(0, '192.0.2.1');

    const response = await instance.postSignIn('token');

    expect(response).toMatchObject({
      headers: {'retry-after': '60'},
      body: {
        code: 'rate_limited',
        message: 'Request rate exceeds 2 per minute',
      },
    });
  });

  it('does not apply to GET /health', async () => {
    const {baseUrl} = await startInstance({rateLimits});

    const responses = await Promise.all(
      Array.from({length: 3}, () => supertest(baseUrl).get('/health')),
    );

    expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
  });
});

describe('the authenticated rate limit', () => {
  it.each([
    ['the same user', 'first-subject', 429],
    ['another user at the same address', 'second-subject', 200],
  ])('answers %s with its own count', async (_description, subject, status) => {
    const instance = await startInstance({rateLimits});
    await (await instance.signIn('first-subject')).pull().expect(200);
    const client = await instance.signIn(subject);

    const response = await client.pull();

    expect(response.status).toBe(status);
  });

  it('admits a restore of 6,000 files, four at a time', async () => {
    const client = await server.signIn();
    await client.putFile(REMOTE_KEY);
    const statuses = new Set<number>();
    async function downloadFiles(fileCount: number): Promise<void> {
      for (let index = 0; index < fileCount; index++) {
        const response = await fetch(`${client.baseUrl}/files/${REMOTE_KEY}`, {
          headers: {Authorization: `Bearer ${client.sessionToken}`},
        });
        await response.arrayBuffer();
        statuses.add(response.status);
      }
    }

    await Promise.all(Array.from({length: 4}, () => downloadFiles(1500)));

    expect([...statuses]).toEqual([200]);
  }, 180_000);
});
