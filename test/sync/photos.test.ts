import {setTimeout} from 'node:timers/promises';
import {buildDayReport} from '../support/builders';
import {setUpServer} from '../support/server';
import {buildImages} from '../support/storage';
import {
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
} from './support/phone';
import {interceptRequests, loseRequest, respondWith} from './support/transport';

const server = setUpServer();

function buildNumberedImages(count: number) {
  return buildImages(...Array.from({length: count}, (_, index) => `${index}`));
}

describe('uploads', () => {
  it('precede the push of their record', async () => {
    const phone = await launchSignedInPhone(server);
    phone.takeRoutes();

    await phone.addDocument({photos: buildImages('scan')});

    expect(phone.takeRoutes()).toEqual([
      'GET /sync/pull',
      'PUT /files',
      'POST /sync/push',
    ]);
  });

  describe.each([
    ['no response', loseRequest, 'unreachable'],
    ['a rejection', respondWith(413, 'file_too_large'), 'rejected'],
  ])('of which one meets %s', (_, interceptor, failure) => {
    async function syncWithFailingUpload() {
      const phone = await launchSignedInPhone(server);
      phone.disconnect();
      const {photos} = await phone.addDocument({
        photos: buildImages('failing'),
      });
      await phone.addDocument({title: 'other', photos: buildImages('scan')});
      interceptRequests(
        phone,
        `PUT /files/${photos[0].remoteKey}`,
        interceptor,
      );
      await phone.reconnect();
      return phone;
    }

    it('leave its record pending', async () => {
      const {state} = await syncWithFailingUpload();

      expect(state).toMatchObject({status: 'failed', failure, pendingCount: 1});
    });

    it('do not delay the other record', async () => {
      await syncWithFailingUpload();

      const newPhone = await launchSignedInPhone(server);

      expect(await newPhone.getTitles()).toEqual(['other']);
    });
  });

  it('report a full account, while records without new photos still sync', async () => {
    const {first, document} = await launchPhonePair(server);
    await server.query('UPDATE users SET file_bytes = 20::bigint << 30');
    await first.addDocument({photos: buildImages('scan')});

    await first.editDocument(document, {title: 'edited'});

    expect(first.state).toMatchObject({
      failure: 'serverStorageFull',
      pendingCount: 1,
    });
  });

  it.each([
    ['no response', loseRequest],
    ['a 429', respondWith(429, 'rate_limited')],
    ["a proxy's 502", respondWith(502)],
  ])('stop early when each gets %s', async (_, interceptor) => {
    const phone = await launchSignedInPhone(server);
    interceptRequests(phone, 'PUT /files', interceptor);
    phone.takeRoutes();

    await phone.addDocument({photos: buildNumberedImages(40)});

    expect(phone.takeRoutes().length).toBeLessThanOrEqual(12);
  });

  it('repeat a file that the server cleaned up before an offline edit won', async () => {
    const {first, second, document} = await launchPhonePair(server);
    first.disconnect();
    await second.editDocument(document, {photos: buildImages('replacement')});
    await second.restart();
    await server.deleteUnreferencedFiles();
    first.services.clock.advance(1000);
    await first.editDocument(document, {title: 'edited'});

    await first.reconnect();
    await second.sync();

    expect(await second.getPhotosByTitle()).toEqual({
      edited: ['original photo'],
    });
  });
});

