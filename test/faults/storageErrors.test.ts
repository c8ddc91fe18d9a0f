import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createStorage} from '../../persistence/storage';
import {buildDocument} from '../support/builders';
import {
  buildImages,
  countFiles,
  getPhotosByTitle,
  openStorage,
  openStorageWithDocument,
} from '../support/storage';

describe('a full disk', () => {
  async function saveOnFullDisk() {
    const {services, storage, document} = await openStorageWithDocument();
    const listener = jest.fn();
    storage.records.addListener(listener);
    services.storageFaults.isDiskFull = true;
    const draft = {...document, title: 'edited', photos: buildImages('new')};
    const error = await storage.records.save(draft).catch(reason => reason);
    return {services, storage, draft, error, listener};
  }

  it('rejects a save with storageFull, and tells no listener', async () => {
    const {error, listener} = await saveOnFullDisk();

    expect([error.code, listener.mock.calls]).toEqual(['storageFull', []]);
  });

  it('leaves the previous version readable after a restart', async () => {
    const {services} = await saveOnFullDisk();

    const {storage} = await openStorage(services);

    expect(await getPhotosByTitle(storage)).toEqual({original: ['front']});
  });

  it('accepts the same draft once there is space', async () => {
    const {services, storage, draft} = await saveOnFullDisk();
    services.storageFaults.reset();

    await storage.records.save(draft);

    expect(await getPhotosByTitle(storage)).toEqual({edited: ['new']});
  });
});

describe('an unreadable record', () => {
  const DAMAGES: [string, (text: string) => string][] = [
    ['truncated', text => text.slice(0, -20)],
    ['empty', () => ''],
    ['JSON null', () => 'null'],
    ['altered', text => text.replace('"ciphertext":"', '"ciphertext":"AAAA')],
    ['without flags', text => text.replace('pendingUploadIds', 'other')],
    ['newer', text => text.replace('"formatVersion":1', '"formatVersion":2')],
  ];

  it.each(DAMAGES)(
    'that is %s is counted and left untouched',
    async (_, damage) => {
      const {services, storage, document} = await openStorageWithDocument();
      const intact = await storage.records.save(buildDocument());
      const {entries} = services.keyValueStorage;
      const key = `document:${document.id}`;
      const damagedText = damage(entries.get(key)!);
      entries.set(key, damagedText);

      const result = await storage.records.load('document');

      expect([result, entries.get(key)]).toEqual([
        {records: [intact], unreadableCount: 1},
        damagedText,
      ]);
    },
  );
});

it('finds the documents when their index is corrupt', async () => {
  const {services} = await openStorageWithDocument();
  services.keyValueStorage.entries.set('storage:documentIds', '["');
  const {storage} = await openStorage(services);

  await storage.records.save(buildDocument({title: 'added'}));

  expect(await getPhotosByTitle(storage)).toEqual({
    original: ['front'],
    added: [],
  });
});

describe('a keystore error', () => {
  it('creates no key on a first launch', async () => {
    const services = createFakeServices();
    services.storageFaults.isKeystoreUnavailable = true;

    const error = await openStorage(services).catch(reason => reason);

    expect([error.code, services.secureStorage.dump()]).toEqual([
      'keystoreUnavailable',
      {},
    ]);
  });

  it('loses nothing when open is retried', async () => {
    const {services} = await openStorageWithDocument();
    const storage = createStorage(services);
    services.storageFaults.isKeystoreUnavailable = true;
    await storage.open().catch(() => undefined);
    services.storageFaults.reset();

    await storage.open();

    expect(await getPhotosByTitle(storage)).toEqual({original: ['front']});
  });
});

describe('data without its keystore key', () => {
  async function loseKey() {
    const {services} = await openStorageWithDocument();
    services.secureStorage.entries.clear();
    services.storageFaults.writeCount = 0;
    return {services, storage: createStorage(services)};
  }

  it('rejects open with deviceKeyMissing, and writes nothing', async () => {
    const {services, storage} = await loseKey();

    const error = await storage.open().catch(reason => reason);

    expect([error.code, services.storageFaults.writeCount]).toEqual([
      'deviceKeyMissing',
      0,
    ]);
  });

  it('opens empty after a wipe', async () => {
    const {storage} = await loseKey();
    await storage.wipe();

    await storage.open();

    expect(await storage.records.load('document')).toEqual({
      records: [],
      unreadableCount: 0,
    });
  });
});

it('refuses bytes that are no image, and leaves no file', async () => {
  const {services, storage} = await openStorage();
  const notAnImage = {bytes: new Uint8Array(8), width: 1, height: 1};
  const photos = [...buildImages('front'), notAnImage];

  const error = await storage.records
    .save(buildDocument({photos}))
    .catch(reason => reason);

  expect([error.code, countFiles(services)]).toEqual(['invalidImage', 0]);
});
