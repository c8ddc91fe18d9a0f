import {decodeFakeJpeg} from '../dev/fakes/jpeg';
import {
  buildImages,
  openStorageWithDocument,
  readPhotos,
} from '../test/support/storage';

describe('read', () => {
  it.each([
    ['photoLost', 'has never synced', null],
    ['photoPending', 'has synced', 'user-id'],
  ])(
    'gives %s for a missing file on a phone that %s',
    async (code, _, userId) => {
      const {services, storage, document} = await openStorageWithDocument();
      services.fileSystem.files.entries.clear();
      if (userId) {
        await storage.account.ownerUserId.write(userId);
      }

      expect(await readPhotos(storage, document.photos)).toEqual([code]);
    },
  );

  it('gives photoLost for a thumbnail in place of the photo', async () => {
    const {services, storage, document} = await openStorageWithDocument();
    const {entries} = services.fileSystem.files;
    const {id} = document.photos[0];
    entries.set(`photos/${id}`, entries.get(`thumbnails/${id}`)!);

    expect(await readPhotos(storage, document.photos)).toEqual(['photoLost']);
  });
});

describe('readThumbnail', () => {
  async function openWithoutThumbnail() {
    const {services, storage, document} = await openStorageWithDocument();
    const [photo] = document.photos;
    services.fileSystem.files.entries.delete(`thumbnails/${photo.id}`);
    services.images.transforms.length = 0;
    return {services, storage, photo};
  }

  it('derives a missing thumbnail only once', async () => {
    const {services, storage, photo} = await openWithoutThumbnail();

    await storage.photos.readThumbnail(photo);
    await storage.photos.readThumbnail(photo);

    expect(services.images.transforms).toEqual([{maxSide: 360, quality: 70}]);
  });

  it('returns a derived thumbnail when the disk is full', async () => {
    const {services, storage, photo} = await openWithoutThumbnail();
    services.storageFaults.isDiskFull = true;

    const bytes = await storage.photos.readThumbnail(photo);

    expect(decodeFakeJpeg(bytes)).toEqual({
      content: 'front',
      width: 360,
      height: 225,
    });
  });
});

describe('write', () => {
  it('does not replace an intact file', async () => {
    const {storage, document} = await openStorageWithDocument();

    await storage.photos.write(
      document.photos[0],
      buildImages('other')[0].bytes,
    );

    expect(await readPhotos(storage, document.photos)).toEqual(['front']);
  });

  it('refuses an id that is a path', async () => {
    const {storage, document} = await openStorageWithDocument();
    const photo = {...document.photos[0], id: '../tiles/0'};

    await expect(
      storage.photos.write(photo, new Uint8Array(1)),
    ).rejects.toThrow('photoId "../tiles/0" is not a file name');
  });
});
