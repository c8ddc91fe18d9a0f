import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import {decodeFakeJpeg} from '../../dev/fakes/jpeg';
import type {Document} from '../../domain/documents/document';
import type {Photo} from '../../domain/photos/photo';
import {type AppStorage, createStorage} from '../../persistence/storage';
import {buildDocument, buildJpegImage} from './builders';

export function buildImages(...contents: string[]) {
  return contents.map(content => buildJpegImage({content}));
}

/** With the services of an earlier call, this is a restart. */
export async function openStorage(
  services: FakeServices = createFakeServices(),
) {
  const storage = createStorage(services);
  await storage.open();
  return {services, storage};
}

/** The document is titled "original", and has the photo "front". */
export async function openStorageWithDocument() {
  const {services, storage} = await openStorage();
  const document = (await storage.records.save(
    buildDocument({title: 'original', photos: buildImages('front')}),
  )) as Document;
  return {services, storage, document};
}

/** Each photo's content, or the code of the error that reading it gives. */
export function readPhotos(storage: AppStorage, photos: Photo[]) {
  return Promise.all(
    photos.map(photo =>
      storage.photos.read(photo).then(
        bytes => decodeFakeJpeg(bytes).content,
        error => error.code,
      ),
    ),
  );
}

export async function getPhotosByTitle(storage: AppStorage) {
  const {records} = await storage.records.load('document');
  const photosByTitle: Record<string, string[]> = {};
  for (const {title, photos} of records) {
    photosByTitle[title] = await readPhotos(storage, photos);
  }
  return photosByTitle;
}

export function countFiles({fileSystem}: FakeServices) {
  return fileSystem.files.entries.size;
}
