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

    expect(await second.getDocuments()).toEqual([document]);
  });

  it('is counted, and the phone is not up to date', async () => {
    const {second} = await launchPhonePair(server);
    await alterRecords("ciphertext = 'AAAA' || ciphertext");

    await second.sync();

    expect(second.state).toMatchObject({status: 'failed', unreadableCount: 1});
  });

  it('is repaired by an edit', async () => {
    const {second, document} = await launchPhonePair(server);
    await alterRecords("ciphertext = 'AAAA' || ciphertext");
    await second.editDocument(document, {title: 'edited'});

    await second.sync();

    expect(second.state).toMatchObject({status: 'upToDate'});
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

it.each([
  ['an unknown type', {type: 'fishingLicence'}],
  ['a null title', {title: null}],
  ['an expiry date that is no date', {expiryDate: 'mañana'}],
])('keeps the local version of a record with %s', async (_, changes) => {
  const {first, second, document} = await launchPhonePair(server);
  await first.editDocument(document, changes);

  await second.sync();

  expect(await second.getDocuments()).toEqual([document]);
});

it('does not repeat a pull whose cursor does not advance', async () => {
  const {second} = await launchPhonePair(server);
  await server.query('UPDATE users SET last_sequence = last_sequence + 1');
  second.takeRoutes();

  await second.sync();

  expect(second.takeRoutes()).toEqual(['GET /sync/pull']);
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

  it('is reported to listeners when a tombstone replaces it', async () => {
    const {first, second, document} = await launchPhonePair(server);
    await first.removeDocument(document);
    second.services.keyValueStorage.entries.set(`document:${document.id}`, '{');
    const listener = jest.fn();
    second.storage.records.addListener(listener);

    await second.sync();

    expect(listener.mock.calls).toMatchObject([
      [{removed: [{id: document.id}]}],
    ]);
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

describe('a pull on a full disk', () => {
  async function pullOnFullDisk() {
    const {first, second} = await launchPhonePair(server);
    await first.addDocument({title: 'added'});
    second.services.storageFaults.isDiskFull = true;
    await second.sync();
    return second;
  }

  it('fails with phoneStorageFull', async () => {
    const phone = await pullOnFullDisk();

    expect(phone.state.failure).toBe('phoneStorageFull');
  });

  it('is repeated once there is space', async () => {
    const phone = await pullOnFullDisk();
    phone.services.storageFaults.reset();

    await phone.sync();

    expect(await phone.getTitles()).toEqual(['added', 'original']);
  });
});
