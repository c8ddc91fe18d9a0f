import {describe, expect, it} from 'vitest';
import {
  buildChange,
  OTHER_KEY_ID,
  RECORD_ID,
  REMOTE_KEY,
} from './support/builders.js';
import {setFreeBytes} from './support/database-state.js';
import {setUpServer} from './support/test-server.js';

const {server, database} = await setUpServer();

/** The stored record has `updatedAt` 1000 and `ciphertext` AAAA. */
async function signInWithRecord() {
  const client = await server.signInWithKey();
  await client.push([buildChange()]).expect(200);
  return client;
}

describe('POST /sync/push', () => {
  it('stores every field of a change', async () => {
    const client = await server.signInWithKey();
    const change = buildChange({
      updatedAt: Number.MAX_SAFE_INTEGER,
      ciphertext: 'NULL',
      remoteKeys: [REMOTE_KEY, RECORD_ID],
    });

    await client.push([change]);

    expect(await client.pullChanges()).toEqual([change]);
  });

  it('accepts an empty batch', async () => {
    const client = await server.signInWithKey();

    const {body} = await client.push([]);

    expect(body).toEqual({staleIds: [], missingRemoteKeys: []});
  });

  it('answers 409 to another keyId', async () => {
    const client = await server.signInWithKey();

    const {body} = await client.push([buildChange()], OTHER_KEY_ID);

    expect(body).toMatchObject({statusCode: 409, code: 'key_mismatch'});
  });

  it('answers 409 before a key is stored', async () => {
    const client = await server.signIn();

    const {body} = await client.push([buildChange()]);

    expect(body).toMatchObject({statusCode: 409, code: 'key_mismatch'});
  });

  it('changes nothing when repeated', async () => {
    const client = await signInWithRecord();
    const {cursor} = (await client.pull()).body;

    await client.push([buildChange()]).expect(200);

    expect((await client.pull(cursor)).body).toEqual({
      changes: [],
      cursor,
      hasMore: false,
    });
  });

  it('keeps the newest of a repeated id in one batch', async () => {
    const client = await server.signInWithKey();

    await client.push([
      buildChange({updatedAt: 2, ciphertext: 'AAAA'}),
      buildChange({updatedAt: 3, ciphertext: 'BBBB'}),
      buildChange({updatedAt: 3, ciphertext: 'CCCC'}),
      buildChange({updatedAt: 1, ciphertext: 'DDDD'}),
    ]);

    expect(await client.pullChanges()).toMatchObject([{ciphertext: 'BBBB'}]);
  });

  it("drops a tombstone's remoteKeys", async () => {
    const client = await server.signInWithKey();

    await client.push([buildChange({deleted: true, remoteKeys: [REMOTE_KEY]})]);

    expect(await client.pullChanges()).toMatchObject([{remoteKeys: []}]);
  });

  it('accepts a tombstone on a full account', async () => {
    const client = await signInWithRecord();
    await setFreeBytes(database, client.userId, 0);

    await client.push([buildChange({updatedAt: 1001, deleted: true})]);

    expect(await client.pullChanges()).toMatchObject([{deleted: true}]);
  });
});

describe('conflicts', () => {
  it.each([
    [1001, 'BBBB'],
    [1000, 'AAAA'],
    [999, 'AAAA'],
  ])('a change with updatedAt %i leaves %s', async (updatedAt, ciphertext) => {
    const client = await signInWithRecord();

    await client.push([buildChange({updatedAt, ciphertext: 'BBBB'})]);

    expect(await client.pullChanges()).toMatchObject([{ciphertext}]);
  });

  it.each([
    ['a newer change', {updatedAt: 1001}, []],
    ['an identical repeat', {}, []],
    ['an older change', {updatedAt: 999}, [RECORD_ID]],
    ['a tie with another ciphertext', {ciphertext: 'BBBB'}, [RECORD_ID]],
    ['a tie with another deleted flag', {deleted: true}, [RECORD_ID]],
    ['a tie with other remoteKeys', {remoteKeys: [REMOTE_KEY]}, [RECORD_ID]],
  ])('reports staleIds for %s', async (_description, overrides, staleIds) => {
    const client = await signInWithRecord();

    const {body} = await client.push([buildChange(overrides)]);

    expect(body.staleIds).toEqual(staleIds);
  });
});

describe('missingRemoteKeys', () => {
  it.each([
    [1001, [REMOTE_KEY]],
    [1000, [REMOTE_KEY]],
    [999, []],
  ])('for updatedAt %i is %j', async (updatedAt, expected) => {
    const client = await signInWithRecord();

    const {body} = await client.push([
      buildChange({updatedAt, remoteKeys: [REMOTE_KEY, REMOTE_KEY]}),
    ]);

    expect(body.missingRemoteKeys).toEqual(expected);
  });

  it('lists the files of an identical repeat', async () => {
    const client = await server.signInWithKey();
    const changes = [buildChange({remoteKeys: [REMOTE_KEY]})];
    await client.push(changes);

    const {body} = await client.push(changes);

    expect(body.missingRemoteKeys).toEqual([REMOTE_KEY]);
  });

  it('omits an uploaded file', async () => {
    const client = await server.signInWithKey();
    await client.putFile(REMOTE_KEY);

    const {body} = await client.push([buildChange({remoteKeys: [REMOTE_KEY]})]);

    expect(body.missingRemoteKeys).toEqual([]);
  });
});
