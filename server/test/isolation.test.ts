import {beforeEach, describe, expect, it} from 'vitest';
import type {ApiClient} from './support/api-client.js';
import {
  buildChange,
  buildKey,
  RECORD_ID,
  REMOTE_KEY,
} from './support/builders.js';
import {setUpServer} from './support/test-server.js';

const {server} = await setUpServer();
const OWNER_CHANGE = buildChange({remoteKeys: [REMOTE_KEY]});

describe('another user with the same ids', () => {
  let owner: ApiClient;
  let otherUser: ApiClient;

  beforeEach(async () => {
    owner = await server.signInWithKey();
    await owner.putFile(REMOTE_KEY, Buffer.from('owner')).expect(204);
    await owner.push([OWNER_CHANGE]).expect(200);
    otherUser = await server.signInWithKey();
  });

  it('pulls only their own records', async () => {
    await otherUser.push([buildChange({updatedAt: 1, ciphertext: 'BBBB'})]);

    const changes = await otherUser.pullChanges();

    expect(changes).toMatchObject([{id: RECORD_ID, ciphertext: 'BBBB'}]);
  });

  it("cannot use the owner's cursor", async () => {
    await otherUser.push([buildChange()]);
    const {cursor} = (await owner.pull()).body;

    const {body} = await otherUser.pull(cursor);

    expect(body.code).toBe('cursor_invalid');
  });

  it.each([
    ['overwrite', {ciphertext: 'BBBB'}],
    ['delete', {deleted: true}],
  ])('cannot %s a record', async (_action, overrides) => {
    await otherUser
      .push([buildChange({updatedAt: 2000, ...overrides})])
      .expect(200);

    expect(await owner.pullChanges()).toEqual([OWNER_CHANGE]);
  });

  it('cannot read a file', async () => {
    const {body} = await otherUser.getFile(REMOTE_KEY);

    expect(body.code).toBe('file_not_found');
  });

  it('cannot learn from a push that a file exists', async () => {
    const {body} = await otherUser.push([OWNER_CHANGE]);

    expect(body.missingRemoteKeys).toEqual([REMOTE_KEY]);
  });

  it('stores a file of their own instead of overwriting', async () => {
    await otherUser.putFile(REMOTE_KEY, Buffer.from('other'));

    const responses = await Promise.all(
      [owner, otherUser].map(client => client.getFile(REMOTE_KEY)),
    );
    expect(responses.map(({body}) => String(body))).toEqual(['owner', 'other']);
  });

  it('cannot read a key', async () => {
    const userWithoutKey = await server.signIn();

    const {body} = await userWithoutKey.request('get', '/keys');

    expect(body.code).toBe('key_not_found');
  });

  it('cannot overwrite a key', async () => {
    await otherUser.putKey(buildKey({wrappedKey: 'bmV3'})).expect(204);

    expect((await owner.request('get', '/keys')).body).toEqual(buildKey());
  });

  it("cannot change settings by sending the owner's id", async () => {
    await otherUser
      .request('patch', '/account')
      .send({id: owner.userId, reminderHour: 20})
      .expect(200);

    expect((await owner.request('get', '/account')).body.reminderHour).toBe(9);
  });
});
