import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {ApiClient, type Method} from './support/api-client.js';
import {REMOTE_KEY} from './support/builders.js';
import {advanceDays} from './support/database-state.js';
import {setUpServer} from './support/test-server.js';

const {server, database} = await setUpServer();
const SESSION_INVALID = {statusCode: 401, code: 'session_invalid'};

describe('sessions', () => {
  it.each<[Method, string]>([
    ['delete', '/auth/session'],
    ['get', '/account'],
    ['patch', '/account'],
    ['delete', '/account'],
    ['get', '/keys'],
    ['put', '/keys'],
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['get', `/files/${REMOTE_KEY}`],
    ['put', `/files/${REMOTE_KEY}`],
  ])('refuses %s %s without a token', async (method, path) => {
    const {body} = await supertest(server.baseUrl)[method](path);

    expect(body).toMatchObject(SESSION_INVALID);
  });

  it('refuses an unknown token', async () => {
    const client = new ApiClient(server.baseUrl, 'unknown', '');

    const {body} = await client.request('get', '/account');

    expect(body).toMatchObject(SESSION_INVALID);
  });

  it('checks the token before it parses the body', async () => {
    const client = new ApiClient(server.baseUrl, 'unknown', '');

    const {body} = await client.request('put', '/keys').type('json').send('{');

    expect(body).toMatchObject(SESSION_INVALID);
  });

  it('expires a session after 180 days without use', async () => {
    const client = await server.signIn();
    await advanceDays(database, client.userId, 180);

    const {body} = await client.request('get', '/account');

    expect(body).toMatchObject(SESSION_INVALID);
  });

  it('restarts the 180 days on each use', async () => {
    const client = await server.signIn();
    await advanceDays(database, client.userId, 179);
    await client.request('get', '/account');
    await advanceDays(database, client.userId, 179);

    const response = await client.request('get', '/account');

    expect(response.status).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    const client = await server.signIn();

    await client.request('delete', '/auth/session').expect(204);

    const {body} = await client.request('get', '/account');
    expect(body).toMatchObject(SESSION_INVALID);
  });

  it("keeps the user's other sessions", async () => {
    const firstPhone = await server.signIn('two-phones');
    const secondPhone = await server.signIn('two-phones');

    await firstPhone.request('delete', '/auth/session').expect(204);

    expect((await secondPhone.request('get', '/account')).status).toBe(200);
  });
});
