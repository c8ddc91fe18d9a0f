import {randomUUID} from 'node:crypto';
import {describe, expect, it, vi} from 'vitest';
import {startRequest, type ApiClient} from './support/api-client.js';
import {buildChange, buildKey, REMOTE_KEY} from './support/builders.js';
import {findTablesContaining, holdUserLock} from './support/database-state.js';
import {fakeApple, setUpServer} from './support/test-server.js';

const {server, database} = await setUpServer();

async function createPopulatedAccount(subject?: string): Promise<ApiClient> {
  const client = await server.signInWithKey(subject, {authorizationCode: 'c1'});
  await client.putFile(REMOTE_KEY).expect(204);
  await client.push([buildChange({remoteKeys: [REMOTE_KEY]})]).expect(200);
  return client;
}

describe('PATCH /account', () => {
  const settings = {
    plan: 'trial',
    planExpiresAt: 1_800_000_000_123,
    reminderHour: 0,
    appLock: true,
  };

  it('stores every setting', async () => {
    const client = await server.signIn();

    await client.request('patch', '/account').send(settings);

    const {body} = await client.request('get', '/account');
    expect(body).toEqual({id: client.userId, ...settings});
  });

  it.each([{appLock: false}, {planExpiresAt: null}, {}])(
    'changes only the fields of %j',
    async update => {
      const client = await server.signIn();
      await client.request('patch', '/account').send(settings);

      const {body} = await client.request('patch', '/account').send(update);

      expect(body).toEqual({id: client.userId, ...settings, ...update});
    },
  );

  it.each([
    ['reminderHour', 24],
    ['reminderHour', 9.5],
    ['plan', 'gold'],
    ['planExpiresAt', 9e15],
    ['appLock', null],
  ])('refuses %s = %j', async (field, value) => {
    const client = await server.signIn();

    const {body} = await client
      .request('patch', '/account')
      .send({[field]: value});

    expect(body).toEqual({
      statusCode: 400,
      code: 'invalid_request',
      message: expect.stringContaining(`${field}: `),
    });
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the user in any table', async () => {
    const client = await createPopulatedAccount();

    await client.request('delete', '/account').expect(200);

    expect(await findTablesContaining(database, client.userId)).toEqual([]);
  });

  it("keeps another user's rows", async () => {
    const client = await createPopulatedAccount();
    const otherUser = await createPopulatedAccount();

    await client.request('delete', '/account').expect(200);

    expect(await findTablesContaining(database, otherUser.userId)).toEqual([
      'account_keys',
      'apple_refresh_tokens',
      'files',
      'records',
      'sessions',
      'users',
    ]);
  });

  it('leaves no row when an upload finishes afterwards', async () => {
    const client = await createPopulatedAccount();
    const upload = await client.startUpload(randomUUID());

    await client.request('delete', '/account').expect(200);
    await upload.finish();

    expect(await findTablesContaining(database, client.userId)).toEqual([]);
  });

  it('removes a file whose upload commits just before', async () => {
    const client = await createPopulatedAccount();
    const lock = await holdUserLock(database, client.userId);
    const upload = startRequest(client.putFile(randomUUID()).expect(204));
    await lock.waitForBlockedQueries(1);

    const deletion = startRequest(
      client.request('delete', '/account').expect(200),
    );
    await lock.waitForBlockedQueries(2);
    await Promise.all([lock.release(), upload, deletion]);

    expect(await findTablesContaining(database, client.userId)).toEqual([]);
  });

  it.each([
    ['an upload', (client: ApiClient) => client.putFile(randomUUID())],
    ['a push', (client: ApiClient) => client.push([buildChange()])],
    ['a key', (client: ApiClient) => client.putKey(buildKey())],
  ])('answers 401 to %s queued behind it', async (_name, sendRequest) => {
    const client = await createPopulatedAccount();
    const lock = await holdUserLock(database, client.userId);
    const deletion = startRequest(
      client.request('delete', '/account').expect(200),
    );
    await lock.waitForBlockedQueries(1);

    const response = startRequest(sendRequest(client));
    await lock.waitForBlockedQueries(2);
    await Promise.all([lock.release(), deletion]);

    expect((await response).body.code).toBe('session_invalid');
  });

  it('revokes the Apple refresh token', async () => {
    const revokeToken = vi.spyOn(fakeApple.tokenClient, 'revokeToken');
    const client = await createPopulatedAccount();

    await client.request('delete', '/account');

    expect(revokeToken.mock.calls).toEqual([
      ['dev.morral.app', 'refresh-token-for-c1'],
    ]);
  });

  it('succeeds when the revocation fails', async () => {
    vi.spyOn(fakeApple.tokenClient, 'revokeToken').mockRejectedValue(
      new Error('timeout'),
    );
    const client = await createPopulatedAccount();

    const response = await client.request('delete', '/account');

    expect(response.status).toBe(200);
  });

  it('gives the same Apple subject an empty account afterwards', async () => {
    const client = await createPopulatedAccount('returning-subject');
    await client.request('delete', '/account');

    const returningClient = await server.signIn('returning-subject');

    expect(await returningClient.pullChanges()).toEqual([]);
  });
});
