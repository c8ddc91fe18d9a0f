import {createHash} from 'node:crypto';
import {unzipSync} from 'fflate';
import {parseGroundFile} from '../../domain/geo/parseGroundFile';
import {
  buildDrafts,
  createCancellingControl,
  createControl,
  exportZip,
  getPhotoPath,
  openPhone,
  readManifest,
  runExport,
} from '../../test/formats/support/archive';
import {buildDocument, buildJpegImage} from '../../test/support/builders';
import {METADATA_KEYS} from '../storageKeys';
import {assertWithinLimits} from './exportArchive';
import {planExport} from './planExport';

describe('exportArchive', () => {
  it('writes the grounds, the photos and the manifest', async () => {
    const phone = await openPhone(buildDrafts());

    const zip = await exportZip(phone);

    expect(Object.keys(unzipSync(zip))).toEqual([
      'cotos/Coto-El-Ejemplo.geojson',
      'documentos/document_1.jpg',
      'documentos/document_2.jpg',
      'partes/dayReport_1.jpg',
      'morral.json',
    ]);
  });

  it('lists each photo with its size and SHA-256', async () => {
    const image = buildJpegImage();
    const phone = await openPhone([buildDocument({photos: [image]})]);

    const {records, photoFiles} = readManifest(await exportZip(phone));

    expect(photoFiles).toEqual([
      {
        id: records[0].photos[0].id,
        path: 'documentos/document_1.jpg',
        sizeBytes: image.bytes.length,
        sha256: createHash('sha256').update(image.bytes).digest('hex'),
      },
    ]);
  });

  it('writes GeoJSON that the ground importer reads', async () => {
    const phone = await openPhone(buildDrafts());

    const files = unzipSync(await exportZip(phone));

    expect(
      parseGroundFile(files['cotos/Coto-El-Ejemplo.geojson']),
    ).toMatchObject({stands: [{name: '14', lat: 39.41, lng: -4.31}]});
  });

  it('omits deleted records', async () => {
    const phone = await openPhone([buildDocument()]);
    await phone.storage.records.remove(phone.records[0]);

    const {records} = readManifest(await exportZip(phone));

    expect(records).toEqual([]);
  });

  it('reports progress by photo', async () => {
    const phone = await openPhone(buildDrafts());
    const onProgress = jest.fn();

    await runExport(phone, createControl({onProgress}));

    expect(
      onProgress.mock.calls.map(([progress]) => progress.completedCount),
    ).toEqual([0, 1, 2, 3]);
  });

  it('writes one photo at a time', async () => {
    const photos = Array.from({length: 20}, () =>
      buildJpegImage({content: 'x'.repeat(20_000)}),
    );
    const phone = await openPhone([buildDocument({photos})]);
    const append = jest.spyOn(phone.fileSystem.temporaryFiles, 'append');

    await runExport(phone);

    const sizes = append.mock.calls.map(([, bytes]) => bytes.length);
    expect(Math.max(...sizes)).toBeLessThan(21_000);
  });

  it('works with a clock set to 1970', async () => {
    const phone = await openPhone([buildDocument()]);
    phone.clock.set(0);

    const {fileName} = await runExport(phone);

    expect(fileName).toBe('morral-1970-01-01.zip');
  });

  it('replaces the export of an earlier day', async () => {
    const phone = await openPhone([buildDocument()]);
    await runExport(phone);
    phone.clock.set('2027-01-16T10:00:00+01:00');

    await runExport(phone);

    expect(await phone.fileSystem.temporaryFiles.list('export')).toEqual([
      'morral-2027-01-16.zip',
    ]);
  });
});

describe('omissions', () => {
  it('reports a photo that is not downloaded', async () => {
    const phone = await openPhone(buildDrafts());
    phone.keyValueStorage.entries.set(METADATA_KEYS.ownerUserId, 'user');
    phone.fileSystem.files.entries.delete(getPhotoPath(phone.records[0]));

    const {omittedPhotos} = await runExport(phone);

    expect(omittedPhotos).toEqual([{cause: 'pending', recordName: 'document'}]);
  });

  it('reports a photo that fails to decrypt', async () => {
    const phone = await openPhone(buildDrafts());
    const path = getPhotoPath(phone.records[2]);
    phone.fileSystem.files.entries.set(path, new Uint8Array(100));

    const {omittedPhotos} = await runExport(phone);

    expect(omittedPhotos).toEqual([{cause: 'lost', recordName: 'dayReport'}]);
  });

  it('counts a corrupt record', async () => {
    const phone = await openPhone(buildDrafts());
    phone.keyValueStorage.entries.set(`hunt:${phone.records[1].id}`, '{');

    const {unreadableCount} = await runExport(phone);

    expect(unreadableCount).toBe(1);
  });
});

describe('refusals', () => {
  it('refuses more than the free space before it writes', async () => {
    const phone = await openPhone(buildDrafts());
    phone.fileSystem.freeBytes = 1000;
    const write = jest.spyOn(phone.fileSystem.temporaryFiles, 'write');

    await expect(runExport(phone)).rejects.toMatchObject({
      code: 'notEnoughSpace',
    });
    expect(write).not.toHaveBeenCalled();
  });

  it('refuses photos that add up to more than 4 GB', async () => {
    const phone = await openPhone(buildDrafts());
    phone.fileSystem.files.getSize = async () => 1_400_000_000;

    await expect(runExport(phone)).rejects.toMatchObject({
      code: 'tooLargeToExport',
    });
  });

  it('refuses more than 65,000 entries', async () => {
    const plan = await planExport(await openPhone(buildDrafts()), () => 'a');

    const photos = Array(65_000).fill(plan.photos[0]);

    expect(() => assertWithinLimits({...plan, photos})).toThrow(
      'entryCount 65002',
    );
  });

  it('leaves no file after a cancellation', async () => {
    const phone = await openPhone(buildDrafts());

    await expect(
      runExport(phone, createCancellingControl('exporting')),
    ).rejects.toMatchObject({code: 'cancelled'});
    expect(phone.fileSystem.temporaryFiles.dump()).toEqual({});
  });

  it('leaves no file when appends are silently lost', async () => {
    const phone = await openPhone(buildDrafts());
    phone.fileSystem.temporaryFiles.append = async () => {};

    await expect(runExport(phone)).rejects.toMatchObject({code: 'storageFull'});
    expect(phone.fileSystem.temporaryFiles.dump()).toEqual({});
  });
});
