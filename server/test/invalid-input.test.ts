import {gzipSync} from 'node:zlib';
import {describe, expect, it} from 'vitest';
import {
  buildChange,
  buildChanges,
  RECORD_ID,
  REMOTE_KEY,
} from './support/builders.js';
import {setUpServer} from './support/test-server.js';

const {server} = await setUpServer();
const client = await server.signInWithKey();

describe('a malformed change', () => {
  it.each([
    ['id', 'record-1'],
    ['id', RECORD_ID.toUpperCase()],
    ['updatedAt', -1],
    ['updatedAt', 1.5],
    ['updatedAt', 1e20],
    ['updatedAt', '2027-03-01'],
    ['deleted', 'false'],
    ['ciphertext', ''],
    ['ciphertext', 'AAA'],
    ['ciphertext', 'A=AA'],
    ['ciphertext', 'AA\0A'],
    ['ciphertext', 'AA\nA'],
    ['ciphertext', 'AAñA'],
    ['ciphertext', null],
    ['remoteKeys', ['a,b']],
    ['remoteKeys', undefined],
  ])('with %s = %j gets a 400 that names it', async (field, value) => {
    const {body} = await client.push([{...buildChange(), [field]: value}]);

    expect(body).toEqual({
      statusCode: 400,
      code: 'invalid_request',
      message: expect.stringContaining(`changes.0.${field}`),
    });
  });

  it('keeps the valid changes of its batch from being stored', async () => {
    const newClient = await server.signInWithKey();

    await newClient.push([buildChange(), {}]).expect(400);

    expect(await newClient.pullChanges()).toEqual([]);
  });
});

describe('an oversized push', () => {
  it.each([
    [
      'too_many_changes',
      'changes: length 501 exceeds the limit of 500',
      buildChanges(501),
    ],
    [
      'too_many_changes',
      'changes: length 500000 exceeds the limit of 500',
      Array.from({length: 500_000}, () => ({})),
    ],
    [
      'record_too_large',
      'changes.0.ciphertext: length 1048580 exceeds the limit of 1048576',
      buildChanges(1, 768 * 1024 + 1),
    ],
    [
      'too_many_remote_keys',
      'changes.0.remoteKeys: length 201 exceeds the limit of 200',
      [buildChange({remoteKeys: Array(201).fill(REMOTE_KEY)})],
    ],
    [
      'push_too_large',
      'body exceeds 2097152 bytes',
      buildChanges(2, 768 * 1024),
    ],
  ])('gets %s: %s', async (code, message, changes) => {
    const {body} = await client.push(changes);

    expect(body).toEqual({statusCode: 413, code, message});
  });
});

describe('a malformed request', () => {
  it.each([
    ['truncated JSON', '{"keyId":'],
    ['no body', undefined],
    ['null', 'null'],
    ['an array', '[]'],
    ['deep nesting', `{"changes":${'['.repeat(1e5)}${']'.repeat(1e5)}}`],
  ])('with %s gets 400', async (_description, text) => {
    const {body} = await client
      .request('post', '/sync/push')
      .type('json')
      .send(text);

    expect(body).toMatchObject({statusCode: 400, code: 'invalid_request'});
  });

  it('with a form body gets 415', async () => {
    const {body} = await client.request('patch', '/account').send('plan=plus');

    expect(body.code).toBe('unsupported_media_type');
  });

  it('with a compressed body gets 415', async () => {
    const {body} = await client
      .putFile(REMOTE_KEY, gzipSync('photo'))
      .set('Content-Encoding', 'gzip');

    expect(body.code).toBe('unsupported_media_type');
  });

  it('with more than 16 KiB outside a push gets 413', async () => {
    const {body} = await server.postSignIn('a'.repeat(16 * 1024));

    expect(body).toMatchObject({statusCode: 413, code: 'request_too_large'});
  });

  it('to an unknown route gets 404', async () => {
    const {body} = await client.request('get', '/records');

    expect(body).toMatchObject({statusCode: 404, code: 'route_not_found'});
  });
});
