import {describe, expect, it} from 'vitest';
import {buildKey, OTHER_KEY_ID} from './support/builders.js';
import {setUpServer} from './support/test-server.js';

const {server} = await setUpServer();

describe('/keys', () => {
  it('answers 404 before the first PUT', async () => {
    const client = await server.signIn();

    const {body} = await client.request('get', '/keys');

    expect(body).toMatchObject({statusCode: 404, code: 'key_not_found'});
  });

  it('returns the stored key', async () => {
    const client = await server.signInWithKey();

    const {body} = await client.request('get', '/keys');

    expect(body).toEqual(buildKey());
  });

  it('replaces wrappedKey under the same keyId', async () => {
    const client = await server.signInWithKey();

    await client.putKey(buildKey({wrappedKey: 'bmV3'}));

    expect((await client.request('get', '/keys')).body.wrappedKey).toBe('bmV3');
  });

  it('answers 409 to a different keyId', async () => {
    const client = await server.signInWithKey();

    const {body} = await client.putKey(buildKey({keyId: OTHER_KEY_ID}));

    expect(body).toMatchObject({statusCode: 409, code: 'key_mismatch'});
  });

  it('keeps the stored key after a 409', async () => {
    const client = await server.signInWithKey();

    await client.putKey(buildKey({keyId: OTHER_KEY_ID, wrappedKey: 'bmV3'}));

    expect((await client.request('get', '/keys')).body).toEqual(buildKey());
  });

  it('accepts exactly one of two concurrent first keys', async () => {
    const client = await server.signIn();

    const responses = await Promise.all([
      client.putKey(buildKey()),
      client.putKey(buildKey({keyId: OTHER_KEY_ID})),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([204, 409]);
  });

  it('refuses a wrappedKey that is not base64', async () => {
    const client = await server.signIn();

    const {body} = await client.putKey(buildKey({wrappedKey: 'not base64'}));

    expect(body.message).toMatch(/^wrappedKey: .*base64/);
  });
});
