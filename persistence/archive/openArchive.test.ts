import {strFromU8, strToU8, type Unzipped, zipSync} from 'fflate';
import {
  editManifest,
  exportSample,
  importZip,
  openPhone,
  readContent,
  rezip,
} from '../../test/formats/support/archive';

type ZipEdit = (zip: Uint8Array) => Uint8Array;
type ManifestEdit = Parameters<typeof editManifest>[1];

const PHOTO_PATH = 'partes/dayReport_1.jpg';

let sample: Awaited<ReturnType<typeof exportSample>>;

beforeAll(async () => {
  sample = await exportSample();
});

function renameFiles(files: Unzipped, rename: (path: string) => string) {
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [rename(path), bytes]),
  );
}

function editManifestBytes(edit: (text: string) => Uint8Array): ZipEdit {
  return zip =>
    rezip(zip, files => {
      files['morral.json'] = edit(strFromU8(files['morral.json']));
    });
}

/** Overwrites bytes at `offset` from the last occurrence of `marker`. */
function overwrite(marker: string, offset: number, bytes: number[]): ZipEdit {
  return zip => {
    const copy = zip.slice();
    copy.set(bytes, Buffer.from(zip).lastIndexOf(marker) + offset);
    return copy;
  };
}

/** Resolves the error's code, and the number of writes before it. */
async function importInvalidZip(zip: Uint8Array) {
  const phone = await openPhone();
  const {writeCount} = phone.storageFaults;
  const {code} = await importZip(phone, zip).catch(error => error);
  return {code, writeCount: phone.storageFaults.writeCount - writeCount};
}

