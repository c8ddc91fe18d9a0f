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

  it('rejects a save with storageFull', async () => {
    const {error} = await saveOnFullDisk();

    expect(error.code).toBe('storageFull');
  });

  it('tells no listener', async () => {
    const {listener} = await saveOnFullDisk();

    expect(listener).not.toHaveBeenCalled();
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

  describe.each(DAMAGES)('that is %s', (_, damage) => {
    async function loadWithDamage() {
      const {services, storage, document} = await openStorageWithDocument();
      const intact = await storage.records.save(buildDocument());
      const {entries} = services.keyValueStorage;
      const key = `document:${document.id}`;
      const damagedText = damage(entries.get(key)!);
      entries.set(key, damagedText);
      const result = await storage.records.load('document');
      return {result, intact, damagedText, storedText: entries.get(key)};
    }

    it('is counted, while the others load', async () => {
      const {result, intact} = await loadWithDamage();

      expect(result).toEqual({records: [intact], unreadableCount: 1});
    });

    it('is left untouched', async () => {
      const {damagedText, storedText} = await loadWithDamage();

      expect(storedText).toBe(damagedText);
    });
  });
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
  it('rejects open with keystoreUnavailable', async () => {
    const services = createFakeServices();
    services.storageFaults.isKeystoreUnavailable = true;

    await expect(openStorage(services)).rejects.toMatchObject({
      code: 'keystoreUnavailable',
    });
  });

  it('creates no key on a first launch', async () => {
    const services = createFakeServices();
    services.storageFaults.isKeystoreUnavailable = true;

    await openStorage(services).catch(() => undefined);

    expect(services.secureStorage.dump()).toEqual({});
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

  it('rejects open with deviceKeyMissing', async () => {
    const {storage} = await loseKey();

    await expect(storage.open()).rejects.toMatchObject({
      code: 'deviceKeyMissing',
    });
  });

  it('is not written to by open', async () => {
    const {services, storage} = await loseKey();

    await storage.open().catch(() => undefined);

    expect(services.storageFaults.writeCount).toBe(0);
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

describe.each([
  [
    'invalidImage',
    buildDocument({
      photos: [
        ...buildImages('front'),
        {bytes: new Uint8Array(8), width: 1, height: 1},
      ],
    }),
  ],
  [
    'recordTooLarge',
    buildDocument({notes: 'x'.repeat(750_000), photos: buildImages('front')}),
  ],
])('a save that fails with %s', (code, draft) => {
  it('rejects with that code', async () => {
    const {storage} = await openStorage();

    await expect(storage.records.save(draft)).rejects.toMatchObject({code});
  });

  it('leaves no file', async () => {
    const {services, storage} = await openStorage();

    await storage.records.save(draft).catch(() => undefined);

    expect(countFiles(services)).toBe(0);
  });
});
