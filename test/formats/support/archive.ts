import {strFromU8, strToU8, unzipSync, type Unzipped, zipSync} from 'fflate';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {
  type AppRecord,
  type Draft,
  getRecordPhotos,
} from '../../../domain/records';
import {exportArchive} from '../../../persistence/archive/exportArchive';
import {importArchive} from '../../../persistence/archive/importArchive';
import {planExport} from '../../../persistence/archive/planExport';
import {
  loadAllRecords,
  type TaskControl,
} from '../../../persistence/archive/task';
import {createStorage} from '../../../persistence/storage';
import {
  buildDayReport,
  buildDocument,
  buildGround,
  buildHunt,
  buildJpegImage,
} from '../../support/builders';
import {seedRecords} from '../../support/seedStorage';

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Opens the storage of `services`, as a launch does, and saves `drafts` first. */
export async function openPhone(
  drafts: Draft[] = [],
  services = createFakeServices(),
) {
  const records = await seedRecords(services, drafts);
  const storage = createStorage(services);
  await storage.open();
  return {...services, services, storage, records};
}

/** One record of each kind, and three photos. */
export function buildDrafts() {
  const ground = buildGround({stands: [{name: '14', lat: 39.41, lng: -4.31}]});
  const hunt = buildHunt({groundId: ground.id, species: ['Jabalí']});
  return [
    buildDocument({photos: [buildJpegImage(), buildJpegImage()]}),
    hunt,
    buildDayReport({
      huntId: hunt.id,
      takes: [{species: 'Jabalí', count: 2, tagNumber: null}],
      photos: [buildJpegImage()],
    }),
    ground,
  ];
}

export function createControl(
  overrides: Partial<TaskControl> = {},
): TaskControl {
  return {signal: new AbortController().signal, onProgress() {}, ...overrides};
}

/** Aborts when `stage` reports its first progress. */
export function createCancellingControl(stage: string) {
  const controller = new AbortController();
  return createControl({
    signal: controller.signal,
    onProgress: progress => progress.stage === stage && controller.abort(),
  });
}

function getRecordName(record: AppRecord) {
  return record.recordKind === 'ground' ? record.name : record.recordKind;
}

export async function runExport(phone: Phone, control = createControl()) {
  return exportArchive(phone, await planExport(phone, getRecordName), control);
}

export async function exportZip(phone: Phone) {
  const {path} = await runExport(phone);
  return phone.fileSystem.temporaryFiles.read(path);
}

/** The ZIP of `buildDrafts`, and the content that importing it must give. */
export async function exportSample() {
  const source = await openPhone(buildDrafts());
  return {zip: await exportZip(source), content: await readContent(source)};
}

export function importZip(
  phone: Phone,
  zip: Uint8Array,
  control = createControl(),
) {
  const file = {path: 'picked', sizeBytes: zip.length};
  phone.fileSystem.temporaryFiles.entries.set(file.path, zip);
  return importArchive(phone, file, control);
}

/** Unzips, lets `edit` change or replace the files, and zips with deflate. */
export function rezip(
  zip: Uint8Array,
  edit: (files: Unzipped) => Unzipped | void = () => {},
) {
  const files = unzipSync(zip);
  return zipSync(edit(files) ?? files);
}

export function readManifest(zip: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(zip)['morral.json']));
}

export function editManifest(
  zip: Uint8Array,
  edit: (manifest: ReturnType<typeof readManifest>) => unknown,
) {
  const manifest = readManifest(zip);
  edit(manifest);
  return rezip(zip, files => {
    files['morral.json'] = strToU8(JSON.stringify(manifest));
  });
}

/** Every record by id, with each photo's bytes in base64, or its error code. */
export async function readContent(phone: Phone) {
  const content: Record<string, {record: AppRecord; jpegs: string[]}> = {};
  for (const record of (await loadAllRecords(phone)).records) {
    const jpegs = await Promise.all(
      getRecordPhotos(record).map(photo =>
        phone.storage.photos.read(photo).then(
          bytes => Buffer.from(bytes).toString('base64'),
          error => error.code,
        ),
      ),
    );
    content[record.id] = {record, jpegs};
  }
  return content;
}

export function getPhotoPath(record: AppRecord, photoIndex = 0) {
  return `photos/${getRecordPhotos(record)[photoIndex].id}`;
}
