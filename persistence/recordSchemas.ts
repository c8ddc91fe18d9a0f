import {isValid} from 'date-fns/isValid';
import {
  array,
  boolean,
  mixed,
  number,
  object,
  type ObjectSchema,
  string,
} from 'yup';
import {toLocalDate} from '../domain/calendarDate';
import {type Document, DOCUMENT_TYPES} from '../domain/documents/document';
import type {Boundary} from '../domain/geo/coordinates';
import type {Ground} from '../domain/grounds/ground';
import type {DayReport} from '../domain/hunts/dayReport';
import {type Hunt, HUNT_KINDS} from '../domain/hunts/hunt';
import type {Photo} from '../domain/photos/photo';
import type {RecordKind, RecordOfKind} from '../domain/records';
import {INTERREGIONAL, REGION_CODES} from '../domain/regions';

// These schemas hold what the app needs to show and sync a record. They omit
// the forms' rules, so that sync and import accept a record whatever those
// rules become.

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const BASE64_KEY_PATTERN = /^[A-Za-z\d+/]{42}[AEIMQUYcgkosw048]=$/;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MIN_INSTANT = Date.parse('0001-01-02T00:00:00Z');
const MAX_INSTANT = Date.parse('9999-12-30T00:00:00Z');
const MIN_RING_LENGTH = 4;

function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every(Number.isFinite) &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) <= 90
  );
}

function isListOf(
  value: unknown,
  isItem: (item: unknown) => boolean,
  minLength: number = 1,
): boolean {
  return (
    Array.isArray(value) && value.length >= minLength && value.every(isItem)
  );
}

function isPolygon(value: unknown): boolean {
  return isListOf(value, ring => isListOf(ring, isPosition, MIN_RING_LENGTH));
}

/** Not a schema, because yup is slow on tens of thousands of positions. */
function isBoundary(value: Partial<Boundary>): value is Boundary {
  return value.type === 'MultiPolygon'
    ? isListOf(value.coordinates, isPolygon)
    : value.type === 'Polygon' && isPolygon(value.coordinates);
}

export const idSchema = string().required().matches(UUID_PATTERN);

const text = string().defined();
const instant = number().required().integer().min(MIN_INSTANT).max(MAX_INSTANT);
const latitude = number().defined().min(-90).max(90);
const longitude = number().defined().min(-180).max(180);
const pixelCount = number().required().positive();
const calendarDate = text
  .nullable()
  .matches(CALENDAR_DATE_PATTERN)
  .test(date => date === null || isValid(toLocalDate(date)));

const photoSchema: ObjectSchema<Photo> = object({
  id: idSchema,
  key: string().required().matches(BASE64_KEY_PATTERN),
  remoteKey: idSchema,
  width: pixelCount,
  height: pixelCount,
}).required();

const versionFields = {id: idSchema, updatedAt: instant.min(0)};

const documentSchema: ObjectSchema<Document> = object({
  recordKind: string<'document'>().required(),
  ...versionFields,
  type: text.oneOf(DOCUMENT_TYPES),
  title: text,
  holderName: text,
  number: text,
  authority: text,
  issueDate: calendarDate,
  expiryDate: calendarDate,
  region: text.oneOf([...REGION_CODES, INTERREGIONAL] as const).nullable(),
  notes: text,
  photos: array(photoSchema).required(),
  ocrChecked: boolean().required(),
});

const huntSchema: ObjectSchema<Hunt> = object({
  recordKind: string<'hunt'>().required(),
  ...versionFields,
  title: text,
  kind: text.oneOf(HUNT_KINDS),
  startsAt: instant,
  organiser: text,
  organiserContact: text,
  meetingText: text,
  meetingLat: latitude.nullable(),
  meetingLng: longitude.nullable(),
  species: array(text).required(),
  rules: text,
  groundId: idSchema.nullable(),
  standLabel: text.nullable(),
  standLat: latitude.nullable(),
  standLng: longitude.nullable(),
});

const dayReportSchema: ObjectSchema<DayReport> = object({
  recordKind: string<'dayReport'>().required(),
  ...versionFields,
  huntId: idSchema,
  notes: text,
  takes: array(
    object({
      species: text,
      count: number().required().integer().min(0),
      tagNumber: text.nullable(),
    }).required(),
  ).required(),
  weather: text.nullable(),
  photos: array(photoSchema).required(),
});

const groundSchema: ObjectSchema<Ground> = object({
  recordKind: string<'ground'>().required(),
  ...versionFields,
  name: text,
  region: text.oneOf(REGION_CODES).nullable(),
  boundary: mixed(isBoundary).defined().nullable(),
  stands: array(
    object({name: text, lat: latitude, lng: longitude}).required(),
  ).required(),
});

export const RECORD_SCHEMAS: {
  [Kind in RecordKind]: ObjectSchema<RecordOfKind<Kind>>;
} = {
  document: documentSchema,
  hunt: huntSchema,
  dayReport: dayReportSchema,
  ground: groundSchema,
};