describe('downloads', () => {
  async function restoreWithoutPhotos(interceptor = loseRequest) {
    const {document} = await launchPhonePair(server);
    const phone = await launchPhone(server);
    const allowDownloads = interceptRequests(phone, 'GET /files', interceptor);
    await phone.signIn();
    return {phone, document, allowDownloads};
  }

  it('start with the photos of documents', async () => {
    const first = await launchSignedInPhone(server);
    await first.storage.records.save(
      buildDayReport({photos: buildNumberedImages(6)}),
    );
    await first.sync();
    const {photos} = await first.addDocument({photos: buildImages('front')});

    const second = await launchSignedInPhone(server);

    const [firstDownload] = second.services.httpClient.requests.filter(
      ({url}) => url.includes('/files/'),
    );
    expect(firstDownload.url).toContain(photos[0].remoteKey);
  });

  it('report the progress of a restore', async () => {
    const first = await launchSignedInPhone(server);
    await first.addDocument({photos: buildImages('front', 'back')});
    const second = await launchPhone(server);
    const progress = new Set<string>();
    second.engine.addListener(({restore}) => {
      progress.add(Object.values(restore ?? {stage: 'none'}).join(' '));
    });

    await second.signIn();

    expect([...progress]).toEqual([
      'none',
      'records 0',
      'records 1',
      'photos 0 2',
      'photos 1 2',
    ]);
  });

  it.each([
    ['no response', loseRequest],
    ["a proxy's 200", respondWith(200)],
    ["a proxy's 404", respondWith(404)],
  ])('leave the photo pending after %s', async (_, interceptor) => {
    const {phone} = await restoreWithoutPhotos(interceptor);

    expect(await phone.getPhotosByTitle()).toEqual({
      original: ['photoPending'],
    });
  });

  it('must finish before the phone is up to date', async () => {
    const {phone} = await restoreWithoutPhotos();

    expect(phone.state.status).toBe('failed');
  });

  it('notify photo listeners', async () => {
    const {phone, document, allowDownloads} = await restoreWithoutPhotos();
    const listener = jest.fn();
    phone.storage.photos.addListener(listener);
    allowDownloads();

    await phone.sync();

    expect(listener.mock.calls).toEqual([[document.photos[0].id]]);
  });

  it('must finish before an edit keeps the photo', async () => {
    const {phone, document} = await restoreWithoutPhotos();

    await expect(
      phone.editDocument(document, {title: 'edited'}),
    ).rejects.toMatchObject({code: 'photoPending'});
  });

  it('need not finish before the photo is replaced', async () => {
    const {phone, document} = await restoreWithoutPhotos();

    await phone.editDocument(document, {photos: buildImages('replacement')});

    expect(phone.state.status).toBe('upToDate');
  });

  it('replace a corrupt local file', async () => {
    const {first, document} = await launchPhonePair(server);
    const {entries} = first.services.fileSystem.files;
    entries.set(`photos/${document.photos[0].id}`, new Uint8Array(64));
    await first.readPhotos(document);

    await first.sync();

    expect(await first.readPhotos(document)).toEqual(['original photo']);
  });
});

describe('a lost photo', () => {
  async function restoreAfter(statement: string) {
    const {first, document} = await launchPhonePair(server);
    await server.query(statement);
    return {first, document, phone: await launchSignedInPhone(server)};
  }

  it.each([
    ['is missing on the server', 'DELETE FROM files'],
    ['fails authentication', "UPDATE files SET content = content || 'x'"],
  ])('is one that %s', async (_, statement) => {
    const {phone, document} = await restoreAfter(statement);

    expect(await phone.readPhotos(document)).toEqual(['photoLost']);
  });

  it('blocks no edit', async () => {
    const {phone, document} = await restoreAfter('DELETE FROM files');

    await phone.editDocument(document, {title: 'edited'});

    expect(phone.state).toMatchObject({status: 'upToDate', lostPhotoCount: 1});
  });

  it('arrives after another phone uploads it', async () => {
    const {first, phone, document} = await restoreAfter('DELETE FROM files');
    await first.editDocument(document, {title: 'edited'});

    await phone.sync();

    expect(await phone.readPhotos(document)).toEqual(['original photo']);
  });
});

it.each(['PUT /files', 'GET /files'])(
  'sends %s four at a time',
  async route => {
    const phones = [await launchPhone(server), await launchPhone(server)];
    await phones[0].addDocument({photos: buildNumberedImages(20)});
    let activeCount = 0;
    let maxActiveCount = 0;
    for (const phone of phones) {
      interceptRequests(phone, route, async (_config, send) => {
        activeCount += 1;
        maxActiveCount = Math.max(maxActiveCount, activeCount);
        await setTimeout(50);
        return send().finally(() => {
          activeCount -= 1;
        });
      });
      await phone.signIn();
    }

    expect(maxActiveCount).toBe(4);
  },
);
