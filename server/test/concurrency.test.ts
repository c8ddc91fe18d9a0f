import {describe, expect, it} from 'vitest';
import type {Change} from '../src/sync/sync.schemas.js';
import type {ApiClient} from './support/api-client.js';
import {buildChange, buildChanges} from './support/builders.js';
import {setUpServer} from './support/test-server.js';

const {server, startInstance} = await setUpServer();
const WRITER_COUNT = 8;
const PUSHES_PER_WRITER = 20;

/** Signs one user in eight times, alternating between two instances. */
async function signInWriters(subject: string): Promise<ApiClient[]> {
  const secondServer = await startInstance();
  return Promise.all(
    Array.from({length: WRITER_COUNT}, (_value, index) =>
      (index % 2 === 0 ? server : secondServer).signInWithKey(subject),
    ),
  );
}

async function pushBatches(writer: ApiClient, batches: Change[][]) {
  for (const batch of batches) {
    await writer.push(batch).expect(200);
  }
}

/** Pages until a pull that started after `writes` had finished. */
async function pullDuring(reader: ApiClient, writes: Promise<unknown>) {
  let isWriting = true;
  const finishedWrites = writes.finally(() => (isWriting = false));
  const changes: Change[] = [];
  let cursor: string | undefined;
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = !isWriting;
    const pages = await reader.pullPages(cursor);
    changes.push(...pages.flatMap(page => page.changes));
    cursor = pages.at(-1)?.cursor;
  }
  await finishedWrites;
  return changes;
}

function getSortedIds(changes: Change[]): string[] {
  return changes.map(change => change.id).sort();
}

describe('eight writers through two instances', () => {
  it('deliver each change once to a reader that pages meanwhile', async () => {
    const writers = await signInWriters('distinct-records');
    const reader = await server.signIn('distinct-records');
    const pushed: Change[] = [];
    const writes = writers.map((writer, writerIndex) => {
      // Unequal batches make transactions finish out of their starting order.
      const batches = Array.from({length: PUSHES_PER_WRITER}, () =>
        buildChanges(1 + writerIndex * 10),
      );
      pushed.push(...batches.flat());
      return pushBatches(writer, batches);
    });

    const pulled = await pullDuring(reader, Promise.all(writes));

    expect(getSortedIds(pulled)).toEqual(getSortedIds(pushed));
  });

  it('leave the reader with the greatest updatedAt of one record', async () => {
    const writers = await signInWriters('shared-record');
    const reader = await server.signIn('shared-record');
    const writes = writers.map((writer, writerIndex) =>
      pushBatches(
        writer,
        Array.from({length: PUSHES_PER_WRITER}, (_value, pushIndex) => [
          buildChange({updatedAt: pushIndex * WRITER_COUNT + writerIndex}),
        ]),
      ),
    );

    const pulled = await pullDuring(reader, Promise.all(writes));

    expect(pulled.at(-1)?.updatedAt).toBe(159);
  });
});
