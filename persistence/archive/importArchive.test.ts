import type {Document} from '../../domain/documents/document';
import {
  buildDrafts,
  createCancellingControl,
  editManifest,
  exportZip,
  getPhotoPath,
  importZip,
  openPhone,
  readContent,
} from '../../test/formats/support/archive';
import {buildDocument, buildJpegImage} from '../../test/support/builders';

/** Two phones with the same document, and the archive that carried it. */
async function openPhonePair() {
  const source = await openPhone([buildDocument({photos: [buildJpegImage()]})]);
  const zip = await exportZip(source);
  const target = await openPhone();
  await importZip(target, zip);
  return {source, target, zip, document: source.records[0] as Document};
}

describe('importArchive on an empty phone', () => {
  it('gives identical records and photos', async () => {
    const source = await openPhone(buildDrafts());
    const target = await openPhone();

    await importZip(target, await exportZip(source));

    expect(await readContent(target)).toEqual(await readContent(source));
  });

  it('keeps a photo that contains ZIP signatures', async () => {
    const content = 'PK\x07\x08 PK\x03\x04 PK\x05\x06';
    const image = buildJpegImage();
    image.bytes.set(Buffer.from(content, 'latin1'), 59);
    const source = await openPhone();
    source.images.transform = async () => buildJpegImage();
    await source.storage.records.save(buildDocument({photos: [image]}));
    const target = await openPhone();

    await importZip(target, await exportZip(source));

    expect(Object.values(await readContent(target))[0].jpegs).toEqual([
      Buffer.from(image.bytes).toString('base64'),
    ]);
  });

  it('keeps any text that the user typed', async () => {
    const notes = '"\\ 🐗 ñ \u0000 \ud800 \ufeff </script>';
    const source = await openPhone([buildDocument({notes})]);
    const target = await openPhone();

    await importZip(target, await exportZip(source));

    const {records} = await target.storage.records.load('document');
    expect(records[0].notes).toBe(notes);
  });

  it('reads 2,000 entries with less than four times the bytes of the ZIP', async () => {
    const source = await openPhone(
      Array.from({length: 200}, () =>
        buildDocument({
          photos: Array.from({length: 10}, () => buildJpegImage()),
        }),
      ),
    );
    const zip = await exportZip(source);
    const target = await openPhone();
    const readRange = jest.spyOn(target.fileSystem.temporaryFiles, 'readRange');

    const {addedPhotoCount} = await importZip(target, zip);

    const readBytes = readRange.mock.calls.reduce(
      (total, [, , length]) => total + length,
      0,
    );
    expect(addedPhotoCount).toBe(2000);
    expect(readBytes).toBeLessThan(4 * zip.length);
  });

  it('counts the photos that the export omitted', async () => {
    const source = await openPhone(buildDrafts());
    source.fileSystem.files.entries.delete(getPhotoPath(source.records[0]));

    const result = await importZip(await openPhone(), await exportZip(source));

    expect(result).toMatchObject({addedPhotoCount: 2, missingPhotoCount: 1});
  });

  it('drops fields that the format does not have', async () => {
    const source = await openPhone(buildDrafts());
    const zip = editManifest(await exportZip(source), ({records}) => {
      records[1].photos = 'not a field of a hunt';
    });
    const target = await openPhone();

    await importZip(target, zip);

    expect(await readContent(target)).toEqual(await readContent(source));
  });

  it('refuses more than the free space', async () => {
    const zip = await exportZip(await openPhone(buildDrafts()));
    const target = await openPhone();
    target.fileSystem.freeBytes = 1000;

    await expect(importZip(target, zip)).rejects.toMatchObject({
      code: 'notEnoughSpace',
    });
  });

  it.each(['verifying', 'storing'])(
    'leaves no record or photo when cancelled while %s',
    async stage => {
      const zip = await exportZip(await openPhone(buildDrafts()));
      const target = await openPhone();

      await expect(
        importZip(target, zip, createCancellingControl(stage)),
      ).rejects.toMatchObject({code: 'cancelled'});
      expect(await readContent(target)).toEqual({});
      expect(target.fileSystem.files.dump()).toEqual({});
    },
  );
});

describe('importArchive on a phone with data', () => {
  it('changes nothing the second time', async () => {
    const {target, zip} = await openPhonePair();

    const result = await importZip(target, zip);

    expect(result).toMatchObject({added: [], updated: [], addedPhotoCount: 0});
  });

  it('replaces an earlier local version', async () => {
    const {source, target, document} = await openPhonePair();
    await source.storage.records.save({
      ...document,
      photos: [buildJpegImage()],
    });

    await importZip(target, await exportZip(source));

    expect(await readContent(target)).toEqual(await readContent(source));
  });

  it('keeps a later local version', async () => {
    const {target, zip, document} = await openPhonePair();
    await target.storage.records.save({...document, title: 'later'});

    await importZip(target, zip);

    expect((await readContent(target))[document.id].record).toMatchObject({
      title: 'later',
    });
  });

  it('adds no photo of a version that loses the merge', async () => {
    const {target, zip, document} = await openPhonePair();
    await target.storage.records.save({...document, photos: []});

    const {addedPhotoCount} = await importZip(target, zip);

    expect(addedPhotoCount).toBe(0);
    expect(target.fileSystem.files.dump()).toEqual({});
  });

  it('revives a deleted record as a new edit, with its photo', async () => {
    const {source, target, zip, document} = await openPhonePair();
    await target.storage.records.remove(document);
    target.clock.advance(60_000);

    await importZip(target, zip);

    expect((await readContent(target))[document.id]).toEqual({
      record: {...document, updatedAt: document.updatedAt + 60_000},
      jpegs: (await readContent(source))[document.id].jpegs,
    });
  });

  it('restores the lost photo of an unchanged record', async () => {
    const {source, target, zip, document} = await openPhonePair();
    target.fileSystem.files.entries.delete(getPhotoPath(document));

    await importZip(target, zip);

    expect(await readContent(target)).toEqual(await readContent(source));
  });

  it('refuses a photo whose id has another key on the phone', async () => {
    const {target, zip} = await openPhonePair();
    const edited = editManifest(zip, ({records}) => {
      records[0].photos[0].key = `${'A'.repeat(43)}=`;
    });

    await expect(importZip(target, edited)).rejects.toMatchObject({
      code: 'invalidManifest',
    });
  });
});
