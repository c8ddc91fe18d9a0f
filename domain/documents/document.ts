import type {CalendarDate} from '../calendarDate';
import type {Photo} from '../photos/photo';
import type {DocumentRegion} from '../regions';

/** In the order that lists and Inspection show them. */
export const DOCUMENT_TYPES = [
  'licence',
  'insurance',
  'groundPermit',
  'weaponLicence',
  'weaponGuide',
  'idCard',
  'federation',
  'hunterExam',
  'other',
] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export interface Document {
  recordKind: 'document';
  id: string;
  updatedAt: number;
  type: DocumentType;
  title: string;
  holderName: string;
  number: string;
  authority: string;
  issueDate: CalendarDate | null;
  /** The last valid day, or null when the document does not expire. */
  expiryDate: CalendarDate | null;
  region: DocumentRegion | null;
  notes: string;
  photos: Photo[];
  ocrChecked: boolean;
}
