import {createFakeServices} from '../dev/fakes/createFakeServices';
import {buildDocument, buildHunt} from '../test/support/builders';
import {
  buildImages,
  countFiles,
  getPhotosByTitle,
  openStorage,
  openStorageWithDocument,
  readPhotos,
} from '../test/support/storage';

describe('open', () => {
  it('removes the keystore items of an earlier installation', async () => {
    const services = createFakeServices();
    const {entries} = services.secureStorage;
    ['session', 'accountKey', 'deviceKey'].forEach(key =>
      entries.set(key, 'old'),
    );

    await openStorage(services);

    expect([...entries]).toEqual([
      ['deviceKey', expect.stringMatching(/^[\w+/]{43}=$/)],
    ]);
  });

  it('keeps the session of a phone without records', async () => {
    const {services} = await openStorage();
    services.secureStorage.entries.set('session', 'current');

    await openStorage(services);

    expect(services.secureStorage.entries.get('session')).toBe('current');
  });

  it('does not count preferences and tiles as ciphertext', async () => {
    const {services} = await openStorage();
    services.keyValueStorage.entries.set('persist:settings', '{}');
    services.keyValueStorage.entries.set('tileArea:1', '{}');
    await services.fileSystem.files.write('tiles/1/0', new Uint8Array(1));
    services.secureStorage.entries.clear();

    await openStorage(services);

    expect([...services.secureStorage.entries.keys()]).toEqual(['deviceKey']);
  });
});

describe('stored data', () => {
  it('holds no holder name, number, photo key or JPEG header', async () => {
    const {services, document} = await openStorageWithDocument();
    const secrets = [
      document.holderName,
      document.number,
      document.photos[0].key,
      'JFIF',
    ];
    const entries = [...services.keyValueStorage.entries.values()];

    const storedText = [
      ...entries,
      ...entries.map(text =>
        Buffer.from(JSON.parse(text).ciphertext ?? '', 'base64'),
      ),
      ...services.fileSystem.files.entries.values(),
    ]
      .map(value => Buffer.from(value).toString('latin1'))
      .join();

    expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
  });
});

describe('removeUnreferencedPhotos', () => {
  it('removes only the files that no record refers to', async () => {
    const {services, storage, document} = await openStorageWithDocument();
    const {files} = services.fileSystem;
    for (const path of ['photos/orphan', 'thumbnails/orphan', 'tiles/1/0']) {
      await files.write(path, new Uint8Array(1));
    }

    await storage.removeUnreferencedPhotos();

    const {id} = document.photos[0];
    expect([...files.entries.keys()].sort()).toEqual([
      `photos/${id}`,
      `thumbnails/${id}`,
      'tiles/1/0',
    ]);
  });

  it('keeps the files of a save in flight', async () => {
    const {storage} = await openStorage();
    const draft = buildDocument({title: 'new', photos: buildImages('front')});

    await Promise.all([
      storage.records.save(draft),
      storage.removeUnreferencedPhotos(),
    ]);

    expect(await getPhotosByTitle(storage)).toEqual({new: ['front']});
  });

  it('keeps the files of an import in progress', async () => {
    const {photos} = (await openStorageWithDocument()).document;
    const {storage} = await openStorage();
    await storage.photos.write(photos[0], buildImages('front')[0].bytes);

    await storage.removeUnreferencedPhotos();

    expect(await readPhotos(storage, photos)).toEqual(['front']);
  });

  it('keeps every file while a record is unreadable', async () => {
    const {services, document} = await openStorageWithDocument();
    services.keyValueStorage.entries.set(`document:${document.id}`, '{');
    const {storage} = await openStorage(services);

    await storage.removeUnreferencedPhotos();

    expect(countFiles(services)).toBe(2);
  });
});

describe('wipe', () => {
  it.each([false, true])(
    'leaves nothing with isDiskFull %s',
    async isDiskFull => {
      const {services, storage} = await openStorageWithDocument();
      const {fileSystem, keyValueStorage, secureStorage} = services;
      await keyValueStorage.setItem('persist:settings', '{}');
      await secureStorage.setItem('session', '{}');
      await secureStorage.setItem('accountKey', '{}');
      await fileSystem.files.write('tiles/1/0', new Uint8Array(1));
      await fileSystem.temporaryFiles.write('export.zip', new Uint8Array(1));
      services.storageFaults.isDiskFull = isDiskFull;

      await storage.wipe();

      expect({
        ...keyValueStorage.dump(),
        ...secureStorage.dump(),
        ...fileSystem.files.dump(),
        ...fileSystem.temporaryFiles.dump(),
      }).toEqual({});
    },
  );

  it('refuses a save that was waiting for it', async () => {
    const {storage} = await openStorage();

    const [, save] = await Promise.allSettled([
      storage.wipe(),
      storage.records.save(buildHunt()),
    ]);

    expect(save).toMatchObject({reason: {message: 'storage is not open'}});
  });

  it('lets open start afresh', async () => {
    const {storage} = await openStorageWithDocument();
    await storage.wipe();

    await storage.open();

    expect(await storage.syncQueue.getSummaries()).toEqual([]);
  });
});
