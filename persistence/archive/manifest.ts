import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {array, number, object, type ObjectSchema, string} from 'yup';
import {
  type AppRecord,
  getRecordPhotos,
  RECORD_KINDS,
} from '../../domain/records';
import type {CryptoService} from '../../services/crypto';
import {createKey} from '../encryption';
import {encryptRecord, toRecordVersion} from '../recordCodec';
import {ArchiveError} from './ArchiveError';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_FORMAT_VERSION,
  type Manifest,
  MAX_PHOTO_BYTES,
  type PhotoFile,
} from './format';
import {idSchema, RECORD_SCHEMAS} from '../recordSchemas';

const STRICT = {strict: true};
const MAX_PATH_LENGTH = 200;

const formatSchema = object({
  format: string().required().oneOf([ARCHIVE_FORMAT]),
}).required();

const versionSchema = object({
  formatVersion: number().required().integer().positive(),
});

// Items are validated one by one, so that the first invalid one ends the work.
const contentSchema = object({
  records: array().required(),
  photoFiles: array().required(),
});

const recordKindSchema = object({
  recordKind: string().required().oneOf(RECORD_KINDS),
}).required();

const photoFileSchema: ObjectSchema<PhotoFile> = object({
  id: idSchema,
  path: string().required().max(MAX_PATH_LENGTH),
  sizeBytes: number().required().integer().positive().max(MAX_PHOTO_BYTES),
  sha256: string()
    .required()
    .matches(/^[\da-f]{64}$/),
}).required();

export function encodeManifest(
  {records, photoFiles}: Manifest,
  exportedAt: number,
): Uint8Array {
  return utf8fromStringLoose(
    JSON.stringify({
      format: ARCHIVE_FORMAT,
      formatVersion: ARCHIVE_FORMAT_VERSION,
      exportedAt,
      records,
      photoFiles,
    }),
  );
}

function assertSupportedFormat(json: unknown): void {
  if (!formatSchema.isValidSync(json, STRICT)) {
    throw new ArchiveError('foreign', `format is not ${ARCHIVE_FORMAT}`);
  }
  const {formatVersion} = versionSchema.validateSync(json, STRICT);
  if (formatVersion > ARCHIVE_FORMAT_VERSION) {
    throw new ArchiveError(
      'newerVersion',
      `formatVersion ${formatVersion} exceeds ARCHIVE_FORMAT_VERSION ${ARCHIVE_FORMAT_VERSION}`,
    );
  }
}

async function parseRecord(
  crypto: CryptoService,
  value: unknown,
): Promise<AppRecord> {
  const {recordKind} = recordKindSchema.validateSync(value, STRICT);
  // The size limit is on the ciphertext, so a trial encryption checks it.
  await encryptRecord(
    crypto,
    createKey(crypto),
    toRecordVersion(value as AppRecord),
  );
  const schema = RECORD_SCHEMAS[recordKind];
  schema.validateSync(value, STRICT);
  return schema.cast(value, {stripUnknown: true});
}

function collectUniqueIds(items: {id: string}[]): Set<string> {
  const ids = new Set<string>();
  for (const {id} of items) {
    if (ids.has(id)) {
      throw new Error(`id ${id} is repeated`);
    }
    ids.add(id);
  }
  return ids;
}

function assertConsistentIds({records, photoFiles}: Manifest): void {
  collectUniqueIds(records);
  collectUniqueIds(photoFiles);
  // Deleting a record deletes its photos, so two records cannot share one.
  const photoIds = collectUniqueIds(records.flatMap(getRecordPhotos));
  const unreferencedFile = photoFiles.find(({id}) => !photoIds.has(id));
  if (unreferencedFile) {
    throw new Error(`no record has the photo ${unreferencedFile.id}`);
  }
}

/** Rejects only with ArchiveError. A byte order mark is ignored. */
export async function parseManifest(
  crypto: CryptoService,
  bytes: Uint8Array,
): Promise<Manifest> {
  try {
    const json: unknown = JSON.parse(
      new TextDecoder('utf-8', {fatal: true}).decode(bytes),
    );
    assertSupportedFormat(json);
    const content = contentSchema.validateSync(json, STRICT);
    const records: AppRecord[] = [];
    for (const value of content.records) {
      records.push(await parseRecord(crypto, value));
    }
    const photoFiles = content.photoFiles.map(value =>
      photoFileSchema.validateSync(value, STRICT),
    );
    assertConsistentIds({records, photoFiles});
    return {records, photoFiles};
  } catch (error) {
    throw error instanceof ArchiveError
      ? error
      : new ArchiveError('invalidManifest', `invalid manifest: ${error}`);
  }
}
