import {randomBytes, randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {buildChange, REMOTE_KEY} from './support/builders.js';
import {advanceDays, setFreeBytes} from './support/database-state.js';
import {logLines, setUpServer} from './support/test-server.js';

const {server, database} = await setUpServer();
const MAX_FILE_BYTES = 10 * 1024 * 1024;

describe('/files/{remoteKey}', () => {
  it('returns a file of the maximum size byte for byte', async () => {
    const client = await server.signIn();
    const content = randomBytes(MAX_FILE_BYTES);
    await client.putFile(REMOTE_KEY, content).expect(204);

    const {body} = await client.getFile(REMOTE_KEY);

    expect(content.equals(body)).toBe(true);
  });

  it('answers 404 to an unknown remoteKey', async () => {
    const client = await server.signIn();

    const {body} = await client.getFile(REMOTE_KEY);

    expect(body).toMatchObject({statusCode: 404, code: 'file_not_found'});
  });

  it('keeps the first content of a repeated upload', async () => {
    const client = await server.signIn();
    await client.putFile(REMOTE_KEY, Buffer.from('first'));

    await client.putFile(REMOTE_KEY, Buffer.from('second')).expect(204);

    expect(String((await client.getFile(REMOTE_KEY)).body)).toBe('first');
  });

  it('leaves no file after an interrupted upload', async () => {
    const client = await server.signIn();
    const upload = await client.startUpload(REMOTE_KEY);

    await upload.abort();

    await expect.poll(() => logLines.join()).toContain('aborted');
    expect((await client.getFile(REMOTE_KEY)).status).toBe(404);
  });

  it('refuses a file of one byte over 10 MiB', async () => {
    const client = await server.signIn();

    const {body} = await client.putFile(
      REMOTE_KEY,
      Buffer.alloc(MAX_FILE_BYTES + 1),
    );

    expect(body).toEqual({
      statusCode: 413,
      code: 'file_too_large',
      message: 'body exceeds 10485760 bytes',
    });
  });

  it('refuses an empty file', async () => {
    const client = await server.signIn();

    const {body} = await client.putFile(REMOTE_KEY, Buffer.alloc(0));

    expect(body.message).toBe('body must not be empty');
  });

  it('refuses another Content-Type', async () => {
    const client = await server.signIn();

    const {body} = await client.putFile(REMOTE_KEY).type('image/jpeg');

    expect(body).toMatchObject({
      statusCode: 415,
      message: 'Content-Type must be application/octet-stream',
    });
  });

  it.each(['photo.jpg', '%zz', '%00'])('refuses remoteKey %s', async key => {
    const client = await server.signIn();

    const {body} = await client.getFile(key);

    expect(body).toMatchObject({statusCode: 400, code: 'invalid_request'});
  });
});

describe('the account quota', () => {
  /** The stored file has 5 bytes, as does the default upload. */
  async function signInWithFullAccount() {
    const client = await server.signInWithKey();
    await setFreeBytes(database, client.userId, 5);
    await client.putFile(REMOTE_KEY).expect(204);
    return client;
  }

  it('refuses a file past 20 GiB', async () => {
    const client = await signInWithFullAccount();

    const {body} = await client.putFile(randomUUID(), Buffer.alloc(1));

    expect(body).toMatchObject({statusCode: 413, code: 'storage_full'});
  });

  it('accepts a repeated upload on a full account', async () => {
    const client = await signInWithFullAccount();

    const response = await client.putFile(REMOTE_KEY);

    expect(response.status).toBe(204);
  });

  it('admits only what fits among concurrent uploads', async () => {
    const client = await server.signIn();
    await setFreeBytes(database, client.userId, 10);

    const responses = await Promise.all(
      Array.from({length: 4}, () => client.putFile(randomUUID())),
    );

    const statuses = responses.map(response => response.status).sort();
    expect(statuses).toEqual([204, 204, 413, 413]);
  });

  it('reclaims a file that has been unreferenced for a day', async () => {
    const client = await signInWithFullAccount();
    await advanceDays(database, client.userId, 1);

    const response = await client.putFile(randomUUID());

    expect(response.status).toBe(204);
  });

  it('never reclaims a referenced file', async () => {
    const client = await signInWithFullAccount();
    await client.push([buildChange({remoteKeys: [REMOTE_KEY]})]);
    await advanceDays(database, client.userId, 100);

    await client.putFile(randomUUID()).expect(413);

    expect((await client.getFile(REMOTE_KEY)).status).toBe(200);
  });
});
