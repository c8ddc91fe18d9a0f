import type {Document} from '../../domain/documents/document';
import {getRecordPhotos} from '../../domain/records';
import {
  buildDrafts,
  exportZip,
  importZip,
  openPhone,
  type Phone,
  readContent,
} from '../formats/support/archive';
import {buildDocument, buildJpegImage} from '../support/builders';

type Content = Awaited<ReturnType<typeof readContent>>;

/** Starts an import whose `writeNumber`th write fails, and waits for that. */
type FaultyImport = (phone: Phone, writeNumber: number) => Promise<unknown>;

let earlierZip: Uint8Array;
let laterZip: Uint8Array;
let deletedDocument: Document;

/** The later archive replaces one photo, adds four records and revives one. */
beforeAll(async () => {
  const source = await openPhone([
    buildDocument({photos: [buildJpegImage()]}),
    buildDocument({photos: [buildJpegImage()]}),
  ]);
  const [editedDocument] = source.records as Document[];
  deletedDocument = source.records[1] as Document;
  earlierZip = await exportZip(source);
  const edit = {...editedDocument, title: 'later', photos: [buildJpegImage()]};
  for (const draft of [edit, ...buildDrafts()]) {
    await source.storage.records.save(draft);
  }
  laterZip = await exportZip(source);
});

async function openTargetPhone() {
  const phone = await openPhone();
  await importZip(phone, earlierZip);
  await phone.storage.records.remove(deletedDocument);
  return phone;
}

async function restartPhone({services}: Phone) {
  services.storageFaults.reset();
  const phone = await openPhone([], services);
  await phone.storage.removeUnreferencedPhotos();
  return phone;
}

function getPhotoIds(content: Content) {
  return Object.values(content)
    .flatMap(({record}) => getRecordPhotos(record).map(({id}) => id))
    .sort();
}

const killProcess: FaultyImport = (phone, writeNumber) => {
  const interruption = phone.storageFaults.interruptFromWrite(writeNumber);
  return Promise.race([interruption, importZip(phone, laterZip)]);
};

const failWrites: FaultyImport = (phone, writeNumber) => {
  phone.storageFaults.failFromWrite(writeNumber);
  return importZip(phone, laterZip).catch(error => error);
};

describe.each([
  ['the process is killed', killProcess],
  ['the disk fails', failWrites],
])('when %s at each write of an import in turn', (_name, runFaultyImport) => {
  let oldContent: Content;
  let newContent: Content;
  let restartedPhones: Phone[];

  beforeEach(async () => {
    const reference = await openTargetPhone();
    oldContent = await readContent(reference);
    const initialCount = reference.storageFaults.writeCount;
    await importZip(reference, laterZip);
    const writeCount = reference.storageFaults.writeCount - initialCount;
    newContent = await readContent(reference);

    restartedPhones = [];
    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
      const phone = await openTargetPhone();
      await runFaultyImport(phone, writeNumber);
      restartedPhones.push(await restartPhone(phone));
    }
  });

  it('keeps the old or the new records, with their photos', async () => {
    const contents = await Promise.all(restartedPhones.map(readContent));

    expect(contents.length).toBeGreaterThanOrEqual(6);
    for (const content of contents) {
      expect([oldContent, newContent]).toContainEqual(content);
    }
  });

  it('leaves no photo without a record', async () => {
    for (const phone of restartedPhones) {
      const fileNames = await phone.fileSystem.files.list('photos');

      expect(fileNames.sort()).toEqual(getPhotoIds(await readContent(phone)));
    }
  });

  it('completes when the same archive is imported again', async () => {
    for (const phone of restartedPhones) {
      await importZip(phone, laterZip);

      expect(await readContent(phone)).toEqual(newContent);
    }
  });
});
