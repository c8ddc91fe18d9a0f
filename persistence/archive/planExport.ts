import type {Photo} from '../../domain/photos/photo';
import {type AppRecord, getRecordPhotos} from '../../domain/records';
import {createPathAllocator} from './fileNames';
import {MANIFEST_NAME, type PhotoFile} from './format';
import {encodeGroundGeoJson} from './groundGeoJson';
import {encodeManifest} from './manifest';
import {type ArchiveContext, loadAllRecords, sumSizes} from './task';
import {getEntryOverhead} from './ZipWriter';

/** Users see these names. A hunt has no file of its own. */
const DIRECTORIES = {
  document: 'documentos',
  dayReport: 'partes',
  ground: 'cotos',
};

const SHA256_PLACEHOLDER = '0'.repeat(64);

export interface OmittedPhoto {
  cause: 'pending' | 'lost';
  recordName: string;
}

export interface PlannedPhoto {
  photo: Photo;
  recordName: string;
  path: string;
  sizeBytes: number;
}

interface GroundFile {
  path: string;
  bytes: Uint8Array;
}

export interface ExportPlan {
  records: AppRecord[];
  /** Records that are corrupt, or that a newer release wrote. */
  unreadableCount: number;
  photos: PlannedPhoto[];
  omittedPhotos: OmittedPhoto[];
  groundFiles: GroundFile[];
  /** Both sizes are upper bounds, because they count encrypted photos. */
  manifestBytes: number;
  sizeBytes: number;
}

/** Returns the text that the files of `record` are named after. */
type RecordNamer = (record: AppRecord) => string;

function estimateSizes(
  {
    records,
    photos,
    groundFiles,
  }: Omit<ExportPlan, 'manifestBytes' | 'sizeBytes'>,
  now: number,
): Pick<ExportPlan, 'manifestBytes' | 'sizeBytes'> {
  const photoFiles = photos.map(
    ({photo, path, sizeBytes}): PhotoFile => ({
      id: photo.id,
      path,
      sizeBytes,
      sha256: SHA256_PLACEHOLDER,
    }),
  );
  const manifestBytes = encodeManifest({records, photoFiles}, now).length;
  const entries = [
    {path: MANIFEST_NAME, sizeBytes: manifestBytes},
    ...groundFiles.map(({path, bytes}) => ({path, sizeBytes: bytes.length})),
    ...photos,
  ];
  const sizeBytes = entries.reduce(
    (total, {path}) => total + getEntryOverhead(path),
    sumSizes(entries),
  );
  return {manifestBytes, sizeBytes};
}

/** Lists what an export would hold, without reading a photo. */
export async function planExport(
  context: ArchiveContext,
  getRecordName: RecordNamer,
): Promise<ExportPlan> {
  const {clock, storage} = context;
  const {records, unreadableCount} = await loadAllRecords(context);
  const allocatePath = createPathAllocator();
  const photos: PlannedPhoto[] = [];
  const omittedPhotos: OmittedPhoto[] = [];
  const groundFiles: GroundFile[] = [];

  for (const record of records) {
    if (record.recordKind === 'hunt') {
      continue;
    }
    const recordName = getRecordName(record);
    const basePath = allocatePath(DIRECTORIES[record.recordKind], recordName);
    if (record.recordKind === 'ground') {
      const bytes = encodeGroundGeoJson(record);
      groundFiles.push({path: `${basePath}.geojson`, bytes});
    }
    for (const [index, photo] of getRecordPhotos(record).entries()) {
      const sizeBytes = await storage.photos.getFileSize(photo);
      if (sizeBytes === null) {
        const isLost = (await storage.photos.getAvailability(photo)) === 'lost';
        omittedPhotos.push({cause: isLost ? 'lost' : 'pending', recordName});
      } else {
        const path = `${basePath}_${index + 1}.jpg`;
        photos.push({photo, recordName, path, sizeBytes});
      }
    }
  }

  const plan = {records, unreadableCount, photos, omittedPhotos, groundFiles};
  return {...plan, ...estimateSizes(plan, clock.now())};
}
