import {
  GROUND,
  launchTileStore,
  settleDownloads,
} from '../test/support/tileStore';
import {wipeLocalData} from './launch';
import {deleteRecord} from './records';
import {deleteTileAreas} from './tileAreas';

const GROUND_KEY = `ground:${GROUND.id}`;

let store;

function downloadPartly() {
  return store.download(path => (path.startsWith('2/') ? 'pending' : {}));
}

function getStoredState() {
  const keys = [...store.services.keyValueStorage.entries.keys()];
  return {
    areaCount: keys.filter(key => key.startsWith('tileArea:')).length,
    tileCount: store.countStoredTiles(),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await launchTileStore();
});

describe('launch', () => {
  it('loads a ready area', async () => {
    await store.download();

    store = await launchTileStore(store.services);

    expect(store.getOutcomes()).toEqual(['ready']);
  });

  it('fails a download that was killed', async () => {
    await downloadPartly();

    store = await launchTileStore(store.services);

    expect(store.getAreas()).toMatchObject([
      {state: 'failed', failure: 'interrupted', sizeBytes: 40_000},
    ]);
  });

  it('removes tiles that belong to no area', async () => {
    await store.services.fileSystem.files.write(
      'tiles/orphan/1/0/0',
      new Uint8Array(1),
    );

    store = await launchTileStore(store.services);

    expect(store.countStoredTiles()).toBe(0);
  });

  it('keeps only the newer of two ready areas of a ground', async () => {
    await store.download();
    const newerArea = {...store.getAreas()[0], id: 'newer', downloadedAt: 2e12};
    await store.services.keyValueStorage.setItem(
      'tileArea:newer',
      JSON.stringify(newerArea),
    );

    store = await launchTileStore(store.services);

    expect(store.getAreas().map(({id}) => id)).toEqual(['newer']);
  });

  it('removes the area of a ground that no longer exists', async () => {
    await store.download();
    store.services.keyValueStorage.entries.delete(GROUND_KEY);

    store = await launchTileStore(store.services);

    expect(getStoredState()).toEqual({areaCount: 0, tileCount: 0});
  });

  it('keeps the area of an unreadable ground', async () => {
    await store.download();
    store.services.keyValueStorage.entries.set(GROUND_KEY, 'corrupt');

    store = await launchTileStore(store.services);

    expect(getStoredState()).toEqual({areaCount: 1, tileCount: 20});
  });

  it('keeps the areas when the grounds fail to load', async () => {
    await store.download();
    const {keyValueStorage} = store.services;
    const {getMany} = keyValueStorage;
    keyValueStorage.getMany = keys =>
      keys.includes(GROUND_KEY)
        ? Promise.reject(new Error('read failed'))
        : getMany(keys);

    store = await launchTileStore(store.services);

    expect(getStoredState()).toEqual({areaCount: 1, tileCount: 20});
  });
});

describe('removal', () => {
  it('leaves nothing of a cancelled download', async () => {
    await downloadPartly();

    await store.dispatch(deleteTileAreas(({state}) => state !== 'ready'));
    await settleDownloads();

    expect(getStoredState()).toEqual({areaCount: 0, tileCount: 0});
  });

  it('keeps the previous area when an update is cancelled', async () => {
    await store.download();
    await downloadPartly();

    await store.dispatch(deleteTileAreas(({state}) => state !== 'ready'));

    expect(getStoredState()).toEqual({areaCount: 1, tileCount: 20});
  });

  it('follows the deletion of the ground', async () => {
    await store.download();
    await downloadPartly();

    await store.dispatch(deleteRecord(GROUND));
    await settleDownloads();

    expect(getStoredState()).toEqual({areaCount: 0, tileCount: 0});
  });

  it('leaves nothing when the phone is wiped during a download', async () => {
    await downloadPartly();

    await store.dispatch(wipeLocalData());
    await settleDownloads();

    expect(getStoredState()).toEqual({areaCount: 0, tileCount: 0});
  });
});
