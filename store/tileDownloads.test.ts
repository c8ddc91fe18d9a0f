import {buildTileImage, serveTiles} from '../test/support/tileServer';
import {
  GROUND,
  launchTileStore,
  REGION,
  settleDownloads,
} from '../test/support/tileStore';
import {retryTileDownload, startTileDownload} from './tileDownloads';

const LAST_TILE = '2/3/3';
const ERROR_PAGE = new TextEncoder().encode('<html>Quota exceeded</html>');

let store;

function respondToLastTile(response) {
  return path => (path === LAST_TILE ? response : {});
}

async function retryDownload() {
  const requestedPaths = serveTiles(store.services.httpClient);
  await store.dispatch(retryTileDownload(GROUND.id));
  await settleDownloads();
  return requestedPaths;
}

beforeEach(async () => {
  jest.useFakeTimers();
  store = await launchTileStore();
});

describe('a download', () => {
  it('becomes ready with the real size of its tiles', async () => {
    await store.download();

    expect(store.getAreas()).toMatchObject([
      {state: 'ready', sizeBytes: 200_000},
    ]);
  });

  it('stores the tiles in the directory that the system never purges', async () => {
    await store.download();

    const [{id}] = store.getAreas();
    expect(
      await store.services.fileSystem.files.getSize(`tiles/${id}/2/3/3`),
    ).toBe(10_000);
  });

  it('is not ready while one tile is pending', async () => {
    await store.download(respondToLastTile('pending'));

    expect(store.getOutcomes()).toEqual(['downloading']);
  });

  it('has six requests open at a time, also with a second ground', async () => {
    const requestedPaths = await store.download(() => 'pending');

    await store.dispatch(startTileDownload('secondGround', REGION));
    await settleDownloads();

    expect(requestedPaths).toHaveLength(6);
  });

  it.each([
    ['status 404', {status: 404}],
    ['a persistent status 503', {status: 503}],
    ['an error page with status 200', {body: ERROR_PAGE}],
    ['an empty body', {body: new Uint8Array()}],
    ['a truncated image', {body: buildTileImage().slice(0, 500)}],
  ])('fails when one tile has %s', async (_description, response) => {
    await store.download(respondToLastTile(response));

    expect(store.getOutcomes()).toEqual(['server']);
  });

  it('fails in airplane mode', async () => {
    store.services.network.setAirplaneMode(true);

    await store.download();

    expect(store.getOutcomes()).toEqual(['network']);
  });

  it('makes no request when the estimate exceeds the free space', async () => {
    store.services.fileSystem.freeBytes = 50_100_000;

    const requestedPaths = await store.download();

    expect([requestedPaths, store.getOutcomes()]).toEqual([
      [],
      ['storageFull'],
    ]);
  });

  it('fails when the disk fills up', async () => {
    await store.download(path => {
      store.services.storageFaults.isDiskFull ||= path === LAST_TILE;
      return {};
    });

    expect(store.getOutcomes()).toEqual(['storageFull']);
  });

  it('makes no request when the estimate exceeds 300 MB', async () => {
    const requestedPaths = await store.download(undefined, {
      ...REGION,
      maxZoom: 8,
    });

    expect([requestedPaths, store.getOutcomes()]).toEqual([[], ['tooLarge']]);
  });
});

describe('backoff', () => {
  async function getRequestTimes(response) {
    const times = [];
    await store.download(path => {
      if (path !== LAST_TILE) {
        return {};
      }
      times.push(Date.now());
      return times.length <= 3 ? response : {};
    });
    return times.map(time => time - times[0]);
  }

  it.each([429, 500, 503])(
    'doubles the delay after status %d',
    async status => {
      expect(await getRequestTimes({status})).toEqual([0, 500, 1500, 3500]);
    },
  );

  it('waits for Retry-After', async () => {
    const response = {status: 429, headers: {'retry-after': '5'}};

    expect(await getRequestTimes(response)).toEqual([0, 5000, 10_000, 15_000]);
  });

  it('does not repeat a request after status 403', async () => {
    expect(await getRequestTimes({status: 403})).toEqual([0]);
  });
});

describe('a retry', () => {
  it('fetches only the missing tiles', async () => {
    await store.download(respondToLastTile({status: 503}));

    expect(await retryDownload()).toEqual([LAST_TILE]);
  });

  it('counts the tiles of the first attempt in the size', async () => {
    await store.download(respondToLastTile({status: 503}));

    await retryDownload();

    expect(store.getAreas()).toMatchObject([
      {state: 'ready', sizeBytes: 200_000},
    ]);
  });

  it('continues after the app was killed', async () => {
    await store.download(respondToLastTile('pending'));
    store = await launchTileStore(store.services);

    expect(await retryDownload()).toEqual([LAST_TILE]);
  });
});

describe('real bytes above 300 MB', () => {
  beforeEach(async () => {
    const largeImage = buildTileImage(20_000_000);
    const {files} = store.services.fileSystem;
    // Shares one array, where the fake would copy 300 MB.
    files.write = async (path, bytes) => files.entries.set(path, bytes);
    await store.download(path =>
      path.startsWith('2/') ? {body: largeImage} : {},
    );
  });

  it('fail the area', () => {
    expect(store.getOutcomes()).toEqual(['tooLarge']);
  });

  it('are retried with one zoom level less', async () => {
    await retryDownload();

    expect(store.getAreas()).toMatchObject([
      {state: 'ready', maxZoom: 1, sizeBytes: 40_000},
    ]);
  });
});

describe('an update', () => {
  beforeEach(() => store.download());

  it('replaces the previous area and its tiles', async () => {
    await store.download(undefined, {...REGION, maxZoom: 1});

    expect([store.getOutcomes(), store.countStoredTiles()]).toEqual([
      ['ready'],
      4,
    ]);
  });

  it('keeps the previous area when it fails', async () => {
    await store.download(() => ({status: 404}));

    expect([store.getOutcomes(), store.countStoredTiles()]).toEqual([
      ['ready', 'server'],
      20,
    ]);
  });
});