describe('an export that was zipped again', () => {
  it.each<[string, ZipEdit]>([
    ['with deflate', rezip],
    [
      'inside a directory, with __MACOSX entries',
      zip =>
        rezip(zip, files => ({
          ...renameFiles(files, path => `mi copia/${path}`),
          '__MACOSX/mi copia/._morral.json': strToU8('metadata'),
          'mi copia/.DS_Store': strToU8('metadata'),
        })),
    ],
    [
      'with backslashes',
      zip =>
        rezip(zip, files =>
          renameFiles(files, path => `copia/${path}`.replace(/\//g, '\\')),
        ),
    ],
    ['with a BOM', editManifestBytes(text => strToU8(`\ufeff${text}`))],
    [
      'with indented JSON and CRLF',
      editManifestBytes(text =>
        strToU8(
          JSON.stringify(JSON.parse(text), null, 2).replace(/\n/g, '\r\n'),
        ),
      ),
    ],
  ])('%s gives the same records and photos', async (_name, edit) => {
    const phone = await openPhone();

    await importZip(phone, edit(sample.zip));

    expect(await readContent(phone)).toEqual(sample.content);
  });
});

describe('an invalid ZIP', () => {
  // The last central directory record is the manifest's.
  const CENTRAL_RECORD = 'PK\x01\x02';

  it.each<[string, string, ZipEdit]>([
    ['an empty file', 'foreign', () => new Uint8Array()],
    ['a PDF', 'foreign', () => strToU8('%PDF-1.7')],
    ['another ZIP', 'foreign', () => zipSync({'doc.kml': strToU8('<kml/>')})],
    ['a truncated download', 'damaged', zip => zip.slice(0, -100)],
    ['a changed byte in the manifest', 'damaged', overwrite('CM-0', 3, [0x39])],
    ['a changed byte in a photo', 'photoDamaged', overwrite('JFIF', 0, [0])],
    [
      'a password',
      'passwordProtected',
      zip => overwrite(CENTRAL_RECORD, 8, [1])(rezip(zip)),
    ],
    ['LZMA', 'unsupportedCompression', overwrite(CENTRAL_RECORD, 10, [14])],
    [
      'a manifest of 2 GB',
      'tooLargeToImport',
      zip => overwrite(CENTRAL_RECORD, 24, [0, 0, 0, 0x80])(rezip(zip)),
    ],
    [
      'a removed photo',
      'photoMissing',
      zip =>
        rezip(zip, files => {
          delete files[PHOTO_PATH];
        }),
    ],
    [
      'a replaced photo',
      'photoDamaged',
      zip => rezip(zip, files => ({...files, [PHOTO_PATH]: strToU8('other')})),
    ],
    [
      'two exports',
      'severalManifests',
      zip =>
        rezip(zip, files => ({
          ...files,
          ...renameFiles(files, path => `otra/${path}`),
        })),
    ],
    [
      'a manifest saved as Windows-1252',
      'invalidManifest',
      editManifestBytes(text => strToU8(text, true)),
    ],
  ])('%s is refused as %s before any write', async (_name, code, edit) => {
    const outcome = await importInvalidZip(edit(sample.zip));

    expect(outcome).toEqual({code, writeCount: 0});
  });

  it("passes on an error of the phone's storage", async () => {
    const phone = await openPhone();
    const {temporaryFiles} = phone.fileSystem;
    const {readRange} = temporaryFiles;
    temporaryFiles.readRange = (path, offset, length) =>
      readRange(length > 2 ? 'purged' : path, offset, length);

    await expect(importZip(phone, sample.zip)).rejects.toMatchObject({
      code: 'fileNotFound',
    });
  });
});

describe('an invalid manifest', () => {
  it.each([
    ['foreign', {format: 'other-app'}],
    ['newerVersion', {formatVersion: 2, records: 'of another shape'}],
    ['invalidManifest', {formatVersion: '1'}],
    ['invalidManifest', {photoFiles: null}],
  ])('is refused as %s with %j', async (code, changes) => {
    const zip = editManifest(sample.zip, manifest =>
      Object.assign(manifest, changes),
    );

    expect(await importInvalidZip(zip)).toEqual({code, writeCount: 0});
  });

  it.each<[string, number, object]>([
    ['an upper-case id', 0, {id: 'ABCDEF00-0000-4000-8000-000000000000'}],
    ['a path as id', 0, {id: '../photos'}],
    ['an unknown kind', 0, {recordKind: 'dog'}],
    ['an unknown type', 0, {type: 'passport'}],
    ['30 February', 0, {expiryDate: '2027-02-30'}],
    ['a date as day/month/year', 0, {expiryDate: '05/03/2027'}],
    ['a number as text', 0, {number: 123}],
    ['a missing field', 0, {notes: undefined}],
    ['a record above the sync limit', 0, {notes: 'x'.repeat(800_000)}],
    ['a negative updatedAt', 1, {updatedAt: -1}],
    ['a start beyond year 9999', 1, {startsAt: 9e15}],
    ['a latitude of 91', 1, {standLat: 91}],
    [
      'a polygon without rings',
      3,
      {boundary: {type: 'Polygon', coordinates: []}},
    ],
    [
      'a point as boundary',
      3,
      {boundary: {type: 'Point', coordinates: [0, 0]}},
    ],
  ])('is refused for %s', async (_name, recordIndex, changes) => {
    const zip = editManifest(sample.zip, ({records}) =>
      Object.assign(records[recordIndex], changes),
    );

    expect(await importInvalidZip(zip)).toEqual({
      code: 'invalidManifest',
      writeCount: 0,
    });
  });

  it.each<[string, ManifestEdit]>([
    ['a repeated record id', ({records}) => (records[1].id = records[3].id)],
    [
      'a shared photo',
      ({records}) => records[2].photos.push(records[0].photos[0]),
    ],
    ['a short photo key', ({records}) => (records[0].photos[0].key = 'AAAA')],
    ['a photo without a record', ({records}) => records[0].photos.pop()],
    ['a photo above 10 MB', ({photoFiles}) => (photoFiles[0].sizeBytes = 2e7)],
    ['a short hash', ({photoFiles}) => (photoFiles[0].sha256 = 'abc')],
  ])('is refused for %s', async (_name, edit) => {
    const zip = editManifest(sample.zip, edit);

    expect(await importInvalidZip(zip)).toEqual({
      code: 'invalidManifest',
      writeCount: 0,
    });
  });
});
