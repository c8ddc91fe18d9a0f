import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {buildChange, buildChanges} from './support/builders.js';
import {setUpServer} from './support/test-server.js';

const {server, database} = await setUpServer();
const CURSOR_INVALID = {statusCode: 409, code: 'cursor_invalid'};

describe('GET /sync/pull', () => {
  it('returns an empty page to a new user', async () => {
    const client = await server.signIn();

    const {body} = await client.pull();

    expect(body).toMatchObject({changes: [], hasMore: false});
  });

  it('treats an empty since as the beginning', async () => {
    const client = await server.signInWithKey();
    await client.push([buildChange()]);

    const {body} = await client.pull('');

    expect(body.changes).toEqual([buildChange()]);
  });

  it('returns a later push even if its updatedAt is older', async () => {
    const client = await server.signInWithKey();
    await client.push(buildChanges(3));
    const {cursor} = (await client.pull()).body;
    await client.push([buildChange({updatedAt: 1})]);

    const changes = await client.pullChanges(cursor);

    expect(changes).toEqual([buildChange({updatedAt: 1})]);
  });

  it('returns a record again after it is edited', async () => {
    const client = await server.signInWithKey();
    await client.push([buildChange(), ...buildChanges(2)]);
    const {cursor} = (await client.pull()).body;
    await client.push([buildChange({updatedAt: 1001})]);

    const changes = await client.pullChanges(cursor);

    expect(changes).toEqual([buildChange({updatedAt: 1001})]);
  });

  it.each([
    [0, [500]],
    [1, [500, 1]],
  ])('pages 500 + %i changes as %j', async (extraCount, pageLengths) => {
    const client = await server.signInWithKey();
    await client.push(buildChanges(500));
    await client.push(buildChanges(extraCount));

    const pages = await client.pullPages();

    expect(pages.map(page => page.changes.length)).toEqual(pageLengths);
  });

  it('pages records of the maximum size one at a time', async () => {
    const client = await server.signInWithKey();
    for (const change of buildChanges(3, 768 * 1024)) {
      await client.push([change]).expect(200);
    }

    const pages = await client.pullPages();

    expect(pages.map(page => page.changes.length)).toEqual([1, 1, 1]);
  });

  it('counts remoteKeys toward the 2 MiB of a page', async () => {
    const client = await server.signInWithKey();
    const remoteKeys = Array.from({length: 200}, () => randomUUID());
    const updatedAt = Number.MAX_SAFE_INTEGER;
    for (const batch of [buildChanges(250), buildChanges(250)]) {
      await client
        .push(batch.map(change => ({...change, remoteKeys, updatedAt})))
        .expect(200);
    }

    const response = await client.pull().expect(200);

    expect(response.text.length).toBeLessThanOrEqual(2_097_152);
  });

  it('answers 409 to a malformed cursor', async () => {
    const client = await server.signIn();

    const {body} = await client.pull('2027-03-01');

    expect(body).toMatchObject(CURSOR_INVALID);
  });

  it('answers 409 to a cursor ahead of a restored database', async () => {
    const client = await server.signInWithKey();
    await client.push(buildChanges(2));
    const {cursor} = (await client.pull()).body;
    await database.query('UPDATE users SET last_sequence = 1 WHERE id = $1', [
      client.userId,
    ]);

    const {body} = await client.pull(cursor);

    expect(body).toMatchObject(CURSOR_INVALID);
  });

  it('answers 400 to a repeated since parameter', async () => {
    const client = await server.signIn();

    const {body} = await client.request('get', '/sync/pull?since=a&since=b');

    expect(body).toMatchObject({statusCode: 400, code: 'invalid_request'});
  });
});
