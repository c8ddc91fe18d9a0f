import type {Document} from './documents/document';
import type {Ground} from './grounds/ground';
import type {DayReport} from './hunts/dayReport';
import type {Hunt} from './hunts/hunt';
import type {Photo, PhotoDraft} from './photos/photo';

/** In loading order: documents come first. */
export const RECORD_KINDS = [
  'document',
  'hunt',
  'dayReport',
  'ground',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export type AppRecord = Document | Hunt | DayReport | Ground;

export type RecordOfKind<Kind extends RecordKind> = Extract<
  AppRecord,
  {recordKind: Kind}
>;

export interface RecordReference {
  recordKind: RecordKind;
  id: string;
}

/** A record about to be saved: no `updatedAt`, and photos that may be new. */
export type Draft<Saved extends AppRecord = AppRecord> = Saved extends {
  photos: Photo[];
}
  ? Omit<Saved, 'updatedAt' | 'photos'> & {photos: PhotoDraft[]}
  : Omit<Saved, 'updatedAt'>;

export function getRecordPhotos(record: AppRecord): Photo[] {
  return 'photos' in record ? record.photos : [];
}
