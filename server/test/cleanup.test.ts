import {randomUUID} from 'node:crypto';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {CleanupService} from '../src/cleanup/cleanup.service.js';
import type {ApiClient} from './support/api-client.js';
import {buildChange, REMOTE_KEY} from './support/builders.js';
import {advanceDays, findTablesContaining} from './support/database-state.js';
import {setUpServer} from './support/test-server.js';

const {server, database, startInstance} = await setUpServer();
const TOMBSTONE = buildChange({updatedAt: 2000, deleted: true});

async function signInWithFile(): Promise<ApiClient> {
  const client = await server.signInWithKey();
  await client.putFile(REMOTE_KEY).expect(204);
  return client;
}

async function signInWithReferencedFile(): Promise<ApiClient> {
  const client = await signInWithFile();
  await client.push([buildChange({remoteKeys: [REMOTE_KEY]})]).expect(200);
  return client;
}

async function runCleanupAfter(client: ApiClient, dayCount: number) {
  await advanceDays(database, client.userId, dayCount);
  await server.app.get(CleanupService).runCleanup();
}

async function getFileStatus(client: ApiClient): Promise<number> {
  return (await client.getFile(REMOTE_KEY)).status;
}

describe('file clean-up', () => {
  it.each([
    [29, 200],
    [30, 404],
  ])('%i days after an unused upload, GET is %i', async (dayCount, status) => {
    const client = await signInWithFile();

    await runCleanupAfter(client, dayCount);

    expect(await getFileStatus(client)).toBe(status);
  });

  it('keeps a referenced file', async () => {
    const client = await signInWithReferencedFile();

    await runCleanupAfter(client, 100);

    expect(await getFileStatus(client)).toBe(200);
  });

  it.each([
    [29, 200],
    [30, 404],
  ])('%i days after the tombstone, GET is %i', async (dayCount, status) => {
    const client = await signInWithReferencedFile();
    await runCleanupAfter(client, 100);
    await client.push([TOMBSTONE]);

    await runCleanupAfter(client, dayCount);

    expect(await getFileStatus(client)).toBe(status);
  });

  it('counts from the last reference, not from the upload', async () => {
    const client = await signInWithReferencedFile();
    await advanceDays(database, client.userId, 29);
    await client.push([TOMBSTONE]);

    await runCleanupAfter(client, 29);

    expect(await getFileStatus(client)).toBe(200);
  });

  it('keeps a file that a second record still refers to', async () => {
    const client = await signInWithReferencedFile();
    await client.push([
      buildChange({id: randomUUID(), remoteKeys: [REMOTE_KEY]}),
      TOMBSTONE,
    ]);

    await runCleanupAfter(client, 100);

    expect(await getFileStatus(client)).toBe(200);
  });

  it("ignores another user's reference to the same remoteKey", async () => {
    await signInWithReferencedFile();
    const client = await signInWithFile();

    await runCleanupAfter(client, 30);

    expect(await getFileStatus(client)).toBe(404);
  });

  it("returns the deleted bytes to the account's quota", async () => {
    const client = await signInWithReferencedFile();
    await client.putFile(randomUUID(), Buffer.alloc(100));

    await runCleanupAfter(client, 30);

    const {rows} = await database.query(
      'SELECT file_bytes FROM users WHERE id = $1',
      [client.userId],
    );
    expect(rows).toEqual([{file_bytes: 5}]);
  });
});

describe('session clean-up', () => {
  it.each([
    [179, ['sessions', 'users']],
    [180, ['users']],
  ])('after %i idle days leaves rows in %j', async (dayCount, tableNames) => {
    const client = await server.signIn();

    await runCleanupAfter(client, dayCount);

    expect(await findTablesContaining(database, client.userId)).toEqual(
      tableNames,
    );
  });
});

describe('the clean-up timer', () => {
  it('starts a run after 15 minutes', async () => {
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    onTestFinished(() => void vi.useRealTimers());
    const instance = await startInstance();
    const runCleanup = vi.spyOn(instance.app.get(CleanupService), 'runCleanup');

    vi.advanceTimersByTime(15 * 60 * 1000);

    expect(runCleanup).toHaveBeenCalledOnce();
  });
});
