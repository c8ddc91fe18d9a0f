import {DEFAULT_NOW} from '../dev/fakes/clock';
import {buildDocument, buildHunt} from '../test/support/builders';
import {
  buildImages,
  countFiles,
  getPhotosByTitle,
  openStorage,
  openStorageWithDocument,
} from '../test/support/storage';

function buildHunts(count: number) {
  return Array.from({length: count}, () => buildHunt());
}

describe('load', () => {
  it('returns the saved records of one kind after a restart', async () => {
    const {services, storage, document} = await openStorageWithDocument();
    await storage.records.save(buildHunt());

    const restarted = await openStorage(services);

    expect(await restarted.storage.records.load('document')).toEqual({
      records: [document],
      unreadableCount: 0,
    });
  });

  async function spyOnDocumentLoad(method: 'getAllKeys' | 'getMany') {
    const {services, storage, document} = await openStorageWithDocument();
    await storage.records.merge(buildHunts(50));
    const {storage: restarted} = await openStorage(services);
    const spy = jest.spyOn(services.keyValueStorage, method);
    await restarted.records.load('document');
    return {spy, document};
  }

  it('reads no other kind for documents', async () => {
    const {spy, document} = await spyOnDocumentLoad('getMany');

    expect(spy.mock.calls).toEqual([[[`document:${document.id}`]]]);
  });

  it('lists no keys for documents', async () => {
    const {spy} = await spyOnDocumentLoad('getAllKeys');

    expect(spy).not.toHaveBeenCalled();
  });

  it('resolves before the listeners of a later write are called', async () => {
    const {storage, document} = await openStorageWithDocument();
    const events: string[] = [];
    storage.records.addListener(() => events.push('change'));

    await Promise.all([
      storage.records.load('document').then(() => events.push('load')),
      storage.records.remove(document),
    ]);

    expect(events).toEqual(['load', 'change']);
  });
});

describe('save', () => {
  it("sets updatedAt to the clock's time", async () => {
    const {storage} = await openStorage();

    const saved = await storage.records.save(buildHunt({updatedAt: 1}));

    expect(saved.updatedAt).toBe(DEFAULT_NOW);
  });

  it('increases updatedAt when the clock has gone back', async () => {
    const {services, storage, document} = await openStorageWithDocument();
    services.clock.advance(-1000);

    const saved = await storage.records.save(document);

    expect(saved.updatedAt).toBe(DEFAULT_NOW + 1);
  });

  it('calls the listeners before it resolves', async () => {
    const {storage} = await openStorage();
    const listener = jest.fn();
    storage.records.addListener(listener);

    const saved = await storage.records.save(buildHunt());

    expect(listener.mock.calls).toEqual([
      [{saved: [saved], removed: [], origin: 'local'}],
    ]);
  });

  it('removes the file and the thumbnail of a replaced photo', async () => {
    const {services, storage, document} = await openStorageWithDocument();

    await storage.records.save({...document, photos: buildImages('new')});

    expect(countFiles(services)).toBe(2);
  });

  it.each([0, 1000])(
    'writes three times with %i records stored',
    async count => {
      const {services, storage} = await openStorage();
      await storage.records.merge(buildHunts(count));
      services.storageFaults.writeCount = 0;

      await storage.records.save(buildDocument({photos: buildImages('front')}));

      expect(services.storageFaults.writeCount).toBe(3);
    },
  );

  it('keeps emoji, control characters and unpaired surrogates', async () => {
    const {storage} = await openStorage();
    await storage.records.save(buildHunt({rules: 'ñ 🐗 \u0000 \ud83d'}));

    const {records} = await storage.records.load('hunt');

    expect(records[0].rules).toBe('ñ 🐗 \u0000 \ud83d');
  });

  it("gives a second record its own copy of another's photo", async () => {
    const {storage, document} = await openStorageWithDocument();
    const {photos} = document;
    await storage.records.save(buildDocument({title: 'copy', photos}));

    await storage.records.remove(document);

    expect(await getPhotosByTitle(storage)).toEqual({copy: ['front']});
  });
});

describe('remove', () => {
  it('leaves a queued tombstone without fields', async () => {
    const {storage, document} = await openStorageWithDocument();

    await storage.records.remove(document);

    expect(await storage.syncQueue.readEntries([document])).toEqual([
      {
        recordKind: 'document',
        id: document.id,
        updatedAt: DEFAULT_NOW + 1,
        record: null,
        isQueued: true,
        pendingUploadIds: [],
        addedPhotoIds: [],
      },
    ]);
  });

  it('removes the files', async () => {
    const {services, storage, document} = await openStorageWithDocument();

    await storage.records.remove(document);

    expect(countFiles(services)).toBe(0);
  });
});

describe('merge', () => {
  it('keeps the id, photo keys and updatedAt of a record', async () => {
    const {document} = await openStorageWithDocument();
    const {services, storage} = await openStorage();
    services.clock.advance(1000);

    await storage.records.merge([document]);

    const {records} = await storage.records.load('document');
    expect(records).toEqual([document]);
  });

  describe.each([
    [-1, 'unchanged', 'original'],
    [0, 'unchanged', 'original'],
    [1, 'updated', 'imported'],
  ] as const)('with updatedAt %i ms later', (offsetMs, list, title) => {
    async function mergeVersion() {
      const {storage, document} = await openStorageWithDocument();
      const result = await storage.records.merge([
        {...document, title: 'imported', updatedAt: DEFAULT_NOW + offsetMs},
      ]);
      return {storage, result};
    }

    it(`reports the record as ${list}`, async () => {
      const {result} = await mergeVersion();

      expect(result[list]).toHaveLength(1);
    });

    it(`keeps the ${title} version`, async () => {
      const {storage} = await mergeVersion();

      expect(await getPhotosByTitle(storage)).toEqual({[title]: ['front']});
    });
  });

  it('revives a deleted record as an edit later than its tombstone', async () => {
    const {storage} = await openStorage();
    const hunt = await storage.records.save(buildHunt());
    await storage.records.remove(hunt);

    await storage.records.merge([hunt]);

    const {records} = await storage.records.load('hunt');
    expect(records).toEqual([{...hunt, updatedAt: DEFAULT_NOW + 2}]);
  });

  it('queues the record and its photos for sync', async () => {
    const {document} = await openStorageWithDocument();
    const {storage} = await openStorage();

    await storage.records.merge([document]);

    expect(await storage.syncQueue.readEntries([document])).toMatchObject([
      {isQueued: true, pendingUploadIds: [document.photos[0].id]},
    ]);
  });
});
