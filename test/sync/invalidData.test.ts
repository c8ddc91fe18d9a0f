import {buildHunt} from '../support/builders';
import {setUpServer} from '../support/server';
import {launchPhonePair, launchSignedInPhone} from './support/phone';

const server = setUpServer();

/** Applies `assignments` to every record, and makes each phone pull it again. */
function alterRecords(assignments: string) {
  return server.query(
    `UPDATE records SET ${assignments}, sequence = sequence + 100;
     UPDATE users SET last_sequence = last_sequence + 100`,
  );
}

describe('a server record that fails authentication', () => {
  it.each([
    ['forged deletion', "deleted = true, remote_keys = '{}'"],
    ['forged updatedAt', 'updated_at = updated_at + 1000'],
    ['swapped id', 'id = gen_random_uuid()'],
    ['damaged ciphertext', "ciphertext = 'AAAA' || ciphertext"],
  ])('changes nothing on the phone after a %s', async (_, assignments) => {
    const {second, document} = await launchPhonePair(server);
    await alterRecords(assignments);

    await second.sync();

    expect([await second.getDocuments(), second.state.unreadableCount]).toEqual(
      [[document], 1],
    );
  });

  it('does not block the other records', async () => {
    const {first} = await launchPhonePair(server);
    await alterRecords('updated_at = updated_at + 1000');
    await first.addDocument({title: 'added'});

    const newPhone = await launchSignedInPhone(server);

    expect(await newPhone.getTitles()).toEqual(['added']);
  });

  it('keeps an edit that loses to it pending', async () => {
    const {first, document} = await launchPhonePair(server);
    await alterRecords('updated_at = updated_at + 1000');

    await first.editDocument(document, {title: 'edited'});

    expect(first.state).toMatchObject({status: 'failed', pendingCount: 1});
  });
});

it('pushes the other records of a page that the server rejects', async () => {
  const phone = await launchSignedInPhone(server);
  const hunts = [buildHunt(), buildHunt({id: 'not-a-uuid'}), buildHunt()];

  await phone.storage.records.merge(hunts);
  await phone.waitForSyncEnd();

  expect(phone.state).toMatchObject({failure: 'rejected', pendingCount: 1});
});

describe('a corrupt local record', () => {
  it("is replaced by the server's copy", async () => {
    const {second, document} = await launchPhonePair(server);
    second.services.keyValueStorage.entries.set(`document:${document.id}`, '{');

    await second.restart();

    expect(await second.getPhotosByTitle()).toEqual({
      original: ['original photo'],
    });
  });

  it('causes only one full resync when the server has no copy', async () => {
    const {second} = await launchPhonePair(server);
    second.services.keyValueStorage.entries.set(`hunt:${buildHunt().id}`, '{');
    await second.restart();
    second.takeRoutes();

    await second.restart();

    expect(second.takeRoutes()).toEqual(['GET /sync/pull']);
  });
});

it('leaves a local record with a newer format version untouched', async () => {
  const {first, second, document} = await launchPhonePair(server);
  const {entries} = second.services.keyValueStorage;
  entries.set(`document:${document.id}`, '{"formatVersion":2}');
  await first.editDocument(document, {title: 'edited'});

  await second.restart();

  expect(entries.get(`document:${document.id}`)).toBe('{"formatVersion":2}');
});

it('pulls from the beginning after a change of format version', async () => {
  const {second} = await launchPhonePair(server);
  const {entries} = second.services.keyValueStorage;
  const checkpoint = JSON.parse(entries.get('sync:checkpoint')!);
  entries.set(
    'sync:checkpoint',
    JSON.stringify({...checkpoint, formatVersion: 0}),
  );
  second.takeRoutes();

  await second.restart();

  expect(second.services.httpClient.requests[1].url).toBe(
    `${server.url}/sync/pull`,
  );
});

it('pulls a page again after the disk was full', async () => {
  const {first, second} = await launchPhonePair(server);
  await first.addDocument({title: 'added'});
  second.services.storageFaults.isDiskFull = true;
  await second.sync();
  const {failure} = second.state;
  second.services.storageFaults.reset();

  await second.sync();

  expect([failure, await second.getTitles()]).toEqual([
    'phoneStorageFull',
    ['added', 'original'],
  ]);
});
